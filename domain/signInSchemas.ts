import { string, type StringSchema } from 'yup';

import { DISPLAY_NAME_MAX_LENGTH, DISPLAY_NAME_MIN_LENGTH } from './profile';
import { CODE_LENGTH, PASSWORD_MIN_LENGTH, type CodeChannel } from './signIn';

/** The messages of these schemas, which the forms and the functions share. */
export type FieldErrorKey = 'email' | 'phone' | 'currentPassword' | 'newPassword' | 'displayName';

const EMAIL_MAX_LENGTH = 254;

export const emailSchema = string()
  .trim()
  .lowercase()
  .required('email')
  .max(EMAIL_MAX_LENGTH, 'email')
  .email('email')
  .matches(/\.[^.@]+$/, 'email');

export const phoneNumberSchema = string()
  .transform((text: unknown) => (typeof text === 'string' ? text.replace(/[\s().-]/g, '') : text))
  .required('phone')
  .matches(/^\+[1-9]\d{7,14}$/, 'phone');

export const addressSchemas: Record<CodeChannel, StringSchema<string>> = {
  email: emailSchema,
  phone: phoneNumberSchema,
};

export const codeSchema = string()
  .required()
  .matches(new RegExp(`^\\d{${CODE_LENGTH}}$`));

export const currentPasswordSchema = string().required('currentPassword');

export const newPasswordSchema = string()
  .required('newPassword')
  .min(PASSWORD_MIN_LENGTH, 'newPassword');

export const displayNameSchema = string()
  .trim()
  .required('displayName')
  .min(DISPLAY_NAME_MIN_LENGTH, 'displayName')
  .max(DISPLAY_NAME_MAX_LENGTH, 'displayName');
