import {
  renderBlurredFishPhoto,
  renderEmptyDockPhoto,
  renderFishPhoto,
  renderLurePhoto,
} from '../../dev/seed/samplePhotos';

/** Returns JPEG bytes. createRecognizer.test.ts asserts what the compact model makes of each. */
export async function createSamplePhotos() {
  return {
    fish: await renderFishPhoto(),
    blurredFish: await renderBlurredFishPhoto(),
    lure: await renderLurePhoto(),
    emptyDock: await renderEmptyDockPhoto(),
  };
}
