import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FeedScreen } from '../components/community/FeedScreen';
import { SignInGate } from '../components/community/SignInGate';
import { isValidPosition } from '../domain/position';

/** The optional lat and lon parameters open the Nearby feed of that area. */
export default function FeedRoute(): ReactElement {
  const params = useLocalSearchParams<{ lat?: string; lon?: string }>();
  const area = { lat: Number(params.lat), lon: Number(params.lon) };
  return (
    <SignInGate>
      <FeedScreen initialArea={isValidPosition(area) ? area : null} />
    </SignInGate>
  );
}
