import sharp from 'sharp';

const EDGE_PX = 320;
/** 1% of the longer edge. */
const DEFOCUS_SIGMA_PX = 3.2;
/** 8% of the longer edge. */
const SHAKE_LENGTH_PX = 25;
const SHAKE_KERNEL = {
  width: SHAKE_LENGTH_PX,
  height: 3,
  kernel: [0, 1, 0].flatMap((value) => Array<number>(SHAKE_LENGTH_PX).fill(value)),
};

export type BlurKind = 'defocus' | 'shake';

/** Returns a JPEG of `image` (a path or bytes), strongly blurred. */
export function blurPhoto(image: string | Buffer, kind: BlurKind): Promise<Buffer> {
  const resized = sharp(image).resize(EDGE_PX, EDGE_PX, { fit: 'inside' });
  const blurred =
    kind === 'defocus' ? resized.blur(DEFOCUS_SIGMA_PX) : resized.convolve(SHAKE_KERNEL);
  return blurred.jpeg().toBuffer();
}
