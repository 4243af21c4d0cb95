import type { Encoder } from './encoder';
import { transformImage, type RgbImage } from './image';
import { locateSubject, type SubjectRegion } from './locateSubject';
import { renderSubjectView, renderWholeView } from './views';

const LONG_VIEW_FACTOR = 1.15;

export interface PhotoFeatures {
  /** Mean of the encoder's embeddings of the whole photo and of the subject. */
  embedding: Float32Array;
  region: SubjectRegion;
}

/** Runs `encoder` on all of `image`, then on the region to which it responded most. */
export async function extractFeatures(encoder: Encoder, image: RgbImage): Promise<PhotoFeatures> {
  const whole = await encoder.encode(await renderWholeView(image));
  const region = locateSubject(whole.saliency, image);
  const subject = await encoder.encode(await renderSubjectView(image, region));
  const embedding = whole.embedding.map((value, index) => (value + subject.embedding[index]!) / 2);
  return { embedding, region };
}

/**
 * Averages a third pass into `embedding`, on a longer, unmirrored view of the subject. This reduces
 * noise at identification; training omits it, since noise in the examples regularises the heads.
 */
export async function refineEmbedding(
  encoder: Encoder,
  image: RgbImage,
  { embedding, region }: PhotoFeatures,
): Promise<Float32Array> {
  const mirrored = await renderSubjectView(image, {
    ...region,
    length: region.length * LONG_VIEW_FACTOR,
  });
  const third = await encoder.encode(await transformImage(mirrored, (pipeline) => pipeline.flop()));
  return embedding.map((value, index) => (2 * value + third.embedding[index]!) / 3);
}
