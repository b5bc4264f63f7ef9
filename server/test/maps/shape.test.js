import assert from 'node:assert/strict';
import { test } from 'node:test';
import polyline from '@mapbox/polyline';
import fc from 'fast-check';
import { decodeShape, encodeShapes } from '../../src/services/routing/shape.js';

const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((n) => n / 1e5);
const line = fc.array(fc.tuple(degrees(90), degrees(180)), { minLength: 2 });

test('shapes are read and joined as the reference polyline library would', () => {
  const property = fc.property(fc.array(line, { minLength: 1, maxLength: 3 }), (lines) => {
    const shapes = lines.map((points) => decodeShape(polyline.encode(points, 6)));
    assert.equal(encodeShapes(shapes), polyline.encode(lines.flat(), 5));
  });
  fc.assert(property, { seed: 1 });
});
