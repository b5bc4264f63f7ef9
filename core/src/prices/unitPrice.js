import { dayOf, daysBetween } from '../basics/days.js';
import { ascending } from '../basics/lists.js';
import { gradeOf } from './catalogue.js';
import { referencePrice } from './reference.js';

/** A round figure near three large utilities' home rates of October 2026. It is not a tariff. */
export const TYPICAL_HOME_RATE = 15;

const LOGGED_PRICE_FRESH_DAYS = 14;

const undated = (unitPrice, priceBasis) => ({ unitPrice, priceBasis, priceDate: null });

const isLater = (a, b) =>
  (ascending(dayOf(a.date), dayOf(b.date)) || a.odometerKm - b.odometerKm) > 0;

function latestLoggedPrice(logs) {
  const fills = logs.filter(
    (log) => log.kind !== 'charge' && !log.deletedAt && log.pricePerUnit > 0,
  );
  if (fills.length === 0) return null;
  const fill = fills.reduce((latest, log) => (isLater(log, latest) ? log : latest));
  return { unitPrice: fill.pricePerUnit, priceBasis: 'logged', priceDate: dayOf(fill.date) };
}

/** A litre's price: typed, else a recent fill's, else DOE's. With none, `unitPrice` is null. */
export function fuelPriceFor({ typed, vehicle, logs, region, observations, today }) {
  if (typed > 0) return undated(typed, 'typed');
  const logged = latestLoggedPrice(logs);
  const observed = referencePrice(observations, { region, grade: gradeOf(vehicle) });
  const loggedStands =
    logged &&
    (!observed ||
      logged.priceDate > observed.priceDate ||
      daysBetween(logged.priceDate, today) <= LOGGED_PRICE_FRESH_DAYS);
  return loggedStands ? logged : (observed ?? undated(null, null));
}

/** A kWh's price. Zero is a real price: some chargers are free. */
export function electricityPriceFor({ typed, vehicle, settings }) {
  if (typed != null) return undated(typed, 'typed');
  if (vehicle.elecPricePerKwh != null) return undated(vehicle.elecPricePerKwh, 'vehicle');
  if (settings.elecPricePerKwh != null) return undated(settings.elecPricePerKwh, 'account');
  return undated(TYPICAL_HOME_RATE, 'typical');
}
