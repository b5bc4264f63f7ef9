import polyline from '@mapbox/polyline';
import {
  acceptFixes,
  detectCrossings,
  metresBetween,
  Refusal,
  tollTotalOf,
  trackDistanceKm,
} from '#core';
import { seededRandom, simulateDrive } from '../../../core/src/tracks/simulate.js';
import { TOWNS } from '../../src/services/places/towns.js';
import { findRoutes } from '../../src/services/routing/routes.js';
import { tollsOf } from '../../src/services/tolls/body.js';

const RECEIVERS = [5, 15].flatMap((errorM) =>
  [1, 5].map((everySeconds) => ({ errorM, everySeconds })),
);
const STACKED =
  /^(skyway3|naiax)_|^skyway-slex-mcx_(skyway|magallanes|merville|c-5|bicutan|sucat)$/;

export const pathOf = (route) =>
  polyline.decode(route.polyline).map(([lat, lng]) => ({ lat, lng }));

/** Every route offered for seeded pairs of places: between towns, in Metro Manila and near plazas, in turn. */
export async function randomRoutes(map, { pairs, seed }) {
  const random = seededRandom(seed);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const around = ({ lat, lng }, north, east = north) => ({
    lat: lat + (random() - 0.5) * north,
    lng: lng + (random() - 0.5) * east,
  });
  const plazas = tollsOf(map).plazas.filter(({ mapped }) => mapped);
  const within = (metres, place) => plazas.filter((plaza) => metresBetween(plaza, place) < metres);
  const towns = TOWNS.filter((town) => within(20_000, town).length > 0);
  const draws = [
    () => [pick(towns), pick(towns)],
    () => [0, 1].map(() => around({ lat: 14.56, lng: 121.03 }, 0.32, 0.1)),
    (plaza = pick(plazas)) => [plaza, pick(within(30_000, plaza))].map((end) => around(end, 0.015)),
  ];
  const routes = [];
  for (let pair = 0; pair < pairs; pair += 1) {
    const [origin, dest] = draws[pair % draws.length]();
    const found = await findRoutes(map, { origin, dest }).catch((error) => {
      if (error instanceof Refusal) return [];
      throw error;
    });
    routes.push(...found);
  }
  return routes;
}

export function kindOf({ crossings }) {
  const plazaIds = crossings.flatMap((each) => [each.entryPlazaId, each.exitPlazaId]);
  if (plazaIds.length === 0) return 'free';
  return plazaIds.some((id) => STACKED.test(id)) ? 'stacked' : 'plain';
}

export const receiverOf = (index) => RECEIVERS[index % RECEIVERS.length];

/** The simulated fixes of a route: by each receiver in turn, at its own mean speed and at 80 km/h. */
export function fixesOf(route, index) {
  const speedKmh = index & 4 ? 80 : (60 * route.distanceKm) / route.durationMin;
  const options = { ...receiverOf(index), speedKmh, seed: index + 1, startAt: Date.now() };
  return simulateDrive(pathOf(route), options);
}

/** For each kind of route, how many tracks there were and how many had the planned tolls. */
export function study(routes, tolls) {
  const counts = {};
  routes.forEach((route, index) => {
    const points = acceptFixes([], fixesOf(route, index));
    const isRight = (options) => {
      const found = detectCrossings(points, tolls, options);
      return route.crossings.length ? tollTotalOf(found) === route.tollTotal : found.length === 0;
    };
    const count = (counts[kindOf(route)] ??= { tracks: 0, right: 0, rightWithPlan: 0 });
    count.tracks += 1;
    count.right += isRight();
    count.rightWithPlan += isRight({ plannedCrossings: route.crossings });
  });
  return counts;
}

export const percentOff = (km, route) => Math.abs(100 * (km / route.distanceKm - 1));

export const distanceError = (fixes, route) =>
  percentOff(trackDistanceKm(acceptFixes([], fixes)), route);
