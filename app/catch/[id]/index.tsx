import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CatchDetailScreen } from '../../../components/catches/CatchDetailScreen';
import { MissingCatchScreen } from '../../../components/catches/MissingCatchScreen';
import { useLastDefined } from '../../../hooks/useLastDefined';
import { useCatches } from '../../../hooks/useRecords';

export default function CatchRoute(): ReactElement {
  const { id, isNew } = useLocalSearchParams<{ id: string; isNew?: string }>();
  const record = useLastDefined(useCatches().recordsById.get(id));
  return record ? (
    <CatchDetailScreen record={record} isNew={isNew === 'true'} />
  ) : (
    <MissingCatchScreen />
  );
}
