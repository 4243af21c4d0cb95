import type { Catch } from '../catches';
import { PRESSURE_TRENDS, type PressureTrend } from '../conditions';
import { getLureKey } from '../log/catchFilters';
import { countCatchesBy, type CatchGroup } from '../log/catchGroups';
import { getMonthNumber, MONTHS_PER_YEAR } from '../log/periods';
import type { UnitSystem } from '../units';
import { CLARITIES, type Clarity } from '../water';
import { BANDS, findBand, type Band, type BandQuantity } from './bands';
import { getCatchHour } from './timeOfDay';
import { getSavedSpotId, type PatternContext } from './traits';

export interface Bin<Key> {
  key: Key;
  count: number;
}

/** Each chart counts only the catches for which its property is known. */
export interface PatternCharts {
  lure: CatchGroup<string>[];
  hour: Bin<number>[];
  /** Keyed by month index; 0 is January. */
  month: Bin<number>[];
  clarity: Bin<Clarity>[];
  pressureTrend: Bin<PressureTrend>[];
  temperature: Bin<Band>[];
  depth: Bin<Band>[];
  spot: CatchGroup<string>[];
}

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MONTH_INDEXES = Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => monthIndex);

/** Returns one bin for each of keys, in that order, including empty bins. */
function fillBins<Key>(
  catches: readonly Catch[],
  keys: readonly Key[],
  getKey: (record: Catch) => Key | null,
): Bin<Key>[] {
  const groups = countCatchesBy(catches, getKey);
  return keys.map((key) => ({ key, count: groups.find((group) => group.key === key)?.count ?? 0 }));
}

/** Omits the empty bands below the lowest catch and above the highest. */
function fillBandBins(
  catches: readonly Catch[],
  quantity: BandQuantity,
  units: UnitSystem,
): Bin<Band>[] {
  const bins = fillBins(catches, BANDS[quantity][units], (record) =>
    findBand(record, quantity, units),
  );
  const hasCatches = ({ count }: Bin<Band>): boolean => count > 0;
  return bins.slice(bins.findIndex(hasCatches), bins.findLastIndex(hasCatches) + 1);
}

export function buildPatternCharts(
  catches: readonly Catch[],
  context: PatternContext,
): PatternCharts {
  return {
    lure: countCatchesBy(catches, getLureKey),
    hour: fillBins(catches, HOURS, getCatchHour),
    month: fillBins(catches, MONTH_INDEXES, (record) => getMonthNumber(record) % MONTHS_PER_YEAR),
    clarity: fillBins(catches, CLARITIES, ({ conditions }) => conditions.waterClarity),
    pressureTrend: fillBins(catches, PRESSURE_TRENDS, ({ conditions }) => conditions.pressureTrend),
    temperature: fillBandBins(catches, 'temperature', context.units),
    depth: fillBandBins(catches, 'depth', context.units),
    spot: countCatchesBy(catches, (record) => getSavedSpotId(record, context)),
  };
}
