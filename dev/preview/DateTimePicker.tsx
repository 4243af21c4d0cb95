import moment from 'moment';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { fonts, radii, spacing } from '../../constants/theme';
import type { DateTimePickerProps } from '../../services/deviceTypes';

const INPUT_STYLE = {
  padding: spacing.md,
  border: 0,
  borderRadius: radii.md,
  colorScheme: 'dark',
  fontFamily: fonts.regular,
  fontSize: 16,
};

export function DateTimePicker({ value, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(moment(value).format(moment.HTML5_FMT.DATETIME_LOCAL));
  return (
    <Sheet isOpen title="Date and time" onClose={onCancel}>
      <input
        type="datetime-local"
        aria-label="Date and time"
        value={text}
        style={INPUT_STYLE}
        onChange={(event) => setText(event.target.value)}
      />
      <Button label="Done" isDisabled={!text} onPress={() => onConfirm(new Date(text))} />
    </Sheet>
  );
}
