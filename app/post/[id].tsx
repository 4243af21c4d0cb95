import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PostScreen } from '../../components/community/PostScreen';
import { SignInGate } from '../../components/community/SignInGate';

export default function PostRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignInGate>
      <PostScreen key={id} postId={id} />
    </SignInGate>
  );
}
