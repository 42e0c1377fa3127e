import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LoginRequest } from '@/api/generated';
import { FormTextField } from '@/components/FormFields';

import { EMAIL_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS, PASSWORD_INPUT_PROPS } from './inputProps';

const NO_AUTOFILL_PROPS = { autoComplete: 'off', importantForAutofill: 'no' } as const;

interface CredentialFieldsProps {
  isNewPassword?: boolean;
  /** Asks the system not to offer saved credentials, which anyone at the device could use. */
  isSharedDevice?: boolean;
  onSubmit: () => void;
}

/** The `email` and `password` of the enclosing FormProvider. */
export function CredentialFields({
  isNewPassword,
  isSharedDevice,
  onSubmit,
}: CredentialFieldsProps) {
  const { t } = useTranslation('auth');
  const { control, setFocus } = useFormContext<LoginRequest>();
  const autofillProps = isSharedDevice ? NO_AUTOFILL_PROPS : undefined;

  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        {...autofillProps}
        control={control}
        name="email"
        label={t('fields.email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...(isNewPassword ? NEW_PASSWORD_INPUT_PROPS : PASSWORD_INPUT_PROPS)}
        {...autofillProps}
        control={control}
        name="password"
        label={t('fields.password')}
        returnKeyType="go"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
