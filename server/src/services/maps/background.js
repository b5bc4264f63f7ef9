import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const COMMAND = new URL('../../commands/map.js', import.meta.url);

/**
 * Runs the map command in a process of its own, which keeps its minutes of work and its gigabyte of
 * memory out of the server. `done` resolves when it has gone, for whatever reason.
 */
export function installInBackground(file, { config, log }) {
  const child = fork(COMMAND, [file], {
    env: { PATH: process.env.PATH, DATA_DIR: config.dataDir },
    execArgv: [],
    silent: true,
  });
  createInterface({ input: child.stdout }).on('line', (line) => log.info(line));
  createInterface({ input: child.stderr }).on('line', (line) => child.killed || log.error(line));
  const done = once(child, 'close').catch((error) => log.error(error.message));
  return { done, stop: () => child.kill() };
}
