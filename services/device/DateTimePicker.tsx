import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Modal, Platform, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import type { DateTimePickerProps } from '../deviceTypes';

/** Android has no combined picker, so its date dialog is followed by its time dialog. */
function AndroidPicker({ value, onConfirm, onCancel }: DateTimePickerProps): null {
  const openDialogs = useEffectEvent(() => {
    const openTimeDialog = (date: Date): void =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: date,
        onValueChange: (_event, dateAndTime) => onConfirm(dateAndTime),
        onDismiss: onCancel,
      });
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_event, date) => openTimeDialog(date),
      onDismiss: onCancel,
    });
  });
  useEffect(() => openDialogs(), []);
  return null;
}

function IosPicker({ value, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(value);
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.panel}>
          <View style={styles.actions}>
            <Button title={t('cancel')} color={colors.textMuted} onPress={onCancel} />
            <Button title={t('done')} color={colors.primary} onPress={() => onConfirm(selection)} />
          </View>
          <NativePicker
            mode="datetime"
            display="spinner"
            themeVariant="dark"
            value={selection}
            onValueChange={(_event, dateAndTime) => setSelection(dateAndTime)}
          />
        </View>
      </View>
    </Modal>
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    alignItems: 'center',
    padding: spacing.md,
    paddingBottom: spacing.xxl,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surfaceRaised,
  },
  actions: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between' },
});
