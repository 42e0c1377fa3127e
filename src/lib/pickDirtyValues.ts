/** Returns the edited fields of a form, so that a save does not undo someone else's change. */
export function pickDirtyValues<Values extends object>(
  values: Values,
  dirtyFields: Record<string, unknown>,
): Partial<Values> {
  const dirtyEntries = Object.entries(values).filter(([name]) => dirtyFields[name]);
  return Object.fromEntries(dirtyEntries) as Partial<Values>;
}
