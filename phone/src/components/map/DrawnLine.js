import { useMemo } from 'react';
import { G, Path } from 'react-native-svg';
import { useColors } from '../../theme';
import { trackPath } from './drawing/paths';
import { lookOf } from './lineLooks';

const CASING = 2.5;

export default function DrawnLine({ line, viewport }) {
  const colors = useColors();
  const path = useMemo(() => trackPath(line.points, viewport), [line.points, viewport]);
  const { tone, width, dashes } = lookOf(line);
  if (!path) return null;
  return (
    <G fill="none" strokeLinejoin="round" strokeLinecap="round">
      {!dashes && <Path d={path} stroke={colors.card} strokeWidth={width + CASING} />}
      <Path d={path} stroke={colors[tone]} strokeWidth={width} strokeDasharray={dashes} />
    </G>
  );
}
