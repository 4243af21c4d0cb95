import {
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import {
  applyRelationChange,
  type RelationChange,
  type Relations,
} from '../../domain/community/relations';
import { MINUTE_MS } from '../../domain/time';
import { fetchRelations, saveRelationChange } from '../../services/community/relations';
import { useToast } from '../useToast';
import { ANGLER_PROFILE_KEY, RELATIONS_KEY } from './communityKeys';
import { useCommunityClient } from './useCommunityClient';
import { useCommunityMutation } from './useCommunityMutation';

/** Applies the changes still being saved on top of the cache, so a failed one just drops out. */
export function useRelations(): UseQueryResult<Relations> {
  const { firestore, uid } = useCommunityClient();
  const pendingChanges = useMutationState({
    filters: { mutationKey: RELATIONS_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as RelationChange,
  });
  return useQuery({
    queryKey: [...RELATIONS_KEY, uid],
    queryFn: () => fetchRelations(firestore, uid),
    select: useCallback(
      (relations: Relations) => pendingChanges.reduce(applyRelationChange, relations),
      [pendingChanges],
    ),
    staleTime: 5 * MINUTE_MS,
  });
}

/** Returns a function that follows, unfollows, blocks, unblocks or reports. */
export function useChangeRelation(): (change: RelationChange) => void {
  const { t } = useTranslation('community');
  const { firestore, uid } = useCommunityClient();
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useCommunityMutation({
    mutationKey: RELATIONS_KEY,
    save: (change: RelationChange) => saveRelationChange(firestore, uid, change),
    onSuccess(_result, change) {
      queryClient.setQueryData<Relations>(
        [...RELATIONS_KEY, uid],
        (relations) => relations && applyRelationChange(relations, change),
      );
      void queryClient.invalidateQueries({ queryKey: ANGLER_PROFILE_KEY });
      if (change.kind === 'report') showToast({ message: t('report.done') });
      if (change.kind === 'block') showToast({ message: t('block.done') });
    },
  }).mutate;
}
