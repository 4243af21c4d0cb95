import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostContent } from '../../domain/community/posts';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Row } from '../ui/Layout';

export function PostConditions({ content }: { content: PostContent }): ReactElement | null {
  const { t } = useTranslation(['community', 'common']);
  const { formatQuantity } = useFormatters();
  const { waterTempC, conditions } = content;
  const { airTempC, waterClarity, windKph, cloudPct, pressureTrend } = conditions;

  const candidates: (BadgeProps | false)[] = [
    waterClarity !== null && {
      icon: 'water',
      label: t('conditions.clarity', { value: t(`common:clarity.${waterClarity}`) }),
    },
    waterTempC !== null && {
      icon: 'coolant-temperature',
      label: t('conditions.water', { value: formatQuantity('temperature', waterTempC) }),
    },
    airTempC !== null && {
      icon: 'thermometer',
      label: t('conditions.air', { value: formatQuantity('temperature', airTempC) }),
    },
    windKph !== null && {
      icon: 'weather-windy',
      label: t('conditions.wind', { value: formatQuantity('speed', windKph) }),
    },
    cloudPct !== null && {
      icon: 'cloud-outline',
      label: t('conditions.cloud', { value: Math.round(cloudPct) }),
    },
    pressureTrend !== null && {
      icon: 'gauge',
      label: t('conditions.pressure', { value: t(`common:pressureTrend.${pressureTrend}`) }),
    },
  ];
  const badges = candidates.filter((badge) => badge !== false);
  if (badges.length === 0) return null;
  return (
    <Row isWrapping gap="xs">
      {badges.map((badge) => (
        <Badge key={badge.icon} tone="data" {...badge} />
      ))}
    </Row>
  );
}
