import type { Example } from '../examples/example';
import { groupBy } from '../groupBy';

const ORIGIN_WEIGHTS = { photo: 1, scene: 0.3, illustration: 0.3, drawing: 3 };

/** Photos of one label from one source resemble each other, so n of them have a total weight of √n. */
export function weighBySource(examples: Example[]): number[] {
  const getKey = ({ label, source, origin }: Example): string => `${label} ${source} ${origin}`;
  const groups = groupBy(examples, getKey);
  return examples.map(
    (example) => ORIGIN_WEIGHTS[example.origin] / Math.sqrt(groups.get(getKey(example))!.length),
  );
}

/** Reduces each label's total of `weights` to its square root, and scales the mean weight to 1. */
export function balanceLabels(examples: Example[], weights: number[]): number[] {
  const totals = new Map<string, number>();
  examples.forEach(({ label }, index) =>
    totals.set(label, (totals.get(label) ?? 0) + weights[index]!),
  );
  const balanced = examples.map(
    ({ label }, index) => weights[index]! / Math.sqrt(Math.max(totals.get(label)!, 1)),
  );
  const total = balanced.reduce((sum, weight) => sum + weight, 0);
  return balanced.map((weight) => (weight * examples.length) / total);
}
