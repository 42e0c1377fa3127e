import { hashKey } from '@tanstack/react-query';

/** As `pickDirtyValues`, for values that are derived from a form's fields or that hold arrays. */
export function pickChangedValues<Values extends object>(
  values: Values,
  initialValues: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => hashKey([value]) !== hashKey([initialValues[name as keyof Values]]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
