import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { colors, MIN_TOUCH_SIZE, radii } from '../../constants/theme';
import type { Point, Size } from '../../domain/measure/geometry';
import { Icon } from '../ui/Icon';

export const HANDLE_SIZE = MIN_TOUCH_SIZE;

/** A screen reader moves a point by 1% of the photo for each action. */
const ACTION_OFFSETS = {
  increment: { x: 0.01, y: 0 },
  decrement: { x: -0.01, y: 0 },
  moveUp: { x: 0, y: -0.01 },
  moveDown: { x: 0, y: 0.01 },
};
type ActionName = keyof typeof ACTION_OFFSETS;
const ACTION_NAMES = Object.keys(ACTION_OFFSETS) as ActionName[];

interface MeasureHandleProps {
  label: string;
  color: string;
  /** The handle's own position on the canvas. */
  center: Point;
  /** The point that the handle moves. It and `offset` are in fractions of `photoFrame`. */
  value: Point;
  photoFrame: Size;
  onMove(offset: Point): void;
  onDragChange(isDragging: boolean): void;
}

export function MeasureHandle({
  label,
  color,
  center,
  value,
  photoFrame,
  onMove,
  onDragChange,
}: MeasureHandleProps): ReactElement {
  const { t } = useTranslation('measure');
  const percentages = { x: Math.round(value.x * 100), y: Math.round(value.y * 100) };
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => onDragChange(true))
    .onChange(({ changeX, changeY }) =>
      onMove({ x: changeX / photoFrame.width, y: changeY / photoFrame.height }),
    )
    .onFinalize(() => onDragChange(false));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentages.x}
        aria-valuetext={t('handles.position', percentages)}
        accessibilityActions={ACTION_NAMES.map((name) => ({ name, label: t(`handles.${name}`) }))}
        style={[
          styles.handle,
          {
            left: center.x - HANDLE_SIZE / 2,
            top: center.y - HANDLE_SIZE / 2,
            backgroundColor: color,
          },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(ACTION_OFFSETS[nativeEvent.actionName as ActionName])
        }
      >
        <Icon name="cursor-move" color="onPrimary" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
  },
});
