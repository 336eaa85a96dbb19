import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApp } from '#app.js';
import { systemClock } from '#clock.js';
import type { AppContext } from '#context.js';
import { createLogger } from '#logger.js';
import { startServer } from '#server.js';
import { openStorage } from '#storage.js';
import { createDevContext } from '../dev/dev-context.js';

export interface EvaluationServer {
  /** For loading a set's products. Everything that is scored goes through requestJson. */
  context: AppContext;
  requestJson: <Body>(urlPath: string, init?: RequestInit) => Promise<Body>;
  describeLatency: () => string;
  stopServer: () => Promise<void>;
}

export interface EvaluationReport {
  metrics: Record<string, string>;
  failures: string[];
}

export type Evaluator = (server: EvaluationServer, directory: string) => Promise<EvaluationReport>;

export function formatSuccessRate(results: boolean[]): string {
  const successCount = results.filter(Boolean).length;
  return `${((100 * successCount) / results.length).toFixed(1)}% (${successCount} of ${results.length})`;
}

export async function startEvaluationServer(): Promise<EvaluationServer> {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'wislet-evaluation-'));
  const storage = await openStorage({ dataDirectory, clock: systemClock });
  const context = createDevContext(storage, createLogger('warn', process.stderr));
  // The image URLs in a set's supplier files belong to third parties.
  context.config.imageDownloadConcurrency = 0;
  const server = await startServer(context, createApp(context), { host: '127.0.0.1', port: 0 });
  const latenciesMs: number[] = [];

  function formatPercentile(share: number): string {
    const sortedLatenciesMs = latenciesMs.toSorted((first, second) => first - second);
    return `${(sortedLatenciesMs[Math.floor(latenciesMs.length * share)] ?? 0).toFixed(1)} ms`;
  }

  return {
    context,
    async requestJson<Body>(urlPath: string, init?: RequestInit) {
      const startTimeMs = performance.now();
      const response = await fetch(`http://127.0.0.1:${server.port}${urlPath}`, init);
      const text = await response.text();
      latenciesMs.push(performance.now() - startTimeMs);
      if (!response.ok) {
        throw new Error(`${urlPath} responded with status ${response.status}: ${text}`);
      }
      return JSON.parse(text) as Body;
    },
    describeLatency: () => `p50 ${formatPercentile(0.5)}, p95 ${formatPercentile(0.95)}`,
    async stopServer() {
      await server.stopServer();
      rmSync(dataDirectory, { recursive: true });
    },
  };
}
