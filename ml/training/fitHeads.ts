import type { Classifier } from '../../functions/src/recognition/classifier';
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

/** At 0.9 the compact model would answer "Not sure" for most lures. */
const MIN_LURE_PRECISION: Record<EncoderName, number> = { full: 0.9, compact: 0.84 };

export async function fitHeads(trainingSet: TrainingSet, encoderName: EncoderName): Promise<Heads> {
  return {
    species: await trainSpeciesHead(trainingSet, encoderName),
    lures: await trainLureHead(trainingSet, encoderName),
    products: await buildProductIndex(trainingSet.lure),
    length: await trainLengthHead(trainingSet.fish),
    color: await trainColorHead(trainingSet.lure),
  };
}

function trainSpeciesHead(
  { fish, lure }: TrainingSet,
  encoderName: EncoderName,
): Promise<Classifier> {
  return trainClassifier([...fish, ...sampleNegatives(lure, 30)], {
    penalty: 0.6,
    minPrecision: 0.91,
    getGroupKey: ({ source }) => source,
    calibrationSplits: CALIBRATION_SPLITS[encoderName],
  });
}

function trainLureHead({ fish, lure }: TrainingSet, encoderName: EncoderName): Promise<Classifier> {
  const withoutFish = fish.filter(({ label }) => label === NO_SUBJECT_LABEL);
  const withFish = fish.filter(({ label }) => label !== NO_SUBJECT_LABEL);
  const negatives = [...sampleNegatives(withoutFish, 3), ...sampleNegatives(withFish, 30)];
  return trainClassifier([...lure, ...negatives], {
    penalty: 0.7,
    minPrecision: MIN_LURE_PRECISION[encoderName],
    getGroupKey: getProductKey,
    calibrationSplits: CALIBRATION_SPLITS[encoderName],
  });
}

/** Relabels every `interval`-th example as NO_SUBJECT_LABEL, from one source. */
function sampleNegatives(examples: EncodedExample[], interval: number): EncodedExample[] {
  return examples
    .filter((_, index) => index % interval === 0)
    .map((example) => ({ ...example, label: NO_SUBJECT_LABEL, source: 'negatives' }));
}
