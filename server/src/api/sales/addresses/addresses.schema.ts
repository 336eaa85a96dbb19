import { z } from 'zod';
import { createTextSchema, idSchema, phoneSchema } from '#http/schemas.js';
import { governorateSchema } from '../delivery/delivery.schema.js';

export const addressFieldsInputSchema = z.object({
  recipientName: createTextSchema(1, 80),
  governorate: governorateSchema,
  city: createTextSchema(1, 80),
  street: createTextSchema(1, 160),
  building: createTextSchema(1, 80),
  floor: createTextSchema(0, 40).default(''),
  landmark: createTextSchema(0, 160).default(''),
  phone: phoneSchema,
});

export const addressInputSchema = addressFieldsInputSchema
  .extend({
    isDefault: z.boolean().default(false).describe("A shopper's first address is always the default."),
  })
  .meta({ id: 'AddressInput' });
export type AddressInput = z.infer<typeof addressInputSchema>;

export const addressFieldsSchema = z
  .object({
    recipientName: z.string(),
    governorate: governorateSchema,
    city: z.string(),
    street: z.string(),
    building: z.string(),
    floor: z.string(),
    landmark: z.string(),
    phone: z.string(),
  })
  .meta({ id: 'AddressFields' });
export type AddressFields = z.infer<typeof addressFieldsSchema>;

export const addressSchema = z
  .object({ id: idSchema, ...addressFieldsSchema.shape, isDefault: z.boolean() })
  .meta({ id: 'Address' });
export type Address = z.infer<typeof addressSchema>;
