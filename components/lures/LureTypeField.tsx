import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { getLureType, LURE_TYPES } from '../../data/lureTypes';
import { compactText } from '../../domain/catalogue/text';
import type { LureTypeId } from '../../domain/lures';
import { EmptyState } from '../ui/EmptyState';
import { ListSheet } from '../ui/ListSheet';
import { PickerField } from '../ui/PickerField';
import { SearchField } from '../ui/SearchField';
import { LureTile } from './LureTile';

interface LureTypeFieldProps {
  value: LureTypeId | null;
  error?: string;
  onChange(lureTypeId: LureTypeId): void;
}

/** A form field with an illustrated picker of the 64 lure types. */
export function LureTypeField({ value, error, onChange }: LureTypeFieldProps): ReactElement {
  const { t } = useTranslation('tackle');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [query, setQuery] = useState('');
  const matchingTypes = LURE_TYPES.filter(({ name, category }) =>
    compactText(name + category).includes(compactText(query)),
  );

  return (
    <>
      <PickerField
        label={t('form.type')}
        value={value && getLureType(value).name}
        placeholder={t('form.chooseType')}
        icon="hook"
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      <ListSheet
        isOpen={isPickerOpen}
        title={t('form.chooseType')}
        data={matchingTypes}
        numColumns={2}
        columnWrapperStyle={styles.row}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, name } }) => (
          <LureTile
            lureTypeId={id}
            label={name}
            isSelected={id === value}
            style={styles.tile}
            onPress={() => {
              onChange(id);
              setIsPickerOpen(false);
            }}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('catalogue.emptyTitle')}
            message={t('form.noTypes')}
          />
        }
        onClose={() => setIsPickerOpen(false)}
      >
        <SearchField placeholder={t('form.searchTypes')} value={query} onChangeText={setQuery} />
      </ListSheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  tile: { width: '48.8%' },
});
