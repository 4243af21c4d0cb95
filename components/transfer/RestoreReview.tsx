import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestorePlans } from '../../hooks/transfer/useRestore';
import { useFormatters } from '../../hooks/useFormatters';
import { hasChanges, type RestorePlan } from '../../services/transfer/restoreBackup';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { BackupCountStrip } from './BackupCountStrip';

interface RestoreReviewProps {
  plans: RestorePlans;
  onConfirm(plan: RestorePlan): void;
  onClose(): void;
}

export function RestoreReview({ plans, onConfirm, onClose }: RestoreReviewProps): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const { formatDate } = useFormatters();
  const [includesDeleted, setIncludesDeleted] = useState(false);
  const plan = includesDeleted ? plans.withDeleted : plans.withoutDeleted;
  const { createdAt, damagedRecordCount } = plan.backup;

  return (
    <>
      <Column gap="xs">
        <Text variant="bodyStrong">{t('restore.madeOn', { date: formatDate(createdAt) })}</Text>
        <Text color="textMuted">
          {t(hasChanges(plan) ? 'restore.summary' : 'restore.upToDate')}
        </Text>
      </Column>
      <BackupCountStrip counts={plan.counts} />
      {plan.deletedCount > 0 && (
        <Card isFlush>
          <SwitchRow
            title={t('restore.deleted', { count: plan.deletedCount })}
            subtitle={t('restore.deletedHint')}
            value={includesDeleted}
            onChange={setIncludesDeleted}
          />
        </Card>
      )}
      {plan.counts.spots > 0 && (
        <Notice icon="map-marker-outline" message={t('restore.spotsHint')} />
      )}
      {damagedRecordCount > 0 && (
        <Notice
          tone="trophy"
          icon="alert-outline"
          message={t('restore.damagedRecords', { count: damagedRecordCount })}
        />
      )}
      {hasChanges(plan) ? (
        <Button
          icon="backup-restore"
          label={t('restore.confirm')}
          onPress={() => onConfirm(plan)}
        />
      ) : (
        <Button variant="secondary" label={t('common:done')} onPress={onClose} />
      )}
    </>
  );
}
