/** Rounds confidence for display. No model is certain, so the result is at most 99. */
export function toConfidencePercent(confidence: number): number {
  return Math.min(Math.round(confidence * 100), 99);
}
