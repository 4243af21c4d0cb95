import type { ColorPatternId } from '../../../../domain/lures';
import type { PhotoFeatures } from '../extractFeatures';
import { transformImage, type RgbImage } from '../image';
import {
  applyLinearHead,
  calculateDotProduct,
  type LinearHead,
  type QuantizedVector,
} from '../linearHead';
import type { SubjectRegion } from '../locateSubject';
import { describeColors } from './describeColors';
import { listSubjectPixels } from './listSubjectPixels';
import { segmentSubject } from './segmentSubject';

const THUMBNAIL_EDGE_PX = 112;
/** Balances the embedding's scores against the pixel descriptor under one L2 penalty. */
const EMBEDDING_SCORE_SCALE = 2;

/** `embeddingHead` and `weights` each have one output for each of `patternIds`. */
export interface ColorHead {
  patternIds: ColorPatternId[];
  /** Supplies what histograms miss: a gold blade and a brown worm can have the same pixel values. */
  embeddingHead: LinearHead;
  /** Applied to the result of combineColorFeatures. */
  weights: QuantizedVector[];
}

/** Returns the colour pattern nearest to that of the lure in `image`. */
export async function classifyColor(
  head: ColorHead,
  image: RgbImage,
  { embedding, region }: PhotoFeatures,
): Promise<ColorPatternId> {
  const features = combineColorFeatures(
    await describeLurePixels(image, region),
    applyLinearHead(head.embeddingHead, embedding),
  );
  const scores = head.weights.map((weights) => calculateDotProduct(weights, features));
  return head.patternIds[scores.indexOf(Math.max(...scores))]!;
}

/** Separates the lure in `region` from its background, and describes its pixels alone. */
export async function describeLurePixels(
  image: RgbImage,
  region: SubjectRegion,
): Promise<number[]> {
  const thumbnail = await transformImage(image, (pipeline) =>
    pipeline.resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: 'inside' }),
  );
  const scale = THUMBNAIL_EDGE_PX / Math.max(image.width, image.height);
  const mask = segmentSubject(thumbnail, {
    centerX: region.centerX * scale,
    centerY: region.centerY * scale,
    length: region.length * scale,
    breadth: region.breadth * scale,
    angle: region.angle,
  });
  return describeColors(listSubjectPixels(thumbnail, mask));
}

/** The final 1 gives each output an intercept. */
export function combineColorFeatures(
  pixelDescriptor: number[],
  embeddingScores: number[],
): Float32Array {
  const scaledScores = embeddingScores.map((score) => score * EMBEDDING_SCORE_SCALE);
  return Float32Array.from([...pixelDescriptor, ...scaledScores, 1]);
}
