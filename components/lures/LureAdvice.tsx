import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LureType } from '../../domain/lures';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** How a lure moves and when it works, with the cast and retrieve tips behind "Show details". */
export function LureAdvice({ lureType }: { lureType: LureType }): ReactElement {
  const { t } = useTranslation('tackle');
  const [isExpanded, setIsExpanded] = useState(false);
  const techniques = lureType.techniques
    .map((technique) => t(`technique.${technique}`))
    .join(' · ');

  return (
    <Card>
      <AdviceRow icon="sine-wave" label={t('detail.action')} text={lureType.action} />
      <AdviceRow
        icon="weather-partly-cloudy"
        label={t('detail.conditions')}
        text={lureType.idealConditions}
      />
      <AdviceRow icon="clock-outline" label={t('detail.whenToUse')} text={lureType.whenToUse} />
      {isExpanded && (
        <>
          <AdviceRow icon="target" label={t('detail.cast')} text={lureType.castTip} />
          <AdviceRow icon="sync" label={t('detail.retrieve')} text={lureType.retrieveTip} />
          <AdviceRow icon="hook" label={t('detail.techniques')} text={techniques} />
        </>
      )}
      <Button
        isCompact
        variant="secondary"
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={isExpanded ? t('detail.hideDetails') : t('detail.showDetails')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Card>
  );
}

function AdviceRow({
  icon,
  label,
  text,
}: {
  icon: IconName;
  label: string;
  text: string;
}): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} size={36} />
      <Column isFlexible>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Text>{text}</Text>
      </Column>
    </Row>
  );
}
