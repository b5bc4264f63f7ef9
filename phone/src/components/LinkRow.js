import { StyleSheet, Text } from 'react-native';
import useAction from '../hooks/useAction';
import { SPACE } from '../theme';
import Icon from './Icon';
import Stack from './Stack';
import Touch from './Touch';
import Words from './Words';

/** A row of a ListCard that leads somewhere. Children stand before the chevron. */
export default function LinkRow({
  emoji,
  title,
  detail,
  tone,
  icon = 'forward',
  onPress,
  children,
  ...rest
}) {
  const [run] = useAction(onPress);
  return (
    <Touch onPress={() => run()} style={styles.row} {...rest}>
      {emoji ? (
        <Text aria-hidden style={styles.emoji}>
          {emoji}
        </Text>
      ) : null}
      <Stack grow gap="none">
        <Words kind="strong" tone={tone}>
          {title}
        </Words>
        {detail ? (
          <Words kind="small" tone="quiet">
            {detail}
          </Words>
        ) : null}
      </Stack>
      {children}
      {icon ? <Icon name={icon} tone="quiet" size={16} /> : null}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingVertical: SPACE.md,
  },
  emoji: { fontSize: 20 },
});
