import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { LURE_TYPES } from '../../data/lureTypes';
import type { Species } from '../../domain/species';
import { LureIllustration } from '../lures/LureIllustration';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const MAX_LURE_COUNT = 6;

export function BestLures({ species }: { species: Species }): ReactElement {
  const { t } = useTranslation('log');
  const lureTypes = species.bestLureTypeIds
    .slice(0, MAX_LURE_COUNT)
    .flatMap((lureTypeId) => LURE_TYPES.filter(({ id }) => id === lureTypeId));
  return (
    <Section title={t('species.lures')}>
      {species.baitTip !== null && (
        <Notice
          icon="lightbulb-on-outline"
          title={t('species.baitTip')}
          message={species.baitTip}
        />
      )}
      <Row isWrapping align="stretch">
        {lureTypes.map(({ id, name }) => (
          <Card
            key={id}
            isFlush
            style={styles.tile}
            onPress={() => router.push({ pathname: '/lure-type/[id]', params: { id } })}
          >
            <LureIllustration lureTypeId={id} width={108} />
            <Text isCentered variant="label">
              {name}
            </Text>
          </Card>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    padding: spacing.md,
    paddingTop: spacing.xs,
    borderRadius: radii.md,
  },
});
