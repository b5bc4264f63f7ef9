import { DAY_MS, HOUR_MS, LOST_VERSION_DAYS } from '#core';
import { dropSpentAttempts } from '../models/attempts.js';
import { dropLostBefore } from '../models/records.js';
import { dropExpiredSignIns } from '../models/signIns.js';

export async function dropExpired(db, now = Date.now()) {
  await dropLostBefore(db, new Date(now - LOST_VERSION_DAYS * DAY_MS));
  await dropExpiredSignIns(db, new Date(now));
  await dropSpentAttempts(db, new Date(now));
}

/** Clears what has expired, now and every hour. Resolves to the function that stops it. */
export async function keepHouse({ db, log }) {
  await dropExpired(db);
  const timer = setInterval(
    () => dropExpired(db).catch(() => log.warn('Expired rows could not be cleared')),
    HOUR_MS,
  );
  return () => clearInterval(timer);
}
