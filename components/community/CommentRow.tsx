import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import type { Angler } from '../../domain/community/anglers';
import { openAngler } from '../../hooks/community/navigation';
import { useCommunityFormatters } from '../../hooks/community/useCommunityFormatters';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AnglerAvatar } from './AnglerAvatar';

interface CommentRowProps {
  author: Angler;
  text: string;
  /** Null while the comment is being sent. */
  createdAt: number | null;
  onOpenOptions?(): void;
}

export function CommentRow({
  author,
  text,
  createdAt,
  onOpenOptions,
}: CommentRowProps): ReactElement {
  const { t } = useTranslation('community');
  const { formatAnglerName, formatAge } = useCommunityFormatters();
  const name = formatAnglerName(author);
  return (
    <Row align="flex-start">
      <Touchable aria-label={name} style={styles.avatar} onPress={() => openAngler(author.id)}>
        <AnglerAvatar angler={author} />
      </Touchable>
      <Column isFlexible style={styles.bubble}>
        <Row style={styles.header}>
          <View style={styles.byline}>
            <Text variant="label" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" color="textMuted">
              {createdAt === null ? t('comments.sending') : formatAge(createdAt)}
            </Text>
          </View>
          {onOpenOptions && (
            <IconButton
              variant="plain"
              icon="dots-horizontal"
              label={t('comments.options')}
              onPress={onOpenOptions}
            />
          )}
        </Row>
        <Text style={styles.text}>{text}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  bubble: {
    paddingLeft: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
  header: { minHeight: MIN_TOUCH_SIZE },
  byline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { marginTop: -spacing.xs, paddingRight: spacing.md },
});
