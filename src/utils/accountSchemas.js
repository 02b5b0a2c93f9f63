import { object, string } from 'yup';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;
export const MAX_NAME_LENGTH = 100;

const email = string()
  .trim()
  .lowercase()
  .required('account:validation.emailRequired')
  .matches(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, {
    message: 'account:validation.emailInvalid',
    excludeEmptyString: true,
  });

const password = string().max(
  MAX_PASSWORD_LENGTH,
  'account:validation.passwordTooLong',
);

const existingPassword = password.required(
  'account:validation.passwordRequired',
);

const newPassword = password.min(
  MIN_PASSWORD_LENGTH,
  'account:validation.passwordTooShort',
);

const name = string()
  .trim()
  .required('account:validation.nameRequired')
  .max(MAX_NAME_LENGTH, 'account:validation.nameTooLong');

export const emailSchema = object({ email });

export const signInSchema = object({ email, password: existingPassword });

export const nameSchema = object({ name });

export const newPasswordSchema = object({ newPassword });

export const changePasswordSchema = object({
  currentPassword: existingPassword,
  newPassword,
});

export const inviteCodeSchema = object({
  inviteCode: string().trim().required('account:validation.inviteCodeRequired'),
});
