import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fitPhoto, type Size } from '../../domain/measure/geometry';
import { Skeleton } from '../ui/Skeleton';
import { MeasureOverlay, type MeasureOverlayProps } from './MeasureOverlay';

/** Room under the photo for the handle of a point on its lower edge. */
const BOTTOM_MARGIN = 32;

interface MeasureCanvasProps extends Omit<MeasureOverlayProps, 'canvasSize' | 'photoFrame'> {
  /** Null until onLoad has reported it. */
  photoSize: Size | null;
  onLoad(photoSize: Size): void;
  onError(): void;
}

/** Shows the whole photo in the available space, and the overlay once both sizes are known. */
export function MeasureCanvas({
  photoSize,
  onLoad,
  onError,
  ...overlayProps
}: MeasureCanvasProps): ReactElement {
  const { t } = useTranslation('measure');
  const [canvasSize, setCanvasSize] = useState<Size>({ width: 0, height: 0 });
  const photoBounds = {
    x: 0,
    y: 0,
    width: canvasSize.width,
    height: canvasSize.height - BOTTOM_MARGIN,
  };
  // The keyboard can take all of the canvas's height on a small phone.
  const hasRoom = photoBounds.height > 0;

  return (
    <View
      testID="measure-canvas"
      style={styles.canvas}
      onLayout={({ nativeEvent }) => setCanvasSize(nativeEvent.layout)}
    >
      <Image
        source={{ uri: overlayProps.photoUri }}
        accessibilityLabel={t('photo')}
        contentFit="contain"
        style={styles.photo}
        onLoad={({ source }) => onLoad(source)}
        onError={onError}
      />
      {hasRoom && !photoSize && <Skeleton height={photoBounds.height} />}
      {hasRoom && photoSize && (
        <MeasureOverlay
          canvasSize={canvasSize}
          photoFrame={fitPhoto(photoSize, photoBounds)}
          {...overlayProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  photo: { position: 'absolute', top: 0, left: 0, right: 0, bottom: BOTTOM_MARGIN },
});
