import { groupBy } from '../../basics/lists.js';
import { median } from '../../basics/numbers.js';
import { sequenceLog } from '../sequence.js';
import { KM_IN, numberIn, unitsNamedIn } from './cells.js';
import { dayIn, hasOpenOrder } from './dates.js';

/** Only for telling pesos from litres, and a total from a unit price. No cost uses them. */
const LARGE_TANK = 150;
const ROUGH_PRICE = { fuel: 65, charge: 20 };

export const vehicleKey = (name = '') => name.toLowerCase().replace(/\s/g, '');

const usualIn = (rows, column) =>
  median(
    rows
      .map((row) => numberIn(row[column] ?? ''))
      .filter(Boolean)
      .map(({ value, thousands }) => (thousands % 10 === 0 ? thousands : value)),
  );

/** The order in which more of the dates exist and agree with the odometers. Null if there is a tie. */
function likelierDateOrder(rows) {
  const [dayFirst, monthFirst] = ['dayFirst', 'monthFirst'].map((order) => {
    const readings = rows.flatMap(({ date, odometer, row }) => {
      const [day, number] = [dayIn(date, order), numberIn(odometer)];
      return day && number
        ? { date: day, odometerKm: number.thousands ?? number.value, amount: row }
        : [];
    });
    return sequenceLog(readings).sound.length;
  });
  if (dayFirst === monthFirst) return null;
  return dayFirst > monthFirst ? 'dayFirst' : 'monthFirst';
}

export const readsTwoWays = ({ date }) =>
  hasOpenOrder(date) && dayIn(date, 'dayFirst') !== dayIn(date, 'monthFirst');

/**
 * How to read a table. What the file leaves unsaid is one of the `choices`, as
 * `{ name, options, value }`: the value `given` for it, or else the likelier one.
 */
export function chooseReading({ app, headings, rows, statedOrder = null }, given) {
  const choices = [];
  function choose(name, options, likelier = options[0]) {
    const value = options.includes(given[name]) ? given[name] : likelier;
    choices.push({ name, options, value });
    return value;
  }

  const names = [
    ...groupBy(
      rows.filter((row) => row.vehicle && /\d/.test(row.date)),
      (row) => vehicleKey(row.vehicle),
    ).values(),
  ]
    .sort((a, b) => b.length - a.length)
    .map(([row]) => row.vehicle);
  const vehicle = names.length > 1 ? vehicleKey(choose('vehicle', names)) : null;
  const own = vehicle ? rows.filter((row) => vehicleKey(row.vehicle) === vehicle) : rows;

  const columns = { amount: 'amount', unitPrice: 'unitPrice', total: 'total' };
  const has = (name) => columns[name] in headings;
  /** A vague heading means whichever of two things the file has no other column for. */
  function place(vague, meanings, likelier) {
    const open = vague in headings ? meanings.filter((name) => !has(name)) : [];
    if (open.length > 0)
      columns[open.length > 1 ? choose(vague, open, likelier()) : open[0]] = vague;
  }
  place('bought', ['amount', 'total'], () =>
    usualIn(own, 'bought') > LARGE_TANK ? 'total' : 'amount',
  );
  place(
    'price',
    { Fuelio: ['total'], Fuelly: ['unitPrice'] }[app] ?? ['unitPrice', 'total'],
    () => {
      const threshold = ROUGH_PRICE[given.kind] * Math.sqrt(usualIn(own, columns.amount));
      return usualIn(own, 'price') > threshold ? 'total' : 'unitPrice';
    },
  );

  const unitsRow = rows[0] && !/\d/.test(rows[0].odometer) ? rows[0] : {};
  const unitsOf = (...wanted) =>
    [headings, unitsRow].flatMap((cells) =>
      wanted.flatMap((name) => unitsNamedIn(cells[name] ?? '')),
    );

  let volume = unitsOf(columns.amount, columns.unitPrice).find((unit) => !KM_IN[unit]);
  if (volume === 'gal') volume = choose('volume', ['usGal', 'ukGal']);
  volume ??= given.kind === 'charge' ? 'kWh' : choose('volume', ['L', 'usGal', 'ukGal']);
  const distance =
    unitsOf('odometer', 'distance').find((unit) => KM_IN[unit]) ??
    choose('distance', ['km', 'mi'], volume.endsWith('Gal') ? 'mi' : 'km');

  const dateOrder = own.some(readsTwoWays)
    ? choose('dateOrder', ['monthFirst', 'dayFirst'], likelierDateOrder(own) ?? statedOrder)
    : 'dayFirst';
  const marksFills = 'partial' in headings || own.some(({ full }) => full);
  const fills = marksFills ? null : choose('fills', ['full', 'partial']);
  // 804.672 is a decimal only in a column that also holds the like of 1609.344.
  const fineOdometer = own.some(({ odometer }) => /\d{4}[.,]\d{3}/.test(odometer));

  return { choices, vehicle, columns, volume, distance, dateOrder, fills, fineOdometer };
}
