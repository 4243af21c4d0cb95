import memoizeOne from 'memoize-one';

import { listStreaks } from '../../domain/achievements/streaks';
import { buildSpeciesRecords } from '../../domain/log/speciesRecords';

// Memoised on the store's records array, so that all screens share one pass over the catches.
export const selectSpeciesRecords = memoizeOne(buildSpeciesRecords);
export const selectStreaks = memoizeOne(listStreaks);
