import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, type StringSchema } from 'yup';

import type { FieldErrorKey } from '../../domain/signInSchemas';

interface InputProps {
  value: string;
  error?: string;
  onChangeText(text: string): void;
  onSubmitEditing(): void;
}

export interface AccountForm<Name extends string> {
  getInputProps(name: Name): InputProps;
  submit(): void;
}

/** A form of text fields whose errors appear after a submit. onSubmit gets normalised values. */
export function useAccountForm<Name extends string>(
  schemas: Record<Name, StringSchema<string>>,
  initialValues: Record<Name, string>,
  onSubmit: (values: Record<Name, string>) => void,
): AccountForm<Name> {
  const { t } = useTranslation('account');
  const validationSchema = object(schemas);
  const formik = useFormik({
    initialValues,
    validationSchema,
    onSubmit: (values) => onSubmit(validationSchema.cast(values) as Record<Name, string>),
  });
  const submit = (): void => formik.handleSubmit();

  return {
    submit,
    getInputProps(name) {
      const errorKey = formik.errors[name] as FieldErrorKey | undefined;
      return {
        value: formik.values[name],
        error: errorKey && formik.submitCount > 0 ? t(`fieldErrors.${errorKey}`) : undefined,
        onChangeText: (text) => void formik.setFieldValue(name, text),
        onSubmitEditing: submit,
      };
    },
  };
}
