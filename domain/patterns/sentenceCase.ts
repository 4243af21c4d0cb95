const PROPER_NOUNS = new Set([
  'American',
  'Arctic',
  'Atlantic',
  'California',
  'Chinook',
  'European',
  'Florida',
  'Ned',
  'Pacific',
  'Spanish',
]);

/** Converts the name of a species or lure type: "Atlantic Cod" becomes "Atlantic cod". */
export function toMidSentenceCase(name: string): string {
  return name.replace(/\w+/g, (word) => (PROPER_NOUNS.has(word) ? word : word.toLowerCase()));
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
