import { Circle } from 'react-native-svg';
import { useColors } from '../../theme';

/** Each kind as discs from the widest in: radius, colour and opacity. */
const DISCS = {
  start: [
    [8, 'card'],
    [6.5, 'text'],
    [3.5, 'card'],
  ],
  stop: [
    [7.5, 'card'],
    [6, 'text'],
    [4, 'highlight'],
  ],
  end: [
    [9.5, 'card'],
    [8, 'text'],
    [4, 'action'],
  ],
  toll: [
    [5, 'card'],
    [3.5, 'toll'],
  ],
  here: [
    [14, 'action', 0.25],
    [8, 'card'],
    [5.5, 'action'],
  ],
};

export const MARKER_SIZE = 28;

export default function MarkerShape({ kind, x, y }) {
  const colors = useColors();
  return DISCS[kind].map(([radius, tone, opacity]) => (
    <Circle key={radius} cx={x} cy={y} r={radius} fill={colors[tone]} opacity={opacity} />
  ));
}
