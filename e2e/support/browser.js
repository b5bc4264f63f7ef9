import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = process.env.PATH.split(delimiter)
  .flatMap((folder) => NAMES.map((name) => join(folder, name)))
  .find(existsSync);

/** With no browser named or on the PATH, Playwright looks for its own. */
export const LAUNCH_OPTIONS = { executablePath: process.env.CHROMIUM ?? onPath };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-PH',
  timezoneId: 'Asia/Manila',
  // Requests that pass through a worker cannot be watched or stopped, so only its own test allows it.
  serviceWorkers: 'block',
};

/** Gives a browser the session of an account, as signing in would. */
export async function giveSession(context, url, { token, user }) {
  const page = await context.newPage();
  await page.goto(`${url}/icon-192.png`);
  await page.evaluate((session) => localStorage.setItem('session', JSON.stringify(session)), {
    token,
    user,
  });
  await page.close();
}
