import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

const LOADER_FLAGS = ['--import', 'tsx', '--import', './dev/register-tsx-in-workers.mjs'];

/** Runs a source file with only the given environment. The process is killed when the test ends. */
export function spawnEntryPoint(commandLine: string[], environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, [...LOADER_FLAGS, ...commandLine], {
    cwd: new URL('../..', import.meta.url),
    env: environment,
  });
  const exit = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[exitCode], stderr]) => ({
    exitCode,
    stderr,
  }));

  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return exit;
  }

  onTestFinished(async () => {
    await sendSignal('SIGKILL');
  });
  return { stdin: child.stdin, stdout: child.stdout, exit, sendSignal };
}
