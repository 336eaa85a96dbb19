import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

export const storeSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    logoUrl: z.string().nullable(),
    country: z.string().describe('An ISO 3166-1 alpha-2 code, or empty when unknown.'),
    isLocal: z.boolean(),
    followerCount: z.int(),
    minLeadTimeDays: z.int().nullable(),
    maxLeadTimeDays: z.int().nullable(),
  })
  .meta({ id: 'Store' });
export type Store = z.infer<typeof storeSchema>;
export type StoreFields = Omit<Store, 'id' | 'followerCount'>;
