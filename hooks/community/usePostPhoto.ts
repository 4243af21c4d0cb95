import { skipToken, useQuery } from '@tanstack/react-query';

import type { MediaUrl } from '../../services/media/mediaStore';
import { useServices } from '../useServices';
import { COMMUNITY_KEY } from './communityKeys';

/** Returns the image source of mediaKey: undefined while loading, and null if there is none. */
export function usePostPhoto(mediaKey: string | null): MediaUrl | null | undefined {
  const { mediaStore } = useServices();
  const { data, isLoading } = useQuery({
    queryKey: [...COMMUNITY_KEY, 'photo', mediaKey],
    queryFn: mediaKey === null ? skipToken : () => mediaStore.getUrl(mediaKey),
    // The source carries an ID token, which expires, so it is kept only while it is on screen.
    gcTime: 0,
    // A new object after pull to refresh makes PostPhoto retry a photo that failed.
    structuralSharing: false,
  });
  return isLoading ? undefined : (data ?? null);
}
