import { formatMagnitude, type UnitSystem } from '../units';

export const REFERENCE_KINDS = ['card', 'can', 'lure', 'other'] as const;
export type ReferenceKind = (typeof REFERENCE_KINDS)[number];

/** The long edge of an ISO/IEC 7810 ID-1 card. */
const CARD_LENGTH_CM = 8.56;

/** A 12 fl oz can and a 330 ml can. */
const CAN_HEIGHT_CM: Record<UnitSystem, number> = { imperial: 12.2, metric: 11.5 };

/** Returns the standard length of `kind` in `units`, or empty text if it has none. */
export function formatStandardLength(kind: ReferenceKind, units: UnitSystem): string {
  if (kind === 'card') return formatMagnitude('length', CARD_LENGTH_CM, units);
  if (kind === 'can') return formatMagnitude('length', CAN_HEIGHT_CM[units], units);
  return '';
}
