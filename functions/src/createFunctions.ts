import { createCommunityFunctions } from './community/createCommunityFunctions';
import { createExpiryFunctions } from './expiry/createExpiryFunctions';
import { createMediaFunctions, type MediaDependencies } from './media/createMediaFunctions';

export function createFunctions(dependencies: MediaDependencies): Record<string, unknown> {
  return {
    ...createMediaFunctions(dependencies),
    ...createExpiryFunctions(dependencies),
    ...createCommunityFunctions(dependencies),
  };
}
