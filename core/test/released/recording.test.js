import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createRecorder, trackDistanceKm } from '../../src/index.js';
import { memoryStorage } from '../support/device.js';

test('a recording that release 1.1.0 left unfinished keeps its distance, and goes on by its speed', async () => {
  const texts = JSON.parse(readFileSync(new URL('recording-1.1.0.json', import.meta.url)));
  const storage = memoryStorage(new Map(Object.entries(texts)));
  const t = Date.parse('2026-12-01T01:01:15Z');
  const recorder = createRecorder({ storage, key: 'recording', now: () => t });
  const metres = () => Math.round(1000 * trackDistanceKm(recorder.get().points));
  await recorder.load();
  assert.deepEqual([recorder.get().points.length, metres()], [57, 1621]);

  // Two seconds and 54 m on from the last point, at 22 m/s.
  recorder.take([{ lat: 14.507975, lng: 121.007314, t, accuracy: 5, speed: 22 }]);
  assert.equal(metres(), 1621 + 44);
});
