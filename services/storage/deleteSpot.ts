import type { Catch } from '../../domain/catches';
import type { StoredRecord } from '../../domain/records';
import type { Spot } from '../../domain/spots';
import type { RecordCollection } from './recordCollection';

export interface SpotCollections {
  spots: RecordCollection<Spot>;
  catches: RecordCollection<Catch>;
  /** The ids of the spots whose deletion has started and not finished. */
  spotDeletions: RecordCollection<StoredRecord>;
}

/** Deletes a spot and empties the spotId of its catches. The intent is recorded first. */
export async function deleteSpot(collections: SpotCollections, spotId: string): Promise<void> {
  await collections.spotDeletions.save({ id: spotId });
  await finishSpotDeletions(collections);
}

/** Completes every recorded deletion. Each step can be repeated safely. */
export async function finishSpotDeletions(collections: SpotCollections): Promise<void> {
  const { spots, catches, spotDeletions } = collections;
  await spotDeletions.load();
  for (const { id: spotId } of spotDeletions.getState().records) {
    await spots.remove(spotId);
    // spotId never leaves the phone, so the catches are not marked as edited for sync.
    await catches.transact((catchesById) => ({
      savedRecords: [...catchesById.values()]
        .filter((record) => record.spotId === spotId)
        .map((record) => ({ ...record, spotId: null })),
    }));
    await spotDeletions.remove(spotId);
  }
}
