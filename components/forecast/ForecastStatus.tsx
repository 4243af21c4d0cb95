import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import type { FrameState } from '../../hooks/forecast/useForecastFrame';
import { MapNotice } from '../map/MapNotice';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const APPEARANCES = {
  offline: { icon: 'wifi-off', tone: 'data' },
  missing: { icon: 'clock-alert-outline', tone: 'trophy' },
  error: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

/** Says why the map shows no weather, so that a blank map is never mistaken for a clear sky. */
export function ForecastStatus({
  frameState: { status, retry },
}: {
  frameState: FrameState;
}): ReactElement | null {
  const { t } = useTranslation(['maps', 'common']);
  if (status === 'ready') return null;
  if (status === 'loading') {
    return (
      <Row style={styles.loading}>
        <ActivityIndicator aria-hidden size={16} color={colors.primary} />
        <Text variant="label">{t('forecast.loading')}</Text>
      </Row>
    );
  }
  return (
    <MapNotice
      {...APPEARANCES[status]}
      title={t(`forecast.${status}.title`)}
      message={t(`forecast.${status}.message`)}
      action={status === 'error' ? { label: t('common:retry'), onPress: retry } : undefined}
    />
  );
}

const styles = StyleSheet.create({
  loading: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
