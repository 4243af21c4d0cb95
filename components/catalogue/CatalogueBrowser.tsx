import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { loadCatalogue } from '../../data/catalogue/loadCatalogue';
import type { LureProduct } from '../../domain/catalogue/products';
import {
  NO_FILTERS,
  searchCatalogue,
  type CatalogueFilters,
} from '../../domain/catalogue/searchCatalogue';
import { EmptyState } from '../ui/EmptyState';
import { Column, Divider } from '../ui/Layout';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';
import { CatalogueFilterBar } from './CatalogueFilterBar';
import { ProductRow } from './ProductRow';

function renderProduct({ item }: { item: LureProduct }): ReactElement {
  return <ProductRow product={item} onPress={() => router.push(`/lure/${item.id}`)} />;
}

export function CatalogueBrowser({
  initialFilters,
}: {
  initialFilters: CatalogueFilters;
}): ReactElement {
  const { t } = useTranslation('tackle');
  const listRef = useRef<FlashListRef<LureProduct>>(null);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(initialFilters);
  const deferredQuery = useDeferredValue(query);
  const products = useMemo(
    () => searchCatalogue(loadCatalogue(), deferredQuery, filters),
    [deferredQuery, filters],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [products]);

  function clearSearch(): void {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  return (
    <>
      <Column gap="md" style={styles.controls}>
        <SearchField placeholder={t('catalogue.search')} value={query} onChangeText={setQuery} />
        <CatalogueFilterBar query={query} filters={filters} onChange={setFilters} />
        <Text variant="overline" color="textMuted" aria-live="polite">
          {t('catalogue.resultCount', { count: products.length })}
        </Text>
      </Column>
      <FlashList
        ref={listRef}
        data={products}
        renderItem={renderProduct}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('catalogue.emptyTitle')}
            message={t('catalogue.emptyMessage')}
            action={{ label: t('catalogue.clear'), onPress: clearSearch }}
            secondaryAction={{
              label: t('box.byName'),
              onPress: () => router.push('/tackle-item/new'),
            }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
