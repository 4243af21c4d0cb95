import type { Page } from 'playwright-core';

import type { PreviewOptions } from '../browser/openPreview';

/** One screen in one state. Each file in scenes/ exports `createScenes(): Promise<Scene[]>`. */
export interface Scene extends PreviewOptions {
  name: string;
  /** Brings the page to the state to capture. */
  act?(page: Page): Promise<unknown>;
  /** Text that is visible once the state is reached. */
  expectedText: string | RegExp;
  /** A viewport height above a phone's, to show a long screen whole. */
  height?: number;
}
