import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedComment } from '../../domain/community/comments';
import type { CommentThread } from '../../hooks/community/useComments';
import { useOwnAngler } from '../../hooks/community/useOwnAngler';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { CommentRow } from './CommentRow';
import { AnglerListSkeleton } from './Skeletons';

interface CommentListProps {
  thread: CommentThread;
  pendingText: string | null;
  onOpenOptions(comment: FeedComment): void;
}

export function CommentList({
  thread,
  pendingText,
  onOpenOptions,
}: CommentListProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const ownAngler = useOwnAngler();
  const { status, retry, comments, paging } = thread;
  const isEmpty = status === 'ready' && comments.length === 0 && pendingText === null;
  return (
    <Section title={t('comments.title')}>
      {status === 'loading' && <AnglerListSkeleton />}
      {status === 'offline' && (
        <Notice
          icon="wifi-off"
          title={t('load.offline.title')}
          message={t('load.offline.message')}
        />
      )}
      {status === 'error' && (
        <Notice
          tone="danger"
          message={t('comments.failed')}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      )}
      {paging.status === 'error' && <Notice icon="wifi-off" message={t('load.moreFailed')} />}
      {paging.status !== 'complete' && (
        <Button
          isCompact
          variant="secondary"
          label={t('comments.showEarlier')}
          isLoading={paging.status === 'loading'}
          onPress={paging.loadNextPage}
        />
      )}
      {isEmpty && <Notice icon="comment-outline" tone="neutral" message={t('comments.empty')} />}
      {comments.map((comment) => (
        <CommentRow
          key={comment.id}
          author={comment.author}
          text={comment.text}
          createdAt={comment.createdAt}
          onOpenOptions={() => onOpenOptions(comment)}
        />
      ))}
      {pendingText !== null && (
        <CommentRow author={ownAngler} text={pendingText} createdAt={null} />
      )}
    </Section>
  );
}
