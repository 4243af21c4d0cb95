import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Position } from '../../domain/position';
import { useIsPro } from '../../hooks/account/useIsPro';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SolunarWindows } from './SolunarWindows';

function ProPrompt(): ReactElement {
  const { t } = useTranslation('today');
  return (
    <Card gradient="trophy">
      <Column gap="xs">
        <Text variant="bodyStrong">{t('solunar.proTitle')}</Text>
        <Text variant="caption">{t('solunar.proMessage')}</Text>
      </Column>
      <Button
        variant="trophy"
        icon="crown"
        label={t('solunar.proAction')}
        onPress={() => router.push('/pro')}
      />
    </Card>
  );
}

export function SolunarCard({
  position,
  time,
}: {
  position: Position;
  time: number;
}): ReactElement {
  const { t } = useTranslation('today');
  const isPro = useIsPro();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card isFlush>
      <Touchable
        aria-label={t('solunar.title')}
        aria-expanded={isExpanded}
        style={styles.header}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <IconTile icon="moon-waning-crescent" tone="trophy" />
        <Column isFlexible gap="xxs">
          <Text variant="bodyStrong">{t('solunar.title')}</Text>
          <Row isWrapping>
            {!isPro && <Badge label={t('solunar.pro')} tone="trophy" icon="lock" />}
            <Text variant="caption" color="textMuted">
              {t('solunar.subtitle')}
            </Text>
          </Row>
        </Column>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <Column gap="md" style={styles.body}>
          {isPro ? <SolunarWindows position={position} time={time} /> : <ProPrompt />}
          <Text variant="caption" color="textMuted">
            {t('solunar.explainer')}
          </Text>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
