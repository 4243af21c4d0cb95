import { findSpecies } from '../../data/species';
import { getCatchPosition, type Catch } from '../catches';
import { calculateDistanceKm, type Position } from '../position';
import type { Species } from '../species';

const MAX_CATCH_DISTANCE_KM = 200;

/** Returns the species that the angler has caught within 200 km of position. */
export function listSpeciesCaughtNear(catches: readonly Catch[], position: Position): Species[] {
  const nearbyCatches = catches.filter((record) => {
    const catchPosition = getCatchPosition(record);
    return catchPosition && calculateDistanceKm(catchPosition, position) <= MAX_CATCH_DISTANCE_KM;
  });
  const speciesIds = new Set(nearbyCatches.map((record) => record.speciesId));
  return [...speciesIds].flatMap((speciesId) => findSpecies(speciesId) ?? []);
}
