import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors, spacing } from '../../constants/theme';
import type { Award } from '../../domain/achievements/awards';
import { getBadgeId, type Badge } from '../../domain/achievements/badges';
import type { Catch } from '../../domain/catches';
import { useBadgeText } from '../../hooks/log/useBadgeText';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { SpeciesIllustration } from '../species/SpeciesIllustration';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { BadgeIllustration } from './BadgeIllustration';
import { Confetti } from './Confetti';

interface CelebrationCardProps {
  record: Catch;
  mainAward: Award;
  /** The badges earned besides mainAward. */
  badges: readonly Badge[];
}

const PICTURE_SIZE = 76;

export function CelebrationCard({ record, mainAward, badges }: CelebrationCardProps): ReactElement {
  const { haptics } = useServices();
  const getBadgeText = useBadgeText();
  const { title, message } = useAwardText(mainAward, record);
  const scale = useSharedValue(0.2);
  const pictureStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(title);
    scale.set(withTiming(1, { duration: 600, easing: Easing.out(Easing.back(2.5)) }));
  }, [haptics, scale, title]);

  return (
    <Card gradient="trophy" testID="catch-celebration" style={styles.card}>
      <Row gap="md">
        <View style={styles.picture}>
          <Confetti />
          <Animated.View style={pictureStyle}>
            <AwardPicture award={mainAward} speciesId={record.speciesId} />
          </Animated.View>
        </View>
        <Column isFlexible gap="xxs">
          <Text role="heading" variant="heading" color="trophy">
            {title}
          </Text>
          <Text variant="caption">{message}</Text>
        </Column>
      </Row>
      {badges.length > 0 && (
        <Row isWrapping align="flex-start" style={styles.badges}>
          {badges.map((badge) => (
            <Column
              key={getBadgeId(badge)}
              isFlexible
              gap="xxs"
              align="center"
              style={styles.badge}
            >
              <BadgeIllustration badge={badge} size={44} />
              <Text isCentered variant="small" maxFontSizeMultiplier={1.1}>
                {getBadgeText(badge).name}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </Card>
  );
}

function useAwardText(award: Award, record: Catch): { title: string; message: string } {
  const { t } = useTranslation('log');
  const { formatQuantity, formatSpeciesName } = useFormatters();
  const getBadgeText = useBadgeText();
  const species = formatSpeciesName(record);

  if (award.kind === 'newSpecies') {
    return {
      title: t('celebration.newSpeciesTitle'),
      message: t('celebration.newSpecies', { species, count: award.speciesCount }),
    };
  }
  if (award.kind === 'personalBest') {
    const length = formatQuantity('length', award.lengthCm);
    const message =
      award.previousLengthCm === null
        ? t('celebration.firstLength', { species, length })
        : t('celebration.personalBest', {
            species,
            length,
            previousLength: formatQuantity('length', award.previousLengthCm),
          });
    return { title: t('celebration.personalBestTitle'), message };
  }
  return {
    title: t('celebration.badgeTitle', { name: getBadgeText(award).name }),
    message: t(award.kind === 'seasonFirst' ? 'celebration.seasonFirst' : 'celebration.badge', {
      species,
    }),
  };
}

function AwardPicture({
  award,
  speciesId,
}: {
  award: Award;
  speciesId: string | null;
}): ReactElement {
  if (award.kind === 'newSpecies')
    return <SpeciesIllustration speciesId={speciesId} width={PICTURE_SIZE} />;
  if (award.kind === 'personalBest') return <Icon name="trophy" size={56} color="trophy" />;
  return <BadgeIllustration badge={award} size={PICTURE_SIZE} />;
}

const styles = StyleSheet.create({
  card: { borderColor: colors.trophy },
  badges: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  badge: { minWidth: 72 },
  picture: { width: PICTURE_SIZE, alignItems: 'center', justifyContent: 'center' },
});
