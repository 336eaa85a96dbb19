import { pino, type DestinationStream, type Level, type Logger } from 'pino';

/** Drops an error's other properties: libraries attach request bodies, URLs and recipients to them. */
function serializeError(error: unknown): object {
  return error instanceof Error ? { type: error.name, stack: error.stack } : { type: typeof error };
}

export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { error: serializeError } }, destination);
}
