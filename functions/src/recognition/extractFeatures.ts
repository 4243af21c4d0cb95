import type { Encoder } from './encoder';
import type { RgbImage } from './image';
import { locateSubject, type SubjectRegion } from './locateSubject';
import { renderSubjectView, renderWholeView } from './views';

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
