import { CONFIDENCE_THRESHOLD } from '../../domain/recognition';
import { rankLabels } from '../../functions/src/recognition/classifier';
import { isCandidateLabel } from '../../functions/src/recognition/labels';

/** From 0.03 to about 0.54, in ascending order. */
const TEMPERATURES = Array.from({ length: 75 }, (_, index) => 0.03 * 1.04 ** index);

export interface HeldOutPrediction {
  label: string;
  scores: number[];
  weight: number;
}

/**
 * Returns the temperature of maximum likelihood, raised where necessary until at least
 * `minPrecision` of the confident `predictions` are correct.
 */
export function fitTemperature(
  labels: string[],
  predictions: HeldOutPrediction[],
  minPrecision: number,
): number {
  if (predictions.length === 0) {
    throw new Error(
      'Calibration needs held-out photos of labels that have several sources or products',
    );
  }
  const results = TEMPERATURES.map((temperature) => {
    let loss = 0;
    let answeredWeight = 0;
    let correctWeight = 0;
    for (const { label, scores, weight } of predictions) {
      const ranking = rankLabels(labels, scores, temperature);
      loss -= weight * Math.log(ranking.find(({ id }) => id === label)!.confidence);
      const { id, confidence } = ranking[0]!;
      if (confidence < CONFIDENCE_THRESHOLD || !isCandidateLabel(id)) continue;
      answeredWeight += weight;
      if (id === label) correctWeight += weight;
    }
    return { temperature, loss, isPrecise: correctWeight >= minPrecision * answeredWeight };
  });
  const losses = results.map(({ loss }) => loss);
  const eligible = results.slice(losses.indexOf(Math.min(...losses)));
  return (eligible.find(({ isPrecise }) => isPrecise) ?? eligible.at(-1)!).temperature;
}
