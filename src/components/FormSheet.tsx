import type { ComponentProps } from 'react';

import { BottomSheet } from './BottomSheet';
import { Button, type ButtonProps } from './Button';
import { FormError } from './FormFields';

interface FormSheetProps extends Omit<ComponentProps<typeof BottomSheet>, 'footer'> {
  submit: ButtonProps;
  /** A failure that belongs to no single field. It stays in view, above the button. */
  error?: string;
}

export function FormSheet({ submit, error, ...sheetProps }: FormSheetProps) {
  return (
    <BottomSheet
      isSaving={submit.isLoading}
      {...sheetProps}
      footer={
        <>
          <FormError message={error} />
          <Button {...submit} />
        </>
      }
    />
  );
}
