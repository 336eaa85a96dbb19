import { isDeepStrictEqual } from 'node:util';
import type { AuditedPart } from '#http/route.js';
import { isPlainObject } from '#objects.js';
import type { AuditChange } from './audit.schema.js';

const MAX_RECORDED_TEXT_LENGTH = 200;

/** Returns each value by its dotted path, such as `title.en`. A list is one value. */
function flattenValues(values: object, prefix = ''): [field: string, value: unknown][] {
  return Object.entries(values).flatMap(([name, value]: [string, unknown]) =>
    isPlainObject(value) ? flattenValues(value, `${prefix}${name}.`) : [[`${prefix}${name}`, value]],
  );
}

function isRecordable(value: unknown): boolean {
  return typeof value === 'string' ? value.length <= MAX_RECORDED_TEXT_LENGTH : !Array.isArray(value);
}

function listPartChanges(earlierValues: object, { name, values, isPersonal }: AuditedPart): AuditChange[] {
  if (isDeepStrictEqual(earlierValues, values)) {
    return [];
  }
  const before = new Map(flattenValues(earlierValues));
  const after = new Map(flattenValues(values));
  return [...new Set([...after.keys(), ...before.keys()])].flatMap((field) => {
    const from = before.get(field) ?? null;
    const to = after.get(field) ?? null;
    if (isDeepStrictEqual(from ?? '', to ?? '')) {
      return [];
    }
    const hasValues = !isPersonal && isRecordable(from) && isRecordable(to);
    return { part: name ?? null, field, ...(hasValues && { from, to }) };
  });
}

/** Parts are paired by index, so a part that the write created comes last in partsAfter. */
export function listAuditChanges(partsBefore: AuditedPart[], partsAfter: AuditedPart[]): AuditChange[] {
  return partsAfter.flatMap((part, index) => listPartChanges(partsBefore[index]?.values ?? {}, part));
}
