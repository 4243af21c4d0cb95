/** Returns the MediaStore key of a catch photo. photoKey holds a UUID, so it cannot be guessed. */
export function getMediaKey(ownerUid: string, photoKey: string): string {
  return `${ownerUid}:${photoKey}`;
}
