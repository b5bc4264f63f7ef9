import { View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import Icon from '../../components/Icon';
import useAction from '../../hooks/useAction';
import { askToDelete } from '../../stores/receipts';
import { CORNER, SPACE, themedStyles } from '../../theme';

/** A short cut to the receipt's Delete, which is how a keyboard or a screen reader gets there. */
export default function SwipeToDelete({ drive, children }) {
  const styles = useStyles();
  const [remove] = useAction((_side, row) => askToDelete(drive).finally(() => row.close()));
  const bin = () => (
    <View style={styles.bin}>
      <Icon name="trash" tone="error" />
    </View>
  );
  return (
    <Swipeable renderRightActions={bin} onSwipeableOpen={remove}>
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  bin: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    marginLeft: SPACE.sm,
    borderRadius: CORNER.tile,
    backgroundColor: colors.errorFill,
  },
}));
