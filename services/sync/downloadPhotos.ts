import { FUNCTION_TIMEOUT_MS } from '../../constants/config';
import { throwIfAborted, type SyncContext } from './syncContext';

const NOT_FOUND_STATUS = 404;

/** Downloads the photo of each catch that has one on the server and none on this phone. */
export async function downloadPhotos(context: SyncContext): Promise<void> {
  const { catches, photoFiles, mediaStore } = context;
  const storedPhotoKeys = new Set(await photoFiles.listKeys());
  for (const { photoKey, mediaKey } of catches.getState().records) {
    if (!photoKey || !mediaKey || storedPhotoKeys.has(photoKey)) continue;
    const { uri, headers } = await mediaStore.getUrl(mediaKey);
    const response = await fetch(uri, {
      headers,
      signal: AbortSignal.timeout(FUNCTION_TIMEOUT_MS),
    });
    if (response.status === NOT_FOUND_STATUS) continue;
    if (!response.ok)
      throw new Error(`Download of photoKey ${photoKey} returned ${response.status}`);
    const bytes = new Uint8Array(await response.arrayBuffer());
    // On Android, arrayBuffer resolves with a partial body when the connection drops.
    if (bytes.length < Number(response.headers.get('Content-Length'))) {
      throw new Error(`Download of photoKey ${photoKey} ended after ${bytes.length} bytes`);
    }
    throwIfAborted(context);
    await photoFiles.writeBytes(photoKey, bytes);
  }
}
