import { LURE_TYPES } from '../../../data/lureTypes';
import type { LureTypeId } from '../../lures';
import { parseNumber } from '../../parseNumber';
import type { Clarity } from '../../water';
import { normalizeLabel } from './measurementUnits';

const PLACEHOLDER_PATTERN = /^(none|null|nan|n\/?a|unknown|[-–—?]*)$/i;
const COMPASS_POINTS = 'n nne ne ene e ese se sse s ssw sw wsw w wnw nw nnw'.split(' ');
const DECIMAL = String.raw`(\d{1,3}(?:\.\d+)?)`;
/** Degrees with optional minutes, seconds and hemisphere: 44° 58' 23" N, or W 93.26. */
const COORDINATE_PATTERN = new RegExp(
  `^([nsew-]?) ?${DECIMAL}(?:[° ]{1,2}${DECIMAL}(?:['’′ ]{1,2}${DECIMAL})?)?[°'’′"” ]{0,3}([nsew]?)$`,
);

const FLAG_WORDS = { true: ['yes', 'y', 'si', 'true', '1', 'x'], false: ['no', 'n', 'false', '0'] };

const CLARITY_PATTERNS: [Clarity, RegExp][] = [
  ['muddy', /mud|chocolate|dirty|murky/i],
  ['stained', /stain|cloudy|colou?red/i],
  ['clear', /\bclear|crystal/i],
];

/** Longest first, so that "Lipless Crankbait" is found before "Crankbait". */
const LURE_TYPE_LABELS = LURE_TYPES.map(({ id, name }) => ({
  id,
  label: normalizeLabel(name),
})).sort((a, b) => b.label.length - a.label.length);

/** Returns true for an empty cell, and for what people type to mean one. */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}

/** Returns signed decimal degrees, or null. */
export function parseCoordinate(text: string): number | null {
  const normalizedText = text
    .replace('º', '°')
    .normalize('NFKC')
    .toLowerCase()
    .replace('−', '-')
    .replaceAll(',', '.');
  if (/^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/.test(normalizedText)) return Number(normalizedText);

  const [, prefix, degrees, minutes = '0', seconds = '0', suffix] =
    COORDINATE_PATTERN.exec(normalizedText) ?? [];
  if (degrees === undefined || Number(minutes) >= 60 || Number(seconds) >= 60) return null;
  const sign = /[sw-]/.test(`${prefix}${suffix}`) ? -1 : 1;
  return sign * (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600);
}

/** Returns whether the fish was released. yesMeansReleased is false for a "Kept" column. */
export function parseRelease(text: string, yesMeansReleased: boolean): boolean | null {
  const word = normalizeLabel(text);
  if (word === 'released' || word === 'kept') return word === 'released';
  if (FLAG_WORDS.true.includes(word)) return yesMeansReleased;
  return FLAG_WORDS.false.includes(word) ? !yesMeansReleased : null;
}

export function parseClarity(text: string): Clarity | null {
  return CLARITY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Parses a compass point such as "NNE", or degrees. */
export function parseDirection(text: string): number | null {
  const index = COMPASS_POINTS.indexOf(text.toLowerCase());
  return index >= 0 ? (index * 360) / COMPASS_POINTS.length : parseNumber(text.replace('°', ''));
}

export function parseOption<Option extends string>(
  text: string,
  options: readonly Option[],
): Option | null {
  return options.find((option) => option === text.toLowerCase()) ?? null;
}

/** Returns the lure type whose whole name text contains, as in "White spinnerbait". */
export function findLureTypeId(text: string): LureTypeId | null {
  const textLabel = normalizeLabel(text);
  return LURE_TYPE_LABELS.find(({ label }) => textLabel.includes(label))?.id ?? null;
}
