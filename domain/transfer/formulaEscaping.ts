/**
 * Matches text that a spreadsheet would run as a formula. Leading apostrophes match too, so that
 * removing the one that an export adds always restores the original text.
 */
export const FORMULA_PATTERN = /^'*(\s*[=+\-@＝＋－＠]|[\t\r])/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
