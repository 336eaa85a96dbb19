import { z } from 'zod';

export const takedownSchema = z
  .object({
    state: z
      .enum(['none', 'paused', 'taken_down'])
      .describe(
        'none: the product is on, or its store has no seller. paused: it is off, and its seller can resume it. ' +
          'taken_down: it is off, and resuming it needs approval.',
      ),
  })
  .meta({ id: 'Takedown' });
export type Takedown = z.infer<typeof takedownSchema>;
