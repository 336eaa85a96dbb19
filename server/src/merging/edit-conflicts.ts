import { z } from 'zod';
import { ApiError } from '#http/api-error.js';
import { type Conflict, mergeFields } from './merge-values.js';

/** A request's fields, with the values that they had when the editor read them. */
export type Edit<Fields> = Partial<Fields> & { base?: Partial<Fields> };

export const editConflictSchema = z
  .object({
    path: z.string().describe("The field. A list's item is named by its id, or by its index if it has none."),
    basePath: z.string().describe("The same field in the request's base."),
    submittedValue: z.unknown().describe("For a list, it includes the other writer's compatible changes."),
    storedValue: z.unknown(),
  })
  .meta({ id: 'EditConflict' });

/** Returns the schema of a request's `base`. shape takes values as a response has them, and transforms none. */
export function createBaseSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodOptional<z.ZodObject<{ -readonly [Name in keyof Shape]: z.ZodOptional<Shape[Name]> }>> {
  return z
    .object(shape)
    .partial()
    .optional()
    .describe(
      "The values that the edit started from, as the API returned them. Another writer's changes to other fields " +
        'are kept. A field that both changed is a 409 edit_conflict, and nothing is written.',
    );
}

export function assertNoConflicts(conflicts: Conflict[]): void {
  if (conflicts.length > 0) {
    const paths = conflicts.map(({ path }) => path).join(', ');
    throw new ApiError('edit_conflict', `another write changed ${paths} since base was read`, { conflicts });
  }
}

/** Returns stored with the edit applied, or throws edit_conflict. Read stored in the transaction that writes the result. */
export function applyEdit<Fields extends object>(stored: Fields, edit: NoInfer<Edit<Fields>>): Fields {
  const { base, ...submitted } = edit;
  const { value, conflicts } = mergeFields(stored, submitted as Partial<Fields>, base);
  assertNoConflicts(conflicts);
  return value;
}
