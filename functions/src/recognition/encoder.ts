import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import type { RgbImage } from './image';

export const ENCODER_FILE_NAME = 'encoder.onnx';

/** The function is deployed with two vCPUs. */
const MAX_THREAD_COUNT = 2;

/** Row-major activation strength, one value for each 32 × 32 px cell of the input. */
export interface SaliencyMap {
  values: Float32Array;
  rowCount: number;
  columnCount: number;
}

export interface Encoder {
  encode(view: RgbImage): Promise<{ embedding: Float32Array; saliency: SaliencyMap }>;
}

/** Loads the ONNX model of `modelDirectory`: input `image`, outputs `embedding` and `saliency`. */
export async function loadEncoder(
  modelDirectory: string,
  threadCount: number = Math.min(availableParallelism(), MAX_THREAD_COUNT),
): Promise<Encoder> {
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  const session = await InferenceSession.create(join(modelDirectory, ENCODER_FILE_NAME), {
    intraOpNumThreads: threadCount,
    // Input shapes vary, and a memory pattern would be retained for each one.
    enableMemPattern: false,
    // Spinning threads would compete with sharp between passes.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  return {
    async encode(view) {
      const image = new Tensor(convertToPlanes(view), [1, 3, view.height, view.width]);
      const { embedding, saliency } = await session.run({ image });
      const [rowCount, columnCount] = saliency!.dims.slice(2) as [number, number];
      return {
        embedding: embedding!.data as Float32Array,
        saliency: { values: saliency!.data as Float32Array, rowCount, columnCount },
      };
    },
  };
}

/** Converts interleaved bytes to three planes with values from −1 to 1. */
function convertToPlanes({ pixels, width, height }: RgbImage): Float32Array {
  const area = width * height;
  const planes = new Float32Array(3 * area);
  for (let channel = 0; channel < 3; channel++) {
    for (let index = 0; index < area; index++) {
      planes[channel * area + index] = pixels[3 * index + channel]! / 127.5 - 1;
    }
  }
  return planes;
}
