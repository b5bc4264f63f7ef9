import { View } from 'react-native';
import { SPACE } from '../theme';

/** Children one under another. `grow` takes the free width of a Row. */
export default function Stack({ gap = 'md', grow, style, ...rest }) {
  return <View style={[{ gap: SPACE[gap] }, grow && { flex: 1 }, style]} {...rest} />;
}
