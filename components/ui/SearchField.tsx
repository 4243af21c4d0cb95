import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { fieldStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  /** Also the accessible label. */
  placeholder: string;
  value: string;
  onChangeText(value: string): void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[fieldStyles.box, styles.box]}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          variant="plain"
          icon="close"
          label={t('clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: spacing.xs },
});
