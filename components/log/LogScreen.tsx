import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { openNewCatch } from '../../hooks/log/navigation';
import { useFocusedCatches } from '../../hooks/log/useFocusedCatches';
import { useStores } from '../../hooks/useStores';
import { PatternsView } from '../patterns/PatternsView';
import { HeaderButtons } from '../root/HeaderButtons';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';
import { RecordsNotice } from '../ui/RecordsNotice';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Skeleton } from '../ui/Skeleton';
import { TabHeader } from '../ui/TabHeader';
import { CatchList } from './CatchList';
import { EmptyLog } from './EmptyLog';
import { ADD_BUTTON_SIZE, logStyles } from './logStyles';
import { SpeciesGrid } from './SpeciesGrid';
import { TrophyRoom } from './TrophyRoom';

const LOG_VIEWS = ['catches', 'species', 'trophies', 'patterns'] as const;
type LogView = (typeof LOG_VIEWS)[number];

const VIEW_COMPONENTS = {
  catches: CatchList,
  species: SpeciesGrid,
  trophies: TrophyRoom,
  patterns: PatternsView,
};

const SKELETON_HEIGHTS = [72, 52, 96, 96, 96];

export function LogScreen(): ReactElement {
  const { t } = useTranslation('log');
  const stores = useStores();
  const { status, records } = useFocusedCatches();
  const [selectedView, setSelectedView] = useState<LogView | null>(null);
  const isEmpty = status === 'ready' && records.length === 0;
  const view = selectedView ?? (isEmpty ? 'species' : 'catches');

  function renderView(): ReactElement {
    if (isEmpty && view !== 'species') return <EmptyLog view={view} />;
    const ViewComponent = VIEW_COMPONENTS[view];
    return <ViewComponent key={stores.ownerId} catches={records} />;
  }

  return (
    <Screen
      isTab
      isScrollable={false}
      header={<TabHeader title={t('title')} actions={<HeaderButtons />} />}
    >
      <Column gap="md" style={styles.controls}>
        <SegmentedControl<LogView>
          label={t('views.label')}
          segments={LOG_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setSelectedView}
        />
        <RecordsNotice store={stores.catches} />
      </Column>
      {status === 'loading' && (
        <Column gap="md" style={logStyles.content}>
          {SKELETON_HEIGHTS.map((height, index) => (
            <Skeleton key={index} height={height} />
          ))}
        </Column>
      )}
      {status === 'ready' && renderView()}
      {records.length > 0 && (
        <View style={styles.addButton}>
          <IconButton
            variant="primary"
            icon="plus"
            size={ADD_BUTTON_SIZE}
            label={t('addCatch')}
            onPress={openNewCatch}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  addButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.full,
    boxShadow: `0 4px 16px 4px ${colors.scrim}`,
  },
});
