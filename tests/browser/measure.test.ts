import { launchBrowser } from '../../scripts/browser/launchBrowser';
import { dragHandlesToTargets, markFish } from '../../scripts/browser/measurePhoto';
import { openPreview } from '../../scripts/browser/openPreview';

test('fills the catch form with the length marked by dragging on the photo', async () => {
  const browser = await launchBrowser();
  onTestFinished(() => browser.close());
  const page = await openPreview(browser, { path: '/catch/new' });

  await markFish(page);
  await dragHandlesToTargets(page, ['First end', 'Second end']);
  await page.getByRole('button', { name: /^Use / }).click();

  // The fish spans 840 px, and the 3.37 in card spans 160 px.
  expect(await page.getByLabel('Length', { exact: true }).inputValue()).toBe('17.75');
});
