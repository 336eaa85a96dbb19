import type { z } from 'zod';
import { ApiError } from './api-error.js';

const MAX_REPORTED_ISSUE_COUNT = 20;

/** Returns the parsed input, or throws a 400 that names each invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const errors = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => ({ path: issue.path.join('.') || 'body', message: issue.message }));
  const detail = errors.map(({ path, message }) => `${path}: ${message}`).join('; ');
  throw new ApiError('validation_failed', detail, { errors });
}
