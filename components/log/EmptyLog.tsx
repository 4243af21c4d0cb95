import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { openNewCatch } from '../../hooks/log/navigation';
import { SpeciesIllustration } from '../species/SpeciesIllustration';
import { EmptyState } from '../ui/EmptyState';

const PICTURES = {
  catches: { illustration: <SpeciesIllustration speciesId="bluegill" width={220} /> },
  trophies: { icon: 'trophy', tone: 'trophy' },
  patterns: { icon: 'chart-bar', tone: 'data' },
} as const;

export function EmptyLog({ view }: { view: keyof typeof PICTURES }): ReactElement {
  const { t } = useTranslation('log');
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        {...PICTURES[view]}
        title={t(`empty.${view}.title`)}
        message={t(`empty.${view}.message`)}
        action={{ label: t('empty.action'), icon: 'plus', onPress: openNewCatch }}
        secondaryAction={{ label: t('empty.import'), onPress: () => router.push('/import') }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
