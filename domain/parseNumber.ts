const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)[\s-]+)?(\d+)\s*[/⁄]\s*([1-9]\d*)$/;
const VULGAR_FRACTION_PATTERN = /[¼-¾⅐-⅞]/;

/** Parses "3.5", "3,5", "18 1/2" and "18½". Returns null for any other text. */
export function parseNumber(text: string): number | null {
  // NFKD expands "½" to "1⁄2"; the inserted space separates it from the whole part.
  const normalizedText = text.replace(VULGAR_FRACTION_PATTERN, ' $&').normalize('NFKD').trim();
  if (DECIMAL_PATTERN.test(normalizedText)) return Number(normalizedText.replace(',', '.'));

  const [, whole = '0', numerator, denominator] = FRACTION_PATTERN.exec(normalizedText) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  // An improper fraction such as "181/2" is a typing error, not 90.5.
  return fraction < 1 ? Number(whole) + fraction : null;
}
