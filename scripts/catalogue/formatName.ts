import { compactText, removeDiacritics } from '../../domain/catalogue/text';
import { readTable } from './readTable';

const SPELLING_BY_LOWER_CASE = new Map(
  readTable('capitalization.tsv', ['word']).map(({ word }) => [word.toLowerCase(), word]),
);

const PUNCTUATION_REPLACEMENTS: [RegExp, string][] = [
  [/α-?/g, '-Alpha '],
  [/-?β/g, ' Beta '],
  [/γ/g, ' Gamma '],
  [/♀/g, ' Female '],
  [/♂/g, ' Male '],
  [/×/g, ' x '],
  [/`/g, "'"],
  // A middle dot separates sizes after a number, and words elsewhere.
  [/(?<=\d[A-Z]*) ?[⋅・] ?/g, '/'],
  [/[^ -}]|["_[\]]| -+ | -(?=\w)|(?<=\w)- |,(?= Jr)/g, ' '],
  [/ ?!+ ?/g, '! '],
  [/\(\s*/g, ' ('],
  [/\s*\)(?=\w)/g, ') '],
  [/\(\s*\)|\s+(?=\))/g, ''],
];

const WORD_BOUNDARY_PATTERN = /(?<=[A-Za-z]{3})(?=\d)|(?<=[a-z]{2})(?=[A-Z][A-Za-z])/g;

function splitWords(token: string): string {
  return SPELLING_BY_LOWER_CASE.has(token.toLowerCase())
    ? token
    : token.replace(WORD_BOUNDARY_PATTERN, ' ');
}

function capitalizeWord(word: string): string {
  const listedSpelling = SPELLING_BY_LOWER_CASE.get(word.toLowerCase());
  if (listedSpelling) return listedSpelling;

  const isUpperCase = word === word.toUpperCase();
  const isMixedCase = !isUpperCase && word !== word.toLowerCase();
  const isAbbreviation = isUpperCase && (word.length <= 2 || !/[AEIOUY]/.test(word));
  if (isMixedCase || isAbbreviation) return word;
  return word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
}

/** Returns one half of a name that the source gives twice, in Japanese and in Latin script. */
export function removeRepetition(name: string): string {
  for (let length = 2; length < name.length; length++) {
    const firstHalf = compactText(name.slice(0, length));
    if (firstHalf === compactText(name.slice(length))) return name.slice(0, length);
  }
  return name;
}

/** Returns `name` in ASCII and title case, as a shop lists it: "ARGO105" becomes "Argo 105". */
export function formatName(name: string): string {
  return PUNCTUATION_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    removeDiacritics(name),
  )
    .replace(/\w+/g, splitWords)
    .replace(/\b[A-Za-z]+(?:'[A-Za-z]+)?\b/g, capitalizeWord)
    .replace(/\bJr\b\.?/g, 'Jr. ')
    .replace(/\s+/g, ' ')
    .replace(/^[ /:-]+|[ /:-]+$/g, '')
    .replace(/^[a-z](?![A-Z-])/, (letter) => letter.toUpperCase());
}
