/** Returns the members of fields whose JSON differs from that in initialFields. */
export function pickChangedFields<Fields extends object>(
  initialFields: Fields,
  fields: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialFields[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
