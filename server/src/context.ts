import type { Logger } from 'pino';
import type { ProductTranslator } from './api/catalog/translation-drafts/product-translator.js';
import type { ProductAssistant } from './api/discovery/assistant/product-assistant.js';
import type { EmailSender } from './integrations/email-sender.js';
import type { ImageDownloader } from './integrations/image-downloader.js';
import type { SmsSender } from './integrations/sms-sender.js';
import type { StorageContext } from './storage.js';

export interface AppConfig {
  secretKey: string;
  trustProxy: boolean | number | string;
  rateLimitPerMinute: number;
  imageDownloadConcurrency: number;
  assistantTimeoutMs: number;
  translationTimeoutMs: number;
  /** The operators whom the console does not ask to set up a second factor. */
  secondFactorExemptEmails: string[];
}

/** Every dependency of a route or job. An entry point builds it, with real or fake integrations. */
export interface AppContext extends StorageContext {
  config: AppConfig;
  logger: Logger;
  smsSender: SmsSender;
  emailSender: EmailSender;
  imageDownloader: ImageDownloader;
  productAssistant: ProductAssistant;
  /** Absent unless a model server is configured. */
  productTranslator?: ProductTranslator;
}
