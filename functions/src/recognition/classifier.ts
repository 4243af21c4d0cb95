import type { Candidate } from '../../../domain/recognition';
import { applyLinearHead, type LinearHead } from './linearHead';

/** Fitted on photos that the head was not trained on. */
export interface Calibration {
  temperature: number;
  /** Multiplies the odds of every label. Below 1, a close decision becomes "Not sure". */
  oddsFactor: number;
}

export interface Classifier extends LinearHead, Calibration {
  labels: string[];
}

/** Returns every label of `classifier` with its confidence, in descending order. */
export function classifyEmbedding(classifier: Classifier, embedding: Float32Array): Candidate[] {
  return rankLabels(classifier.labels, applyLinearHead(classifier, embedding), classifier);
}

/** Returns `labels` with the calibrated softmax of their `scores`, in descending order. */
export function rankLabels(
  labels: string[],
  scores: number[],
  { temperature, oddsFactor }: Calibration,
): Candidate[] {
  const maxScore = Math.max(...scores);
  const weights = scores.map((score) => Math.exp((score - maxScore) / temperature));
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return weights
    .map((weight, index) => ({
      id: labels[index]!,
      confidence: (oddsFactor * weight) / (oddsFactor * weight + (total - weight)),
    }))
    .sort((left, right) => right.confidence - left.confidence);
}
