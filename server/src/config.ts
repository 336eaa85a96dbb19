import { z } from 'zod';
import { SECOND_MS } from './clock.js';
import type { AppConfig } from './context.js';
import { isLoopbackHost } from './loopback.js';

export const DEFAULT_RATE_LIMIT_PER_MINUTE = 1200;

export const ASSISTANT_TIMEOUT_MS = 15 * SECOND_MS;
// Below the console's request timeout of 60 s.
export const TRANSLATION_TIMEOUT_MS = 55 * SECOND_MS;

const requiredSchema = z.string({ error: 'is required' });

function parseTrustProxy(value: string): boolean | number | string {
  if (value === 'true' || value === 'false') {
    return value === 'true';
  }
  return /^\d+$/.test(value) ? Number(value) : value;
}

const storageEnvironmentSchema = z.object({ DATA_DIRECTORY: requiredSchema });

const serverEnvironmentSchema = storageEnvironmentSchema.extend({
  SECRET_KEY: requiredSchema.min(16, 'must have at least 16 characters'),
  SMS_GATEWAY_URL: requiredSchema.pipe(z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' })),
  SMTP_URL: requiredSchema.pipe(z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s) URL' })),
  EMAIL_FROM: requiredSchema,
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z.string().transform(parseTrustProxy).optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(DEFAULT_RATE_LIMIT_PER_MINUTE),
  IMAGE_DOWNLOAD_CONCURRENCY: z.coerce.number().int().min(0).max(64).default(4),
  ASSISTANT_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' }).optional(),
  ASSISTANT_MODEL: z.string().optional(),
  ASSISTANT_API_KEY: z.string().optional(),
});

export type StorageEnvironment = z.infer<typeof storageEnvironmentSchema>;
export type ServerEnvironment = z.infer<typeof serverEnvironmentSchema> & {
  TRUST_PROXY: AppConfig['trustProxy'];
};

function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  variables: NodeJS.ProcessEnv,
): z.infer<Schema> {
  const nonEmptyVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== ''));
  const result = schema.safeParse(nonEmptyVariables);
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }
  return result.data;
}

export function parseStorageEnvironment(variables: NodeJS.ProcessEnv): StorageEnvironment {
  return parseEnvironment(storageEnvironmentSchema, variables);
}

export function parseServerEnvironment(variables: NodeJS.ProcessEnv): ServerEnvironment {
  const environment = parseEnvironment(serverEnvironmentSchema, variables);
  // Only a local proxy can reach a loopback address. Without its header, all guests would share one address's limits.
  const defaultTrustProxy = isLoopbackHost(environment.HOST) ? 'loopback' : false;
  return { ...environment, TRUST_PROXY: environment.TRUST_PROXY ?? defaultTrustProxy };
}
