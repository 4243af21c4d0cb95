import { createSampleRecords } from '../../dev/seed/createSampleRecords';
import { launchBrowser } from '../../scripts/browser/launchBrowser';
import { openPreview } from '../../scripts/browser/openPreview';

/** Taller than a day header, and shorter than a catch row. */
const MAX_GAP_HEIGHT = 80;
const POLL_OPTIONS = { timeout: 90_000, interval: 100 };

let browser;
let catchList;

beforeAll(async () => {
  const records = createSampleRecords(10_000);
  Object.assign(records.catches.at(-1), { speciesId: 'sailfish', caughtAt: Date.UTC(2001, 5) });
  browser = await launchBrowser();
  const page = await openPreview(browser, { path: '/log', records });
  catchList = page.getByTestId('catch-list');
  await catchList.getByText('Yesterday').waitFor();
});

afterAll(() => browser.close());

/** Runs in the page. Returns the height of the tallest visible band of list that has no row. */
function measureLargestGap(list) {
  const { top, bottom } = list.getBoundingClientRect();
  const rows = [...list.querySelectorAll('[role="button"]')]
    .map((row) => row.getBoundingClientRect())
    .filter((row) => row.bottom > top && row.top < bottom)
    .sort((a, b) => a.top - b.top);
  const gapEnds = [...rows.map((row) => row.top), bottom];
  return Math.max(...gapEnds.map((gapEnd, index) => gapEnd - (rows[index - 1]?.bottom ?? top)));
}

test('rows fill the screen while a log of 10,000 catches is scrolled', async () => {
  for (let stepIndex = 0; stepIndex < 8; stepIndex++) {
    await catchList.evaluate((list) => (list.scrollTop += 1500));

    await expect
      .poll(() => catchList.evaluate(measureLargestGap), POLL_OPTIONS)
      .toBeLessThan(MAX_GAP_HEIGHT);
  }
});

test('scrolling reaches the oldest of 10,000 catches', async () => {
  async function readEndOfList() {
    await catchList.evaluate((list) => (list.scrollTop = list.scrollHeight));
    return catchList.textContent();
  }

  await expect.poll(readEndOfList, POLL_OPTIONS).toContain('Sailfish');
});
