import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { Notice } from '../ui/Notice';

/** A Notice on an opaque panel, which keeps it legible over any map. */
export function MapNotice(props: ComponentProps<typeof Notice>): ReactElement {
  return (
    <View style={styles.panel}>
      <Notice {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
});
