import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATCH_LIMITS } from '../../domain/catches';
import { getUnitSymbol } from '../../domain/units';
import type { CatchFormState } from '../../hooks/catches/useCatchForm';
import { Field } from '../ui/Field';
import { Row } from '../ui/Layout';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';
import { NumberField, PUNCTUATED_KEYBOARD } from './NumberField';

export function ExtraFields({ form }: { form: CatchFormState }): ReactElement {
  const { t } = useTranslation('catches');
  const { units, isReleased, notes } = form.values;
  const outcome = isReleased ? 'released' : 'kept';

  return (
    <Section title={t('form.more')}>
      <Row gap="md" align="flex-start">
        <NumberField
          isFlexible
          form={form}
          name="waterTemp"
          label={t('form.water')}
          aria-label={t('form.waterTemp')}
          suffix={getUnitSymbol('temperature', units)}
          keyboardType={PUNCTUATED_KEYBOARD}
        />
        <NumberField
          isFlexible
          form={form}
          name="depth"
          label={t('form.depth')}
          suffix={getUnitSymbol('depth', units)}
        />
      </Row>
      <Field label={t('form.outcome')}>
        <SegmentedControl
          label={t('form.outcome')}
          segments={[
            { value: 'released', label: t('detail.released'), icon: 'waves' },
            { value: 'kept', label: t('detail.kept'), icon: 'basket-outline' },
          ]}
          value={isReleased === null ? null : outcome}
          onChange={(value) => form.changeValues({ isReleased: value === 'released' })}
        />
      </Field>
      <TextField
        multiline
        scrollEnabled={false}
        label={t('form.notes')}
        placeholder={t('form.notesPlaceholder')}
        maxLength={CATCH_LIMITS.maxNotesLength}
        value={notes}
        onChangeText={(text) => form.changeValues({ notes: text })}
      />
    </Section>
  );
}
