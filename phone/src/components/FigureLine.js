import { StyleSheet } from 'react-native';
import Row from './Row';
import Stack from './Stack';
import Words from './Words';

/** A receipt's line: what it is at the left, its figure at the right, children beneath the name. */
export default function FigureLine({ name, detail, figure, strong, children }) {
  return (
    <Row gap="md" style={styles.line}>
      <Stack grow gap="xs">
        <Words kind={strong ? 'strong' : 'body'}>{name}</Words>
        {detail ? (
          <Words kind="small" tone="quiet">
            {detail}
          </Words>
        ) : null}
        {children}
      </Stack>
      <Words kind="strong" style={styles.figure}>
        {figure}
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  figure: { maxWidth: '55%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
