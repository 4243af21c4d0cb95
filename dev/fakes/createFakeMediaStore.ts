import { getMediaKey } from '../../domain/media';
import type { MediaStore } from '../../services/media/mediaStore';
import type { PhotoFiles } from '../../services/photoFiles';

export interface FakeMediaStore extends MediaStore {
  /** Awaited at the start of each put. Replace it to make puts slow or failing. */
  beforePut(): Promise<void>;
}

/** A MediaStore that keeps its copies in the documents directory, through photoFiles. */
export function createFakeMediaStore(photoFiles: PhotoFiles): FakeMediaStore {
  const getFileName = (key: string): string => `media-${key.replace(/\W/g, '').slice(-60)}.jpg`;
  let uploadCount = 0;

  const store: FakeMediaStore = {
    beforePut: () => Promise.resolve(),
    async put(uri, options) {
      await store.beforePut();
      const key =
        options.purpose === 'catch'
          ? getMediaKey(options.ownerUid, options.photoKey)
          : `upload-${++uploadCount}`;
      await photoFiles.writeBytes(getFileName(key), await photoFiles.readBytes(uri));
      return key;
    },
    getUrl: async (key) => ({ uri: photoFiles.getUri(getFileName(key)), headers: {} }),
    remove: (key) => photoFiles.remove(getFileName(key)),
  };
  return store;
}
