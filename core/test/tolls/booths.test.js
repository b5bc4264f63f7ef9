import assert from 'node:assert/strict';
import { test } from 'node:test';
import { detectCrossings, prepareCrossings } from '../../src/index.js';
import { plazaOf, TOLLS } from '../drives/support.js';
import { moved, through, told, withPauses } from './support.js';

const at = (system, ...names) => names.map((name) => plazaOf(system, name));
const [TANAUAN, MALVAR, TORIBIO, LIPA, IBAAN] = at(
  'STAR',
  'Tanauan',
  'Malvar',
  'Sto. Toribio',
  'Lipa',
  'Ibaan',
);
const between = (a, b, share) => ({
  lat: a.lat + (b.lat - a.lat) * share,
  lng: a.lng + (b.lng - a.lng) * share,
});
const found = (points, options) => told(detectCrossings(points, TOLLS, options));
const plazasOn = (points) => found(points).map((words) => words.replace(/ (\d+|null).*/, ''));

test('two booths are one crossing, however few the points', () => {
  const points = through(at('STAR', 'Sto. Tomas', 'Lipa'));
  for (const track of [points, [points[0], points.at(-1)]])
    assert.deepEqual(found(track), ['Sto. Tomas>Lipa 64']);
});

test('60 m is measured from the line between two points', () => {
  const [victoria, gerona] = at('TPLEX', 'Victoria', 'Gerona');
  const passing = (east) =>
    [victoria, moved(gerona, -70, east), moved(gerona, 70, east)].map((place, index) => ({
      lat: place.lat,
      lng: place.lng,
      t: Date.parse('2026-12-01') + index * 400_000,
    }));
  assert.deepEqual(plazasOn(passing(58)), ['Victoria>Gerona']);
  assert.deepEqual(plazasOn(passing(62)), []);
});

test('through traffic pays from the first plaza to the last', () => {
  assert.deepEqual(plazasOn(through([TANAUAN, MALVAR, TORIBIO, LIPA])), ['Tanauan>Lipa']);
});

test('there and back, and leaving to come on again, are two crossings', () => {
  assert.deepEqual(
    plazasOn(through([TANAUAN, MALVAR, LIPA, moved(LIPA, -100), LIPA, MALVAR, TANAUAN])),
    ['Tanauan>Lipa', 'Lipa>Tanauan'],
  );
  assert.deepEqual(plazasOn(through([TANAUAN, LIPA, moved(LIPA, 0, -1000), LIPA, IBAAN])), [
    'Tanauan>Lipa',
    'Lipa>Ibaan',
  ]);
});

test('one booth, or two with a long way round between them, cost nothing', () => {
  assert.deepEqual(found(through([moved(LIPA, 0, -900), moved(LIPA, 0, 900)])), []);
  assert.deepEqual(found(through([TORIBIO, moved(LIPA, 0, -9000), LIPA])), []);
});

test('a flat fare is owed for one barrier, but not for crossing over it', () => {
  const [barrier] = at('NLEX-SCTEX', 'Balintawak');
  assert.deepEqual(found(through([moved(barrier, -400), moved(barrier, 900)])), [
    'Balintawak>Valenzuela 85 booth',
  ]);
  assert.deepEqual(found(through([moved(barrier, 0, -400), moved(barrier, 0, 400)])), []);
});

test('the Bocaue barrier is priced to Balintawak', () => {
  assert.deepEqual(found(through(at('NLEX-SCTEX', 'Angeles', 'Bocaue Barrier'))), [
    'Angeles>Balintawak 399 booth',
  ]);
});

test('SLEX into STAR is split at Sto. Tomas, with no booth passed there', () => {
  assert.deepEqual(found(through([...at('SKYWAY-SLEX-MCX', 'Calamba'), IBAAN])), [
    'Calamba>Sto. Tomas 37',
    'Sto. Tomas>Ibaan 97',
  ]);
});

test('CAVITEX charges at each barrier', () => {
  assert.deepEqual(found(through(at('CAVITEX', 'Parañaque', 'Kawit'))), [
    'Parañaque>Zapote 39',
    'Zapote>Kawit 103 unconfirmed',
  ]);
});

test('the Connector and CCLEX are estimated from their ends', () => {
  assert.deepEqual(found(through(at('NLEX-CONNECTOR', 'C-3', 'España'))), ['C-3>España 119 booth']);
  assert.deepEqual(found(through(at('CCLEX', 'Cordova', 'Cebu City'))), [
    'Cordova>Cebu City 107 booth',
  ]);
});

test('no plaza is passed during a pause', () => {
  const [west, east] = [moved(LIPA, 0, -900), moved(TANAUAN, 0, 900)];
  assert.deepEqual(found(withPauses([west, LIPA], [TANAUAN, east])), []);
});

test('open ends join across a pause, unless the second is behind the first', () => {
  const [near, far] = [0.3, 0.7].map((share) => between(MALVAR, TORIBIO, share));
  const paused = (from, to) => plazasOn(withPauses([TANAUAN, MALVAR, from], [to, TORIBIO, LIPA]));
  assert.deepEqual(paused(near, far), ['Tanauan>Lipa']);
  assert.deepEqual(paused(far, near), ['Tanauan>(Sto. Toribio)', '(Malvar)>Lipa']);
});

test('a track is priced on its day in the Philippines', () => {
  const startingAt = (time) =>
    found(through(at('NLEX-SCTEX', 'Balintawak', 'Marilao'), { startAt: Date.parse(time) }));
  assert.deepEqual(startingAt('2026-01-19T15:59Z'), ['Balintawak>Marilao 79']);
  assert.deepEqual(startingAt('2026-01-19T16:00Z'), ['Balintawak>Marilao 85']);
});

test('an empty track has no tolls, and a 0,0 fix changes none', () => {
  const points = through([TANAUAN, LIPA]);
  assert.deepEqual(found([]), []);
  assert.deepEqual(found(points.with(50, { ...points[50], lat: 0, lng: 0 })), found(points));
});

test('a prepared track gives whole crossings as they are, and an estimate for a part', () => {
  const points = through([TANAUAN, MALVAR, TORIBIO, LIPA]);
  const [within, last] = [prepareCrossings(points, TOLLS), points.length - 1];
  assert.deepEqual(within(0, last), detectCrossings(points, TOLLS));
  assert.match(told(within(0, 45))[0], /^Tanauan>\(Malvar\) \d+ openEnd$/);
  assert.match(told(within(last - 5, last))[0], /^\(Sto. Toribio\)>Lipa \d+ openEnd$/);
});
