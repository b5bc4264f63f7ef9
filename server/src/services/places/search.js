import { groupBy, metresBetween, METRES_PER_DEGREE } from '#core';
import { ownEntries } from './entries.js';
import { buildGazetteer, placeAt } from './gazetteer.js';
import { KINDS } from './kinds.js';
import { matchRows, MOST_PLACES } from './match.js';
import { respacingsOf, spellOut, splitWords } from './words.js';

const IDLE_WORDS = new Set(['philippines']);
const LONGEST_RESPACED = 30;
const NEAR_ENOUGH = [
  { weight: KINDS.barangay.weight, metres: 2000 },
  { weight: KINDS.town.weight, metres: 30_000 },
];

let ownPlaces;

function gazetteersOf(map) {
  ownPlaces ??= buildGazetteer(ownEntries());
  return map.places ? [ownPlaces, map.places] : [ownPlaces];
}

const matchesOf = (map, readings, slips) =>
  readings
    .flatMap((words) =>
      gazetteersOf(map).flatMap((gazetteer) =>
        matchRows(gazetteer, words, slips).map((match) => ({ gazetteer, ...match })),
      ),
    )
    .sort((a, b) => b.score - a.score);

function findMatches(map, typed) {
  // "moa" is the Mall of Asia, and also the start of Moalboal.
  const spelled = spellOut(typed);
  const readings = spelled.join() === typed.join() ? [typed] : [spelled, typed];
  const matches = matchesOf(map, readings, 'inWords');
  if (matches.length > 0) return matches;
  const respacings = typed.join().length <= LONGEST_RESPACED ? respacingsOf(typed) : [];
  const respaced = matchesOf(map, respacings, 'none').filter(({ isWhole }) => isWhole);
  return respaced.length > 0 ? respaced : matchesOf(map, readings, 'inBeginnings');
}

/** Someone who typed Cubao in full did not mean Lubao. */
const isBeyondDoubt = ({ gazetteer, row, isWhole, hasSlip }) =>
  isWhole && !hasSlip && gazetteer.weights[row] >= KINDS.district.weight;

/** The places for what has been typed so far, best first. */
export function searchPlaces(map, text) {
  const typed = splitWords(text).filter((word, index) => index === 0 || !IDLE_WORDS.has(word));
  if (typed.length === 0) return [];
  const matches = findMatches(map, typed);
  const places = matches
    .filter(({ hasSlip }) => !hasSlip || !isBeyondDoubt(matches[0]))
    .map(({ gazetteer, row }) => placeAt(gazetteer, row));
  return [...groupBy(places, ({ label, lat }) => label + lat).values()]
    .map(([place]) => place)
    .slice(0, MOST_PLACES);
}

function nearestWithin(map, point, { weight, metres }) {
  let [nearest, least] = [null, metres];
  for (const gazetteer of gazetteersOf(map)) {
    const { weights, lats, lngs } = gazetteer;
    for (let row = 0; weights[row] >= weight; row += 1) {
      if (Math.abs(lats[row] - point.lat) * METRES_PER_DEGREE > least) continue;
      const away = metresBetween(point, { lat: lats[row], lng: lngs[row] });
      if (away < least) [nearest, least] = [placeAt(gazetteer, row), away];
    }
  }
  return nearest;
}

/** A name for a position: a barangay or something better known close by, else a town, else null. */
export const nearestPlace = (map, point) =>
  NEAR_ENOUGH.reduce((found, limits) => found ?? nearestWithin(map, point, limits), null);
