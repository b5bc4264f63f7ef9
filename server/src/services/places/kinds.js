/**
 * `weight` ranks namesakes. `words` are those that people add to a name of this kind, and `tags` the
 * OpenStreetMap tags that mark it.
 */
export const KINDS = {
  city: { weight: 70, words: 'city of proper', tags: { place: /^city$/ } },
  town: { weight: 60, words: 'town municipality of proper', tags: { place: /^town$/ } },
  airport: { weight: 50, words: 'airport', tags: { aeroway: /^(aerodrome|terminal)$/ } },
  district: { weight: 46, words: 'barangay', tags: { place: /^(suburb|borough)$/ } },
  mall: { weight: 44, words: 'mall', tags: { shop: /^mall$/ } },
  barangay: { weight: 40, words: 'barangay', tags: { place: /^(village|quarter)$/ } },
  plaza: { weight: 39, words: 'toll plaza gate tollgate exit', tags: {} },
  terminal: {
    weight: 32,
    words: 'terminal station',
    tags: { amenity: /^(bus_station|ferry_terminal)$/, public_transport: /^station$/ },
  },
  landmark: {
    weight: 34,
    words: '',
    tags: {
      amenity: /^(university|hospital)$/,
      tourism: /^(attraction|theme_park|zoo|museum)$/,
      leisure: /^stadium$/,
    },
  },
  area: { weight: 30, words: 'sitio', tags: { place: /./ } },
  spot: { weight: 20, words: '', tags: {} },
};

const MARKS = Object.entries(KINDS).flatMap(([kind, { tags }]) =>
  Object.entries(tags).map(([key, values]) => ({ kind, key, values })),
);

/** Plazas and provinces come from the project's own tables. */
const isLeftToTheTables = ({ barrier, place }) =>
  barrier === 'toll_booth' || /^(country|region|state|province)$/.test(place);

/** Lines, and the fittings along them. */
const NOT_PLACES = ['highway', 'railway', 'waterway', 'route', 'boundary', 'power', 'aeroway'];

/** The kind of place that a map feature is, if it is one. */
export function kindOf(tags) {
  if (!tags.name || isLeftToTheTables(tags)) return null;
  const mark = MARKS.find(({ key, values }) => key in tags && values.test(tags[key]));
  return mark?.kind ?? (NOT_PLACES.some((key) => key in tags) ? null : 'spot');
}

const OTHER_NAMES = ['name:en', 'alt_name', 'short_name', 'old_name'];

/** The name to show, then any others that it can be found by. */
export const namesOf = (tags) => [
  ...new Set([tags.name, ...OTHER_NAMES.flatMap((key) => tags[key]?.split(';') ?? [])]),
];
