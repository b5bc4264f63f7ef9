import { ScrollView, StyleSheet } from 'react-native';
import { COLUMN, SPACE } from '../theme';
import PageFrame from './page/PageFrame';
import Stack from './Stack';

/** A scrolling screen, headed by a `title` (with `actions`) or by a `banner`. The `footer` stays in view. */
export default function Page({ banner, scroll, children, ...frame }) {
  return (
    <PageFrame {...frame}>
      <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} {...scroll}>
        {banner}
        <Stack style={[COLUMN, styles.body]}>{children}</Stack>
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({ body: { padding: SPACE.lg, paddingBottom: SPACE.xxl } });
