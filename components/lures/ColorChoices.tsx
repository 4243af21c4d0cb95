import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { LureTypeId } from '../../domain/lures';
import { SCROLL_ROW_PROPS } from '../ui/Chip';
import { LureTile } from './LureTile';

interface ColorChoicesProps {
  lureTypeId: LureTypeId;
  colorNames: readonly string[];
  value: string;
  onChange(color: string): void;
}

/** A scrolling row of the lure in each of colorNames. */
export function ColorChoices({
  lureTypeId,
  colorNames,
  value,
  onChange,
}: ColorChoicesProps): ReactElement {
  return (
    <FlatList
      {...SCROLL_ROW_PROPS}
      data={colorNames}
      initialNumToRender={4}
      windowSize={5}
      keyExtractor={(color) => color}
      renderItem={({ item: color }) => (
        <LureTile
          lureTypeId={lureTypeId}
          color={color}
          label={color}
          isSelected={color === value}
          onPress={() => onChange(color)}
        />
      )}
    />
  );
}
