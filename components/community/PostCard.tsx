import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { getPostArea, type FeedPost } from '../../domain/community/posts';
import { openAngler, openPost } from '../../hooks/community/navigation';
import { usePostPhoto } from '../../hooks/community/usePostPhoto';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { FollowButton } from './FollowButton';
import { PostActions } from './PostActions';
import { PostBody } from './PostBody';
import { PostByline } from './PostByline';

const FEED_CAPTION_LINE_COUNT = 4;

interface PostCardProps {
  post: FeedPost;
  /** Removes the link to the author and the Follow button. */
  isOnAuthorProfile?: boolean;
  onOpenOptions(post: FeedPost): void;
  /** Passed on the post's own screen. Without it, the card opens that screen. */
  onComment?(): void;
}

export function PostCard({
  post,
  isOnAuthorProfile,
  onOpenOptions,
  onComment,
}: PostCardProps): ReactElement {
  const { t } = useTranslation('community');
  const photoSource = usePostPhoto(post.mediaKey);
  const byline = <PostByline author={post.author} area={getPostArea(post)} />;
  return (
    <Card isFlush testID={`post-${post.id}`}>
      {isOnAuthorProfile ? (
        byline
      ) : (
        <Row gap="xxs" style={styles.header}>
          <Touchable style={styles.authorLink} onPress={() => openAngler(post.userId)}>
            {byline}
          </Touchable>
          <FollowButton anglerId={post.userId} placement="post" />
        </Row>
      )}
      {onComment ? (
        <PostBody content={post} photoSource={photoSource} />
      ) : (
        <Touchable accessibilityHint={t('post.open')} onPress={() => openPost(post.id)}>
          <PostBody
            content={post}
            photoSource={photoSource}
            maxCaptionLineCount={FEED_CAPTION_LINE_COUNT}
          />
        </Touchable>
      )}
      <PostActions
        post={post}
        onComment={onComment ?? (() => openPost(post.id))}
        onOpenOptions={() => onOpenOptions(post)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingRight: spacing.xs },
  authorLink: { flex: 1 },
});
