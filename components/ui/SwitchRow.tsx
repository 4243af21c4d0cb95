import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={<Switch aria-label={rowProps.title} value={value} onValueChange={onChange} />}
    />
  );
}
