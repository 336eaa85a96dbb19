import * as Sentry from '@sentry/react-native';

const SENT_FIELD_NAMES = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
] as const;

export interface CrashReporter {
  reportError(error: unknown): void;
}

/**
 * Rebuilds the event from an allowlist. An error's message is left out too:
 * it can quote an address or a search, which no pattern could find.
 */
function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, contexts } = event;
  return {
    ...Object.fromEntries(SENT_FIELD_NAMES.map((name) => [name, event[name]])),
    type,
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
      // The native SDKs' own events bypass beforeSend, and carry an installation ID and unfiltered messages.
      enableNativeCrashHandling: false,
      enableNdk: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      beforeSend: removePersonalData,
    });
  }
  return { reportError: (error) => void Sentry.captureException(error) };
}
