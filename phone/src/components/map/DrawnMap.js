import { useMemo, useState } from 'react';
import Svg from 'react-native-svg';
import { useBasemap } from '../../stores/basemap';
import { boundsToShow } from './drawing/bounds';
import { project, viewportFor } from './drawing/viewport';
import DrawnLine from './DrawnLine';
import { lowestFirst } from './lineLooks';
import MapFrame from './MapFrame';
import MapNames from './MapNames';
import MarkerShape from './MarkerShape';
import ScaleBar from './ScaleBar';
import Scenery from './Scenery';

const USUAL_WIDTH = 358;

const tollsFirst = (markers) =>
  [...markers].sort((a, b) => (b.kind === 'toll') - (a.kind === 'toll'));

/** RouteMap's picture in SVG. It needs no connection, and can be captured for a share card. */
export default function DrawnMap({ label, height = 240, lines = [], markers = [] }) {
  const [width, setWidth] = useState(USUAL_WIDTH);
  const { expressways, towns } = useBasemap();
  const { south, west, north, east } = boundsToShow(lines, markers);
  const viewport = useMemo(
    () => viewportFor({ south, west, north, east }, width, height),
    [south, west, north, east, width, height],
  );
  // A screen hidden behind another measures as zero.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);

  return (
    <MapFrame label={label} height={height} onLayout={measure}>
      <Svg width={width} height={height}>
        <Scenery viewport={viewport} expressways={expressways} />
        {lowestFirst(lines).map((line) => (
          <DrawnLine key={line.id} line={line} viewport={viewport} />
        ))}
        <MapNames markers={markers} lines={lines} towns={towns} viewport={viewport} />
        {tollsFirst(markers).map((marker) => (
          <MarkerShape key={marker.id} kind={marker.kind} {...project(viewport, marker)} />
        ))}
        <ScaleBar viewport={viewport} />
      </Svg>
    </MapFrame>
  );
}
