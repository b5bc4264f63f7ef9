import assert from 'node:assert/strict';
import { test } from 'node:test';
import { browsePrices, isStalePrice, shiftDay } from '../../src/index.js';

const CHOICE = { region: 'NCR', grade: 'Diesel' };
const seen = (date, city, common) => ({ ...CHOICE, date, city, low: 50, high: 70, common });

const OBSERVATIONS = [
  seen('2025-03-04', 'Pasig', 52),
  seen('2025-03-25', 'Pasig', null),
  seen('2025-03-04', 'Manila', 54),
  seen('2025-03-11', 'Manila', 55),
  { ...seen('2025-03-18', 'Makati', 66), grade: 'RON 95' },
];

const pricesOf = ({ trend }) => trend.map(({ unitPrice }) => unitPrice);

test('a trend leaves a missing week empty and counts it', () => {
  const found = browsePrices(OBSERVATIONS, CHOICE);
  assert.deepEqual(pricesOf(found), [53, 55, null, 60]);
  assert.equal(found.trend[2].date, '2025-03-18');
  assert.equal(found.missingWeeks, 1);
  assert.deepEqual(found.cities, ['Manila', 'Pasig']);
  assert.deepEqual(
    found.rows.map(({ common }) => common),
    [null, 55, 54, 52],
  );
});

test('a city narrows it, and one with no figure for the grade falls back to all', () => {
  assert.deepEqual(pricesOf(browsePrices(OBSERVATIONS, { ...CHOICE, city: 'Pasig' })), [
    52,
    null,
    null,
    60,
  ]);
  assert.deepEqual(
    browsePrices(OBSERVATIONS, { ...CHOICE, city: 'Makati' }),
    browsePrices(OBSERVATIONS, CHOICE),
  );
});

test('a trend is at most 26 weeks, and empty where there is no figure', () => {
  const year = Array.from({ length: 52 }, (_, week) =>
    seen(shiftDay('2024-01-02', 7 * week), null, 55),
  );
  const { trend } = browsePrices(year, CHOICE);
  assert.deepEqual([trend.length, trend.at(-1).date], [26, '2024-12-24']);
  const nothing = browsePrices([], CHOICE);
  assert.deepEqual([nothing.latest, nothing.trend, nothing.rows], [null, [], []]);
});

test('a price is stale after 14 days', () => {
  assert.equal(isStalePrice('2025-03-04', '2025-03-18'), false);
  assert.equal(isStalePrice('2025-03-04', '2025-03-19'), true);
});
