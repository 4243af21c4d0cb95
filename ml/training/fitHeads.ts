import { NO_SUBJECT_LABEL } from '../../functions/src/recognition/labels';
import type { Heads } from '../../functions/src/recognition/model';
import { trainColorHead } from '../color/trainColorHead';
import type { EncodedExample, Example } from '../examples/example';
import type { TrainingSet } from '../examples/loadTrainingSet';
import { trainLengthHead } from '../length/trainLengthHead';
import type { EncoderName } from '../modelDirectories';
import { getProductKey } from '../photos/readPhotos';
import { buildProductIndex } from './buildProductIndex';
import { trainClassifier } from './trainClassifier';

/** The compact encoder was distilled on the train split, where it would appear too accurate. */
const CALIBRATION_SPLITS: Record<EncoderName, Example['split'][]> = {
  full: ['train', 'validation'],
  compact: ['validation'],
};

export async function fitHeads(
  { fish, lure }: TrainingSet,
  encoderName: EncoderName,
): Promise<Heads> {
  const calibrationSplits = CALIBRATION_SPLITS[encoderName];
  const withoutFish = fish.filter(({ label }) => label === NO_SUBJECT_LABEL);
  const withFish = fish.filter(({ label }) => label !== NO_SUBJECT_LABEL);
  return {
    species: await trainClassifier([...fish, ...sampleNegatives(lure, 30)], {
      penalty: 0.6,
      minPrecision: 0.91,
      getGroupKey: ({ source }) => source,
      calibrationSplits,
    }),
    lures: await trainClassifier(
      [...lure, ...sampleNegatives(withoutFish, 3), ...sampleNegatives(withFish, 30)],
      {
        penalty: 0.4,
        minPrecision: 0.88,
        getGroupKey: getProductKey,
        calibrationSplits,
      },
    ),
    products: await buildProductIndex(lure),
    length: await trainLengthHead(fish),
    color: await trainColorHead(lure),
  };
}

/** Relabels every `interval`-th example as NO_SUBJECT_LABEL, from one source. */
function sampleNegatives(examples: EncodedExample[], interval: number): EncodedExample[] {
  return examples
    .filter((_, index) => index % interval === 0)
    .map((example) => ({ ...example, label: NO_SUBJECT_LABEL, source: 'negatives' }));
}
