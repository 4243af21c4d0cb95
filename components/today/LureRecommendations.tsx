import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../constants/theme';
import { collectOwnedTypeIds } from '../../domain/recommendations/bringNext';
import { createLureContext } from '../../domain/recommendations/lureFit';
import { recommendLures } from '../../domain/recommendations/recommendLures';
import type { BiteHour } from '../../domain/scoring/biteOutlook';
import { useWater } from '../../hooks/today/useWater';
import { useTackleItems } from '../../hooks/useRecords';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { LureCard } from './LureCard';

const MAX_CARD_WIDTH = 300;
/** Leaves part of the next card in view, to show that the row scrolls. */
const RESERVED_WIDTH = 56;

export function LureRecommendations({ hour }: { hour: BiteHour }): ReactElement {
  const { t } = useTranslation('today');
  const { clarity, cover } = useWater();
  const ownedTypeIds = collectOwnedTypeIds(useTackleItems().records);
  const cardWidth = Math.min(useWindowDimensions().width - RESERVED_WIDTH, MAX_CARD_WIDTH);
  const context = createLureContext(hour, cover);
  const baitSpecies = context.speciesList.find((species) => species.baitTip);

  return (
    <Section title={t('lures.title')}>
      {/* The key returns the row to its best lure when the water changes. */}
      <ScrollView
        key={`${clarity}-${cover}`}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + spacing.md}
        decelerationRate="fast"
        style={styles.row}
        contentContainerStyle={styles.rowContent}
      >
        {recommendLures(context).map((lure) => (
          <LureCard
            key={lure.lureType.id}
            lure={lure}
            isOwned={ownedTypeIds.has(lure.lureType.id)}
            width={cardWidth}
          />
        ))}
      </ScrollView>
      {baitSpecies?.baitTip && (
        <Notice
          icon="hook"
          title={t('lures.bait', { name: baitSpecies.commonName })}
          message={baitSpecies.baitTip}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
