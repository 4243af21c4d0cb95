import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import {
  COLOR_SCALES,
  getScaleColor,
  type ColorScale,
  type ForecastLayer,
} from '../../domain/forecast/layers';
import { createLegend } from '../../domain/forecast/legend';
import { useSettings } from '../../hooks/useSettings';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const GRADIENT_STEP_COUNT = 32;
const TICK_WIDTH = 64;

interface ForecastLegendProps {
  layer: ForecastLayer;
  /** The weather service colours its own radar, similarly but not identically, so it has no figures. */
  isObserved: boolean;
}

export function ForecastLegend({ layer, isObserved }: ForecastLegendProps): ReactElement {
  const { t } = useTranslation('maps');
  const legend = createLegend(layer, useSettings().units);
  const observedTicks = [
    { value: t('forecast.light'), fraction: 0.2 },
    { value: t('forecast.heavy'), fraction: 0.8 },
  ];

  return (
    <Column gap="xs">
      <Row>
        <Text isFlexible variant="label">
          {t(`forecast.legends.${layer}`)}
        </Text>
        {!isObserved && (
          <Text variant="small" color="textMuted">
            {legend.unitSymbol}
          </Text>
        )}
      </Row>
      <LinearGradient
        colors={getGradientColors(COLOR_SCALES[layer])}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.bar}
      />
      <View style={styles.ticks}>
        {(isObserved ? observedTicks : legend.ticks).map(({ value, fraction }) => (
          <Text
            key={value}
            isCentered
            variant="small"
            color="textMuted"
            maxFontSizeMultiplier={1.15}
            style={[styles.tick, { left: `${fraction * 100}%` }]}
          >
            {value}
          </Text>
        ))}
      </View>
      {layer === 'cape' && (
        <Text variant="caption" color="textMuted">
          {t('forecast.capeHint')}
        </Text>
      )}
    </Column>
  );
}

function getGradientColors(scale: ColorScale): LinearGradientProps['colors'] {
  const getColor = (step: number): string => {
    const value = scale.minValue + ((scale.maxValue - scale.minValue) * step) / GRADIENT_STEP_COUNT;
    const [red, green, blue, alpha] = getScaleColor(scale, value);
    return `rgba(${red},${green},${blue},${alpha / 255})`;
  };
  const laterColors = Array.from({ length: GRADIENT_STEP_COUNT - 1 }, (_, index) =>
    getColor(index + 2),
  );
  return [getColor(0), getColor(1), ...laterColors];
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: radii.full, backgroundColor: colors.surfaceHighest },
  ticks: { height: 18 },
  tick: { position: 'absolute', width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
});
