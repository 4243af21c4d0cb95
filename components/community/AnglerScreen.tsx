import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnglerProfile } from '../../domain/community/anglers';
import { useAnglerProfile } from '../../hooks/community/useAnglerProfile';
import { useCommunityClient } from '../../hooks/community/useCommunityClient';
import { useFeed } from '../../hooks/community/useFeed';
import { useChangeRelation } from '../../hooks/community/useRelations';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { StackHeader } from '../ui/StackHeader';
import { AnglerSummary } from './AnglerSummary';
import { LoadFailure } from './LoadFailure';
import { PostList } from './PostList';
import { PostSkeleton } from './Skeletons';

export function AnglerScreen({ anglerId }: { anglerId: string }): ReactElement {
  const { t } = useTranslation('community');
  const changeRelation = useChangeRelation();
  const state = useAnglerProfile(anglerId);
  const { profile, isBlocked, status } = state;
  if (profile && !isBlocked) return <AnglerWithPosts profile={profile} />;
  return (
    <Screen header={<StackHeader title={t('profile.title')} />}>
      {status === 'loading' && (
        <>
          <Skeleton height={160} />
          <PostSkeleton />
        </>
      )}
      {(status === 'offline' || status === 'error') && <LoadFailure state={state} />}
      {profile && (
        <EmptyState
          icon="cancel"
          tone="neutral"
          title={t('block.profileTitle', { name: profile.displayName })}
          message={t('block.profileMessage')}
          action={{
            variant: 'secondary',
            label: t('block.unblock'),
            onPress: () => changeRelation({ kind: 'unblock', anglerId }),
          }}
        />
      )}
      {status === 'ready' && !profile && (
        <EmptyState
          icon="account-off-outline"
          tone="neutral"
          title={t('profile.missingTitle')}
          message={t('profile.missingMessage')}
          action={{ label: t('anglers.title'), onPress: () => router.replace('/anglers') }}
        />
      )}
    </Screen>
  );
}

function AnglerWithPosts({ profile }: { profile: AnglerProfile }): ReactElement {
  const { t } = useTranslation('community');
  const { uid } = useCommunityClient();
  const feed = useFeed({ kind: 'authors', authorIds: [profile.id] });
  const changeRelation = useChangeRelation();
  const [isBlockOpen, setIsBlockOpen] = useState(false);
  const isOwn = profile.id === uid;
  const name = profile.displayName;

  const blockButton = (
    <IconButton
      icon="account-cancel-outline"
      label={t('block.action', { name })}
      onPress={() => setIsBlockOpen(true)}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('profile.title')} actions={!isOwn && blockButton} />}
    >
      <PostList
        isOnAuthorProfile
        feed={feed}
        header={<AnglerSummary profile={profile} />}
        emptyState={
          <EmptyState
            icon="fish"
            title={t('profile.emptyTitle')}
            message={isOwn ? t('profile.ownEmptyMessage') : t('profile.emptyMessage')}
          />
        }
      />
      <ConfirmSheet
        isOpen={isBlockOpen}
        title={t('block.title', { name })}
        message={t('block.message')}
        confirmLabel={t('block.confirm')}
        onConfirm={() => changeRelation({ kind: 'block', anglerId: profile.id })}
        onClose={() => setIsBlockOpen(false)}
      />
    </Screen>
  );
}
