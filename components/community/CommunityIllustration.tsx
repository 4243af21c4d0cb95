import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { SpeciesIllustration } from '../species/SpeciesIllustration';

const FISH_PLACEMENTS = [
  { speciesId: 'yellow-perch', width: 104, left: 128, top: 0 },
  { speciesId: 'bluegill', width: 104, left: 128, top: 100 },
  { speciesId: 'largemouth-bass', width: 176, left: 4, top: 32 },
];

export function CommunityIllustration(): ReactElement {
  return (
    <View style={styles.canvas}>
      <View style={styles.disc} />
      {FISH_PLACEMENTS.map(({ speciesId, width, left, top }) => (
        <View key={speciesId} style={[styles.fish, { left, top }]}>
          <SpeciesIllustration speciesId={speciesId} width={width} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { width: 240, height: 156, alignItems: 'center' },
  disc: { width: 156, height: 156, borderRadius: radii.full, backgroundColor: colors.primaryTint },
  fish: { position: 'absolute' },
});
