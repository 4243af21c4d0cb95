import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { rarityColors } from '../../constants/theme';
import { sampleNoise } from '../../domain/illustrations/geometry';

const COLORS = Object.values(rarityColors);

/** The final offset of each particle from the centre of its parent, mostly to the right. */
const PARTICLES = Array.from({ length: 20 }, (_, index) => ({
  offsetX: sampleNoise(index, 1) * 320 - 50,
  offsetY: sampleNoise(index, 2) * 130 - 55,
  rotationDeg: sampleNoise(index, 3) * 720,
  color: COLORS[index % COLORS.length],
}));

/** One burst from the centre of its parent. With reduced motion it ends at once. */
export function Confetti(): ReactElement[] {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: 1500, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return PARTICLES.map((particle, index) => (
    <Particle key={index} progress={progress} {...particle} />
  ));
}

type ParticleProps = (typeof PARTICLES)[number] & { progress: SharedValue<number> };

function Particle({ progress, offsetX, offsetY, rotationDeg, color }: ParticleProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 8,
    transform: [
      { translateX: offsetX * progress.get() },
      { translateY: offsetY * progress.get() },
      { rotate: `${rotationDeg * progress.get()}deg` },
    ],
  }));
  return <Animated.View style={[styles.particle, { backgroundColor: color }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  particle: { position: 'absolute', width: 6, height: 10, borderRadius: 2, pointerEvents: 'none' },
});
