import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Catch } from '../../domain/catches';
import { listTrophies } from '../../domain/log/trophies';
import { selectSpeciesRecords } from '../../hooks/log/selectors';
import { useSettings } from '../../hooks/useSettings';
import { BadgesSection } from '../achievements/BadgesSection';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Layout';
import { Section } from '../ui/Section';
import { LogList } from './LogList';
import { logStyles } from './logStyles';
import { LongestTrophyCard, TrophyCard } from './TrophyCards';

export function TrophyRoom({ catches }: { catches: readonly Catch[] }): ReactElement {
  const { t } = useTranslation('log');
  const { units } = useSettings();
  const trophies = useMemo(
    () => listTrophies(selectSpeciesRecords(catches), units),
    [catches, units],
  );
  const [longestTrophy, ...otherTrophies] = trophies;
  return (
    <LogList
      data={otherTrophies}
      keyExtractor={({ record }) => record.id}
      renderItem={({ item }) => (
        <View style={logStyles.listItem}>
          <TrophyCard trophy={item} />
        </View>
      )}
      ListHeaderComponent={
        <Column gap="md" style={logStyles.listItem}>
          {longestTrophy ? (
            <LongestTrophyCard trophy={longestTrophy} />
          ) : (
            <EmptyState
              icon="ruler"
              tone="trophy"
              title={t('trophies.noLengthTitle')}
              message={t('trophies.noLengthMessage')}
            />
          )}
          {otherTrophies.length > 0 && <Section title={t('trophies.personalBests')} />}
        </Column>
      }
      ListFooterComponent={<BadgesSection catches={catches} />}
    />
  );
}
