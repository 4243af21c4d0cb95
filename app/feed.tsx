import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FeedScreen } from '../components/community/FeedScreen';
import { SignInGate } from '../components/community/SignInGate';

/** The optional lat and lon parameters open the Nearby feed of that area. */
export default function FeedRoute(): ReactElement {
  const parameters = useLocalSearchParams<{ lat?: string; lon?: string }>();
  const area = { lat: Number(parameters.lat), lon: Number(parameters.lon) };
  const isValidArea = Math.abs(area.lat) <= 90 && Math.abs(area.lon) <= 180;
  return (
    <SignInGate>
      <FeedScreen initialArea={isValidArea ? area : null} />
    </SignInGate>
  );
}
