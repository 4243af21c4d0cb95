/** A catch photo is idempotent on ownerUid and photoKey, and needs ownerUid to be signed in. */
export type PutOptions =
  { purpose: 'identification' } | { purpose: 'catch'; ownerUid: string; photoKey: string };

/** An image source. The ID token travels in a header, so that no URL log holds it. */
export interface MediaUrl {
  uri: string;
  headers: Record<string, string>;
}

export interface MediaStore {
  /** Uploads the local file at uri and returns its key. */
  put(uri: string, options: PutOptions): Promise<string>;
  getUrl(key: string): Promise<MediaUrl>;
  remove(key: string): Promise<void>;
}

/** The store will never accept this file, so a retry is pointless. */
export class MediaRefusedError extends Error {}
