import type { Angler } from './anglers';

export const MAX_COMMENT_LENGTH = 300;

export interface Comment {
  id: string;
  postId: string;
  userId: string;
  text: string;
  createdAt: number;
  hidden: boolean;
}

export interface FeedComment extends Comment {
  author: Angler;
}
