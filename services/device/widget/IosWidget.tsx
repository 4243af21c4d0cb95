import { HStack, Image, RoundedRectangle, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WidgetContent } from '../../../domain/widgetTimeline';

/** WidgetKit renders its placeholder with empty props. */
interface IosWidgetProps {
  content?: WidgetContent;
  palette?: Record<'surface' | 'text' | 'textMuted' | 'primary' | 'data', string>;
}

/**
 * The "widget" directive compiles this function to a string that the widget extension evaluates.
 * It can therefore use only its parameters and @expo/ui, and no other binding of this module.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment): JSX.Element {
  'widget';
  const { content, palette } = props;
  if (!content || !palette) {
    return <Image systemName="fish.fill" modifiers={[containerBackground('clear', 'widget')]} />;
  }

  const background = containerBackground(palette.surface, 'widget');
  if (content.kind === 'message') {
    return (
      <VStack spacing={8} alignment="leading" modifiers={[background]}>
        <Image systemName="fish.fill" color={palette.primary} />
        <Text modifiers={[font({ size: 14 }), foregroundStyle(palette.text)]}>
          {content.message}
        </Text>
      </VStack>
    );
  }

  const renderLine = (text: string, size: number, color: string): JSX.Element => (
    <Text
      modifiers={[
        font({ size, weight: 'semibold' }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.85),
      ]}
    >
      {text}
    </Text>
  );

  return (
    <HStack spacing={0} modifiers={[background]}>
      <VStack spacing={2} alignment="leading">
        {renderLine(content.placeName, 13, palette.textMuted)}
        <HStack spacing={6} alignment="firstTextBaseline">
          {renderLine(content.score, 44, palette.text)}
          {renderLine(content.rating, 15, palette.primary)}
        </HStack>
        {renderLine(content.speciesName, 13, palette.text)}
        <Spacer minLength={0} />
        {renderLine(content.conditions, 12, palette.text)}
        {renderLine(content.asOf, 12, palette.textMuted)}
      </VStack>
      <Spacer minLength={0} />
      {environment.widgetFamily === 'systemMedium' && (
        <VStack spacing={8} alignment="trailing">
          {renderLine(content.bestWindow, 12, palette.primary)}
          <Spacer minLength={0} />
          <HStack spacing={3} alignment="bottom">
            {content.bars.map((bar, index) => (
              <RoundedRectangle
                key={index}
                cornerRadius={3}
                modifiers={[
                  frame({ width: 9, height: 4 + bar.score * 0.85 }),
                  foregroundStyle(bar.isBest ? palette.primary : palette.data),
                ]}
              />
            ))}
          </HStack>
        </VStack>
      )}
    </HStack>
  );
}
