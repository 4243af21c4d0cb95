const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** A shorter term or correction is within one edit of too many words. */
const MIN_LENGTH = 3;
/** Longer than any word in the catalogue. */
const MAX_LENGTH = 24;

/**
 * Returns the strings one deletion, transposition, substitution or insertion away from `term`.
 * A term with a digit has none, because a different number names a different lure.
 */
export function listCorrections(term: string): string[] {
  if (term.length < MIN_LENGTH || term.length > MAX_LENGTH || !/^[a-z]+$/.test(term)) return [];

  const corrections: string[] = [];
  for (let index = 0; index < term.length; index++) {
    const head = term.slice(0, index);
    const character = term.charAt(index);
    const tail = term.slice(index + 1);
    if (term.length > MIN_LENGTH) corrections.push(head + tail);
    corrections.push(head + tail.charAt(0) + character + tail.slice(1));
    for (const letter of LETTERS)
      corrections.push(head + letter + tail, head + letter + character + tail);
  }
  return corrections;
}
