import { subtractPesos } from '../basics/money.js';
import { costTrip } from '../costs/trip.js';

function costRoute(route, rates, passengers) {
  const { distanceKm, ferryKm = 0, crossings, hasFerry } = route;
  const cost = costTrip({ distanceKm: distanceKm - ferryKm, crossings, rates, passengers });
  return {
    ...cost,
    route,
    minutes: Math.round(route.durationMin),
    incomplete: Boolean(cost.incomplete || route.incomplete || hasFerry),
  };
}

function leastBy(options, key) {
  const least = Math.min(...options.map((option) => option[key]));
  return options.filter((option) => option[key] === least);
}

const tradeBetween = (option, other, against) => ({
  against,
  pesos: option.incomplete || other.incomplete ? null : subtractPesos(option.total, other.total),
  minutes: option.minutes - other.minutes,
});

/**
 * The routes as options, fastest first. Each has its `route`, its costs, its `badges`, and a `trade`:
 * the pesos and minutes that it takes beyond the cheapest or, for the cheapest, beyond the fastest.
 */
export function compareRoutes(routes, { rates, passengers }) {
  const options = routes
    .map((route) => costRoute(route, rates, passengers))
    .sort((a, b) => a.minutes - b.minutes);
  const fastest = leastBy(options, 'minutes');
  // An incomplete total is only a floor. While it is the lowest, nobody knows which is cheapest.
  const cheapest = leastBy(options, 'total').filter(({ incomplete }) => !incomplete);

  function tradeOf(option) {
    if (cheapest.length > 0 && !cheapest.includes(option))
      return tradeBetween(option, cheapest[0], 'cheapest');
    return fastest.includes(option) ? null : tradeBetween(option, fastest[0], 'fastest');
  }

  const badgesOf = (option) => [
    options.length > 1 && fastest.includes(option) && 'fastest',
    options.length > 1 && cheapest.includes(option) && 'cheapest',
    option.route.crossings.length === 0 && 'noTolls',
    option.route.hasFerry && 'ferry',
  ];

  return options.map((option) => ({
    ...option,
    badges: badgesOf(option).filter(Boolean),
    trade: tradeOf(option),
  }));
}
