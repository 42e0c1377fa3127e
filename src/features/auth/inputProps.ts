import type { TextFieldProps } from '@/components/TextField';
import { i18n } from '@/i18n';
import { typography } from '@/theme/tokens';

import { CODE_LENGTH, MIN_PASSWORD_LENGTH } from './schemas';

type InputProps = Partial<TextFieldProps>;

export const NAME_INPUT_PROPS = {
  autoComplete: 'name',
  autoCapitalize: 'words',
} satisfies InputProps;

export const EMAIL_INPUT_PROPS = {
  keyboardType: 'email-address',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies InputProps;

export const PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies InputProps;

export const NEW_PASSWORD_INPUT_PROPS = {
  ...PASSWORD_INPUT_PROPS,
  autoComplete: 'new-password',
  hint: i18n.t('auth:fields.passwordHint', { limit: MIN_PASSWORD_LENGTH }),
} satisfies InputProps;

export const CODE_INPUT_PROPS = {
  keyboardType: 'number-pad',
  autoComplete: 'one-time-code',
  maxLength: CODE_LENGTH,
} satisfies InputProps;

export const CODE_TEXT_STYLE = {
  ...typography.figure,
  letterSpacing: 6,
  textAlign: 'center',
} as const;
