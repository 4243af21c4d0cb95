import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import type { BiteWindow, DayPart } from '../../domain/scoring/bestWindow';
import type { BiteHour } from '../../domain/scoring/biteOutlook';
import { useOutlookFormatters } from '../../hooks/today/useOutlookFormatters';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const DAY_PART_ICONS: Record<DayPart, IconName> = {
  dawn: 'weather-sunset-up',
  dusk: 'weather-sunset-down',
  day: 'white-balance-sunny',
  night: 'weather-night',
};

function CaptionText({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <Column accessible isFlexible justify="center" style={{ minHeight: MIN_TOUCH_SIZE }}>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    </Column>
  );
}

export function BestWindowCaption({
  window,
  time,
}: {
  window: BiteWindow;
  time: number;
}): ReactElement {
  const { t } = useTranslation('today');
  const { formatWindowName, formatHour } = useOutlookFormatters();
  const { startTime, endTime, dayPart, peakHour } = window;
  if (peakHour.weather?.hasThunder) {
    const title = t('bite.bestWindow', { window: formatWindowName(window, time) });
    return (
      <Row gap="md">
        <IconTile icon="weather-lightning" tone="trophy" />
        <CaptionText title={title} detail={t('bite.noSafeHour')} />
      </Row>
    );
  }

  const sunEvent =
    dayPart === 'dawn' || dayPart === 'dusk' ? peakHour.conditions.nearestSunEvent : null;
  const hourRange = `${startTime <= time ? t('bite.now') : formatHour(startTime)} – ${formatHour(endTime)}`;
  return (
    <Row gap="md">
      <IconTile icon={DAY_PART_ICONS[dayPart]} />
      <CaptionText
        title={t('bite.bestWindow', { window: formatWindowName(window, time) })}
        detail={
          sunEvent
            ? `${hourRange} · ${t(`bite.${sunEvent.kind}`)} ${formatHour(sunEvent.time)}`
            : hourRange
        }
      />
    </Row>
  );
}

interface HourCaptionProps {
  hour: BiteHour;
  time: number;
  onClose(): void;
}

export function HourCaption({ hour, time, onClose }: HourCaptionProps): ReactElement {
  const { t } = useTranslation('today');
  const { formatRelativeDay, formatHour, formatRating, formatConditions } = useOutlookFormatters();
  return (
    <Row gap="md">
      <CaptionText
        title={`${formatRelativeDay(hour.startTime, time)}, ${formatHour(hour.startTime)}`}
        detail={`${formatRating(hour.score)} · ${formatConditions(hour.weather)}`}
      />
      <IconButton icon="close" label={t('bite.showBestWindow')} onPress={onClose} />
    </Row>
  );
}
