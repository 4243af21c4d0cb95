import type { Locator } from 'playwright-core';

/** Presses button and answers the file chooser that it opens. */
export async function pickFile(
  button: Locator,
  bytes: Uint8Array,
  name = 'photo.jpg',
  mimeType = 'image/jpeg',
): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({ name, mimeType, buffer: Buffer.from(bytes) });
}
