import { removeAccents } from '../removeAccents';

/** Matches one hiragana, katakana or kanji character. */
export const JAPANESE_PATTERN = /[\u3005\u3041-\u30fa\u30fc\u4e00-\u9fff]/;

const SEPARATOR_PATTERN = /[^a-z0-9\u3005\u3041-\u30fa\u30fc\u4e00-\u9fff]+/g;

/** Replaces accented Latin letters and full-width forms with ASCII. Japanese is unchanged. */
export function removeDiacritics(text: string): string {
  return removeAccents(text.normalize('NFKD')).replace(/ø/gi, 'o').normalize('NFC');
}

/** Returns `text` in lower case without spaces or punctuation: "Z-Man" becomes "zman". */
export function compactText(text: string): string {
  return text.toLowerCase().replace(SEPARATOR_PATTERN, '');
}
