import { RADIANS_PER_DEGREE } from '#core';

// A shape is an Int32Array of latitude, longitude, latitude… in millionths of a degree. A request
// handles up to 100,000 points, where an array for each would cost more than the search itself.

export const UNITS_PER_DEGREE = 1e6;

/** Reads the engine's polyline, which has six decimals. */
export function decodeShape(text) {
  const bytes = Buffer.from(text, 'latin1');
  const shape = new Int32Array(bytes.length);
  let count = 0;
  for (let at = 0, value = 0, shift = 0; at < bytes.length; at += 1) {
    const digit = bytes[at] - 63;
    value |= (digit & 31) << shift;
    shift += 5;
    if (digit >= 32) continue;
    shape[count] = (count > 1 ? shape[count - 2] : 0) + ((value >>> 1) ^ -(value & 1));
    count += 1;
    value = shift = 0;
  }
  return shape.subarray(0, count);
}

/** Shapes end to end, as a polyline with five decimals. */
export function encodeShapes(shapes) {
  const bytes = Buffer.allocUnsafe(shapes.reduce((sum, { length }) => sum + 6 * length, 0));
  const last = new Int32Array(2);
  let count = 0;
  for (const shape of shapes) {
    for (let at = 0; at < shape.length; at += 1) {
      const step = Math.round(shape[at] / 10) - last[at & 1];
      last[at & 1] += step;
      let value = (step << 1) ^ (step >> 31);
      for (; value >= 32; value >>>= 5) bytes[count++] = (32 | (value & 31)) + 63;
      bytes[count++] = value + 63;
    }
  }
  return bytes.toString('latin1', 0, count);
}

export function shapeOf(points) {
  const shape = new Int32Array(2 * points.length);
  points.forEach(({ lat, lng }, at) => {
    shape[2 * at] = Math.round(lat * UNITS_PER_DEGREE);
    shape[2 * at + 1] = Math.round(lng * UNITS_PER_DEGREE);
  });
  return shape;
}

export function pointsOf(shape) {
  const points = new Array(shape.length / 2);
  for (let at = 0; at < shape.length; at += 2)
    points[at / 2] = { lat: shape[at] / UNITS_PER_DEGREE, lng: shape[at + 1] / UNITS_PER_DEGREE };
  return points;
}

/** The indexes of the segments found at `count` even steps along a shape. */
export function sampleSegments(shape, count) {
  const squeeze = Math.cos((shape[0] / UNITS_PER_DEGREE) * RADIANS_PER_DEGREE);
  const reached = new Float64Array(shape.length / 2 - 1);
  let length = 0;
  for (let at = 0; at < shape.length - 2; at += 2) {
    const north = shape[at + 2] - shape[at];
    const east = (shape[at + 3] - shape[at + 1]) * squeeze;
    reached[at / 2] = length += Math.sqrt(north * north + east * east);
  }
  let segment = 0;
  return Array.from({ length: count }, (_, step) => {
    while (reached[segment] < (length * (step + 0.5)) / count) segment += 1;
    return segment;
  });
}
