import type { Identification, IdentificationMode } from '../../../domain/recognition';
import { identifyImage } from './identifyImage';
import { decodeImage } from './image';
import { assertEncoderExists, loadModel, type Model } from './model';

export interface Recognizer {
  /** Rejects when `imageBytes` cannot be decoded. */
  identify(mode: IdentificationMode, imageBytes: Uint8Array): Promise<Identification>;
}

/**
 * Throws when `modelDirectory` has no encoder. The model and the native libraries load on the first
 * identification, so that other functions in the same bundle never load them.
 */
export function createRecognizer(modelDirectory: string): Recognizer {
  assertEncoderExists(modelDirectory);
  let modelPromise: Promise<Model> | undefined;
  return {
    async identify(mode, imageBytes) {
      modelPromise ??= loadModel(modelDirectory);
      const [model, image] = await Promise.all([modelPromise, decodeImage(imageBytes)]);
      return identifyImage(model, mode, image);
    },
  };
}
