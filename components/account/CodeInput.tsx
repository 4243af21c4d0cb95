import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { CODE_LENGTH } from '../../domain/signIn';
import { fieldStyles } from '../ui/Field';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One box for each digit, under a single invisible input so that paste and autofill work. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation('account');
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              fieldStyles.box,
              styles.box,
              index === code.length && fieldStyles.focused,
              isInvalid && fieldStyles.invalid,
            ]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('code.label', { length: CODE_LENGTH })}
        autoComplete="one-time-code"
        inputMode="numeric"
        selectionColor={colors.transparent}
        style={[StyleSheet.absoluteFill, styles.input]}
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: 64, justifyContent: 'center', paddingHorizontal: 0 },
  input: { color: colors.transparent },
});
