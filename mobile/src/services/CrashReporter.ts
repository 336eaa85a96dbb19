import * as Sentry from '@sentry/react-native';

export interface CrashReporter {
  reportError(error: unknown): void;
}

/**
 * Rebuilds the event from an allowlist. An error's message is left out too:
 * it can quote an address or a search, which no pattern could find.
 */
function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts,
  } = event;
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: { os: contexts?.os, device: { model: contexts?.device?.model } },
    exception: {
      values: event.exception?.values?.map((exception) => ({
        type: exception.type,
        stacktrace: exception.stacktrace,
        mechanism: exception.mechanism && {
          type: exception.mechanism.type,
          handled: exception.mechanism.handled,
        },
      })),
    },
  };
}

/** Without a dsn, Sentry is never started and nothing is sent. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Native crashes bypass beforeSend, and their breadcrumbs hold request URLs, so none is recorded.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      beforeSend: removePersonalData,
    });
  }
  return { reportError: (error) => void Sentry.captureException(error) };
}
