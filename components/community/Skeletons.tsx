import type { ReactElement } from 'react';

import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Skeleton } from '../ui/Skeleton';

function AnglerSkeleton(): ReactElement {
  return (
    <Row gap="md">
      <Skeleton width={42} height={42} radius="full" />
      <Column isFlexible gap="sm">
        <Skeleton width="50%" height={14} radius="sm" />
        <Skeleton width="75%" height={10} radius="sm" />
      </Column>
    </Row>
  );
}

export function AnglerListSkeleton(): ReactElement {
  return (
    <Card>
      <AnglerSkeleton />
      <AnglerSkeleton />
      <AnglerSkeleton />
    </Card>
  );
}

export function PostSkeleton(): ReactElement {
  return (
    <Card>
      <AnglerSkeleton />
      <Skeleton height={240} radius="md" />
      <Skeleton width="60%" height={20} radius="sm" />
      <Skeleton height={64} radius="md" />
    </Card>
  );
}
