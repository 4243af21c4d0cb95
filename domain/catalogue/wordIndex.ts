import { addToGroup } from '../groups';
import { compactText } from './text';

/** Finds items by the start of a word in their names. */
export interface WordIndex {
  sortedWords: string[];
  postingsByWord: Map<string, Postings>;
}

/** Lists of item indexes. An index may occur more than once. */
export type Postings = (readonly number[])[];

/** Indexes `names[i]` as item `i`. A token such as "X-Rap" gives "xrap", "x" and "rap". */
export function createWordIndex(names: readonly string[]): WordIndex {
  // Tokens repeat, so they are grouped before any regular expression runs on them.
  const itemIndexesByToken = new Map<string, number[]>();
  names.forEach((name, itemIndex) => {
    name.split(' ').forEach((token) => addToGroup(itemIndexesByToken, token, itemIndex));
  });

  const postingsByWord = new Map<string, Postings>();
  itemIndexesByToken.forEach((itemIndexes, token) => {
    const parts = token.split(/[-/']/);
    (parts.length > 1 ? [token, ...parts] : parts)
      .map(compactText)
      .forEach((word) => addToGroup(postingsByWord, word, itemIndexes));
  });
  return { sortedWords: [...postingsByWord.keys()].sort(), postingsByWord };
}

function findLowerBound(sortedWords: readonly string[], prefix: string): number {
  let low = 0;
  let high = sortedWords.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sortedWords[middle] ?? '') < prefix) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the postings of the words that start with any of `prefixes`. */
export function findByPrefixes(
  { sortedWords, postingsByWord }: WordIndex,
  prefixes: readonly string[],
): Postings {
  const postings = new Set<readonly number[]>();
  for (const prefix of prefixes) {
    for (let wordIndex = findLowerBound(sortedWords, prefix); ; wordIndex++) {
      const word = sortedWords[wordIndex];
      if (!word?.startsWith(prefix)) break;
      postingsByWord.get(word)?.forEach((itemIndexes) => postings.add(itemIndexes));
    }
  }
  return [...postings];
}
