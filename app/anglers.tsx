import type { ReactElement } from 'react';

import { AnglersScreen } from '../components/community/AnglersScreen';
import { SignInGate } from '../components/community/SignInGate';

export default function AnglersRoute(): ReactElement {
  return (
    <SignInGate>
      <AnglersScreen />
    </SignInGate>
  );
}
