import { FlatList, StyleSheet, View } from 'react-native';
import { COLUMN, SPACE } from '../theme';
import PageFrame from './page/PageFrame';
import Stack from './Stack';

const Gap = () => <View style={styles.gap} />;

/** A screen that is one virtualised list. Children stand above it; other props are FlatList's. */
export default function ListPage({ title, actions, footer, children, ...list }) {
  return (
    <PageFrame title={title} actions={actions} footer={footer}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[COLUMN, styles.body]}
        ListHeaderComponent={<Stack style={styles.head}>{children}</Stack>}
        ItemSeparatorComponent={Gap}
        {...list}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACE.lg, paddingBottom: SPACE.xxl },
  head: { marginBottom: SPACE.md },
  gap: { height: SPACE.sm },
});
