import { formatNumber } from '../../basics/numbers.js';
import { firstWhere } from '../sequence.js';

const reading = ({ odometerKm, date }) => `${formatNumber(odometerKm)} km on ${date.slice(0, 10)}`;

export const clashMessage = (entry, other) =>
  `Its ${reading(entry)} clashes with ${reading(other)}: an odometer can’t go backwards.`;

/**
 * The `sound` entries, with the one after each `lost` fill marked `missedBefore`: without the lost
 * litres its span would flatter the vehicle. Either a lost fill's date or its odometer may be the
 * true one, so both are followed.
 */
export function markedAfter(sound, lost) {
  const marked = new Set();
  for (const key of ['date', 'odometerKm']) {
    for (const value of new Set(lost.map((fill) => fill[key]).filter(Boolean))) {
      const from = Math.max(
        1,
        firstWhere(sound, (entry) => entry[key] >= value),
      );
      const to = firstWhere(sound, (entry) => entry[key] > value);
      for (let at = from; at <= to; at += 1) marked.add(at);
    }
  }
  return sound.map((entry, at) => (marked.has(at) ? { ...entry, missedBefore: true } : entry));
}
