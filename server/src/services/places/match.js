import { RUNS } from './gazetteer.js';
import { firstIndex } from './sorted.js';
import { slipsOf } from './words.js';

export const MOST_PLACES = 10;

/** What a match adds to a place's weight. A whole name lifts a barangay over a town half typed. */
const POINTS = {
  wholeName: 32,
  shareOfName: 10,
  sameStart: 4,
  wholeWords: 4,
  neighbour: -8,
  slip: -45,
};
const MOST_POINTS = POINTS.wholeName + POINTS.shareOfName + POINTS.sameStart + POINTS.wholeWords;
const SHORTEST_WITH_A_SLIP = 4;

// Each word of the index gets a mark of three bit fields, with a bit in each for every typed word:
// whether it begins with that word, equals it, or is one slip from it.
const MOST_WORDS = 10;
const [EQUALS, SLIPS] = [MOST_WORDS, 2 * MOST_WORDS];

const beginningWith = ({ words }, text) => [
  firstIndex(words, text),
  firstIndex(words, `${text}\uffff`),
];

/** The ranges of word ids that a typed word matches, each with its bit. */
function rangesOf(gazetteer, word, index, slips) {
  const ranges = [[...beginningWith(gazetteer, word), 1 << index]];
  const addWord = (text, bit) => {
    const id = gazetteer.wordIds.get(text);
    if (id !== undefined) ranges.push([id, id + 1, bit]);
  };
  addWord(word, 1 << (EQUALS + index));
  if (slips === 'none' || word.length < SHORTEST_WITH_A_SLIP) return ranges;
  for (const slip of slipsOf(word)) {
    if (slips === 'inWords') addWord(slip, 1 << (SLIPS + index));
    else ranges.push([...beginningWith(gazetteer, slip), 1 << (SLIPS + index)]);
  }
  return ranges;
}

function marksOfRun({ starts, items }, marks, run) {
  let found = 0;
  for (let at = starts[run]; at < starts[run + 1]; at += 1) found |= marks[items[at]];
  return found;
}

/** A row matches when it has every typed word, one at most by a slip, and one at least in its name. */
function judge({ runs, weights }, marks, all, row) {
  const name = marksOfRun(runs, marks, row * RUNS);
  if (name === 0) return null;
  const own = name | marksOfRun(runs, marks, row * RUNS + 1);
  const any = own | marksOfRun(runs, marks, row * RUNS + 2);
  const slipped = all & ~any;
  if (slipped & (slipped - 1) || slipped & ~(own >> SLIPS)) return null;

  const [begun, whole] = [all | (slipped << SLIPS), (all << EQUALS) | (slipped << SLIPS)];
  const [from, to] = [runs.starts[row * RUNS], runs.starts[row * RUNS + 1]];
  let [begunWords, wholeWords] = [0, 0];
  for (let at = from; at < to; at += 1) {
    if (marks[runs.items[at]] & begun) begunWords += 1;
    if (marks[runs.items[at]] & whole) wholeWords += 1;
  }
  if (begunWords === 0) return null;
  const isWhole = wholeWords === to - from;
  const score =
    weights[row] +
    (POINTS.shareOfName * begunWords) / (to - from) +
    (isWhole ? POINTS.wholeName : 0) +
    (marks[runs.items[from]] & begun & (1 | (1 << SLIPS)) ? POINTS.sameStart : 0) +
    (all & ~(slipped | (any >> EQUALS)) ? 0 : POINTS.wholeWords) +
    (all & ~(slipped | own) ? POINTS.neighbour : 0) +
    (slipped ? POINTS.slip : 0);
  return { row, score, isWhole, hasSlip: slipped !== 0 };
}

function keepIfBetter(best, match) {
  const at = best.findLastIndex(({ score }) => score >= match.score) + 1;
  if (at === MOST_PLACES || best.some(({ row }) => row === match.row)) return;
  best.splice(at, 0, match);
  best.length = Math.min(best.length, MOST_PLACES);
}

const blankMarks = new WeakMap();

/**
 * The best rows for typed words, as `{ row, score, isWhole, hasSlip }`. `slips` says where a typing
 * slip is looked for: 'none', 'inWords' or, dearest, 'inBeginnings'.
 */
export function matchRows(gazetteer, typed, slips) {
  const { rowsByWord, weights, words } = gazetteer;
  const { starts, items } = rowsByWord;
  const wanted = [...new Set(typed)]
    .slice(0, MOST_WORDS)
    .map((word, index) => rangesOf(gazetteer, word, index, slips));
  const rowCount = (ranges) =>
    ranges.reduce((sum, [from, to]) => sum + starts[to] - starts[from], 0);
  const rarest = wanted.reduce((a, b) => (rowCount(b) < rowCount(a) ? b : a));

  if (!blankMarks.has(gazetteer)) blankMarks.set(gazetteer, new Int32Array(words.length));
  const marks = blankMarks.get(gazetteer);
  const ranges = wanted.flat();
  for (const [from, to, bit] of ranges) for (let id = from; id < to; id += 1) marks[id] |= bit;

  const best = [];
  for (const [from, to] of rarest) {
    for (let id = from; id < to; id += 1) {
      for (let at = starts[id]; at < starts[id + 1]; at += 1) {
        // A word's rows come weightiest first, so the rest cannot catch up either.
        if (weights[items[at]] + MOST_POINTS <= best[MOST_PLACES - 1]?.score) break;
        const match = judge(gazetteer, marks, (1 << wanted.length) - 1, items[at]);
        if (match) keepIfBetter(best, match);
      }
    }
  }
  for (const [from, to] of ranges) marks.fill(0, from, to);
  return best;
}
