import { StyleSheet, Text } from 'react-native';
import { SPACE } from '../theme';
import Card from './Card';
import Words from './Words';

/** What stands where a list would. Children are the next step. */
export default function EmptyState({ emoji, title, message, children }) {
  return (
    <Card style={styles.card}>
      <Text aria-hidden style={[styles.centred, styles.emoji]}>
        {emoji}
      </Text>
      <Words kind="heading" style={styles.centred}>
        {title}
      </Words>
      {message ? (
        <Words tone="quiet" style={styles.centred}>
          {message}
        </Words>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.xl },
  centred: { textAlign: 'center' },
  emoji: { fontSize: 34 },
});
