import type { ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PostContent } from '../../domain/community/posts';
import { DAY_MS } from '../../domain/time';
import { useFormatters } from '../../hooks/useFormatters';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { PostConditions } from './PostConditions';
import { PostLure } from './PostLure';
import { PostPhoto } from './PostPhoto';

interface PostBodyProps {
  content: PostContent;
  photoSource: ImageSource | null | undefined;
  maxCaptionLineCount?: number;
}

/** Draws the content of a post. The feed and the sharing preview both use it, so they match. */
export function PostBody({
  content,
  photoSource,
  maxCaptionLineCount,
}: PostBodyProps): ReactElement {
  const { t } = useTranslation('community');
  const { formatQuantity, formatDate, formatSpeciesName } = useFormatters();
  const { lengthCm, lengthSource, weightKg, caption, lure, caughtDay } = content;
  const length = lengthCm === null ? null : formatQuantity('length', lengthCm);
  const size = [
    length && lengthSource === 'estimated' ? t('post.estimatedLength', { length }) : length,
    weightKg !== null && formatQuantity('weight', weightKg),
  ].filter(Boolean);

  return (
    <>
      <PostPhoto source={photoSource} speciesId={content.speciesId} />
      <Column gap="md" style={styles.details}>
        <Column>
          <View style={styles.title}>
            <Text variant="heading" style={styles.shrinking}>
              {formatSpeciesName(content)}
            </Text>
            {size.length > 0 && (
              <Text variant="bodyStrong" color="primary" style={styles.shrinking}>
                {size.join(' · ')}
              </Text>
            )}
          </View>
          <Text variant="caption" color="textMuted">
            {t('post.caughtOn', { date: formatDate(caughtDay * DAY_MS, 0) })}
          </Text>
        </Column>
        {caption !== '' && <Text numberOfLines={maxCaptionLineCount}>{caption}</Text>}
        {lure && <PostLure lure={lure} />}
        <PostConditions content={content} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrinking: { flexShrink: 1 },
});
