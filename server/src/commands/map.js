import { resolve } from 'node:path';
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
  await installMap(mapsDirOf(config), { file, url: config.roadMapUrl }, watch).catch((error) => {
    throw stop.signal.aborted ? new Refusal('stopped', 'Stopped. The map is as it was.') : error;
  });
  console.log('The road map is installed. A running server takes it up by itself.');
});
