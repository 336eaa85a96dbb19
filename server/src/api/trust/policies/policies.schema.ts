import { z } from 'zod';
import { createTextSchema, localizedTextSchema, timestampSchema } from '#http/schemas.js';
import { createBaseSchema } from '#merging/edit-conflicts.js';

export const policyNameSchema = z.enum(['privacy', 'terms', 'returns', 'contact']).meta({ id: 'PolicyName' });
export type PolicyName = z.infer<typeof policyNameSchema>;

export const policyParamsSchema = z.object({ name: policyNameSchema });

export const policySchema = z
  .object({
    name: policyNameSchema,
    version: z.int(),
    publishedAt: timestampSchema,
    text: localizedTextSchema,
  })
  .meta({ id: 'Policy' });
export type Policy = z.infer<typeof policySchema>;

const policyTextSchema = createTextSchema(1, 30_000).describe(
  'Plain text. A line that starts with `# ` is a heading, and one that starts with `- ` is a list item.',
);

export const policyEditSchema = z
  .object({
    text: z.object({ ar: policyTextSchema, en: policyTextSchema }),
    base: createBaseSchema({ text: localizedTextSchema }),
  })
  .meta({ id: 'PolicyEdit' });
export type PolicyEdit = z.infer<typeof policyEditSchema>;
