import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Catch } from '../../domain/catches';
import type { Spot } from '../../domain/spots';
import type { SpotsTask } from '../../hooks/spots/useSpotsScreen';
import { useOpenToday } from '../../hooks/today/useOpenToday';
import { CatchRow } from '../catches/CatchRow';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import type { SheetControlProps } from '../ui/SheetModal';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { SpotBadges } from './SpotBadges';
import { SpotResults } from './SpotResults';

const LATEST_CATCH_COUNT = 3;

interface SpotSheetProps extends SheetControlProps {
  spot: Spot;
  /** Null while the catches are loading. */
  catches: readonly Catch[] | null;
  onStartTask(task: SpotsTask): void;
  onMove(): void;
}

export function SpotSheet({
  spot,
  catches,
  onStartTask,
  onMove,
  ...sheetProps
}: SpotSheetProps): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const openToday = useOpenToday();
  const catchCount = catches?.length ?? 0;
  const seeAllAction = {
    label: t('spots.sheet.seeAll', { count: catchCount }),
    onPress: () => onStartTask('listCatches'),
  };

  return (
    <Sheet {...sheetProps} title={spot.name}>
      <SpotBadges spot={spot}>
        <Badge icon="lock" label={t('spots.privacy')} />
      </SpotBadges>
      {spot.notes !== '' && <Text>{spot.notes}</Text>}
      {catches ? <SpotResults catches={catches} /> : <Skeleton height={72} />}
      <Column gap="sm">
        <Button
          icon="weather-partly-cloudy"
          label={t('spots.sheet.openToday')}
          onPress={() => openToday(spot.id)}
        />
        <Row isWrapping>
          <Button
            isCompact
            isFlexible
            variant="secondary"
            icon="pencil"
            label={t('common:edit')}
            onPress={() => onStartTask('edit')}
          />
          <Button
            isCompact
            isFlexible
            variant="secondary"
            icon="cursor-move"
            label={t('spots.sheet.move')}
            onPress={onMove}
          />
          <Button
            isCompact
            isFlexible
            variant="danger"
            icon="delete-outline"
            label={t('common:delete')}
            onPress={() => onStartTask('delete')}
          />
        </Row>
      </Column>
      {catchCount > 0 && (
        <Section
          title={t('spots.sheet.latestCatches')}
          action={catchCount > LATEST_CATCH_COUNT ? seeAllAction : undefined}
        >
          {catches?.slice(0, LATEST_CATCH_COUNT).map((record) => (
            <CatchRow key={record.id} showsDate record={record} />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
