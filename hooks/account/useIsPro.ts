import { isProActive } from '../../domain/profile';
import { MINUTE_MS } from '../../domain/time';
import { useNow } from '../useNow';
import { useProfile } from './useProfile';

/** Needs no network: the stored entitlement holds until its proExpiresAt. */
export function useIsPro(): boolean {
  return isProActive(useProfile(), useNow(MINUTE_MS));
}
