import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getSpotDetails, type Spot } from '../../domain/spots';
import { useSpotActions } from '../../hooks/spots/useSpotActions';
import { useSpotCatches } from '../../hooks/spots/useSpotCatches';
import type { SpotsScreenState } from '../../hooks/spots/useSpotsScreen';
import { CatchRow } from '../catches/CatchRow';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListSheet } from '../ui/ListSheet';
import { SpotFormSheet } from './SpotFormSheet';
import { SpotSheet } from './SpotSheet';

/** The sheets that show, edit and delete spot. state.task opens one of them. */
export function SelectedSpotSheets({
  spot,
  state,
}: {
  spot: Spot;
  state: SpotsScreenState;
}): ReactElement {
  const { t } = useTranslation('maps');
  const { updateSpot, removeSpot } = useSpotActions();
  const getCatches = useSpotCatches();
  const catches = getCatches(spot.id);
  const { task, endTask } = state;

  return (
    <>
      <SpotSheet
        isOpen={task === 'inspect'}
        spot={spot}
        catches={catches}
        onStartTask={state.startTask}
        onMove={() => state.startMove(spot)}
        onClose={endTask}
      />
      <ListSheet
        isOpen={task === 'listCatches'}
        title={spot.name}
        data={catches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.catchRow}>
            <CatchRow showsDate record={item} />
          </View>
        )}
        onClose={endTask}
      />
      <SpotFormSheet
        isOpen={task === 'edit'}
        title={t('spots.form.editTitle')}
        initialDetails={getSpotDetails(spot)}
        onSave={(details) => updateSpot(spot.id, details)}
        onClose={endTask}
      />
      <ConfirmSheet
        isOpen={task === 'delete'}
        title={t('spots.deletion.title')}
        message={t('spots.deletion.message', { name: spot.name, count: catches?.length ?? 0 })}
        confirmLabel={t('spots.deletion.confirm')}
        onConfirm={() => removeSpot(spot.id)}
        onClose={endTask}
      />
    </>
  );
}

const styles = StyleSheet.create({
  catchRow: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
