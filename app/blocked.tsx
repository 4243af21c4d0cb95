import type { ReactElement } from 'react';

import { BlockedScreen } from '../components/community/BlockedScreen';
import { SignInGate } from '../components/community/SignInGate';

export default function BlockedRoute(): ReactElement {
  return (
    <SignInGate>
      <BlockedScreen />
    </SignInGate>
  );
}
