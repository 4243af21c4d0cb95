/** Prefixes of the query keys that more than one hook reads or updates. */
export const COMMUNITY_KEY = ['community'] as const;
export const FEED_KEY = [...COMMUNITY_KEY, 'feed'] as const;
export const POST_KEY = [...COMMUNITY_KEY, 'post'] as const;
export const COMMENTS_KEY = [...COMMUNITY_KEY, 'comments'] as const;
export const RELATIONS_KEY = [...COMMUNITY_KEY, 'relations'] as const;
export const ANGLER_PROFILE_KEY = [...COMMUNITY_KEY, 'anglerProfile'] as const;
export const NOTIFICATIONS_KEY = [...COMMUNITY_KEY, 'notifications'] as const;
