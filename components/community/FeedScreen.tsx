import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Position } from '../../domain/position';
import { useUnreadFlag } from '../../hooks/community/useUnreadFlag';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StackHeader } from '../ui/StackHeader';
import { FollowingFeed } from './FollowingFeed';
import { NearbyFeed, type ChosenArea } from './NearbyFeed';

type FeedTab = 'following' | 'nearby';

/** Opens on Nearby at initialArea, or on Following if initialArea is null. */
export function FeedScreen({ initialArea }: { initialArea: Position | null }): ReactElement {
  const { t } = useTranslation('community');
  const { hasUnread } = useUnreadFlag();
  const [tab, setTab] = useState<FeedTab>(initialArea ? 'nearby' : 'following');
  const [chosenArea, setChosenArea] = useState<ChosenArea | null>(initialArea);

  const actions = (
    <>
      <IconButton
        icon="account-search"
        label={t('anglers.title')}
        onPress={() => router.push('/anglers')}
      />
      <IconButton
        icon="bell-outline"
        label={hasUnread ? t('activity.buttonUnread') : t('activity.title')}
        hasDot={hasUnread}
        onPress={() => router.push('/activity')}
      />
    </>
  );
  return (
    <Screen isScrollable={false} header={<StackHeader title={t('title')} actions={actions} />}>
      <View style={styles.tabs}>
        <SegmentedControl<FeedTab>
          label={t('feed.tabs')}
          value={tab}
          onChange={setTab}
          segments={[
            { value: 'following', label: t('feed.following'), icon: 'account-multiple' },
            { value: 'nearby', label: t('feed.nearby'), icon: 'map-marker-radius' },
          ]}
        />
      </View>
      {tab === 'following' ? (
        <FollowingFeed />
      ) : (
        <NearbyFeed chosenArea={chosenArea} onChooseArea={setChosenArea} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
