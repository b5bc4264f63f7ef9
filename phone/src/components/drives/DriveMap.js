import text from '../../i18n';
import { useTolls } from '../../stores/tolls';
import RouteMap from '../map/RouteMap';
import { tollMarkers } from '../tolls/tollMarkers';

/** A track with its plazas. While it is `live`, its last point is where the car is now. */
export default function DriveMap({ points, crossings, live, height, as: Map = RouteMap }) {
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
      markers={[...tollMarkers(crossings, useTolls()), ...ends]}
    />
  );
}
