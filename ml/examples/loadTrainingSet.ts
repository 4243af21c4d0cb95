import type { IdentificationMode } from '../../domain/recognition';
import type { FeatureReader } from '../createFeatureReader';
import { readPhotos } from '../photos/readPhotos';
import { createSceneWriter } from '../synthesis/createSceneWriter';
import { encodeExamples, type EncodedExample } from './example';
import { listFishExamples } from './listFishExamples';
import { listLureExamples } from './listLureExamples';

export type TrainingSet = Record<IdentificationMode, EncodedExample[]>;

/** Encodes the train and validation splits. No test photo is used, even as a background. */
export async function loadTrainingSet(
  photoDirectories: string[],
  readFeatures: FeatureReader,
): Promise<TrainingSet> {
  const fishPhotos = readPhotos(photoDirectories, 'fish').filter(({ split }) => split !== 'test');
  const lurePhotos = readPhotos(photoDirectories, 'lure').filter(({ split }) => split !== 'test');
  const fishExamples = await listFishExamples(fishPhotos);
  const lureExamples = await listLureExamples(lurePhotos, createSceneWriter(fishPhotos));
  return {
    fish: await encodeExamples(fishExamples, readFeatures),
    lure: await encodeExamples(lureExamples, readFeatures),
  };
}
