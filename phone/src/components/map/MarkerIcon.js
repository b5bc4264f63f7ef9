import { View } from 'react-native';
import Svg from 'react-native-svg';
import MarkerShape, { MARKER_SIZE } from './MarkerShape';

/** A marker by itself, for Google's map and for the rows that name its place. */
export default function MarkerIcon({ kind }) {
  return (
    <View aria-hidden>
      <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
        <MarkerShape kind={kind} x={MARKER_SIZE / 2} y={MARKER_SIZE / 2} />
      </Svg>
    </View>
  );
}
