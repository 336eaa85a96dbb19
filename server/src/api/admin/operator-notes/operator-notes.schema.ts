import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '#http/schemas.js';

export const operatorNoteSchema = z
  .object({
    id: idSchema,
    authorEmail: z.string().nullable().describe("null once the author's account is deleted."),
    text: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'OperatorNote', description: 'Only operators see it.' });
export type OperatorNote = z.infer<typeof operatorNoteSchema>;

export const noteInputSchema = z
  .object({ text: createTextSchema(1, 1000) })
  .meta({ id: 'OperatorNoteInput' });
