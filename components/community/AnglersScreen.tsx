import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import {
  useAnglerSearch,
  useFollowedAnglers,
  useSuggestedAnglers,
} from '../../hooks/community/useAnglers';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StackHeader } from '../ui/StackHeader';
import { AnglerList } from './AnglerList';
import { SuggestedAnglerRow } from './SuggestedAnglerRow';

type AnglersTab = 'suggested' | 'following';

export function AnglersScreen(): ReactElement {
  const { t } = useTranslation('community');
  const [searchText, setSearchText] = useState('');
  const [tab, setTab] = useState<AnglersTab>('suggested');
  const isSearching = searchText.trim() !== '';
  return (
    <Screen isScrollable={false} header={<StackHeader title={t('anglers.title')} />}>
      <Column gap="md" style={styles.controls}>
        <SearchField
          placeholder={t('anglers.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {!isSearching && (
          <SegmentedControl<AnglersTab>
            label={t('anglers.tabs')}
            value={tab}
            onChange={setTab}
            segments={[
              { value: 'suggested', label: t('anglers.suggested') },
              { value: 'following', label: t('follow.following') },
            ]}
          />
        )}
      </Column>
      {isSearching && <SearchResults text={searchText} />}
      {!isSearching && (tab === 'suggested' ? <SuggestedAnglers /> : <FollowedAnglers />)}
    </Screen>
  );
}

function SearchResults({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('community');
  const state = useAnglerSearch(text);
  return (
    <AnglerList
      state={state}
      emptyState={
        <EmptyState
          icon="account-search"
          tone="neutral"
          title={t('anglers.noResultsTitle')}
          message={t('anglers.noResultsMessage')}
        />
      }
    />
  );
}

function SuggestedAnglers(): ReactElement {
  const { t } = useTranslation('community');
  const state = useSuggestedAnglers();
  return (
    <AnglerList
      state={state}
      renderAngler={(angler) => <SuggestedAnglerRow angler={angler} />}
      emptyState={
        <EmptyState
          icon="account-search"
          title={t('anglers.noSuggestionsTitle')}
          message={t('anglers.noSuggestionsMessage')}
        />
      }
    />
  );
}

function FollowedAnglers(): ReactElement {
  const { t } = useTranslation('community');
  const state = useFollowedAnglers();
  return (
    <AnglerList
      state={state}
      emptyState={
        <EmptyState
          icon="account-multiple-plus"
          title={t('anglers.noFolloweesTitle')}
          message={t('anglers.noFolloweesMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
