import { readFile } from 'node:fs/promises';

import type { PhotoFeatures } from '../../functions/src/recognition/extractFeatures';
import type { FeatureReader } from '../createFeatureReader';
import type { LabelledPhoto } from '../photos/readPhotos';

/** An image to train on. `label` is a class of the head. */
export interface Example extends LabelledPhoto {
  /**
   * A scene is the cutout of a photo on another background. An illustration has a photographed
   * background, and a drawing lies on the drawn dock of the sample photos.
   */
  origin: 'photo' | 'scene' | 'illustration' | 'drawing';
  /** For a scene, the photo from which it was cut. */
  photoPath?: string;
}

export type EncodedExample = Example & PhotoFeatures;

export function createIllustrationExample(path: string, label: string): Example {
  return {
    path,
    label,
    split: 'train',
    source: 'illustration',
    brand: '',
    model: '',
    origin: 'illustration',
  };
}

export async function encodeExamples(
  examples: Example[],
  readFeatures: FeatureReader,
): Promise<EncodedExample[]> {
  const encoded: EncodedExample[] = [];
  for (const example of examples) {
    encoded.push({ ...example, ...(await readFeatures(await readFile(example.path))) });
  }
  return encoded;
}
