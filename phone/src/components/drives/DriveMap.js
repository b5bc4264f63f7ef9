import { memo } from 'react';
import text from '../../i18n';
import { useTolls } from '../../stores/tolls';
import RouteMap from '../map/RouteMap';

/** A track with its plazas. While it is `live`, its last point is where the car is now. */
function DriveMap({ points, crossings, live, height, as: Map = RouteMap }) {
  const passed = crossings.flatMap(({ entryPlazaId, exitPlazaId }) => [entryPlazaId, exitPlazaId]);
  const plazas = useTolls()
    .plazas.filter(({ id, lat }) => lat != null && passed.includes(id))
    .map(({ id, lat, lng, name }) => ({ id, lat, lng, kind: 'toll', label: name }));
  const ends = points.length
    ? [
        { ...points[0], id: 'start', kind: 'start' },
        { ...points.at(-1), id: 'end', kind: live ? 'here' : 'end' },
      ]
    : [];
  return (
    <Map
      label={text.drive.map}
      height={height}
      lines={[{ id: 'track', points }]}
      markers={[...plazas, ...ends]}
    />
  );
}

export default memo(DriveMap);
