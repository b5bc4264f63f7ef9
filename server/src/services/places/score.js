import { RUNS } from './gazetteer.js';

// During a search each word of a gazetteer has a mark of three bit fields, with a bit in each for
// every typed word: whether it begins with that word, equals it, or is one slip from it.
export const MOST_WORDS = 10;
export const EQUALS = MOST_WORDS;
export const SLIPS = 2 * MOST_WORDS;

/** What a match adds to a place's weight. A whole name lifts a barangay over a town half typed. */
const POINTS = {
  wholeName: 32,
  shareOfName: 10,
  sameStart: 4,
  wholeWords: 4,
  outsideName: -4,
  neighbour: -8,
  slip: -45,
};

/** The most that a row can gain through a word with this mark, in its name or its setting. */
export function mostPoints(mark, all, isInName) {
  const wholeName = mark > all || !isInName ? POINTS.wholeName : 0;
  const slip = mark & all ? 0 : POINTS.slip;
  return POINTS.shareOfName + POINTS.sameStart + POINTS.wholeWords + wholeName + slip;
}

function marksOfRun({ starts, items }, marks, run) {
  let found = 0;
  for (let at = starts[run]; at < starts[run + 1]; at += 1) found |= marks[items[at]];
  return found;
}

/**
 * A row matches when it has `all` the typed words, one at most by a slip, and its name has one of
 * the `telling` ones. Both are bit fields.
 */
export function scoreRow(gazetteer, row, all, telling) {
  const { runs, marks, weights } = gazetteer;
  const name = marksOfRun(runs, marks, row * RUNS);
  if (name === 0) return null;
  const own = name | marksOfRun(runs, marks, row * RUNS + 1);
  const any = own | marksOfRun(runs, marks, row * RUNS + 2);
  const slipped = all & ~any;
  if (slipped & (slipped - 1) || slipped & ~(own >> SLIPS)) return null;
  const named = name | (slipped & (name >> SLIPS));
  if (!(telling & named)) return null;

  const begun = all | (slipped << SLIPS);
  const whole = (all << EQUALS) | (slipped << SLIPS);
  const first = runs.starts[row * RUNS];
  const length = runs.starts[row * RUNS + 1] - first;
  let begunWords = 0;
  let isWhole = true;
  for (let at = first; at < first + length; at += 1) {
    if (marks[runs.items[at]] & begun) begunWords += 1;
    if (!(marks[runs.items[at]] & whole)) isWhole = false;
  }
  const score =
    weights[row] +
    (POINTS.shareOfName * begunWords) / length +
    (isWhole ? POINTS.wholeName : 0) +
    (marks[runs.items[first]] & begun & (1 | (1 << SLIPS)) ? POINTS.sameStart : 0) +
    (all & ~(slipped | (any >> EQUALS)) ? 0 : POINTS.wholeWords) +
    (telling & ~named ? POINTS.outsideName : 0) +
    (all & ~(slipped | own) ? POINTS.neighbour : 0) +
    (slipped ? POINTS.slip : 0);
  return { gazetteer, row, score, isWhole, hasSlip: slipped !== 0 };
}
