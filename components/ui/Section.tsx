import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="md" style={styles.section}>
      <Row>
        <Text isFlexible role="heading" variant="overline" color="textMuted">
          {title}
        </Text>
        {action && (
          <View style={styles.action}>
            <Button isCompact variant="plain" {...action} />
          </View>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  // The touch target overlaps the gaps around the title, so that the title row keeps its height.
  action: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
