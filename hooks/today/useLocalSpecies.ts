import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { findSpeciesAt } from '../../data/species';
import type { Position } from '../../domain/position';
import { listSpeciesCaughtNear } from '../../domain/scoring/localSpecies';
import type { Species } from '../../domain/species';
import { reportError } from '../../services/reportError';
import { useStores } from '../useStores';

interface LocalSpecies {
  speciesList: readonly Species[];
  isFromOwnCatches: boolean;
}

/** Returns the region's species. Only outside every region does it read the angler's catches. */
export function useLocalSpecies(position: Position | null): LocalSpecies {
  const { catches } = useStores();
  const regionSpecies = useMemo(() => (position ? findSpeciesAt(position) : []), [position]);
  const isFromOwnCatches = position !== null && regionSpecies.length === 0;
  const records = useStore(catches, (state) => (isFromOwnCatches ? state.records : null));

  useEffect(() => {
    if (isFromOwnCatches) catches.load().catch(reportError);
  }, [catches, isFromOwnCatches]);

  const speciesList = useMemo(
    () => (position && records ? listSpeciesCaughtNear(records, position) : regionSpecies),
    [position, records, regionSpecies],
  );
  return { speciesList, isFromOwnCatches };
}
