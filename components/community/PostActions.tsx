import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import type { FeedPost } from '../../domain/community/posts';
import { useCommunityFormatters } from '../../hooks/community/useCommunityFormatters';
import { useToggleLike } from '../../hooks/community/useToggleLike';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PostActionsProps {
  post: FeedPost;
  onComment(): void;
  onOpenOptions(): void;
}

export function PostActions({ post, onComment, onOpenOptions }: PostActionsProps): ReactElement {
  const { t } = useTranslation('community');
  const { formatAge } = useCommunityFormatters();
  const toggleLike = useToggleLike();
  const { isLiked, likeCount, commentCount, hidden } = post;
  return (
    <Row gap="xxs" style={styles.bar}>
      <Touchable
        role="checkbox"
        aria-checked={isLiked}
        aria-label={`${t('post.like')}, ${t('post.likeCount', { count: likeCount })}`}
        disabled={hidden}
        style={styles.action}
        onPress={() => toggleLike(post)}
      >
        <Icon
          name={isLiked ? 'heart' : 'heart-outline'}
          size={24}
          color={isLiked ? 'danger' : 'text'}
        />
        <Text variant="label">{likeCount}</Text>
      </Touchable>
      <Touchable
        aria-label={`${t('post.comment')}, ${t('post.commentCount', { count: commentCount })}`}
        disabled={hidden}
        style={styles.action}
        onPress={onComment}
      >
        <Icon name="comment-outline" />
        <Text variant="label">{commentCount}</Text>
      </Touchable>
      <Text isFlexible variant="caption" color="textMuted" style={styles.age}>
        {formatAge(post.createdAt)}
      </Text>
      <IconButton
        variant="plain"
        icon="dots-horizontal"
        label={t('post.options')}
        onPress={onOpenOptions}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
  age: { textAlign: 'right' },
});
