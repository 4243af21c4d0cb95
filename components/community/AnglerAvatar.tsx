import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones } from '../../constants/theme';
import { sumBy } from '../../domain/arithmetic';
import { getInitials, type Angler } from '../../domain/community/anglers';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const AVATAR_TONES = ['primary', 'data', 'trophy'] as const;

interface AnglerAvatarProps {
  angler: Angler;
  isLarge?: boolean;
}

export function AnglerAvatar({ angler, isLarge }: AnglerAvatarProps): ReactElement {
  const checksum = sumBy([...angler.id], (character) => character.charCodeAt(0));
  const { foreground, background } =
    tones[AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary'];
  const size = isLarge ? 76 : 42;
  const appearance = {
    width: size,
    height: size,
    backgroundColor: background,
    borderColor: colors[foreground],
  };
  return (
    <View aria-hidden style={[styles.avatar, appearance]}>
      {angler.displayName === null ? (
        <Icon name="account" color={foreground} />
      ) : (
        <Text variant={isLarge ? 'title' : 'label'} color={foreground} allowFontScaling={false}>
          {getInitials(angler.displayName)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
  },
});
