import { useTranslation } from 'react-i18next';

import type { Badge } from '../../domain/achievements/badges';

export interface BadgeText {
  name: string;
  /** The name under a heading that states the badge's kind. */
  shortName: string;
  /** How the badge is earned. */
  requirement: string;
}

export function useBadgeText(): (badge: Badge) => BadgeText {
  const { t } = useTranslation(['log', 'common']);

  function getValues(badge: Badge): Record<string, string | number> {
    if (badge.kind === 'seasonFirst') {
      const season = t(`common:season.${badge.season}`);
      return { season, lowerCaseSeason: season.toLowerCase() };
    }
    if (badge.kind === 'tier') return { rarity: t(`common:rarity.${badge.rarity}`) };
    return { count: badge.target };
  }

  return (badge) => ({
    name: t(`badges.${badge.kind}.name`, getValues(badge)),
    shortName: t(`badges.${badge.kind}.shortName`, getValues(badge)),
    requirement: t(`badges.${badge.kind}.requirement`, getValues(badge)),
  });
}
