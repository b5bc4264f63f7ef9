import { ascending, groupBy } from '../basics/lists.js';
import { roundPesos } from '../basics/money.js';
import { median } from '../basics/numbers.js';
import { coversGrade } from './catalogue.js';

const stated = (rows, key) => rows.map((row) => row[key]).filter((price) => price != null);

function summariseWeek(date, rows) {
  const regionWide = rows.filter((row) => !row.city);
  const figures = (key) =>
    stated(regionWide.some((row) => row[key] != null) ? regionWide : rows, key);
  const commons = figures('common');
  const ends = [...figures('low'), ...figures('high')];
  return {
    date,
    common: commons.length ? roundPesos(median(commons)) : null,
    regionWide: stated(regionWide, 'common').length > 0,
    low: ends.length ? Math.min(...ends) : null,
    high: ends.length ? Math.max(...ends) : null,
  };
}

/** The observations of one region and grade, and of one city if that is given. */
export const selectObservations = (observations, { region, grade, city }) =>
  observations.filter(
    (row) => row.region === region && coversGrade(row.grade, grade) && (!city || row.city === city),
  );

/** One `{ date, common, low, high }` for each week that has a figure, newest first. */
export const priceWeeks = (observations, choice) =>
  [...groupBy(selectObservations(observations, choice), (row) => row.date)]
    .map(([date, rows]) => summariseWeek(date, rows))
    .filter((week) => week.common != null || week.low != null)
    .sort((a, b) => ascending(b.date, a.date));

/** The one figure that stands for a week, and what kind of figure it is. */
export function priceOfWeek({ date, common, regionWide, low, high }) {
  if (common == null) {
    return { unitPrice: roundPesos((low + high) / 2), priceBasis: 'midrange', priceDate: date };
  }
  return { unitPrice: common, priceBasis: regionWide ? 'common' : 'median', priceDate: date };
}

/**
 * DOE's price for a region and grade, or null. DOE often gives a range with no common price, and
 * an old common price that a newer range has left behind would be wrong by tens of pesos.
 */
export function referencePrice(observations, choice) {
  const weeks = priceWeeks(observations, choice);
  if (weeks.length === 0) return null;
  const latest = weeks.find((week) => week.common != null);
  const holds =
    latest &&
    weeks
      .slice(0, weeks.indexOf(latest))
      .every(({ low, high }) => latest.common >= low && latest.common <= high);
  return priceOfWeek(holds ? latest : weeks[0]);
}
