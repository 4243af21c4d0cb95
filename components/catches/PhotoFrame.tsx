import { Image, type ImageSource } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../ui/Card';

interface PhotoFrameProps {
  source: ImageSource;
  label: string;
  aspectRatio?: number;
  /** Drawn over the photo. */
  children?: ReactNode;
}

/** Shows a whole photo of any shape, over a blurred copy that fills the frame. */
export function PhotoFrame({
  source,
  label,
  aspectRatio = 16 / 10,
  children,
}: PhotoFrameProps): ReactElement {
  return (
    <Card isFlush style={{ aspectRatio }}>
      <Image
        accessibilityLabel=""
        source={source}
        blurRadius={24}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <Image
        accessible
        accessibilityLabel={label}
        source={source}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  backdrop: { opacity: 0.55 },
});
