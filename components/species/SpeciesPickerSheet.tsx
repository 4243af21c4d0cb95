import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { findSpecies } from '../../data/species';
import { listSpeciesOptions, type SpeciesOption } from '../../domain/log/speciesOptions';
import { getSpeciesKey, type SpeciesChoice } from '../../domain/log/speciesRecords';
import { useCurrentPlace } from '../../hooks/today/useCurrentPlace';
import { useFormatters } from '../../hooks/useFormatters';
import { useCatches } from '../../hooks/useRecords';
import { ListRow } from '../ui/ListRow';
import { ListSheet } from '../ui/ListSheet';
import { SearchField } from '../ui/SearchField';
import type { SheetControlProps } from '../ui/SheetModal';
import { Text } from '../ui/Text';
import { SpeciesIllustration } from './SpeciesIllustration';

interface SpeciesPickerSheetProps extends SheetControlProps {
  selectedId: string | null;
  /** Followed by a call to onClose. */
  onSelect(choice: SpeciesChoice): void;
}

export function SpeciesPickerSheet({
  isOpen,
  onClose,
  selectedId,
  onSelect,
}: SpeciesPickerSheetProps): ReactElement {
  const { t } = useTranslation('log');
  const { formatSpeciesName } = useFormatters();
  const { records } = useCatches();
  const place = useCurrentPlace();
  const [query, setQuery] = useState('');
  const options = useMemo(() => listSpeciesOptions(query, records, place), [query, records, place]);

  function closeSheet(): void {
    Keyboard.dismiss();
    setQuery('');
    onClose();
  }

  function renderOption({ section, choice }: SpeciesOption, index: number): ReactElement {
    const name = formatSpeciesName(choice);
    function selectChoice(): void {
      onSelect(choice);
      closeSheet();
    }
    return (
      <>
        {section !== options[index - 1]?.section && (
          <Text role="heading" variant="overline" color="textMuted" style={styles.heading}>
            {t(`picker.sections.${section}`)}
          </Text>
        )}
        {section === 'typed' ? (
          <ListRow icon="plus" title={t('picker.useName', { name })} onPress={selectChoice} />
        ) : (
          <ListRow
            title={name}
            subtitle={findSpecies(choice.speciesId)?.scientificName}
            leading={<SpeciesIllustration speciesId={choice.speciesId} width={80} />}
            isSelected={selectedId !== null && choice.speciesId === selectedId}
            onPress={selectChoice}
          />
        )}
      </>
    );
  }

  return (
    <ListSheet
      isOpen={isOpen}
      title={t('picker.title')}
      data={options}
      keyExtractor={({ choice }) => String(getSpeciesKey(choice))}
      renderItem={({ item, index }) => renderOption(item, index)}
      onClose={closeSheet}
    >
      <SearchField placeholder={t('picker.search')} value={query} onChangeText={setQuery} />
    </ListSheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
