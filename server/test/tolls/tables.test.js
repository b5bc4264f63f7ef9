import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import Papa from 'papaparse';
import { assembleTolls, metresBetween, plazaIdOf, priceCrossing, tollTotalOf } from '#core';
import { needsShared, sharedPath } from '../../../core/test/support/shared.js';
import { checkTollFiles } from '../../src/services/tolls/check.js';
import { loadTollTables, readTollFiles } from '../../src/services/tolls/tables.js';

const price = ([system, entry, exit], day, tolls = loadTollTables()) =>
  priceCrossing(
    { entryPlazaId: plazaIdOf(system, entry), exitPlazaId: plazaIdOf(system, exit) },
    tolls,
    day,
  );

describe('against the published figures', needsShared, () => {
  const rowsOf = (name) =>
    Papa.parse(readFileSync(sharedPath('tolls', name), 'utf8'), {
      header: true,
      skipEmptyLines: true,
    }).data;

  test('every fare of every edition has its amount, source and basis', () => {
    const official = rowsOf('sources.csv')
      .filter((source) => source.is_operator_or_government_table !== 'no')
      .map((source) => source.source_id);
    for (const row of rowsOf('fares.csv')) {
      const { fare, fareDate, sourceId, basis } = price(
        [row.expressway, row.entry, row.exit],
        row.effective_from,
      );
      assert.deepEqual(
        [fare, fareDate, sourceId, basis === 'official'],
        [Number(row.fare), row.effective_from, row.source_id, official.includes(row.source_id)],
      );
    }
  });

  test('every booth and junction is in its place', () => {
    const kinds = { booth_uncertain: 'doubtfulBooths', interchange: 'junctions' };
    for (const { expressway, name, lat, lng, precision } of rowsOf('plazas.csv')) {
      const plaza = loadTollTables().plazas.find(({ id }) => id === plazaIdOf(expressway, name));
      const isThere = (place) => metresBetween(place, { lat: Number(lat), lng: Number(lng) }) < 1;
      assert.ok(plaza[kinds[precision] ?? 'booths'].some(isThere), name);
    }
  });

  test('trips add up to their published totals, but for the one that leaves out the Subic-Tipo charge', () => {
    const misses = rowsOf('trip-totals.csv').flatMap((row) => {
      const legs = row.legs.split(' + ').map((leg) => price(leg.split(/[:>]/), row.check_date));
      const over = tollTotalOf(legs) - row.published_total;
      return over === 0 ? [] : [[row.trip, over]];
    });
    assert.deepEqual(misses, [['SCTEX end to end', 44]]);
  });
});

function withEdition(changes) {
  const files = readTollFiles();
  files.fares.push({
    expressway: 'STAR',
    effectiveFrom: '2099-01-01',
    dateBasis: 'stated',
    sourceId: 'trb',
    exits: 'Lipa | Ibaan',
    entries: { 'Sto. Tomas': '70 -' },
    ...changes,
  });
  return assembleTolls(checkTollFiles(files));
}

test('a new edition is a change of data, and replaces only the fares that it states', () => {
  const tolls = withEdition();
  const fareTo = (exit, day) => price(['STAR', 'Sto. Tomas', exit], day, tolls).fare;
  assert.deepEqual([fareTo('Lipa', '2026-12-01'), fareTo('Lipa', '2099-01-01')], [64, 70]);
  assert.equal(fareTo('Ibaan', '2099-01-01'), fareTo('Ibaan', '2098-12-31'));
});

test('a slip in an edition is refused by name', () => {
  for (const [slip, message] of [
    [{ expressway: 'STARR' }, /STARR.*no such system/],
    [{ effectiveFrom: '2099-02-30' }, /must be a day/],
    [{ sourceId: 'rumour' }, /names no source: rumour/],
    [{ exits: 'Lipa | Iban' }, /names no plaza: Iban/],
    [{ entries: { Tomas: '70 -' } }, /Tomas/],
    [{ entries: { Malvar: '70' } }, /Malvar.*each of the 2 exits/],
    [{ entries: { Malvar: '7O 0' } }, /Malvar.*each of the 2 exits/],
    [{ effectiveFrom: '2026-07-01' }, /Sto. Tomas to Lipa has two fares/],
  ])
    assert.throws(() => withEdition(slip), message);
});
