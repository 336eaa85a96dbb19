import { BuiltInAssistant } from './api/discovery/assistant/built-in-assistant.js';
import { preloadSearchIndex } from './api/discovery/search/search.service.js';
import { createApp } from './app.js';
import { SECOND_MS, systemClock } from './clock.js';
import { ASSISTANT_TIMEOUT_MS, parseServerEnvironment, TRANSLATION_TIMEOUT_MS } from './config.js';
import type { AppContext } from './context.js';
import { SmtpEmailSender } from './integrations/email-sender.js';
import { HttpImageDownloader } from './integrations/image-downloader.js';
import { ModelServerAssistant } from './integrations/model-server-assistant.js';
import { ModelServerClient } from './integrations/model-server-client.js';
import { ModelServerTranslator } from './integrations/model-server-translator.js';
import { KannelSmsSender } from './integrations/sms-sender.js';
import { createLogger } from './logger.js';
import { runEntryPoint } from './run-entry-point.js';
import { startServer, waitForShutdownSignal } from './server.js';
import { acquireLock } from './storage-locks.js';
import { createDataDirectory, openStorage } from './storage.js';

const EMAIL_DRAIN_TIMEOUT_MS = 2 * SECOND_MS;

await runEntryPoint(async () => {
  const environment = parseServerEnvironment(process.env);
  createDataDirectory(environment.DATA_DIRECTORY);
  // A second server would run every job twice, and could migrate the database under the first.
  const lock = acquireLock(environment.DATA_DIRECTORY, 'server');
  const storage = await openStorage({ dataDirectory: environment.DATA_DIRECTORY, clock: systemClock });
  const modelServer =
    environment.ASSISTANT_BASE_URL === undefined
      ? undefined
      : new ModelServerClient(
          environment.ASSISTANT_BASE_URL,
          environment.ASSISTANT_MODEL,
          environment.ASSISTANT_API_KEY,
        );
  const context: AppContext = {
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
    logger: createLogger('info'),
    smsSender: new KannelSmsSender(environment.SMS_GATEWAY_URL),
    emailSender: new SmtpEmailSender(environment.SMTP_URL, environment.EMAIL_FROM),
    imageDownloader: new HttpImageDownloader(systemClock),
    productAssistant: modelServer
      ? new ModelServerAssistant(modelServer)
      : new BuiltInAssistant(storage.workerPools),
    productTranslator: modelServer && new ModelServerTranslator(modelServer),
  };

  const server = await startServer(context, createApp(context), {
    host: environment.HOST,
    port: environment.PORT,
  });
  const shutdownSignal = waitForShutdownSignal();
  context.logger.info({ host: environment.HOST, port: server.port }, 'server started');
  // Only search depends on the index, and each search retries a failed load.
  preloadSearchIndex(context).catch((error: unknown) =>
    context.logger.error({ error }, 'search index failed to load'),
  );

  await shutdownSignal;
  await server.stopServer();
  lock.releaseLock();
  context.logger.info('server stopped');
  // Only an email, which no request awaits, can still keep the process alive.
  setTimeout(() => process.exit(0), EMAIL_DRAIN_TIMEOUT_MS).unref();
});
