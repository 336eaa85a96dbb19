import { createHmac, hash } from 'node:crypto';
import type { AppConfig } from '#context.js';

export interface SecretKeyContext {
  config: Pick<AppConfig, 'secretKey'>;
}

/** For 256-bit random tokens, which need neither a salt nor a key. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** For codes, phones and emails, which are few enough to enumerate unless the hash is keyed. */
export function hashWithSecretKey({ config }: SecretKeyContext, value: string): string {
  return createHmac('sha256', config.secretKey).update(value).digest('base64url');
}
