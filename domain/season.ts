export const SEASONS = ['winter', 'spring', 'summer', 'fall'] as const;
export type Season = (typeof SEASONS)[number];

/** Returns the meteorological season of monthIndex (0 is January) in the hemisphere of lat. */
export function getSeason(monthIndex: number, lat: number): Season {
  const northernMonthIndex = lat < 0 ? (monthIndex + 6) % 12 : monthIndex;
  if (northernMonthIndex <= 1 || northernMonthIndex === 11) return 'winter';
  if (northernMonthIndex <= 4) return 'spring';
  return northernMonthIndex <= 7 ? 'summer' : 'fall';
}
