import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findSpecies } from '../../data/species';
import { useHasPainted } from '../../hooks/useHasPainted';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';
import { BestLures } from './BestLures';
import { LookAlikes } from './LookAlikes';
import { OwnRecord } from './OwnRecord';
import { SpeciesHabitat, SpeciesSeasons, SpeciesSizes } from './SpeciesFacts';
import { SpeciesHero } from './SpeciesHero';
import { SpeciesIllustration } from './SpeciesIllustration';

export function SpeciesScreen(): ReactElement {
  const { t } = useTranslation('log');
  const { id } = useLocalSearchParams<{ id: string }>();
  const hasPainted = useHasPainted();
  const species = findSpecies(id);
  const header = <StackHeader title={t('species.title')} />;

  if (!species) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration={<SpeciesIllustration speciesId={null} width={220} />}
          title={t('species.notFoundTitle')}
          message={t('species.notFoundMessage')}
          action={{ label: t('species.notFoundAction'), onPress: () => router.dismissTo('/log') }}
        />
      </Screen>
    );
  }

  const openCatchForm = (): void =>
    router.push({ pathname: '/catch/new', params: { speciesId: species.id } });
  return (
    <Screen
      header={header}
      footer={<Button icon="plus" label={t('species.add')} onPress={openCatchForm} />}
    >
      <SpeciesHero species={species} />
      <Text>{species.profileText}</Text>
      <OwnRecord species={species} />
      <SpeciesSizes species={species} />
      <SpeciesSeasons species={species} />
      <SpeciesHabitat species={species} />
      {hasPainted && <BestLures species={species} />}
      {hasPainted && species.lookAlikes.length > 0 && <LookAlikes species={species} />}
    </Screen>
  );
}
