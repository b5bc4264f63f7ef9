/** Writes data/coast.json, the shores that the drawn map shows. */
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import polyline from '@mapbox/polyline';
import { feature } from 'topojson-client';

const world = createRequire(import.meta.url)('world-atlas/countries-10m.json');
const philippines = feature(world, world.objects.countries).features.find(
  ({ properties }) => properties.name === 'Philippines',
);

const coast = {
  source: 'Natural Earth 4.1.0 at 1:10 million (public domain), from world-atlas 2.0.2',
  shores: philippines.geometry.coordinates
    .flat()
    .map((ring) => polyline.encode(ring.map(([lng, lat]) => [lat, lng]))),
};

writeFileSync(
  new URL('../data/coast.json', import.meta.url),
  `${JSON.stringify(coast, null, 2)}\n`,
);
