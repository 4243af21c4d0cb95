import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSuggestedAnglers } from '../../hooks/community/useAnglers';
import { useFollowingFeed } from '../../hooks/community/useFeed';
import { useRelations } from '../../hooks/community/useRelations';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { CommunityIllustration } from './CommunityIllustration';
import { PostList } from './PostList';
import { AnglerListSkeleton } from './Skeletons';
import { SuggestedAnglerRow } from './SuggestedAnglerRow';

export function FollowingFeed(): ReactElement {
  const { t } = useTranslation('community');
  const feed = useFollowingFeed();
  const hasFollowees = Boolean(useRelations().data?.followeeIds.length);
  return (
    <PostList
      feed={feed}
      footer={<Suggestions />}
      emptyState={
        <EmptyState
          illustration={<CommunityIllustration />}
          title={hasFollowees ? t('feed.quietTitle') : t('feed.emptyTitle')}
          message={hasFollowees ? t('feed.quietMessage') : t('feed.emptyMessage')}
        />
      }
    />
  );
}

function Suggestions(): ReactElement {
  const { t } = useTranslation('community');
  const { status, anglers } = useSuggestedAnglers();
  return (
    <Section title={t('anglers.suggestedTitle')}>
      {status === 'loading' && <AnglerListSkeleton />}
      <View>
        {anglers.map((angler) => (
          <SuggestedAnglerRow key={angler.id} angler={angler} />
        ))}
        <Button
          variant="secondary"
          icon="magnify"
          label={t('anglers.search')}
          onPress={() => router.push('/anglers')}
        />
      </View>
    </Section>
  );
}
