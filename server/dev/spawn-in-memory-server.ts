import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const LOADER_FLAGS = ['--import', 'tsx', '--import', './dev/register-tsx-in-workers.mjs'];

export interface InMemoryServer {
  url: string;
  stopServer: () => Promise<void>;
}

/** Starts in-memory-server.ts in a child process. serverDirectory is the path of `server/`. */
export async function spawnInMemoryServer(
  serverDirectory: string,
  flags: '--demo'[] = [],
): Promise<InMemoryServer> {
  const child = spawn(process.execPath, [...LOADER_FLAGS, 'dev/in-memory-server.ts', ...flags], {
    cwd: serverDirectory,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stopServer(): Promise<void> {
    child.stdin.end();
    await exit;
  }

  for await (const url of createInterface({ input: child.stdout })) {
    return { url, stopServer };
  }
  throw new Error('the in-memory server exited before it printed its URL');
}
