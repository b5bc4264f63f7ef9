import { Refusal } from '../basics/refusal.js';

const UNITS_PER_DEGREE = 1e6;
const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
/** A digit from this up says that more follow. */
const BASE = 32;

const DIGIT_VALUES = [];
[...DIGITS].forEach((digit, value) => (DIGIT_VALUES[digit.charCodeAt(0)] = value));

// Times pass 32 bits, so these use arithmetic where shifts are usual.
const unsigned = (number) => (number < 0 ? -2 * number - 1 : 2 * number);
const signed = (number) => (number % 2 ? -(number + 1) / 2 : number / 2);

function written(number) {
  let text = '';
  let left = number;
  for (; left >= BASE; left = Math.floor(left / BASE)) text += DIGITS[BASE + (left % BASE)];
  return text + DIGITS[left];
}

/**
 * A track as text, to 0.11 m and 1 ms. Each figure is written as its difference from a steady
 * course, which for a car is one or two digits. A time's lowest bit is `resumed`.
 */
export function packTrack(points) {
  const [north, east, clock] = [0, 1, 2].map(() => {
    let last = 0;
    let step = 0;
    return (value) => {
      const surprise = Math.round(value) - last - step;
      step += surprise;
      last += step;
      return unsigned(surprise);
    };
  });
  const pack = ({ lat, lng, t, resumed }) =>
    written(north(lat * UNITS_PER_DEGREE)) +
    written(east(lng * UNITS_PER_DEGREE)) +
    written(2 * clock(t) + (resumed ? 1 : 0));
  return points.map(pack).join('');
}

export function unpackTrack(text) {
  let at = 0;
  function read() {
    let number = 0;
    for (let scale = 1; ; scale *= BASE) {
      const value = DIGIT_VALUES[text.charCodeAt(at++)];
      if (value === undefined) throw new Refusal('bad_track', 'A drive’s track is damaged.');
      if (value < BASE) return number + value * scale;
      number += (value - BASE) * scale;
    }
  }

  const [north, east, clock] = [0, 1, 2].map(() => {
    let last = 0;
    let step = 0;
    return (surprise) => (last += step += signed(surprise));
  });
  const points = [];
  while (at < text.length) {
    const lat = north(read()) / UNITS_PER_DEGREE;
    const lng = east(read()) / UNITS_PER_DEGREE;
    const flagged = read();
    const t = clock(Math.floor(flagged / 2));
    points.push(flagged % 2 ? { lat, lng, t, resumed: true } : { lat, lng, t });
  }
  return points;
}

const convertTracks = ({ points, spareTracks }, convert) => ({
  ...(points != null && { points: convert(points) }),
  ...(spareTracks && {
    spareTracks: Object.fromEntries(
      Object.entries(spareTracks).map(([name, track]) => [name, convert(track)]),
    ),
  }),
});

/** The drive with `packedTracks` in place of its `points` and `spareTracks`. */
export function packDrive(drive) {
  const { points, spareTracks, ...summary } = drive;
  return points || spareTracks
    ? { ...summary, packedTracks: convertTracks(drive, packTrack) }
    : drive;
}

export function unpackDrive(drive) {
  const { packedTracks, ...summary } = drive;
  return packedTracks ? { ...summary, ...convertTracks(packedTracks, unpackTrack) } : drive;
}
