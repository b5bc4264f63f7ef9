import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { slimWeb } from './slimWeb.js';
import { ROOT, whenStale } from './stamps.js';

const PHONE = join(ROOT, 'phone');
const WEB_DIR = resolve(process.env.WEB_DIR ?? join(PHONE, 'dist'));
const INPUTS = [
  ...['App.js', 'index.js', 'app.config.js', 'assets', 'public', 'src'].map(
    (name) => `phone/${name}`,
  ),
  'core/src',
  'data',
  'scripts',
  'package-lock.json',
];

/** Tells the service worker what this build is made of. */
function listFilesForOffline(stamp) {
  const worker = join(WEB_DIR, 'offline.js');
  const files = readdirSync(WEB_DIR, { recursive: true })
    .filter((file) => /\.(js|ttf|png|webmanifest)$/.test(file) && file !== 'offline.js')
    .map((file) => `/${file}`);
  writeFileSync(
    worker,
    `self.BUILD = ${JSON.stringify({ stamp, files })};\n${readFileSync(worker)}`,
  );
}

await whenStale(join(WEB_DIR, '.stamp'), INPUTS, async (stamp) => {
  const expo = createRequire(join(PHONE, 'package.json')).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', WEB_DIR], {
    cwd: PHONE,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    // Standard output stays free for `npm pack`, which prints the package's name there.
    stdio: ['ignore', process.stderr, process.stderr],
  });
  await slimWeb(WEB_DIR);
  listFilesForOffline(stamp);
});
