import { useQueryClient } from '@tanstack/react-query';

import { applyLike, type FeedPost } from '../../domain/community/posts';
import { saveLike } from '../../services/community/likes';
import { updateCachedPost } from './updateCachedPost';
import { useCommunityClient } from './useCommunityClient';
import { useCommunityMutation } from './useCommunityMutation';

export function useToggleLike(): (post: FeedPost) => void {
  const { firestore, uid } = useCommunityClient();
  const queryClient = useQueryClient();

  function setCachedLike(postId: string, isLiked: boolean): void {
    updateCachedPost(queryClient, postId, (post) => applyLike(post, isLiked));
  }

  return useCommunityMutation({
    save: (post: FeedPost) => saveLike(firestore, uid, post.id, !post.isLiked),
    onMutate: (post) => setCachedLike(post.id, !post.isLiked),
    rollBack: (post) => setCachedLike(post.id, post.isLiked),
  }).mutate;
}
