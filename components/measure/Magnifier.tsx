import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import type { Point, Size } from '../../domain/measure/geometry';

const DIAMETER = 112;
const ZOOM = 3;
const CROSSHAIR_LENGTH = 28;

interface MagnifierProps {
  photoUri: string;
  photoFrame: Size;
  /** In fractions of the photo's width and height. */
  target: Point;
  color: string;
}

/** Enlarges the photo around `target`, in the upper corner that is further from it. */
export function Magnifier({ photoUri, photoFrame, target, color }: MagnifierProps): ReactElement {
  const width = photoFrame.width * ZOOM;
  const height = photoFrame.height * ZOOM;
  const left = DIAMETER / 2 - target.x * width;
  const top = DIAMETER / 2 - target.y * height;
  return (
    <View aria-hidden style={[styles.lens, target.x < 0.5 ? styles.right : styles.left]}>
      <Image source={{ uri: photoUri }} style={[styles.layer, { width, height, left, top }]} />
      <View style={[styles.layer, styles.horizontalLine, { backgroundColor: color }]} />
      <View style={[styles.layer, styles.verticalLine, { backgroundColor: color }]} />
      <View style={[StyleSheet.absoluteFill, styles.rim, { borderColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    top: spacing.xs,
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.surface,
  },
  left: { left: spacing.lg },
  right: { right: spacing.lg },
  layer: { position: 'absolute' },
  horizontalLine: { width: CROSSHAIR_LENGTH, height: 1.5 },
  verticalLine: { width: 1.5, height: CROSSHAIR_LENGTH },
  rim: { borderRadius: radii.full, borderWidth: 3 },
});
