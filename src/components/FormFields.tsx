import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { Banner } from './Banner';
import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';
import { DropdownField, type DropdownFieldProps } from './DropdownField';
import { NumberField, type NumberFieldProps } from './NumberField';
import { TextField, type TextFieldProps } from './TextField';
import { TimeField, type TimeFieldProps } from './TimeField';
import { useAnnouncement } from './useAnnouncement';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

function useTextBinding<Values extends FieldValues, Output>(binding: Binding<Values, Output>) {
  const { field, fieldState } = useController(binding);
  const { ref, value, onChange, onBlur } = field;
  return {
    ref,
    value: value ?? '',
    onChangeText: onChange,
    onBlur,
    error: fieldState.error?.message,
  };
}

function usePickerBinding<Values extends FieldValues, Output>(binding: Binding<Values, Output>) {
  const { field, fieldState } = useController(binding);
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Unbound<TextFieldProps>) {
  return <TextField {...props} {...useTextBinding({ control, name })} />;
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Unbound<NumberFieldProps>) {
  return <NumberField {...props} {...useTextBinding({ control, name })} />;
}

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Unbound<TimeFieldProps>) {
  return <TimeField {...props} {...useTextBinding({ control, name })} />;
}

export function FormDropdownField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Unbound<DropdownFieldProps<string>>) {
  return <DropdownField {...props} {...usePickerBinding({ control, name })} />;
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Unbound<DateTimeFieldProps>) {
  return <DateTimeField {...props} {...usePickerBinding({ control, name })} />;
}

/** A failure that belongs to no single field, such as the server's refusal. */
export function FormError({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  return message ? <Banner isInline tone="danger" icon="alert-circle" message={message} /> : null;
}
