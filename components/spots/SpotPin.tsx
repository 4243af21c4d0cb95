import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import type { Spot } from '../../domain/spots';
import type { MapMarker } from '../../services/map';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const DISC_SIZE = 32;
const SPOT_PIN_ANCHOR = { height: 72, y: DISC_SIZE / 2 };

export function createSpotMarker({
  id,
  name,
  lat,
  lon,
}: Pick<Spot, 'id' | 'name' | 'lat' | 'lon'>): MapMarker {
  return {
    id: `spot:${id}:${name}`,
    position: { lat, lon },
    label: name,
    content: <SpotPin name={name} />,
    anchor: SPOT_PIN_ANCHOR,
  };
}

function SpotPin({ name }: { name: string }): ReactElement {
  return (
    <View style={styles.pin}>
      <View style={[styles.disc, styles.spotDisc]}>
        <Icon name="fish" size={18} color="onPrimary" />
      </View>
      <View style={styles.name}>
        <Text isCentered variant="small" numberOfLines={2} allowFontScaling={false}>
          {name}
        </Text>
      </View>
    </View>
  );
}

export function ClusterPin({ spotCount }: { spotCount: number }): ReactElement {
  return (
    <View style={styles.halo}>
      <View style={[styles.disc, styles.clusterDisc]}>
        <Text variant="label" color="primary" allowFontScaling={false}>
          {spotCount}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: spacing.xxs,
    height: SPOT_PIN_ANCHOR.height,
  },
  disc: {
    minWidth: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
  },
  spotDisc: { borderColor: colors.text, backgroundColor: colors.primary },
  clusterDisc: {
    paddingHorizontal: spacing.xs,
    borderColor: colors.primary,
    backgroundColor: colors.background,
  },
  halo: {
    padding: 6,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.primaryTint,
    backgroundColor: colors.primaryTint,
  },
  name: {
    maxWidth: 92,
    paddingVertical: spacing.xxs,
    paddingHorizontal: 6,
    borderRadius: radii.sm,
    backgroundColor: colors.scrim,
  },
});
