import type { ReactElement } from 'react';

import type { Tone } from '../../constants/theme';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface IconListProps {
  items: { icon: IconName; text: string }[];
  tone?: Tone;
}

export function IconList({ items, tone }: IconListProps): ReactElement {
  return (
    <Column gap="md">
      {items.map(({ icon, text }) => (
        <Row key={icon} gap="md">
          <IconTile icon={icon} tone={tone} />
          <Text isFlexible>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}
