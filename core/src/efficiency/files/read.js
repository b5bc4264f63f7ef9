import { groupBy } from '../../basics/lists.js';
import { Refusal } from '../../basics/refusal.js';
import { clashingEntry, sequenceLog } from '../sequence.js';
import { chooseReading, readsTwoWays } from './choices.js';
import { clashMessage, markedAfter } from './gaps.js';
import { readRow } from './row.js';
import { findTable } from './table.js';

const NOT_AN_ODOMETER =
  'The odometer goes backwards here and in many other rows. Does the column hold trip distances, or more than one vehicle?';

/** The entries of one kind that make a log, and the problems of those that don't fit it. */
function sift(results) {
  const rowOf = new Map(results.filter(({ entry }) => entry).map(({ entry, row }) => [entry, row]));
  const { sound, repeats, clashes } = sequenceLog([...rowOf.keys()]);
  const problem = (entry, message) => ({ row: rowOf.get(entry), message });
  if (clashes.length > 2 && clashes.length > sound.length / 2) {
    return { entries: [], problems: [problem(clashes[0], NOT_AN_ODOMETER)] };
  }
  return {
    entries: markedAfter(sound, [...clashes, ...results.flatMap(({ lost }) => lost ?? [])]),
    problems: [
      ...repeats.map((entry) => problem(entry, 'It is a duplicate of another row.')),
      ...clashes.map((entry) => problem(entry, clashMessage(entry, clashingEntry(sound, entry)))),
    ],
  };
}

function readRows(rows, reading) {
  if (!reading.dateOrder) {
    const { row, date } = rows.find(readsTwoWays);
    const message = `The date ${date} could have its day or its month first. Choose which, or write dates as 2025-01-31.`;
    return { entries: [], problems: [{ row, message }] };
  }
  const results = rows.map((row) => ({ row: row.row, ...readRow(row, reading) }));
  const logs = [...groupBy(results, ({ entry, lost }) => (entry ?? lost)?.kind).values()].map(sift);
  return {
    entries: logs.flatMap(({ entries }) => entries),
    problems: [
      ...results.filter(({ message }) => message).map(({ row, message }) => ({ row, message })),
      ...logs.flatMap(({ problems }) => problems),
    ].sort((a, b) => a.row - b.row),
  };
}

/**
 * A CSV log from Fuelio, Drivvo, Fuelly, LubeLogger or a spreadsheet: its `entries`, oldest first,
 * in km and litres or kWh, and a `{ row, message }` problem for each row skipped. `given` answers
 * any of the result's `choices` by name, and gives the `kind` of a file that names no unit.
 */
export function readFuelLog(text, given) {
  try {
    const table = findTable(text);
    if (table.rows.length === 0) throw new Refusal('no_rows', 'The file has headings but no rows.');
    const reading = chooseReading(table, { kind: 'fuel', ...given });
    return { ...readRows(table.rows, reading), app: table.app, choices: reading.choices };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return {
      entries: [],
      problems: [{ row: null, message: error.message }],
      app: null,
      choices: [],
    };
  }
}
