import { View } from 'react-native';
import { CORNER, SPACE, themedStyles } from '../theme';
import Row from './Row';
import Stack from './Stack';
import Words from './Words';

/** The dark card with the number that matters. Text inside it takes the `onPanel` tones. */
export default function TotalPanel({ label, amount, detail, corner, children, ...rest }) {
  const styles = useStyles();
  return (
    <View style={styles.panel} {...rest}>
      <Stack gap="xs">
        <Row spread wrap>
          <Words kind="label" tone="highlight">
            {label}
          </Words>
          {corner}
        </Row>
        <Words kind="amount" tone="onPanel" maxFontSizeMultiplier={1.4}>
          {amount}
        </Words>
        {detail ? <Words tone="onPanelQuiet">{detail}</Words> : null}
      </Stack>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    gap: SPACE.lg,
    padding: SPACE.xl,
    borderRadius: CORNER.panel,
    backgroundColor: colors.panel,
  },
}));
