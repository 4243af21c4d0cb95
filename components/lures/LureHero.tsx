import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LureType } from '../../domain/lures';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ColoredLure } from './ColoredLure';

interface LureHeroProps {
  lureType: LureType;
  color: string;
  overline: string;
  title: string;
  /** Badges shown before those of lureType. */
  children?: ReactNode;
}

export function LureHero({
  lureType,
  color,
  overline,
  title,
  children,
}: LureHeroProps): ReactElement {
  const { t } = useTranslation('tackle');
  return (
    <Card gradient="water">
      <Column align="center">
        <ColoredLure lureTypeId={lureType.id} color={color} width={252} />
      </Column>
      <Column gap="xs">
        <Text variant="overline" color="primary">
          {overline}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Column>
      <Row isWrapping>
        {children}
        <Badge tone="data" icon="waves" label={t(`depth.${lureType.depth}`)} />
        {lureType.isWeedless && <Badge tone="data" icon="grass" label={t('detail.weedless')} />}
        {lureType.isNoisy && <Badge tone="data" icon="volume-high" label={t('detail.noisy')} />}
      </Row>
    </Card>
  );
}
