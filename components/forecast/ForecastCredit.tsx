import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { reportError } from '../../services/reportError';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MODEL_CREDIT = { textKey: 'forecast.modelCredit', url: 'https://open-meteo.com/' } as const;
const RADAR_CREDIT = {
  textKey: 'forecast.radarCredit',
  url: 'https://radar.weather.gov/',
} as const;

export function ForecastCredit({ isObserved }: { isObserved: boolean }): ReactElement {
  const { t } = useTranslation('maps');
  const { textKey, url } = isObserved ? RADAR_CREDIT : MODEL_CREDIT;
  return (
    <Touchable
      role="link"
      style={styles.link}
      onPress={() => Linking.openURL(url).catch(reportError)}
    >
      <Text isCentered variant="caption" color="textMuted" maxFontSizeMultiplier={1}>
        {t(textKey)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the padding around the link, which leaves more height to the map.
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -spacing.md },
});
