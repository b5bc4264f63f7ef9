import { daysBetween, shiftDay } from '../basics/days.js';
import { ascending } from '../basics/lists.js';
import { priceOfWeek, priceWeeks, referencePrice, selectObservations } from './reference.js';

export const TREND_WEEKS = 26;

/** DOE publishes weekly, so a figure older than this has been overtaken at least once. */
const STALE_AFTER_DAYS = 14;

export const isStalePrice = (priceDate, today) => daysBetween(priceDate, today) > STALE_AFTER_DAYS;

/** One `{ date, unitPrice }` for each week up to the newest, oldest first; null where DOE has none. */
function trendOf(weeks) {
  if (weeks.length === 0) return [];
  const newest = weeks[0].date;
  const ageOf = (week) => Math.round(daysBetween(week.date, newest) / 7);
  const byAge = new Map(weeks.map((week) => [ageOf(week), priceOfWeek(week).unitPrice]));
  const length = Math.min(TREND_WEEKS, ageOf(weeks.at(-1)) + 1);
  return Array.from({ length }, (_, age) => ({
    date: shiftDay(newest, -7 * age),
    unitPrice: byAge.get(age) ?? null,
  })).reverse();
}

/** What there is to show for a region, a grade and perhaps a city. Costs use `suggested`. */
export function browsePrices(observations, { region, grade, city: wanted }) {
  const inRegion = selectObservations(observations, { region, grade });
  const cities = [...new Set(inRegion.map((row) => row.city).filter(Boolean))].sort();
  const choice = { region, grade, city: cities.includes(wanted) ? wanted : '' };
  const weeks = priceWeeks(inRegion, choice);
  const trend = trendOf(weeks);
  return {
    cities,
    city: choice.city,
    latest: weeks.length ? { ...weeks[0], ...priceOfWeek(weeks[0]) } : null,
    suggested: referencePrice(inRegion, { region, grade }),
    trend,
    missingWeeks: trend.filter(({ unitPrice }) => unitPrice == null).length,
    rows: selectObservations(inRegion, choice).sort(
      (a, b) => ascending(b.date, a.date) || ascending(a.city ?? '', b.city ?? ''),
    ),
  };
}
