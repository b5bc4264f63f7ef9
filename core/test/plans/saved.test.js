import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  choiceOf,
  lastCostOf,
  orderAfterMove,
  pinsInOrder,
  planCostOf,
  whatChanged,
} from '../../src/index.js';
import { BAGUIO, EXPRESSWAY, QUEZON_CITY, TARLAC, TOLL_FREE } from '../support/routes.js';

const PLAN = {
  id: 'north',
  updatedAt: '2026-12-01T00:00:00.000Z',
  origin: QUEZON_CITY,
  dest: BAGUIO,
  vehicleId: 'vios',
  choice: choiceOf(EXPRESSWAY),
};
const OPTION = {
  route: EXPRESSWAY,
  fuelCost: 1200,
  tollTotal: 981,
  total: 2181,
  incomplete: false,
};
const COST = planCostOf(PLAN, OPTION, Date.parse('2026-12-05'));

test('a last cost outlives the edits that leave the total alone', () => {
  assert.equal(lastCostOf({ ...PLAN, name: 'Lola', pinned: true, passengers: 5 }, COST), COST);
});

test('a cost worked out for the plan as it was before an edit is not shown', () => {
  const edits = [
    { dest: TARLAC },
    { stop: TARLAC },
    { roundTrip: true },
    { vehicleId: 'hilux' },
    { typed: { fuel: { unitPrice: 70 } } },
    { choice: choiceOf(TOLL_FREE) },
  ];
  for (const edit of edits) {
    assert.equal(lastCostOf({ ...PLAN, ...edit }, COST), null);
    assert.equal(lastCostOf({ ...PLAN, ...edit, lastTotal: 900 }, COST).total, 900);
  }
});

test('a change is told part by part, to the centavo', () => {
  assert.deepEqual(whatChanged(COST, COST), { pesos: 0, parts: [] });
  assert.deepEqual(
    whatChanged(COST, { ...COST, fuelCost: 1200.1, distanceKm: 241, total: 2181.1 }),
    {
      pesos: 0.1,
      parts: [
        { part: 'fuelCost', from: 1200, to: 1200.1 },
        { part: 'distanceKm', from: 240, to: 241 },
      ],
    },
  );
});

test('a fare that has become unknown is no saving, and a bare total has no parts', () => {
  assert.equal(
    whatChanged(COST, { ...COST, tollTotal: 670, total: 1870, incomplete: true }).pesos,
    null,
  );
  assert.deepEqual(whatChanged(lastCostOf({ ...PLAN, lastTotal: 2000 }), COST), {
    pesos: 181,
    parts: [],
  });
});

test('pins follow their order, whatever it lacks or still names', () => {
  const plans = ['a', 'b', 'c', 'd'].map((id) => ({ ...PLAN, id, pinned: id !== 'b' }));
  const pins = pinsInOrder(plans, ['gone', 'd', 'b', 'c']);
  assert.deepEqual(
    pins.map(({ id }) => id),
    ['d', 'c', 'a'],
  );
  assert.deepEqual(orderAfterMove(pins, 'a', -1), ['d', 'a', 'c']);
  assert.deepEqual(orderAfterMove(pins, 'd', 1), ['c', 'd', 'a']);
  assert.deepEqual(orderAfterMove(pins, 'd', -1), ['d', 'c', 'a']);
});
