import { z } from 'zod';
import { createUsdSchema, idempotencyKeySchema, idSchema } from '#http/schemas.js';

const MAX_TOTAL_USD = 2_000_000_000;

export const orderHeadersSchema = z.object({ 'idempotency-key': idempotencyKeySchema });

export const orderRequestSchema = z.object({
  addressId: idSchema,
  expectedTotalUsd: createUsdSchema(0, MAX_TOTAL_USD),
});
