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

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isRecordList(value: unknown, length: number): value is unknown[] {
  return Array.isArray(value) && value.length === length && value.every(isRecord);
}

/** Returns base with sent's value wherever current equals base, so that undoing a sent change counts as a change. */
export function rebaseUndoneChanges(base: unknown, sent: unknown, current: unknown): unknown {
  if (JSON.stringify(current) === JSON.stringify(base)) {
    return sent;
  }
  if (isRecord(base) && isRecord(sent) && isRecord(current)) {
    return Object.fromEntries(
      Object.entries(base).map(([name, value]) => [
        name,
        rebaseUndoneChanges(value, sent[name], current[name]),
      ]),
    );
  }
  if (Array.isArray(base) && isRecordList(sent, base.length) && isRecordList(current, base.length)) {
    return base.map((item, index) => rebaseUndoneChanges(item, sent[index], current[index]));
  }
  return base;
}
