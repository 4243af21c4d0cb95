import { launchImageLibraryAsync } from 'expo-image-picker';

import type { GalleryService } from '../deviceTypes';

/** The system picker needs no permission on either phone. */
export const pickPhoto: GalleryService['pickPhoto'] = async () => {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', exif: true });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, exif: asset.exif ?? {} } : null;
};
