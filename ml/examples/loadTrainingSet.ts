import type { IdentificationMode } from '../../domain/recognition';
import { isCandidateLabel } from '../../functions/src/recognition/labels';
import { createFeatureReader } from '../createFeatureReader';
import { MODEL_DIRECTORIES, type EncoderName } from '../modelDirectories';
import { readPhotos } from '../photos/readPhotos';
import { createSceneWriter } from '../synthesis/createSceneWriter';
import { encodeExamples, type EncodedExample } from './example';
import { listDrawingExamples } from './listDrawingExamples';
import { listFishExamples } from './listFishExamples';
import { listLureExamples } from './listLureExamples';

export type TrainingSet = Record<IdentificationMode, EncodedExample[]>;

/** Encodes the train and validation splits. No test photo is used, even as a background. */
export async function loadTrainingSet(
  photoDirectories: string[],
  encoderName: EncoderName,
): Promise<TrainingSet> {
  const fishPhotos = readPhotos(photoDirectories, 'fish').filter(({ split }) => split !== 'test');
  const lurePhotos = readPhotos(photoDirectories, 'lure').filter(({ split }) => split !== 'test');
  const fishExamples = await listFishExamples(fishPhotos);
  const lureExamples = await listLureExamples(lurePhotos, createSceneWriter(fishPhotos));
  if (encoderName === 'compact') {
    const labels = new Set(fishExamples.map(({ label }) => label));
    const drawings = await listDrawingExamples([...labels].filter(isCandidateLabel));
    fishExamples.push(...drawings.fish);
    lureExamples.push(...drawings.lure);
  }
  const readFeatures = await createFeatureReader(MODEL_DIRECTORIES[encoderName]);
  return {
    fish: await encodeExamples(fishExamples, readFeatures),
    lure: await encodeExamples(lureExamples, readFeatures),
  };
}
