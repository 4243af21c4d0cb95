import type { Browser, BrowserContext, Page } from 'playwright-core';

import type { Scenario } from '../../dev/preview/scenario';
import { SAMPLE_POSITION, SAMPLE_TIME_ZONE } from '../../dev/seed/createSampleRecords';
import { createStorageEntries, type StoredState } from '../../dev/seed/createStorageEntries';
import type { Position } from '../../domain/position';

export interface PreviewOptions extends Omit<StoredState, 'account'> {
  path?: string;
  /** An account that exists in the Auth emulator. */
  login?: { uid: string; email: string; password: string };
  /** JPEG contents by photo key. */
  photos?: Record<string, Uint8Array>;
  /** The phone's position. Null denies the location permission. */
  position?: Position | null;
  isCameraAllowed?: boolean;
  /** Starts as a fresh install whose storage survives a reload. Stored state is then ignored. */
  isPersistent?: boolean;
  cpuThrottlingRate?: number;
  viewport?: { width: number; height: number };
  /** Runs before the page loads, to add request routes or init scripts. */
  prepareContext?(context: BrowserContext): Promise<unknown>;
}

/** Opens the preview at PREVIEW_URL as a phone with its own storage. */
export async function openPreview(browser: Browser, options: PreviewOptions = {}): Promise<Page> {
  const {
    path = '/',
    login,
    photos = {},
    position = SAMPLE_POSITION,
    isCameraAllowed = true,
  } = options;
  const context = await browser.newContext({
    baseURL: process.env.PREVIEW_URL,
    viewport: options.viewport ?? { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: SAMPLE_TIME_ZONE,
    reducedMotion: 'reduce',
    geolocation: position ? { latitude: position.lat, longitude: position.lon } : undefined,
    permissions: [...(position ? ['geolocation'] : []), ...(isCameraAllowed ? ['camera'] : [])],
  });
  context.setDefaultTimeout(60_000);

  const scenario: Scenario = {
    login,
    storageEntries: createStorageEntries({ ...options, account: login }),
    photos: Object.fromEntries(
      Object.entries(photos).map(([photoKey, bytes]) => [
        photoKey,
        Buffer.from(bytes).toString('base64'),
      ]),
    ),
  };
  // tsx wraps named functions in __name, which must exist where Playwright evaluates them.
  await context.addInitScript('window.__name = (target) => target');
  if (!options.isPersistent)
    await context.addInitScript(`window.riffleScenario = ${JSON.stringify(scenario)}`);
  // Under Metro, a hot reload would discard the in-memory storage.
  await context.routeWebSocket(/\/hot$/, () => undefined);
  await options.prepareContext?.(context);

  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(`Page error at ${page.url()}: ${error.message}`));
  if (options.cpuThrottlingRate) {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setCPUThrottlingRate', { rate: options.cpuThrottlingRate });
  }
  await page.goto(path, { timeout: 300_000 });
  return page;
}
