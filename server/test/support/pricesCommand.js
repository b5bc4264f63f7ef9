import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { PROJECT_DIR } from '../../src/config.js';

/** Runs what `npm run prices` runs, and resolves to `{ status, stdout, stderr }`. */
export const runPrices = (env, ...files) =>
  new Promise((resolve) => {
    const args = [join(PROJECT_DIR, 'server/src/commands/prices.js'), ...files];
    execFile(process.execPath, args, { env }, (error, stdout, stderr) =>
      resolve({ status: error ? error.code : 0, stdout, stderr }),
    );
  });
