import { createRequire } from 'node:module';
import { resolve } from 'node:path';

interface QuantizedWeight {
  name: string;
  shape: number[];
  quantization: { min: number; scale: number };
}

/** Returns the manifest and the base64 bytes of the Keras MobileNetV2 in the nsfwjs package. */
export function readInitialWeights(packageDirectory: string): {
  manifest: QuantizedWeight[];
  data: string;
} {
  const requireModelFile = createRequire(
    resolve(packageDirectory, 'dist/models/mobilenet_v2/index.js'),
  );
  return {
    manifest: requireModelFile('./model.min.js').weightsManifest[0].weights,
    data: requireModelFile('./group1-shard1of1.min.js'),
  };
}
