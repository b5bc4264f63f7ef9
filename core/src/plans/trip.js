import { placeKey, placeNames } from './places.js';

/** All that the planner lets a driver change. */
export const BLANK_PLAN = {
  origin: null,
  stop: null,
  dest: null,
  roundTrip: false,
  passengers: 1,
  vehicleId: null,
  typicalType: 'petrol',
  typed: {},
  choice: null,
};

/** A plan without what makes it one saved record: its id, name, pin and last cost. */
export const inputsOf = (plan) =>
  Object.fromEntries(Object.keys(BLANK_PLAN).map((field) => [field, plan[field]]));

/** What someone with no vehicle chooses among. Having no figures, each is costed at the typical one. */
export const TYPICAL_TYPES = ['petrol', 'diesel', 'ev'];

/** The call that routes a trip, or null while it lacks an end. Nothing else about a plan is sent. */
export function routesPath({ origin, stop, dest, roundTrip }) {
  if (!origin || !dest) return null;
  const query = [
    `origin=${placeKey(origin)}`,
    `dest=${placeKey(dest)}`,
    stop && `stop=${placeKey(stop)}`,
    roundTrip && 'roundTrip=true',
  ];
  return `/routes?${query.filter(Boolean).join('&')}`;
}

export function tripTitle({ origin, stop, dest }) {
  const ends = `${placeNames(origin).name} to ${placeNames(dest).name}`;
  return stop ? `${ends} via ${placeNames(stop).name}` : ends;
}

export const planTitle = (plan) => plan.name || tripTitle(plan);

export const swappedEnds = ({ origin, dest }) => ({ origin: dest, dest: origin });

/** Each leg of a route with the places that it joins and its own crossings. */
export function legsOf({ legs, crossings }, { origin, stop, dest }) {
  const calls = [origin, stop, dest, origin].filter(Boolean);
  return legs.map((leg, index) => ({
    ...leg,
    from: calls[index],
    to: calls[index + 1],
    crossings: crossings.filter((crossing) => crossing.leg === index),
  }));
}
