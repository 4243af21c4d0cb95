import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SolunarWindow } from '../../domain/solunar';
import { SECOND_MS } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

/** Has a clock of its own, so that each second re-renders only this component. */
export function SolunarCountdown({
  windows,
}: {
  windows: readonly SolunarWindow[];
}): ReactElement | null {
  const { t } = useTranslation('today');
  const time = useNow(SECOND_MS);
  const window = windows.find(({ endTime }) => endTime > time);
  if (!window) return null;

  const isActive = window.startTime <= time;
  const remainingMs = (isActive ? window.endTime : window.startTime) - time;
  return (
    <Column accessible role="timer" align="center">
      <Text isCentered variant="overline" color="trophy">
        {t(isActive ? 'solunar.endsIn' : 'solunar.startsIn', {
          kind: t(`solunar.kind.${window.kind}`),
        })}
      </Text>
      <Text
        testID="solunar-countdown"
        variant="figure"
        allowFontScaling={false}
        style={styles.countdown}
      >
        {moment.utc(remainingMs).format('H:mm:ss')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  countdown: { fontSize: 44, lineHeight: 54 },
});
