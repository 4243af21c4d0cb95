import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useBlockedAnglers } from '../../hooks/community/useAnglers';
import { useChangeRelation } from '../../hooks/community/useRelations';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';
import { AnglerList } from './AnglerList';
import { AnglerRow } from './AnglerRow';

export function BlockedScreen(): ReactElement {
  const { t } = useTranslation('community');
  const state = useBlockedAnglers();
  const changeRelation = useChangeRelation();
  return (
    <Screen isScrollable={false} header={<StackHeader title={t('block.listTitle')} />}>
      {state.anglers.length > 0 && (
        <Text color="textMuted" style={styles.hint}>
          {t('block.listHint')}
        </Text>
      )}
      <AnglerList
        state={state}
        renderAngler={(angler) => (
          <AnglerRow
            angler={angler}
            action={
              <Button
                isCompact
                variant="secondary"
                label={t('block.unblock')}
                onPress={() => changeRelation({ kind: 'unblock', anglerId: angler.id })}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="shield-check-outline"
            title={t('block.emptyTitle')}
            message={t('block.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
