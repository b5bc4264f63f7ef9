import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { GRADES, observationsOf, REGIONS, TOP_GRADES, TREND_WEEKS } from '../../src/index.js';
import { asLines, publishedObservations } from '../support/observations.js';
import { needsShared } from '../support/shared.js';

const table = createRequire(import.meta.url)('../../../data/prices.json');
const rows = observationsOf(table);
const weeks = [...new Set(rows.map(({ date }) => date))].sort();

test('each bundled publication has a source and a Tuesday, over at least 26 weeks', () => {
  assert.ok(weeks.length >= TREND_WEEKS);
  for (const { date, title, url, copy } of table.publications) {
    assert.equal(new Date(date).getUTCDay(), 2, title);
    assert.match(url, /^https:/);
    assert.match(copy, /^(parsed|model-retyped|model-picked)$/);
  }
});

test('each bundled row is stated once, for a known region and grade, with its prices in order', () => {
  const names = rows.map(({ region, city, grade, date }) => [region, city, grade, date].join());
  assert.equal(new Set(names).size, rows.length);
  rows.forEach(({ region, grade, low, common, high }, index) => {
    const prices = [low, common, high].filter((price) => price != null);
    assert.ok(
      REGIONS.some(({ id }) => id === region) && [...GRADES, TOP_GRADES].includes(grade),
      names[index],
    );
    assert.ok(prices[0] > 0, names[index]);
    assert.deepEqual(
      prices,
      prices.toSorted((a, b) => a - b),
      names[index],
    );
  });
});

test('the bundled figures are those published for their weeks', needsShared, () => {
  const published = publishedObservations().filter(({ date }) => date >= weeks[0]);
  assert.deepEqual(asLines(rows), asLines(published));
});
