import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme';
import { ICONS } from '../theme/icons';

export default function Icon({ name, size = 20, tone = 'text' }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={ICONS[name]}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
