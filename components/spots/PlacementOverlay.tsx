import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { MapControls } from '../map/MapControls';
import { MapNotice } from '../map/MapNotice';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';

interface PlacementOverlayProps {
  title: string;
  onConfirm(): void;
  onCancel(): void;
}

/** A target fixed at the centre of a map, under which the angler drags a position. */
export function PlacementOverlay({
  title,
  onConfirm,
  onCancel,
}: PlacementOverlayProps): ReactElement {
  const { t } = useTranslation(['maps', 'common']);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onCancel();
        return true;
      });
      return () => subscription.remove();
    }, [onCancel]),
  );

  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <View style={styles.target}>
          <Icon name="plus" size={32} />
        </View>
      </View>
      <MapControls
        top={
          <MapNotice
            tone="primary"
            icon="cursor-move"
            title={title}
            message={t('spots.placement.message')}
          />
        }
        bottom={
          <Row style={styles.actions}>
            <Button variant="secondary" label={t('common:cancel')} onPress={onCancel} />
            <Button
              isFlexible
              icon="check"
              label={t('spots.placement.confirm')}
              onPress={onConfirm}
            />
          </Row>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  center: { pointerEvents: 'none', alignItems: 'center', justifyContent: 'center' },
  target: {
    padding: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  actions: { alignSelf: 'stretch', marginBottom: spacing.sm },
});
