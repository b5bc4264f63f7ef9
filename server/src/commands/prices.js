import { resolve } from 'node:path';
import { readConfig } from '../config.js';
import { importFiles, importFromSite } from '../services/prices/importing.js';
import { openPriceStore } from '../services/prices/store.js';
import { runCommand } from './run.js';

function weeksOf(observations) {
  const weeks = [...new Set(observations.map(({ date }) => date))].sort();
  return weeks.length > 1 ? `weeks of ${weeks[0]} to ${weeks.at(-1)}` : `week of ${weeks[0]}`;
}

function describe({ unread, taking, observations, problems, changed }) {
  if (unread) {
    const later = unread.length - taking.length;
    return `${unread.length} not read before${later ? `, of which ${later} wait for the next run` : ''}.`;
  }
  return [
    `${observations.length} read for the ${weeksOf(observations)}, ${changed} new or changed.`,
    ...problems.map((problem) => `  Left out ${problem}.`),
  ].join('\n');
}

await runCommand(async (names) => {
  const { dataDir, doeUrl } = readConfig();
  const store = openPriceStore(dataDir);
  // npm runs a script at the project's root, wherever the operator typed the command.
  const files = names.map((name) => resolve(process.env.INIT_CWD ?? '', name));
  const outcomes = files.length ? importFiles(store, files) : importFromSite(store, doeUrl);
  for await (const { name, refusal, ...outcome } of outcomes) {
    if (refusal) {
      console.error(`${name}: refused, and no price changed. ${refusal.message}`);
      process.exitCode = 1;
    } else {
      console.log(`${name}: ${describe(outcome)}`);
    }
  }
});
