import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { navigateBack } from '../../hooks/navigateBack';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface StackHeaderProps {
  title: string;
  actions?: ReactNode;
  onBack?(): void;
}

export function StackHeader({
  title,
  actions,
  onBack = navigateBack,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.header}>
      <IconButton icon="chevron-left" label={t('back')} onPress={onBack} />
      <Text isFlexible role="heading" variant="heading" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  title: { marginLeft: spacing.xs },
});
