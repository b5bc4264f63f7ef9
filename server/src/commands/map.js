import { resolve } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { Refusal } from '#core';
import { readConfig } from '../config.js';
import { installMap, mapsDirOf } from '../services/maps/install.js';
import { runCommand } from './run.js';

/** Prints a line for every tenth of each step. */
function progressPrinter() {
  let last;
  return (step, share) => {
    const line = `${step} the road map: ${10 * Math.floor(10 * share)}%`;
    if (line !== last) console.log((last = line));
  };
}

/** A server's own build gives way to another install. The operator's waits its turn, and so wins. */
async function installInTurn(install, signal) {
  for (let tries = 0; ; tries += 1) {
    try {
      return await install();
    } catch (error) {
      if (error.code !== 'folder_in_use' || process.channel) throw error;
      if (tries === 0) console.log(`${error.message} Waiting for it.`);
      await pause(1000, null, { signal });
    }
  }
}

await runCommand(async (files) => {
  if (files.length > 1) throw new Refusal('bad_usage', 'Give one .osm.pbf file, or none.');
  const config = readConfig();
  // npm runs this at the project's root, and says in INIT_CWD where it was typed.
  const file = files[0] && resolve(process.env.INIT_CWD ?? '', files[0]);

  const stop = new AbortController();
  // A server that started this disconnects when it dies, however it dies.
  for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) process.on(event, () => stop.abort());
  process.stdout.on('error', () => stop.abort());
  process.channel?.unref();

  const watch = { signal: stop.signal, onProgress: progressPrinter() };
  const install = () => installMap(mapsDirOf(config), { file, url: config.roadMapUrl }, watch);
  await installInTurn(install, stop.signal).catch((error) => {
    throw stop.signal.aborted ? new Refusal('stopped', 'Stopped. The map is as it was.') : error;
  });
  console.log('The road map is installed. A running server takes it up by itself.');
});
