import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, type DimensionValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { colors, radii } from '../../constants/theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof radii;
}

/** A pulsing placeholder with the shape of content that is loading. */
export function Skeleton({
  height,
  width = '100%',
  radius = 'panel',
}: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const fades = [0.45, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true }),
    );
    const animation = Animated.loop(Animated.sequence(fades));
    animation.start();
    return () => animation.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      role="progressbar"
      aria-label={t('loading')}
      style={{
        width,
        height,
        opacity,
        borderRadius: radii[radius],
        backgroundColor: colors.surfaceHighest,
      }}
    />
  );
}
