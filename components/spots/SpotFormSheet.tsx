import { useFormik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  spotDetailsSchema,
  SPOT_LIMITS,
  type SpotDetails,
  type SpotErrorCode,
} from '../../domain/spots';
import { CLARITIES, COVERS } from '../../domain/water';
import { reportError } from '../../services/reportError';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface SpotFormSheetProps extends Omit<SheetProps, 'children'> {
  initialDetails: SpotDetails;
  onSave(details: SpotDetails): Promise<void>;
}

/** The values are held outside the sheet, so text typed before an accidental swipe is kept. */
export function SpotFormSheet({
  initialDetails,
  onSave,
  ...sheetProps
}: SpotFormSheetProps): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { values, errors, submitCount, isSubmitting, setFieldValue, submitForm } = useFormik({
    initialValues: initialDetails,
    enableReinitialize: true,
    validationSchema: spotDetailsSchema,
    async onSubmit(details, { resetForm }) {
      setHasSaveFailed(false);
      try {
        await onSave(spotDetailsSchema.cast(details));
        Keyboard.dismiss();
        sheetProps.onClose();
        resetForm();
      } catch (error) {
        reportError(error);
        setHasSaveFailed(true);
      }
    },
  });

  function getErrorMessage(field: 'name' | 'notes'): string | undefined {
    const code = errors[field] as SpotErrorCode | undefined;
    return code && submitCount > 0 ? t(`spots.form.errors.${code}`, SPOT_LIMITS) : undefined;
  }

  return (
    <Sheet {...sheetProps}>
      <TextField
        label={t('spots.form.name')}
        placeholder={t('spots.form.namePlaceholder')}
        enterKeyHint="done"
        value={values.name}
        error={getErrorMessage('name')}
        onChangeText={(name) => setFieldValue('name', name)}
      />
      <Field label={t('spots.form.clarity')}>
        <SegmentedControl
          label={t('spots.form.clarity')}
          segments={CLARITIES.map((value) => ({ value, label: t(`common:clarity.${value}`) }))}
          value={values.clarity}
          onChange={(clarity) => setFieldValue('clarity', clarity)}
        />
      </Field>
      <Field label={t('spots.form.cover')}>
        <SegmentedControl
          label={t('spots.form.cover')}
          segments={COVERS.map((value) => ({ value, label: t(`common:cover.${value}`) }))}
          value={values.cover}
          onChange={(cover) => setFieldValue('cover', cover)}
        />
      </Field>
      <TextField
        multiline
        label={t('spots.form.notes')}
        placeholder={t('spots.form.notesPlaceholder')}
        hint={t('spots.form.privacy')}
        value={values.notes}
        error={getErrorMessage('notes')}
        onChangeText={(notes) => setFieldValue('notes', notes)}
      />
      {hasSaveFailed && (
        <Notice tone="danger" icon="alert-circle-outline" message={t('common:saveFailed')} />
      )}
      <Button label={t('spots.form.save')} isLoading={isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}
