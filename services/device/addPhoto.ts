import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { GalleryService } from '../deviceTypes';

export const addPhoto: GalleryService['addPhoto'] = async (uri) => {
  const isWriteOnly = true;
  const { granted } = await requestPermissionsAsync(isWriteOnly, []);
  if (granted) await Asset.create(uri);
  return granted;
};
