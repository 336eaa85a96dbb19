import { fileURLToPath } from 'node:url';
import type { Logger } from 'pino';
import { BuiltInAssistant } from '#api/discovery/assistant/built-in-assistant.js';
import { ASSISTANT_TIMEOUT_MS, TRANSLATION_TIMEOUT_MS } from '#config.js';
import type { AppContext } from '#context.js';
import { HttpImageDownloader } from '#integrations/image-downloader.js';
import type { StorageContext } from '#storage.js';
import { FakeEmailSender, FakeSmsSender } from './fakes.js';
import { TEST_OPERATOR } from './test-logins.js';

export const DEV_DATA_DIRECTORY = fileURLToPath(new URL('data', import.meta.url));

export interface DevContext extends AppContext {
  smsSender: FakeSmsSender;
  emailSender: FakeEmailSender;
}

export function createDevContext(storage: StorageContext, logger: Logger): DevContext {
  return {
    ...storage,
    config: {
      secretKey: 'development-only-secret-key',
      trustProxy: false,
      rateLimitPerMinute: 1_000_000,
      imageDownloadConcurrency: Number(process.env.IMAGE_DOWNLOAD_CONCURRENCY ?? 4),
      assistantTimeoutMs: ASSISTANT_TIMEOUT_MS,
      translationTimeoutMs: TRANSLATION_TIMEOUT_MS,
      secondFactorExemptEmails: [TEST_OPERATOR.email],
    },
    logger,
    smsSender: new FakeSmsSender(logger),
    emailSender: new FakeEmailSender(logger),
    imageDownloader: new HttpImageDownloader(storage.clock),
    productAssistant: new BuiltInAssistant(storage.workerPools),
  };
}
