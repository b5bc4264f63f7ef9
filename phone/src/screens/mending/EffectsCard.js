import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Words from '../../components/Words';
import text from '../../i18n';

export default function EffectsCard({ title = text.mending.effects.title, effects }) {
  if (effects.length === 0) return null;
  return (
    <Card title={title}>
      {effects.map((effect, index) => (
        <Row key={index} style={styles.effect}>
          <Words aria-hidden tone="link" style={styles.bullet}>
            •
          </Words>
          <Words>{effect}</Words>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  effect: { alignItems: 'flex-start' },
  bullet: { flexShrink: 0 },
});
