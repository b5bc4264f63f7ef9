import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { driveToGpx } from '../../src/index.js';
import { needsShared, sharedPath } from '../support/shared.js';

const START = Date.parse('2026-12-01T01:00:00Z');
const point = (minutes, lat, more) => ({ lat, lng: 121, t: START + minutes * 60_000, ...more });

const PAUSED = {
  startAt: '2026-12-01T01:00:00.000Z',
  vehicleName: 'Tatay’s <Vios> & "co"',
  note: '</desc> ]]> \u0000 \ud83d Parañaque 🚗',
  points: [point(0, 14.5), point(1, 14.51), point(10, 14.55, { resumed: true }), point(11, 14.56)],
};

test('a pause starts a new segment, and every point has its place and time', () => {
  const segments = driveToGpx(PAUSED).split('<trkseg>').slice(1);
  assert.deepEqual(
    segments.map((segment) => segment.match(/<trkpt/g).length),
    [2, 2],
  );
  assert.match(segments[1], /lat="14.5500000" lon="121.0000000"><time>2026-12-01T01:10:00.000Z</);
});

test('a name and a note stay text', () => {
  const gpx = driveToGpx(PAUSED);
  assert.match(gpx, /<name>Tatay’s &lt;Vios&gt; &amp; &quot;co&quot;, /);
  assert.match(gpx, /<desc>&lt;\/desc&gt; \]\]&gt; {3}Parañaque 🚗<\/desc>/);
});

test('a drive with no track is refused with the reason', () => {
  assert.throws(() => driveToGpx({}), /points must be a list/);
  assert.throws(() => driveToGpx({ points: [{ lat: 14, lng: 121 }] }), /and a time/);
});

const needsXmllint = {
  skip: needsShared.skip || (spawnSync('xmllint', ['--version']).error && 'xmllint is missing'),
};

test('exported GPX is valid by the GPX 1.1 schema', needsXmllint, () => {
  const edges = [point(0, 1e-7, { lng: 180 }), point(1, -90, { lng: 179.99999999 })];
  const schema = sharedPath('samples/tracks/gpx-1.1.xsd');
  for (const drive of [PAUSED, { points: edges }, { points: [] }]) {
    const { status, stderr } = spawnSync(
      'xmllint',
      ['--noout', '--nonet', '--schema', schema, '-'],
      {
        input: driveToGpx(drive),
      },
    );
    assert.equal(status, 0, String(stderr));
  }
});
