// Starts the server, the console's build watcher and Expo. Expo owns the terminal's input, so its keys
// and QR code work; when any of the three ends, the others are stopped.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import killProcessTree from 'tree-kill';

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

function startCommand(command: string, stdin: 'inherit' | 'ignore'): ChildProcess {
  return spawn(command, { shell: true, stdio: [stdin, 'inherit', 'inherit'] });
}

const children = [
  startCommand('npm run --silent dev --prefix server', 'ignore'),
  startCommand('npm run --silent dev --workspace wislet-console', 'ignore'),
  startCommand('npm run --silent dev --workspace wislet-mobile', 'inherit'),
];

await Promise.race([
  once(process, 'SIGINT'),
  once(process, 'SIGTERM'),
  ...children.map((child) => once(child, 'exit')),
]);
process.exitCode = children.find((child) => child.exitCode !== null)?.exitCode ?? 0;
for (const { pid, exitCode } of children) {
  if (pid !== undefined && exitCode === null) {
    killProcessTree(pid);
  }
}
