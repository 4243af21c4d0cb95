import {
  dragHandlesToTargets,
  holdHandleOnTarget,
  markFish,
  openMeasureModal,
} from '../../browser/measurePhoto';
import type { Scene } from '../scene';

export async function createScenes(): Promise<Scene[]> {
  const path = '/catch/new';
  return [
    { name: 'measure-start', path, act: openMeasureModal, expectedText: 'Drag the handles first' },
    {
      name: 'measure-dragging',
      path,
      async act(page) {
        await openMeasureModal(page);
        await holdHandleOnTarget(page, 'Nose');
      },
      expectedText: 'Step 1 of 2',
    },
    {
      name: 'measure-result',
      path,
      async act(page) {
        await markFish(page);
        await dragHandlesToTargets(page, ['First end', 'Second end']);
      },
      expectedText: /^Use [\d.]+ in$/,
    },
    {
      name: 'measure-invalid-length',
      path,
      async act(page) {
        await markFish(page);
        await page.getByRole('radio', { name: 'Lure' }).click();
        await page.getByLabel('Lure length').fill('0');
      },
      expectedText: 'Type a number above 0.',
    },
  ];
}
