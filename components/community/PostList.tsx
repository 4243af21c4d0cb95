import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { FeedPost } from '../../domain/community/posts';
import { useContentOptions } from '../../hooks/community/useContentOptions';
import type { Feed } from '../../hooks/community/useFeed';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ContentOptionsSheet } from './ContentOptionsSheet';
import { PagedList } from './PagedList';
import { PostCard } from './PostCard';
import { PostSkeleton } from './Skeletons';

interface PostListProps {
  feed: Feed;
  isOnAuthorProfile?: boolean;
  emptyState: ReactElement;
  header?: ReactElement;
  /** Shown after the last post or the empty state. */
  footer?: ReactElement;
}

export function PostList({
  feed,
  isOnAuthorProfile,
  emptyState,
  header,
  footer,
}: PostListProps): ReactElement {
  const { t } = useTranslation('community');
  const options = useContentOptions();
  const { openOptions } = options;
  const renderPost = useCallback<ListRenderItem<FeedPost>>(
    ({ item }) => (
      <View style={styles.item}>
        <PostCard post={item} isOnAuthorProfile={isOnAuthorProfile} onOpenOptions={openOptions} />
      </View>
    ),
    [isOnAuthorProfile, openOptions],
  );

  const endMarker = (
    <Row justify="center" style={styles.endMarker}>
      <Icon name="check-circle-outline" size={18} color="primary" />
      <Text variant="label" color="textMuted">
        {t('feed.end')}
      </Text>
    </Row>
  );
  return (
    <>
      <PagedList
        items={feed.posts}
        state={feed}
        renderItem={renderPost}
        skeleton={<PostSkeleton />}
        header={header && <View style={styles.item}>{header}</View>}
        footer={
          <Column>
            {feed.posts.length === 0 ? emptyState : endMarker}
            {footer}
          </Column>
        }
      />
      <ContentOptionsSheet options={options} />
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.lg },
  endMarker: { paddingVertical: spacing.lg },
});
