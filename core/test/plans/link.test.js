import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decodePlanLink, encodePlanLink, PLAN_LIMITS, readPlanLink } from '../../src/index.js';
import { checksum, CHECKSUM_LENGTH } from '../../src/plans/checksum.js';
import { BAGUIO, QUEZON_CITY, TARLAC } from '../support/routes.js';

const TRIP = { origin: QUEZON_CITY, stop: TARLAC, dest: BAGUIO, roundTrip: true, passengers: 4 };
const TOKEN = encodePlanLink(TRIP);

const degrees = (most) =>
  fc.integer({ min: -most * 1e7, max: most * 1e7 }).map((tiny) => tiny / 1e7);
const plain = (fields) => fc.record(fields, { noNullPrototype: true });
const place = plain({
  lat: degrees(90),
  lng: degrees(180),
  label: fc.string({ unit: 'binary', maxLength: 80 }),
});

test('any trip comes back as it went, in a token that needs no escaping', () => {
  const trips = plain({
    origin: place,
    stop: fc.option(place),
    dest: place,
    roundTrip: fc.boolean(),
    passengers: fc.integer({ min: 1, max: 8 }),
  });
  const survives = (trip) => {
    const token = encodePlanLink(trip);
    assert.match(token, /^v1-[\w-]+[\da-z]$/);
    assert.deepEqual(decodePlanLink(token), trip);
  };
  fc.assert(fc.property(trips, survives), { seed: 4 });
});

test('the longest labels fit, and a plan with only its ends is a one-way trip for one', () => {
  const wordy = { ...BAGUIO, label: '碧'.repeat(PLAN_LIMITS.label) };
  const longest = { ...TRIP, origin: wordy, stop: wordy, dest: wordy };
  assert.deepEqual(decodePlanLink(encodePlanLink(longest)), longest);
  assert.deepEqual(
    decodePlanLink(encodePlanLink({ origin: { lat: 14, lng: 121 }, dest: BAGUIO })),
    {
      origin: { lat: 14, lng: 121, label: '' },
      stop: null,
      dest: BAGUIO,
      roundTrip: false,
      passengers: 1,
    },
  );
});

test('nothing but the trip has any effect on the token', () => {
  const plan = {
    ...TRIP,
    origin: { ...QUEZON_CITY, note: 'gate code 1234' },
    id: 'plan-1',
    userId: 'user-1',
    vehicleId: 'vios',
    name: 'Lola’s house',
    pinned: true,
    lastTotal: 2181,
    typed: { fuel: { unitPrice: 61 } },
    choice: { tollRoads: ['TPLEX'] },
  };
  assert.equal(encodePlanLink(plan), TOKEN);
});

test('what chat apps and sentences add after a link is ignored', () => {
  const tails = [
    '.',
    ').',
    '!?',
    ',',
    '…',
    '”',
    '_',
    '--',
    '*',
    '/',
    '%29',
    '#top',
    ' see you',
    '\n',
  ];
  for (const tail of [...tails, `?fbclid=${'x'.repeat(5000)}`, '&utm_source=viber', '.?igsh=1'])
    assert.deepEqual(decodePlanLink(TOKEN + tail), TRIP, tail);
});

test('a token cut anywhere, or with any one character changed, is refused', () => {
  for (let at = 0; at < TOKEN.length; at += 1) {
    assert.throws(() => decodePlanLink(TOKEN.slice(0, at)), /damaged or cut short/);
    const changed = TOKEN.slice(0, at) + (TOKEN[at] === 'a' ? 'b' : 'a') + TOKEN.slice(at + 1);
    assert.throws(() => decodePlanLink(changed), /damaged or cut short/);
  }
  for (const nonsense of [undefined, null, 7, {}, '%E0%A4%A'])
    assert.match(readPlanLink(nonsense).problem, /damaged/);
});

test('a sound token that holds no sound trip is refused', () => {
  const ends = '[14,121,"A"],[15,121,"B"]';
  const contents = [
    '{',
    'null',
    '[]',
    `[9,0,${ends}]`,
    `["2",0,${ends}]`,
    '[1,0,[91,121,""],[15,121,""]]',
    '[1,0,[14,121,{}],[15,121,""]]',
  ];
  for (const content of contents) {
    const body = Buffer.from(content).toString('base64url');
    assert.throws(() => decodePlanLink(`v1-${body}${checksum(body)}`), /damaged/, content);
  }
});

test('an oversized link and one from a later release each say so', () => {
  assert.throws(
    () => decodePlanLink(TOKEN.slice(0, -CHECKSUM_LENGTH) + 'a'.repeat(1e6)),
    /too long/,
  );
  assert.throws(() => decodePlanLink('A'.repeat(1e6)), /too long/);
  assert.throws(() => decodePlanLink(TOKEN.replace('v1', 'v2')), /newer version/);
});

test('a plan that no link could open is not given one', () => {
  assert.throws(() => encodePlanLink({ ...TRIP, passengers: 9 }), /passengers/);
  assert.throws(() => encodePlanLink({ ...TRIP, dest: { lat: NaN, lng: 121 } }), /dest\.lat/);
  assert.throws(() => encodePlanLink({ origin: BAGUIO }), /dest is required/);
});

test('links already sent keep opening', () => {
  assert.deepEqual(
    decodePlanLink(
      'v1-WzMsMSxbMTQuNDc5MywxMjEuMDE5OCwiUGFyYcOxYXF1ZSJdLFsxNC4xMTUzLDEyMC45NjIxLCJUYWdheXRheSJdXQ013kx0z',
    ),
    {
      origin: { lat: 14.4793, lng: 121.0198, label: 'Parañaque' },
      stop: null,
      dest: { lat: 14.1153, lng: 120.9621, label: 'Tagaytay' },
      roundTrip: true,
      passengers: 3,
    },
  );
});
