import { formatName } from './formatName';
import { readRules } from './readTable';
import { translateJapanese } from './translateJapanese';

const CORRECTIONS = readRules('colorCorrections.model-translated.tsv', ['replacement'], 'g');

/** A maker's colour number before the name ("#S-326 ", "05.", "021 - ") or after it (" #213"). */
const COLOR_CODE_PATTERN =
  /^(?!\dD\b|\d+th\b)#? ?(?:[A-Z]{1,4}-?)?\d+[A-Z]{0,2}(?:-\d+)?(?:[.:\s-]+|$)|\s*#\d+$|\s\d+$/;

/** Colour names short enough to be mistaken for a code when written in capitals. */
const COLOR_WORD_PATTERN = /^(AYU|BASS|BLUE|BONE|CRAW|GILL|GLOW|GOLD|HASU|LIME|PINK|RED|SHAD)$/;

/** Returns the English name of a source colour, or null if the source gives only a maker's code. */
export function cleanColor(sourceColor: string): string | null {
  const name = translateJapanese(sourceColor).replace(COLOR_CODE_PATTERN, '');
  const isCode =
    /^#|^Colour |^[^a-z]{0,4}$|^[^a-z\s]*\d[^a-z\s]*$/.test(name) && !COLOR_WORD_PATTERN.test(name);
  if (isCode) return null;

  const color = CORRECTIONS.reduce(
    (text, { regex, replacement }) => text.replace(regex, replacement),
    formatName(name),
  );
  return /[a-z]{2}/.test(color) ? color : null;
}
