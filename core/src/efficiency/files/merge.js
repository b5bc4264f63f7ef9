import { dayOf } from '../../basics/days.js';
import { median } from '../../basics/numbers.js';
import { measureEfficiency } from '../measure.js';
import { MOST } from '../schemas.js';
import { clashingEntry } from '../sequence.js';
import { clashMessage, markedAfter } from './gaps.js';

const PESO_PRICES = { fuel: [20, 180], charge: [4, 100] };

/** A file names no currency, and a price in dollars would make every plan cost next to nothing. */
export function pricesLookLikePesos(entries, kind) {
  const prices = entries.filter((entry) => entry.kind === kind).map((entry) => entry.pricePerUnit);
  const usual = median(prices.filter(Boolean));
  return !(usual < PESO_PRICES[kind][0] || usual > PESO_PRICES[kind][1]);
}

const UNPRICED = { pricePerUnit: null, total: null };

const hasStorablePrice = ({ amount, pricePerUnit, total }) =>
  Math.max(pricePerUnit, total / amount) <= MOST.pricePerUnit;

/** The same row always gets the same id, so it is known again after an edit, or on another device. */
function importedId(vehicleId, { kind, date, odometerKm, amount, full }) {
  const figures = [Number(date.replaceAll('-', '')), odometerKm, Math.round(amount * 1000)];
  const row = figures.map((figure) => figure.toString(36)).join('-');
  return `${vehicleId.slice(-40)}-${kind[0]}${Number(full)}-${row}`;
}

/** A fill typed by hand may differ from the file's in its day or its litres, but hardly in both. */
const marksOf = ({ id, odometerKm, date, amount }) => [
  id,
  `${odometerKm} on ${dayOf(date)}`,
  `${odometerKm} with ${amount.toFixed(1)}`,
];

/** A span that runs between the file and the log, and is far too high, crosses a time that neither has. */
function joined(log, fitting) {
  const imported = new Set(fitting);
  const afterGaps = new Set(
    measureEfficiency([...log.ordered, ...fitting], log)
      .spans.filter(
        ({ from, to, doubt }) => doubt === 'high' && imported.has(from) !== imported.has(to),
      )
      .map(({ to }) => to),
  );
  const marked = (entry) => (afterGaps.has(entry) ? { ...entry, missedBefore: true } : entry);
  const replaced = log.ordered.filter((entry) => afterGaps.has(entry));
  const after = measureEfficiency([...log.ordered, ...fitting].map(marked), log);
  return { added: fitting.map(marked), replaced, replacements: replaced.map(marked), after };
}

/**
 * What importing a file's `entries` into a measured `log` would do: the records `added`, the entries
 * `skipped`, each with a message, how many are `known` already, the log's own entries `replaced`
 * by `replacements`, and the measurement `after`.
 */
export function planImport(log, entries, { vehicleId, keepPrices, today }) {
  const marks = new Set(log.ordered.flatMap(marksOf));
  const unknown = entries
    .map((entry) => ({
      ...entry,
      id: importedId(vehicleId, entry),
      vehicleId,
      ...(!(keepPrices && hasStorablePrice(entry)) && UNPRICED),
    }))
    .filter((entry) => entry.kind !== log.kind || !marksOf(entry).some((mark) => marks.has(mark)));

  function objection(entry) {
    if (entry.kind !== log.kind) return `It belongs in the ${entry.kind} log.`;
    if (entry.date > today) return 'That day has not come yet.';
    const other = clashingEntry(log.sound, entry);
    return other && clashMessage(entry, other);
  }

  const judged = unknown.map((entry) => ({ entry, message: objection(entry) }));
  const skipped = judged.filter(({ message }) => message);
  const fitting = markedAfter(
    judged.filter(({ message }) => !message).map(({ entry }) => entry),
    skipped.map(({ entry }) => entry).filter(({ kind }) => kind === log.kind),
  );
  return { ...joined(log, fitting), skipped, known: entries.length - unknown.length };
}
