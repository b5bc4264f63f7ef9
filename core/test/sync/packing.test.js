import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { packDrive, packTrack, unpackDrive, unpackTrack } from '../../src/index.js';

const degrees = (limit) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((units) => units / 1e6);

const point = fc.record(
  {
    lat: degrees(90),
    lng: degrees(180),
    t: fc.integer({ min: 0, max: Date.UTC(2200, 0) }),
    resumed: fc.constant(true),
  },
  { requiredKeys: ['lat', 'lng', 't'], noNullPrototype: true },
);

test('any track comes back from its packed form exactly', () => {
  fc.assert(
    fc.property(fc.array(point), fc.array(point), (points, trimmed) => {
      const drive = { id: 'drive', points, spareTracks: { trimmed } };
      assert.deepEqual(unpackDrive(JSON.parse(JSON.stringify(packDrive(drive)))), drive);
    }),
    { seed: 8, numRuns: 200 },
  );
});

test('a packed track that is cut short or garbled is refused', () => {
  const packed = packTrack([{ lat: 14.5, lng: 121, t: Date.UTC(2027, 0) }]);
  for (const text of [packed.slice(0, -1), `${packed}!`])
    assert.throws(() => unpackTrack(text), /damaged/);
});
