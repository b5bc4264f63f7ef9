import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE, useColors } from '../theme';
import Words from './Words';

/** `tone` is good, caution or error; with none, the badge is grey. */
export default function Badge({ title, tone }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: tone ? colors[`${tone}Fill`] : colors.well }]}>
      <Words kind="tag" tone={tone}>
        {title}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: CORNER.round,
  },
});
