import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { roundPosition, type Position } from '../../domain/position';
import { useAreaName } from '../../hooks/community/useAreaName';
import { useFeed } from '../../hooks/community/useFeed';
import { openNewCatch } from '../../hooks/log/navigation';
import { useCurrentPlace } from '../../hooks/today/useCurrentPlace';
import { PlaceSearchSheet } from '../places/PlaceSearchSheet';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Column, Row } from '../ui/Layout';
import { CommunityIllustration } from './CommunityIllustration';
import { PostList } from './PostList';
import { TacticsCard } from './TacticsCard';

export type ChosenArea = Position & { name?: string };

interface NearbyFeedProps {
  /** Null means the angler's current place. */
  chosenArea: ChosenArea | null;
  onChooseArea(area: ChosenArea): void;
}

export function NearbyFeed({ chosenArea, onChooseArea }: NearbyFeedProps): ReactElement {
  const { t } = useTranslation('community');
  const currentPlace = useCurrentPlace();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const position = chosenArea ?? currentPlace;
  const center = position && roundPosition(position);
  const openSearch = (): void => setIsSearchOpen(true);
  return (
    <>
      {center ? (
        <AreaFeed
          key={`${center.lat},${center.lon}`}
          center={center}
          name={chosenArea?.name}
          onChangeArea={openSearch}
        />
      ) : (
        <EmptyState
          icon="map-marker-radius"
          title={t('nearby.noPlaceTitle')}
          message={t('nearby.noPlaceMessage')}
          action={{ label: t('nearby.chooseArea'), onPress: openSearch }}
        />
      )}
      <PlaceSearchSheet
        isOpen={isSearchOpen}
        title={t('nearby.chooseArea')}
        nearPosition={center}
        onSelect={onChooseArea}
        onClose={() => setIsSearchOpen(false)}
      />
    </>
  );
}

interface AreaFeedProps {
  center: Position;
  name?: string;
  onChangeArea(): void;
}

function AreaFeed({ center, name, onChangeArea }: AreaFeedProps): ReactElement {
  const { t } = useTranslation('community');
  const feed = useFeed({ kind: 'nearby', center });
  const areaName = useAreaName(center);
  return (
    <PostList
      feed={feed}
      header={
        <Column gap="md">
          <Row>
            <Chip
              hasPicker
              icon="map-marker-radius"
              label={name ?? areaName}
              onPress={onChangeArea}
            />
          </Row>
          {feed.posts.length > 0 && <TacticsCard center={center} />}
        </Column>
      }
      emptyState={
        <EmptyState
          illustration={<CommunityIllustration />}
          title={t('nearby.emptyTitle')}
          message={t('nearby.emptyMessage')}
          action={{ label: t('nearby.logCatch'), onPress: openNewCatch }}
          secondaryAction={{ label: t('nearby.chooseArea'), onPress: onChangeArea }}
        />
      }
    />
  );
}
