import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '#app.js';
import type { DevContext } from './dev-context.js';

/** The production app behind CORS, which only the browser preview needs. */
export function createDevApp(context: DevContext): Express {
  return express().disable('x-powered-by').use(cors()).use(createApp(context));
}
