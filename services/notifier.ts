import type { ActivityNotification } from '../domain/community/notifications';

export interface NotifierMessage {
  notification: ActivityNotification;
  /** True for an unread notification that already existed when register was called. */
  isBacklog: boolean;
}

export type NotifierListener = (message: NotifierMessage) => void;

/** Delivers likes, comments and new followers to the running app. */
export interface Notifier {
  /** Starts delivery of the notifications of uid. Returns a function that stops it. */
  register(uid: string): () => void;
  /** Returns a function that removes listener. */
  onMessage(listener: NotifierListener): () => void;
}
