import type { Position } from './position';
import type { StoredRecord } from './records';
import type { Clarity, Cover } from './water';

/** A private fishing spot. No field of it is ever uploaded. */
export interface Spot extends StoredRecord, Position {
  userId: string;
  name: string;
  clarity: Clarity;
  cover: Cover;
  notes: string;
  createdAt: number;
  updatedAt: number;
}
