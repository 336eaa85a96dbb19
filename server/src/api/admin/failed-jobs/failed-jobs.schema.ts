import { z } from 'zod';
import { idSchema, timestampSchema } from '#http/schemas.js';

export const failedJobSchema = z
  .object({
    id: idSchema,
    type: z.string(),
    order: z
      .object({ id: idSchema, number: z.string() })
      .nullable()
      .describe('The order that the job is about.'),
    store: z
      .object({ id: idSchema, name: z.string() })
      .nullable()
      .describe('The store that the job is about.'),
    error: z.string().describe("The last attempt's error message."),
    failedAt: timestampSchema,
  })
  .meta({ id: 'FailedJob' });
export type FailedJob = z.infer<typeof failedJobSchema>;
