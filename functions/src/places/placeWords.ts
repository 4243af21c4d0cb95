import { removeAccents } from '../../../domain/removeAccents';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

const ABBREVIATIONS = [
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['st', 'saint'],
  ['ste', 'sainte'],
] as const;

const EXPANSIONS = new Map<string, string>(ABBREVIATIONS);
const SYNONYMS = new Map<string, string>([
  ...ABBREVIATIONS,
  ...ABBREVIATIONS.map(([abbreviation, word]) => [word, abbreviation] as const),
]);

/** Words that people omit from a name: "Minnetonka" is a complete name for Lake Minnetonka. */
const GENERIC_WORDS = new Set(['bay', 'lac', 'lake', 'pond', 'reservoir', 'river', 'the']);

/** Splits text into lower-case words without accents or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = removeAccents(text.toLowerCase())
    .replace(/['’‘ʻ]/g, '')
    .replace(/[æđðıłøœßþ]/g, (letter) => BASE_LETTERS[letter] ?? letter);
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Appends "saint" for "st", "st" for "saint", and so on. */
export function addSynonyms(words: readonly string[]): string[] {
  return words.concat(words.map((word) => SYNONYMS.get(word)).filter((word) => word !== undefined));
}

/** Returns words with a space before each, so that " word" matches only at the start of a word. */
export function createSearchText(words: readonly string[]): string {
  return ` ${words.join(' ')}`;
}

/** Counts the letters of the words that are not generic, with abbreviations expanded. */
export function countDistinctiveLetters(words: readonly string[]): number {
  return words.reduce(
    (count, word) => count + (GENERIC_WORDS.has(word) ? 0 : (EXPANSIONS.get(word) ?? word).length),
    0,
  );
}
