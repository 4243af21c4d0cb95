import type { Cover } from '../../domain/water';
import type { IconName } from '../ui/Icon';

export const COVER_ICONS: Record<Cover, IconName> = {
  weedy: 'grass',
  rocky: 'terrain',
  wood: 'pine-tree',
  docks: 'pier',
};
