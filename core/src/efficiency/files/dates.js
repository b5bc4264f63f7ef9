import { isDay, localDay, shiftDay } from '../../basics/days.js';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const SPREADSHEET_DAY_ZERO = '1899-12-30';

const WITH_ZONE = /^\d{4}-\d\d-\d\d[T ]\d\d:[\d:.]+(Z|[+-]\d\d:\d\d)$/;
const YEAR_FIRST = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))(?!\d)/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?!\d)/;
const DAY_AND_NAME =
  /^(?:[a-z]+,? )?(\d\d?)[a-z]{0,2}[ -]([a-z]{3})[a-z.,]*[ -](\d{4}|\d\d)(?![\d:])/i;
const NAME_AND_DAY = /^(?:[a-z]+,? )?([a-z]{3})[a-z.]*[ -](\d\d?)[a-z,]{0,3}[ -](\d{4})(?!\d)/i;

function dayFrom(year, month, day) {
  const text = [year.padStart(4, '20'), ...[month, day].map((part) => `0${part}`.slice(-2))].join(
    '-',
  );
  return isDay(text) ? text : null;
}

const monthNumber = (name) => MONTHS.indexOf(name.toLowerCase()) + 1;

/** Whether a date is written in a way that some people mean day first and others month first. */
export const hasOpenOrder = (cell) => /[-/]/.test(YEAR_LAST.exec(cell)?.[2] ?? '');

const READERS = [
  [WITH_ZONE, ([cell]) => Date.parse(cell.replace(' ', 'T')) && localDay(cell.replace(' ', 'T'))],
  [YEAR_FIRST, ([, ...parts]) => dayFrom(...parts.filter(Boolean))],
  [
    YEAR_LAST,
    ([, first, mark, second, year], order) =>
      order === 'monthFirst' && mark !== '.'
        ? dayFrom(year, first, second)
        : dayFrom(year, second, first),
  ],
  [DAY_AND_NAME, ([, day, name, year]) => dayFrom(year, monthNumber(name), day)],
  [NAME_AND_DAY, ([, name, day, year]) => dayFrom(year, monthNumber(name), day)],
  [/^([3-6]\d{4})([.,]\d+)?$/, ([, serial]) => shiftDay(SPREADSHEET_DAY_ZERO, Number(serial))],
];

/** A cell's YYYY-MM-DD, or null. `order` is dayFirst or monthFirst. */
export function dayIn(cell, order) {
  for (const [pattern, read] of READERS) {
    const match = pattern.exec(cell);
    if (match) return read(match, order) || null;
  }
  return null;
}
