import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { AxeBuilder } from '@axe-core/playwright';
import type { Browser, Page } from 'playwright-core';

import { launchBrowser } from '../browser/launchBrowser';
import { openPreview } from '../browser/openPreview';
import { scaleText } from './scaleText';
import type { Scene } from './scene';

const SCENE_DIRECTORY = join(__dirname, 'scenes');
const HEIGHTS_BY_WIDTH: Record<string, number> = { 320: 640, 390: 844, 430: 932 };
const ANIMATION_DURATION_MS = 700;

const { values: options, positionals: areas } = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: 'string', default: '' },
    width: { type: 'string', default: '390' },
    'font-scale': { type: 'string', default: '1' },
    'output-directory': { type: 'string', default: 'screenshots' },
    'check-accessibility': { type: 'boolean', default: false },
  },
});

async function checkAccessibility(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    // Keyboard focus of a scroll container has no equivalent on a phone.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} (${nodes.length} elements): ${nodes[0]?.html.slice(0, 200)}`);
  if (descriptions.length > 0) throw new Error(descriptions.join('\n'));
}

async function captureScene(browser: Browser, scene: Scene): Promise<void> {
  const height = scene.height ?? HEIGHTS_BY_WIDTH[options.width] ?? 844;
  const page = await openPreview(browser, {
    ...scene,
    viewport: { width: Number(options.width), height },
  });
  try {
    await scene.act?.(page);
    await page.getByText(scene.expectedText).filter({ visible: true }).first().waitFor();
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    if (options['font-scale'] !== '1') {
      await page.evaluate(scaleText, Number(options['font-scale']));
      await page.waitForTimeout(ANIMATION_DURATION_MS);
    }
    if (options['check-accessibility']) await checkAccessibility(page);
    console.log(`Captured ${scene.name}`);
  } catch (error) {
    console.error(`Scene ${scene.name} failed: ${String(error).slice(0, 900)}`);
    process.exitCode = 1;
  }
  await page.screenshot({ path: join(options['output-directory'], `${scene.name}.png`) });
  await page.context().close();
}

/** Takes scene files from the shared queue until it is empty. */
async function captureAreas(browser: Browser, queue: string[]): Promise<void> {
  for (let fileName = queue.shift(); fileName; fileName = queue.shift()) {
    const { createScenes } = await import(pathToFileURL(join(SCENE_DIRECTORY, fileName)).href);
    for (const scene of (await createScenes()) as Scene[]) {
      const name = `${basename(fileName, '.ts')}/${scene.name}`;
      if (new RegExp(options.only).test(name)) await captureScene(browser, { ...scene, name });
    }
  }
}

async function captureScreenshots(): Promise<void> {
  const fileNames =
    areas.length > 0 ? areas.map((area) => `${area}.ts`) : await readdir(SCENE_DIRECTORY);
  const browser = await launchBrowser();
  const workerCount = Math.max(availableParallelism() - 1, 1);
  await Promise.all(Array.from({ length: workerCount }, () => captureAreas(browser, fileNames)));
  await browser.close();
}

void captureScreenshots();
