import { readFile } from 'node:fs/promises';

import { COLOR_PATTERN_IDS } from '../../domain/lures';
import {
  combineColorFeatures,
  describeLurePixels,
  type ColorHead,
} from '../../functions/src/recognition/color/classifyColor';
import { decodeImage } from '../../functions/src/recognition/image';
import { quantizeVector } from '../../functions/src/recognition/linearHead';
import type { EncodedExample } from '../examples/example';
import { getProductKey } from '../photos/readPhotos';
import { createDesignMatrix, fitLinearHead } from '../training/designMatrix';
import { predictOutOfFold } from '../training/predictOutOfFold';
import { readColorLabels } from './colorLabels';
import { fitSoftmax, type SoftmaxExample } from './fitSoftmax';

const PENALTY = 0.3;

/**
 * Fits two stacked stages to the labelled photos and their scenes: ridge regression on the
 * embedding, then logistic regression on its out-of-fold scores and the lure's pixels.
 */
export async function trainColorHead(lureExamples: EncodedExample[]): Promise<ColorHead> {
  const findLabel = readColorLabels();
  const examples = lureExamples
    .map((example) => ({ ...example, patternId: findLabel(example.photoPath ?? example.path) }))
    .filter(({ patternId }) => patternId !== undefined);
  if (examples.length === 0) throw new Error('ml/color/labels.csv lists none of the lure photos');

  const matrix = createDesignMatrix(examples.map(({ embedding }) => embedding));
  const targets = examples.map(({ patternId }) =>
    COLOR_PATTERN_IDS.map((id) => Number(id === patternId)),
  );
  const problem = { targets, weights: examples.map(() => 1), penalty: PENALTY };
  const embeddingScores = await predictOutOfFold(matrix, problem, examples.map(getProductKey));

  const stackedExamples: SoftmaxExample[] = [];
  for (const [index, { path, region }] of examples.entries()) {
    const descriptor = await describeLurePixels(await decodeImage(await readFile(path)), region);
    stackedExamples.push({
      features: combineColorFeatures(descriptor, embeddingScores[index]!),
      target: targets[index]!,
    });
  }
  return {
    patternIds: [...COLOR_PATTERN_IDS],
    embeddingHead: await fitLinearHead(matrix, problem),
    weights: fitSoftmax(stackedExamples).map(quantizeVector),
  };
}
