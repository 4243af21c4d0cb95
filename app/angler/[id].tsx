import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AnglerScreen } from '../../components/community/AnglerScreen';
import { SignInGate } from '../../components/community/SignInGate';

export default function AnglerRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignInGate>
      <AnglerScreen key={id} anglerId={id} />
    </SignInGate>
  );
}
