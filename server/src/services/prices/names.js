import { foldText, GRADES, REGIONS, TOP_GRADES } from '#core';
import { bundledObservations } from './bundled.js';

const squeeze = (text, filler) =>
  foldText(text)
    .replace(filler, '')
    .replace(/[^a-z0-9]/g, '');

const regionKey = (text) => squeeze(text, /\bregion\b/g);
const gradeKey = (text) => squeeze(text, /gasoline/g);

/** The same for `Sta Fe` and `Santa Fe`, and for `Taguig Cty` and `City of Taguig`. */
export const cityKey = (text) =>
  squeeze(text.replace(/\bst([ao])\b/gi, 'sant$1'), /\b(city of|city|cty)\b/g);

const REGION_IDS = new Map(
  REGIONS.flatMap(({ id, name, label }) =>
    [id, name, label, `${id} ${name}`].map((text) => [regionKey(text), id]),
  ),
);
const GRADE_NAMES = new Map([...GRADES, TOP_GRADES].map((grade) => [gradeKey(grade), grade]));
const CITY_NAMES = new Map(
  bundledObservations
    .filter(({ city }) => city)
    .map(({ region, city }) => [`${region} ${cityKey(city)}`, city]),
);

export const regionNamed = (text) => REGION_IDS.get(regionKey(text));

export const gradeNamed = (text) => GRADE_NAMES.get(gradeKey(text));

/** DOE spells a city differently from week to week, and a trend needs one name for it. */
export const cityNamed = (text, region) => CITY_NAMES.get(`${region} ${cityKey(text)}`) ?? text;
