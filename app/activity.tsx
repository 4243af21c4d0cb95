import type { ReactElement } from 'react';

import { ActivityScreen } from '../components/community/ActivityScreen';
import { SignInGate } from '../components/community/SignInGate';

export default function ActivityRoute(): ReactElement {
  return (
    <SignInGate>
      <ActivityScreen />
    </SignInGate>
  );
}
