import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { splitIntoBatches } from '../../domain/batches';
import type { Catch } from '../../domain/catches';
import {
  COLLECTION_SCOPES,
  listCustomEntries,
  listTiers,
  type CollectionEntry,
  type CollectionScope,
  type Tier,
} from '../../domain/log/collection';
import { getSpeciesKey } from '../../domain/log/speciesRecords';
import { openSpecies } from '../../hooks/log/navigation';
import { selectSpeciesRecords } from '../../hooks/log/selectors';
import { useCurrentPlace } from '../../hooks/today/useCurrentPlace';
import { Chip, ChipRow } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Column, Row } from '../ui/Layout';
import { Section } from '../ui/Section';
import { CatchesSheet } from './CatchesSheet';
import { CollectionSummary } from './CollectionSummary';
import { LogList } from './LogList';
import { logStyles } from './logStyles';
import { SpeciesTile } from './SpeciesTile';
import { TierHeader } from './TierHeader';

type GridItem =
  | { type: 'tierHeader'; tier: Tier }
  | { type: 'customHeader' }
  | { type: 'row'; entries: CollectionEntry[] };

const MIN_COLUMN_WIDTH = 112;

function createSection(
  header: GridItem,
  entries: CollectionEntry[],
  columnCount: number,
): GridItem[] {
  const rows = splitIntoBatches(entries, columnCount).map((row): GridItem => ({
    type: 'row',
    entries: row,
  }));
  return rows.length === 0 ? [] : [header, ...rows];
}

export function SpeciesGrid({ catches }: { catches: readonly Catch[] }): ReactElement {
  const { t } = useTranslation('log');
  const place = useCurrentPlace();
  const { width, fontScale } = useWindowDimensions();
  const [scope, setScope] = useState<CollectionScope>('all');
  const [sheet, setSheet] = useState({ isOpen: false, title: '', catches: [] as Catch[] });

  const gridWidth = width - 2 * spacing.lg + spacing.sm;
  const columnCount = Math.max(
    Math.floor(gridWidth / (MIN_COLUMN_WIDTH * Math.max(fontScale, 1))),
    2,
  );
  const speciesRecords = selectSpeciesRecords(catches);
  const tiers = useMemo(
    () => listTiers(speciesRecords, scope, place),
    [speciesRecords, scope, place],
  );
  const customEntries = useMemo(() => listCustomEntries(speciesRecords), [speciesRecords]);
  const items = useMemo(() => {
    const shownCustomEntries = scope === 'all' || scope === 'caught' ? customEntries : [];
    return [
      ...tiers.flatMap((tier) =>
        createSection({ type: 'tierHeader', tier }, tier.entries, columnCount),
      ),
      ...createSection({ type: 'customHeader' }, shownCustomEntries, columnCount),
    ];
  }, [tiers, scope, customEntries, columnCount]);

  function openEntry({ speciesId, speciesKey, customSpeciesName }: CollectionEntry): void {
    if (speciesId !== null) return openSpecies(speciesId);
    const speciesCatches = catches.filter((record) => getSpeciesKey(record) === speciesKey);
    setSheet({ isOpen: true, title: customSpeciesName ?? '', catches: speciesCatches });
  }

  function renderItem({ item }: { item: GridItem }): ReactElement {
    if (item.type === 'tierHeader') return <TierHeader tier={item.tier} />;
    if (item.type === 'customHeader') {
      return (
        <View style={styles.customHeader}>
          <Section title={t('collection.custom')} />
        </View>
      );
    }
    return (
      <Row align="stretch" style={logStyles.listItem}>
        {item.entries.map((entry, index) => (
          <SpeciesTile
            key={index}
            entry={entry}
            width={gridWidth / columnCount - spacing.sm}
            onPress={() => openEntry(entry)}
          />
        ))}
      </Row>
    );
  }

  return (
    <>
      <LogList
        testID="species-grid"
        data={items}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListHeaderComponent={
          <Column gap="md">
            <CollectionSummary
              tiers={tiers}
              customCount={customEntries.length}
              isLogEmpty={catches.length === 0}
            />
            <ChipRow>
              {COLLECTION_SCOPES.filter((option) => option !== 'local' || place).map((option) => (
                <Chip
                  key={option}
                  label={t(`collection.scopes.${option}`)}
                  isSelected={option === scope}
                  onPress={() => setScope(option)}
                />
              ))}
            </ChipRow>
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="fish"
            title={t('collection.noMatchTitle')}
            message={t('collection.noMatchMessage')}
          />
        }
      />
      <CatchesSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />
    </>
  );
}

const styles = StyleSheet.create({
  customHeader: { paddingVertical: spacing.md },
});
