const MAX_EXCERPT_LENGTH = 40;

/** Ends text with an ellipsis if it exceeds maxLength. Does not split a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** Returns the start of a cell on one line, for the preview. */
export function toExcerpt(text: string): string {
  return truncateText(text, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
}
