import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { acceptFixes, METRES_PER_DEGREE, trackDistanceKm } from '../../src/index.js';
import { needsShared, sharedPath } from '../support/shared.js';
import { simulateDrive } from '../../src/tracks/simulate.js';

function assertWithin(percent, km, trueKm) {
  assert.ok(Math.abs(km / trueKm - 1) <= percent / 100, `${km} km against ${trueKm}`);
}

/** Ten streets of 1 km at the equator, with a right-angled turn after each. */
const STREETS = Array.from({ length: 11 }, (_, corner) => ({
  lat: (Math.ceil(corner / 2) * 1000) / METRES_PER_DEGREE,
  lng: 121 + (Math.floor(corner / 2) * 1000) / METRES_PER_DEGREE,
}));

for (const errorM of [5, 15]) {
  for (const everySeconds of [1, 5]) {
    test(`a town drive is within 2%, with ${errorM} m of error and a fix every ${everySeconds} s`, () => {
      for (let seed = 1; seed <= 10; seed += 1) {
        const fixes = simulateDrive(STREETS, { seed, errorM, everySeconds, speedKmh: 35 });
        assertWithin(2, trackDistanceKm(acceptFixes([], fixes)), 10);
      }
    });
  }
}

const REAL_KM = { 'croatia-car': 2.73, 'munich-car-1s': 13.65, 'munich-car-15s': 13.37 };

for (const [name, trueKm] of Object.entries(REAL_KM)) {
  test(`the real drive ${name} is within 3%, as logged and as recorded`, needsShared, () => {
    const gpx = readFileSync(sharedPath('samples/tracks', `${name}.gpx`), 'utf8');
    const logged = [...gpx.matchAll(/<trkpt lat="(.+?)" lon="(.+?)".*?<time>(.+?)</g)].map(
      ([, lat, lng, time]) => ({ lat: Number(lat), lng: Number(lng), t: Date.parse(time) }),
    );
    assertWithin(3, trackDistanceKm(logged), trueKm);
    for (const accuracy of [undefined, 5, 10, 15]) {
      const fixes = logged.map((point) => ({ ...point, accuracy }));
      assertWithin(3, trackDistanceKm(acceptFixes([], fixes)), trueKm);
    }
  });
}
