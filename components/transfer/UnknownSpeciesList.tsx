import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpeciesChoice } from '../../domain/log/speciesRecords';
import type { UnknownSpecies } from '../../domain/transfer/import/planImport';
import { useFormatters } from '../../hooks/useFormatters';
import { SpeciesIllustration } from '../species/SpeciesIllustration';
import { SpeciesPickerSheet } from '../species/SpeciesPickerSheet';
import { ListRow } from '../ui/ListRow';
import { ShortList } from './ShortList';

interface UnknownSpeciesListProps {
  items: readonly UnknownSpecies[];
  onSelect(name: string, choice: SpeciesChoice): void;
}

export function UnknownSpeciesList({ items, onSelect }: UnknownSpeciesListProps): ReactElement {
  const { t } = useTranslation('transfer');
  const { formatSpeciesName } = useFormatters();
  const [editedItem, setEditedItem] = useState<UnknownSpecies | null>(null);

  function renderItem(item: UnknownSpecies): ReactElement {
    const status = item.customSpeciesName === item.name ? 'kept' : 'matched';
    return (
      <ListRow
        leading={<SpeciesIllustration speciesId={item.speciesId} width={72} />}
        title={item.name}
        subtitle={t(`unknownSpecies.${status}`, {
          count: item.catchCount,
          species: formatSpeciesName(item),
        })}
        onPress={() => setEditedItem(item)}
      />
    );
  }

  return (
    <>
      <ShortList title={t('unknownSpecies.title')} items={items} renderItem={renderItem} />
      <SpeciesPickerSheet
        isOpen={editedItem !== null}
        selectedId={editedItem?.speciesId ?? null}
        onSelect={(choice) => editedItem && onSelect(editedItem.name, choice)}
        onClose={() => setEditedItem(null)}
      />
    </>
  );
}
