import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import type { WeatherProvider } from '../../domain/weather/weatherReport';
import { reportError } from '../../services/reportError';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PROVIDER_URLS: Record<WeatherProvider, string> = {
  primary: 'https://open-meteo.com/',
  nws: 'https://www.weather.gov/',
};

export function WeatherCredit({ provider }: { provider: WeatherProvider }): ReactElement {
  const { t } = useTranslation('today');
  return (
    <Touchable
      role="link"
      style={styles.link}
      onPress={() => void Linking.openURL(PROVIDER_URLS[provider]).catch(reportError)}
    >
      <Text isCentered variant="caption" color="textMuted" style={styles.label}>
        {t(`credit.${provider}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the gaps around it, so that the line sits close to the figures.
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -spacing.lg },
  label: { textDecorationLine: 'underline' },
});
