import type { JSX } from 'react';
import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';

import { colors, radii, spacing } from '../../../constants/theme';
import type { WidgetContent, WidgetOutlook } from '../../../domain/widgetTimeline';
import todayText from '../../../locales/en/today.json';

// The library calls these components as plain functions: they can use no hook or fragment.

const MIN_CHART_WIDGET_WIDTH = 260;
const BAR_HEIGHT_PER_POINT = 0.7;

function WidgetLine({
  text,
  size,
  color,
}: {
  text: string;
  size: number;
  color: HexColor;
}): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      style={{ fontSize: size, fontWeight: '600', color }}
    />
  );
}

function OutlookSummary({ outlook }: { outlook: WidgetOutlook }): JSX.Element {
  return (
    <FlexWidget style={{ flex: 1, width: 0 }}>
      <WidgetLine text={outlook.placeName} size={13} color={colors.textMuted} />
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: spacing.sm }}>
        <WidgetLine text={outlook.score} size={36} color={colors.text} />
        <WidgetLine text={outlook.rating} size={15} color={colors.primary} />
      </FlexWidget>
      <WidgetLine text={outlook.speciesName} size={13} color={colors.text} />
      <WidgetLine text={outlook.conditions} size={12} color={colors.text} />
      <WidgetLine text={outlook.asOf} size={12} color={colors.textMuted} />
    </FlexWidget>
  );
}

function OutlookChart({ outlook }: { outlook: WidgetOutlook }): JSX.Element {
  return (
    <FlexWidget style={{ alignItems: 'flex-end', flexGap: spacing.md }}>
      <WidgetLine text={outlook.bestWindow} size={12} color={colors.primary} />
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'flex-end', flexGap: 3 }}>
        {outlook.bars.map(({ score, isBest }, index) => (
          <FlexWidget
            key={index}
            style={{
              width: spacing.sm,
              height: spacing.xs + Math.round(score * BAR_HEIGHT_PER_POINT),
              borderRadius: 3,
              backgroundColor: isBest ? colors.primary : colors.data,
            }}
          />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

/** The widget is drawn as one image, so a screen reader needs its whole text in one label. */
function describeContent(content: WidgetContent): string {
  if (content.kind === 'message') return content.message;
  const { placeName, score, rating, speciesName, bestWindow, conditions, asOf } = content;
  return [placeName, score, rating, speciesName, bestWindow, conditions, asOf]
    .filter(Boolean)
    .join(', ');
}

interface AndroidWidgetProps {
  /** Null until the app has stored a timeline. */
  content: WidgetContent | null;
  /** In dp. */
  width: number;
}

export function AndroidWidget(props: AndroidWidgetProps): JSX.Element {
  const content = props.content ?? { kind: 'message', message: todayText.widget.expired };
  const hasChart = props.width >= MIN_CHART_WIDGET_WIDTH;
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={describeContent(content)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: spacing.lg,
        borderRadius: radii.panel,
        backgroundColor: colors.surface,
      }}
    >
      {content.kind === 'message' && (
        <TextWidget text={content.message} style={{ fontSize: 14, color: colors.text }} />
      )}
      {content.kind === 'outlook' && <OutlookSummary outlook={content} />}
      {content.kind === 'outlook' && hasChart && <OutlookChart outlook={content} />}
    </FlexWidget>
  );
}
