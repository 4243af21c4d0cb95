import type { ReactElement, ReactNode } from 'react';

import { Screen } from './Screen';
import { Skeleton } from './Skeleton';
import { StackHeader } from './StackHeader';

/** A detail screen whose records are being read. children report a failure to read them. */
export function LoadingScreen({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Screen header={<StackHeader title={title} />}>
      {children}
      <Skeleton height={220} />
      <Skeleton height={72} />
      <Skeleton height={72} />
    </Screen>
  );
}
