import type { Logger } from 'pino';
import { BuiltInAssistant } from './api/discovery/assistant/built-in-assistant.js';
import { systemClock } from './clock.js';
import { ASSISTANT_TIMEOUT_MS, type ServerEnvironment, TRANSLATION_TIMEOUT_MS } from './config.js';
import type { AppContext } from './context.js';
import { SmtpEmailSender } from './integrations/email-sender.js';
import { HttpImageDownloader } from './integrations/image-downloader.js';
import { ModelServerAssistant } from './integrations/model-server-assistant.js';
import { ModelServerClient } from './integrations/model-server-client.js';
import { ModelServerTranslator } from './integrations/model-server-translator.js';
import { KannelSmsSender } from './integrations/sms-sender.js';
import type { StorageContext } from './storage.js';

export function createProductionContext(
  environment: ServerEnvironment,
  storage: StorageContext,
  logger: Logger,
): AppContext {
  const modelServer =
    environment.ASSISTANT_BASE_URL === undefined
      ? undefined
      : new ModelServerClient(
          environment.ASSISTANT_BASE_URL,
          environment.ASSISTANT_MODEL,
          environment.ASSISTANT_API_KEY,
        );
  return {
    ...storage,
    config: {
      secretKey: environment.SECRET_KEY,
      trustProxy: environment.TRUST_PROXY,
      rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
      imageDownloadConcurrency: environment.IMAGE_DOWNLOAD_CONCURRENCY,
      assistantTimeoutMs: ASSISTANT_TIMEOUT_MS,
      translationTimeoutMs: TRANSLATION_TIMEOUT_MS,
      secondFactorExemptEmails: [],
    },
    logger,
    smsSender: new KannelSmsSender(environment.SMS_GATEWAY_URL),
    emailSender: new SmtpEmailSender(environment.SMTP_URL, environment.EMAIL_FROM),
    imageDownloader: new HttpImageDownloader(systemClock),
    productAssistant: modelServer
      ? new ModelServerAssistant(modelServer)
      : new BuiltInAssistant(storage.workerPools),
    productTranslator: modelServer && new ModelServerTranslator(modelServer),
  };
}
