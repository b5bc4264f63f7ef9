import { Base64 } from 'js-base64';
import { Refusal } from '../basics/refusal.js';
import { checksum, CHECKSUM_LENGTH } from './checksum.js';
import { PLAN_LIMITS, sharedTripSchema } from './schemas.js';

const VERSION = 1;

/** A token ends in a letter or digit, so whatever a chat app leaves after it falls away. */
const TOKEN = /^\s*(v(\d+)-[\w-]*[\da-z])/;

const damaged = () =>
  new Refusal('link_damaged', 'This link is damaged or cut short. Ask for it to be sent again.');

const problemWith = (trip) =>
  sharedTripSchema.validate(trip, { convert: false, errors: { wrap: { label: false } } }).error;

function withinLimit(token) {
  if (token.length > PLAN_LIMITS.token)
    throw new Refusal('link_oversized', 'This link is too long to be a shared plan.');
  return token;
}

const packPlace = ({ lat, lng, label }) => [lat, lng, label ?? ''];
const unpackPlace = ([lat, lng, label]) => ({ lat, lng, label });

/** The TOKEN of `/p/TOKEN`. It holds the places, the round trip and the passengers, and no more. */
export function encodePlanLink(plan) {
  const problem = problemWith(plan);
  if (problem) throw new Refusal('bad_plan', `This plan cannot be shared: ${problem.message}.`);
  const places = [plan.origin, plan.dest, plan.stop].filter(Boolean).map(packPlace);
  const fields = [plan.passengers ?? 1, plan.roundTrip ? 1 : 0, ...places];
  const body = Base64.encodeURI(JSON.stringify(fields));
  return withinLimit(`v${VERSION}-${body}${checksum(body)}`);
}

function unpack(body) {
  try {
    const [passengers, roundTrip, ...places] = JSON.parse(Base64.decode(body));
    const [origin, dest, stop = null] = places.map(unpackPlace);
    return { origin, stop, dest, roundTrip: roundTrip === 1, passengers };
  } catch {
    throw damaged();
  }
}

export function decodePlanLink(text) {
  const [, token, version] = TOKEN.exec(text) ?? [];
  withinLimit(token ?? String(text));
  if (Number(version) > VERSION) {
    throw new Refusal(
      'link_too_new',
      'This link was made by a newer version of the app. Update the app to open it.',
    );
  }
  if (version !== String(VERSION)) throw damaged();
  const body = token.slice(token.indexOf('-') + 1, -CHECKSUM_LENGTH);
  if (!token.endsWith(checksum(body))) throw damaged();
  const trip = unpack(body);
  if (problemWith(trip)) throw damaged();
  return trip;
}

/** A token's `trip`, or else the `problem` to show whoever opened it. */
export function readPlanLink(text) {
  try {
    return { trip: decodePlanLink(text) };
  } catch (error) {
    return { problem: error.message };
  }
}
