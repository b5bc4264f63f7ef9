import { setHours } from 'date-fns/setHours';
import { periodAround, shiftPeriod } from '../basics/periods.js';

const DIGEST_HOUR = 8;

const digestOf = (period) => ({ period, at: setHours(period.to, DIGEST_HOUR).getTime() });

const weekBefore = (moment) => shiftPeriod(periodAround('week', moment), -1);

/** The digest that is due next: when, and for which seven days. Early on a Monday, that is today's. */
export function nextDigest(now) {
  const lastWeek = digestOf(weekBefore(now));
  return lastWeek.at > now ? lastWeek : digestOf(periodAround('week', now));
}
