import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_FOLLOWEE_COUNT } from '../../domain/community/relations';
import { useCommunityClient } from '../../hooks/community/useCommunityClient';
import { useChangeRelation, useRelations } from '../../hooks/community/useRelations';
import { useToast } from '../../hooks/useToast';
import { Button } from '../ui/Button';

interface FollowButtonProps {
  anglerId: string;
  /** On a post the button is plain text, and it disappears once the angler is followed. */
  placement: 'post' | 'row' | 'profile';
}

export function FollowButton({ anglerId, placement }: FollowButtonProps): ReactElement | null {
  const { t } = useTranslation('community');
  const { uid } = useCommunityClient();
  const followeeIds = useRelations().data?.followeeIds;
  const changeRelation = useChangeRelation();
  const showToast = useToast();
  if (!followeeIds || anglerId === uid) return null;

  const isCompact = placement !== 'profile';
  if (followeeIds.includes(anglerId)) {
    return placement === 'post' ? null : (
      <Button
        isCompact={isCompact}
        variant="secondary"
        label={t('follow.following')}
        onPress={() => changeRelation({ kind: 'unfollow', anglerId })}
      />
    );
  }

  const isAtLimit = followeeIds.length >= MAX_FOLLOWEE_COUNT;
  function followAngler(): void {
    if (isAtLimit) showToast({ message: t('follow.limit', { count: MAX_FOLLOWEE_COUNT }) });
    else changeRelation({ kind: 'follow', anglerId });
  }

  return (
    <Button
      isCompact={isCompact}
      variant={placement === 'post' ? 'plain' : 'primary'}
      label={t('follow.follow')}
      onPress={followAngler}
    />
  );
}
