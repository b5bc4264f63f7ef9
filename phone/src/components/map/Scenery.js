import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme';
import { sceneryPath } from './drawing/paths';
import { shores } from './drawing/shores';

/** Any closer, and the error in the coast's outline would put a seaside road in the water. */
const CLOSEST_COAST_METRES_PER_PIXEL = 40;

function Scenery({ viewport, expressways }) {
  const colors = useColors();
  const land =
    viewport.metresPerPixel >= CLOSEST_COAST_METRES_PER_PIXEL && sceneryPath(shores(), viewport);
  const roads = sceneryPath(expressways, viewport);
  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      <Rect
        width={viewport.width}
        height={viewport.height}
        fill={land ? colors.mapSea : colors.mapLand}
      />
      {land ? (
        <>
          <Path d={land} fill="none" stroke={colors.toll} strokeOpacity={0.06} strokeWidth={8} />
          <Path
            d={land}
            fill={colors.mapLand}
            fillRule="evenodd"
            stroke={colors.toll}
            strokeOpacity={0.25}
            strokeWidth={0.75}
          />
        </>
      ) : null}
      {roads ? <Path d={roads} fill="none" stroke={colors.mapRoad} strokeWidth={2} /> : null}
    </G>
  );
}

export default memo(Scenery);
