import { foldText, GRADES, REGIONS, TOP_GRADES } from '#core';
import { TOWNS } from '../places/towns.js';

const squeeze = (text, filler) =>
  foldText(text)
    .replace(filler, '')
    .replace(/[^a-z0-9]/g, '');

const regionKey = (text) => squeeze(text, /\bregion\b/g);
const productKey = (text) => squeeze(text.replace('+', 'plus'), /gasoline/g);

/** The same for `Sta Fe` and `Santa Fe`, and for `Taguig Cty` and `City of Taguig`. */
export const placeKey = (text) =>
  squeeze(text.replace(/\bst([ao])\b/gi, 'sant$1'), /\b(city of|city|cty|province)\b/g);

/** What DOE lists for a place, in DOE's order. No vehicle runs on the last. */
export const PRODUCTS = [
  TOP_GRADES,
  ...['RON 100', 'RON 97', 'RON 95', 'RON 91', 'Diesel', 'Diesel Plus'],
  'Kerosene',
];

export const isMotorFuel = (product) => product === TOP_GRADES || GRADES.includes(product);

const REGION_IDS = new Map(
  REGIONS.flatMap(({ id, name, label }) =>
    [id, name, label, `${id} ${name}`].map((text) => [regionKey(text), id]),
  ),
);
const PRODUCT_NAMES = new Map(PRODUCTS.map((product) => [productKey(product), product]));
const PROVINCE_REGIONS = new Map(TOWNS.map(({ province, region }) => [placeKey(province), region]));

export const regionNamed = (text) => REGION_IDS.get(regionKey(text));

export const productNamed = (text) => PRODUCT_NAMES.get(productKey(text));

export const regionOfProvince = (text) => PROVINCE_REGIONS.get(placeKey(text));

/** DOE spells a city differently from week to week, and a trend needs one name: the first known. */
export function withKnownSpellings(rows, known) {
  const keyOf = ({ region, city }) => `${region} ${placeKey(city ?? '')}`;
  const spellings = new Map([...known, ...rows].reverse().map((row) => [keyOf(row), row.city]));
  return rows.map((row) => ({ ...row, city: spellings.get(keyOf(row)) }));
}
