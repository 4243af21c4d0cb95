import { skipToken, useQuery } from '@tanstack/react-query';

import type { Catch } from '../../domain/catches';
import type { MediaUrl } from '../../services/media/mediaStore';
import { useServices } from '../useServices';

/** Returns the image source of a catch: its file, or the server's copy until that is downloaded. */
export function useCatchImage({ photoKey, mediaKey }: Catch): { uri: string } | MediaUrl | null {
  const { photoFiles, mediaStore } = useServices();
  const localUri = photoKey && photoFiles.hasFile(photoKey) ? photoFiles.getUri(photoKey) : null;
  const { data: mediaUrl } = useQuery({
    queryKey: ['catchPhotoUrl', mediaKey],
    queryFn: mediaKey && !localUri ? () => mediaStore.getUrl(mediaKey) : skipToken,
  });
  return localUri ? { uri: localUri } : (mediaUrl ?? null);
}
