import { JAPANESE_PATTERN } from '../../domain/catalogue/text';
import { readTable } from './readTable';

const ENGLISH_BY_JAPANESE = new Map(
  readTable('words.model-translated.tsv', ['japanese', 'english']).map(({ japanese, english }) => [
    japanese,
    english,
  ]),
);

/** A dash that the source types in place of the katakana long vowel mark. */
const LONG_VOWEL_DASH_PATTERN = /(?<=[ァ-ヺ])[―‐−]/g;

function translateSegment(segment: string): string | null {
  const english = ENGLISH_BY_JAPANESE.get(segment);
  if (english !== undefined) return ` ${english} `;
  return segment.length === 1 && !JAPANESE_PATTERN.test(segment) ? segment : null;
}

/**
 * Replaces the Japanese in `sourceText` with English. Japanese has no spaces, so the text is split
 * into the fewest words of the word table. Throws if the table cannot cover the text.
 */
export function translateJapanese(sourceText: string): string {
  const text = sourceText.normalize('NFKC').replace(LONG_VOWEL_DASH_PATTERN, 'ー');
  // translations[end] is the translation of text.slice(0, end) with the fewest segments.
  const translations: (string[] | undefined)[] = [[]];

  for (let end = 1; end <= text.length; end++) {
    for (let start = 0; start < end; start++) {
      const prefix = translations[start];
      const english = translateSegment(text.slice(start, end));
      if (
        prefix &&
        english !== null &&
        prefix.length + 1 < (translations[end]?.length ?? Infinity)
      ) {
        translations[end] = [...prefix, english];
      }
    }
  }

  const segments = translations[text.length];
  if (!segments) throw new Error(`words.model-translated.tsv lacks a word of "${sourceText}"`);
  return segments
    .join('')
    .replace(/\s+/g, ' ')
    .replace(/(?<=[([]) | (?=[)\]])/g, '')
    .trim();
}
