import { Refusal } from '../basics/refusal.js';
import { ratesFor } from '../costs/rates.js';
import { energyLines } from '../costs/trip.js';
import { detectCrossings } from '../tolls/index.js';
import { trackDistanceKm } from '../tracks/distance.js';
import { isPosition } from '../tracks/plausible.js';
import { trackProblem } from './schemas.js';
import { settleDrive } from './settle.js';

/** `unitPrice` is a kWh's for an electric car, and a litre's for any other. */
function ratesAt(vehicle, unitPrice) {
  if (unitPrice != null && !(Number.isFinite(unitPrice) && unitPrice >= 0)) {
    throw new Refusal('bad_price', 'A unit price must be a number of pesos, and not negative.');
  }
  const kind = vehicle.type === 'ev' ? 'charge' : 'fuel';
  return ratesFor({ vehicle, typed: { [kind]: { unitPrice } } });
}

function storedPoint({ lat, lng, t, resumed, extraM }) {
  if (resumed) return { lat, lng, t, resumed };
  return extraM ? { lat, lng, t, extraM } : { lat, lng, t };
}

function trackOf(points) {
  const problem = trackProblem(points);
  if (problem) throw new Refusal('bad_track', `A drive’s points ${problem}.`);
  const track = points.filter(isPosition).map(storedPoint);
  if (track.length === 0) throw new Refusal('no_points', 'A drive needs at least one point.');
  return track;
}

/** An ended drive. It is costed by `rates` (see `ratesFor`), or else by the vehicle and `unitPrice`. */
export function createDrive({ id, vehicle, unitPrice, tolls, passengers = 1, ...given }) {
  if (!vehicle) throw new Refusal('no_vehicle', 'A drive needs a vehicle.');
  const { rates = ratesAt(vehicle, unitPrice), plannedCrossings } = given;
  const points = trackOf(given.points);
  const distanceKm = trackDistanceKm(points);
  const endAt = new Date(points.at(-1).t).toISOString();
  return settleDrive({
    id,
    vehicleId: vehicle.id,
    vehicleName: vehicle.name,
    startAt: new Date(points[0].t).toISOString(),
    endAt,
    status: 'ended',
    distanceKm,
    points,
    energy: energyLines(distanceKm, rates),
    crossings: tolls ? detectCrossings(points, tolls, { plannedCrossings }) : [],
    removedCrossings: [],
    passengers,
    splitWeights: null,
    note: '',
    work: false,
    syncState: 'local',
    updatedAt: endAt,
  });
}
