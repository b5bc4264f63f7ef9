import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { PROJECT_DIR } from '../../src/config.js';
import { withHelpers } from './helpers.js';

/** Runs a command that serves, and resolves once it has printed its address. */
export async function runServing(args, env, cwd) {
  const child = spawn(process.execPath, args, { cwd, env: { PATH: process.env.PATH, ...env } });
  const exited = once(child, 'close');
  const output = [];
  const url = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        output.push(line);
        if (line.includes(' is at ')) resolve(line.split(' is at ')[1]);
      });
    }
    exited.then(() => reject(new Error(output.join('\n'))));
  });

  async function close(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }

  return { url, pid: child.pid, output, close };
}

/** As `startTestServer`, in a process of its own. `close` takes the signal to end it by. */
export const startServerProcess = withHelpers((env) =>
  runServing([join(PROJECT_DIR, 'server/src/commands/serve.js')], env),
);
