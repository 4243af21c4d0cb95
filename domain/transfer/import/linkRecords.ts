import { getCatchPosition, type Catch } from '../../catches';
import { addToGroup, groupBy } from '../../groups';
import { calculateDistanceKm } from '../../position';
import { DEFAULT_SPOT_DETAILS, type Spot } from '../../spots';
import { toCatchLure, type TackleItem } from '../../tackle';
import type { ImportContext, RowCatch } from './parseRow';

export interface LinkedRecords {
  catches: Catch[];
  /** One for each new spot name that comes with a position. */
  spots: Spot[];
  /** Spot names with no position, which match no saved spot. */
  unplacedSpotNames: string[];
}

/** Places of one name that are further apart than this are different spots. */
const MAX_SPOT_DISTANCE_KM = 10;

/** Links each catch by name to the angler's spot and tackle item, and creates the missing spots. */
export function linkRecords(
  rowCatches: readonly RowCatch[],
  saved: { spots: readonly Spot[]; tackleItems: readonly TackleItem[] },
  { ownerId, time, createId }: ImportContext,
): LinkedRecords {
  const spotsByName = groupBy(saved.spots, getNameKey);
  const tackleItemsByName = groupBy(saved.tackleItems, getNameKey);

  const spots: Spot[] = [];
  for (const rowCatch of rowCatches) {
    const position = getCatchPosition(rowCatch.record);
    if (rowCatch.spotName === '' || !position || findSpot(spotsByName, rowCatch)) continue;
    const spot = {
      ...DEFAULT_SPOT_DETAILS,
      ...position,
      id: createId(),
      name: rowCatch.spotName,
      userId: ownerId,
      createdAt: time,
      updatedAt: time,
    };
    spots.push(spot);
    addToGroup(spotsByName, getNameKey(spot), spot);
  }

  const unplacedSpotNames = new Set<string>();
  const catches = rowCatches.map((rowCatch) => {
    const spot = findSpot(spotsByName, rowCatch);
    if (!spot && rowCatch.spotName !== '') unplacedSpotNames.add(rowCatch.spotName);
    const item = findTackleItem(tackleItemsByName, rowCatch.record);
    return {
      ...rowCatch.record,
      spotId: spot?.id ?? null,
      ...(item && { tackleItemId: item.id, lure: toCatchLure(item) }),
    };
  });
  return { catches, spots, unplacedSpotNames: [...unplacedSpotNames] };
}

function getNameKey({ name }: { name: string }): string {
  return name.toLowerCase();
}

function findSpot(
  spotsByName: Map<string, Spot[]>,
  { spotName, record }: RowCatch,
): Spot | undefined {
  const position = getCatchPosition(record);
  return spotsByName
    .get(spotName.toLowerCase())
    ?.find((spot) => !position || calculateDistanceKm(spot, position) <= MAX_SPOT_DISTANCE_KM);
}

/** Returns undefined unless exactly one item has the lure's name and, if it is stated, its colour. */
function findTackleItem(
  itemsByName: Map<string, TackleItem[]>,
  { lure }: Catch,
): TackleItem | undefined {
  if (!lure) return undefined;
  const color = lure.color.toLowerCase();
  const items = itemsByName
    .get(getNameKey(lure))
    ?.filter((item) => color === '' || item.color.toLowerCase() === color);
  return items?.length === 1 ? items[0] : undefined;
}
