import type { ExifTags } from '../../domain/photos';
import { pickPhoto } from '../../services/device/pickPhoto';
import type { GalleryService } from '../../services/deviceTypes';

/** expo-image-picker returns no EXIF tags in a browser, so the time is read from the file here. */
async function readExifTags(uri: string): Promise<ExifTags> {
  const fileText = await (await fetch(uri)).text();
  return { DateTimeOriginal: /\d{4}:\d\d:\d\d \d\d:\d\d:\d\d/.exec(fileText)?.[0] };
}

export function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

export const gallery: GalleryService = {
  async pickPhoto() {
    const photo = await pickPhoto();
    return photo && { uri: photo.uri, exif: await readExifTags(photo.uri) };
  },
  async addPhoto(uri) {
    downloadFile(uri, 'catch.jpg');
    return true;
  },
};
