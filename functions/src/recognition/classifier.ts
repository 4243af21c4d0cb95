import type { Candidate } from '../../../domain/recognition';
import { applyLinearHead, type LinearHead } from './linearHead';

export interface Classifier extends LinearHead {
  labels: string[];
  /** Softmax temperature, fitted on photos that the head was not trained on. */
  temperature: number;
}

/** Returns every label of `classifier` with its confidence, in descending order. */
export function classifyEmbedding(classifier: Classifier, embedding: Float32Array): Candidate[] {
  return rankLabels(
    classifier.labels,
    applyLinearHead(classifier, embedding),
    classifier.temperature,
  );
}

/** Returns `labels` with the softmax of their `scores`, in descending order. */
export function rankLabels(labels: string[], scores: number[], temperature: number): Candidate[] {
  const maxScore = Math.max(...scores);
  const weights = scores.map((score) => Math.exp((score - maxScore) / temperature));
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return labels
    .map((id, index) => ({ id, confidence: weights[index]! / total }))
    .sort((left, right) => right.confidence - left.confidence);
}
