import {
  isConfident,
  type Identification,
  type IdentificationMode,
} from '../../domain/recognition';
import type { Recognizer } from '../../functions/src/recognition/createRecognizer';
import { groupBy } from '../groupBy';
import { prepareUpload } from '../photos/prepareUpload';
import type { LabelledPhoto } from '../photos/readPhotos';

/** A label counts towards the headline figures when the train split has this many photos of it. */
const MIN_TRAINING_PHOTO_COUNT = 8;

export interface LabelledImage {
  path: string;
  label: string;
}

export interface Outcome extends LabelledImage {
  identification: Identification;
}

/** Every value but `count` is a share from 0 to 1. */
export type Accuracy = {
  count: number;
  top1: number;
  top3: number;
  /** Results that are not "Not sure". */
  answered: number;
  /** Answers that are correct. */
  precision: number;
};

export async function identifyImages(
  recognizer: Recognizer,
  mode: IdentificationMode,
  images: LabelledImage[],
): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const { path, label } of images) {
    outcomes.push({
      path,
      label,
      identification: await recognizer.identify(mode, await prepareUpload(path)),
    });
  }
  return outcomes;
}

export function calculateShare<Item>(items: Item[], isCounted: (item: Item) => boolean): number {
  return items.filter(isCounted).length / items.length;
}

export function measureAccuracy(outcomes: Outcome[]): Accuracy {
  const isCorrect = ({ label, identification }: Outcome): boolean =>
    identification.candidates[0]?.id === label;
  const answers = outcomes.filter(({ identification }) => isConfident(identification));
  return {
    count: outcomes.length,
    top1: calculateShare(outcomes, isCorrect),
    top3: calculateShare(outcomes, ({ label, identification }) =>
      identification.candidates.some(({ id }) => id === label),
    ),
    answered: answers.length / outcomes.length,
    precision: calculateShare(answers, isCorrect),
  };
}

export function measureAccuracyByLabel(outcomes: Outcome[]): Record<string, Accuracy> {
  const groups = [...groupBy(outcomes, ({ label }) => label)];
  return Object.fromEntries(groups.map(([label, group]) => [label, measureAccuracy(group)]));
}

/** Depends on the photo index alone, so that different models are scored on the same photos. */
export function findBenchmarkLabels(photos: LabelledPhoto[]): Set<string> {
  const groups = groupBy(
    photos.filter(({ split }) => split === 'train'),
    ({ label }) => label,
  );
  return new Set(
    [...groups.keys()].filter((label) => groups.get(label)!.length >= MIN_TRAINING_PHOTO_COUNT),
  );
}
