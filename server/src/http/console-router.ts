import { fileURLToPath } from 'node:url';
import express, { type Router } from 'express';
import helmet from 'helmet';

const CONSOLE_DIRECTORY = fileURLToPath(new URL('../../../console/dist/', import.meta.url));

/** Serves the built operator console. It routes by URL fragment, so it needs no fallback to index.html. */
export function createConsoleRouter(): Router {
  // Private photos and invoices are fetched with the bearer token and shown from blob: URLs.
  const directives = { imgSrc: ["'self'", 'blob:', 'data:'], upgradeInsecureRequests: null };
  return express
    .Router()
    .use(helmet({ contentSecurityPolicy: { directives } }))
    .use('/assets', express.static(`${CONSOLE_DIRECTORY}assets`, { immutable: true, maxAge: '1y' }))
    .use(express.static(CONSOLE_DIRECTORY));
}
