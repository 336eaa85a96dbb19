/** Returns the members of values that differ from those of initialValues. */
export function pickChanges<Values extends object>(
  initialValues: Partial<Values>,
  values: Values,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name as keyof Values]),
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
