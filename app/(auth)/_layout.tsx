import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { AgeQuestionScreen } from '../../components/account/AgeQuestionScreen';
import { useAccount } from '../../hooks/useAccount';

/** Asks a guest's age before any sign-in screen, also one that a deep link opens. */
export default function AuthLayout(): ReactElement {
  const [isOldEnough, setIsOldEnough] = useState(useAccount() !== null);
  if (!isOldEnough) return <AgeQuestionScreen onConfirm={() => setIsOldEnough(true)} />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
