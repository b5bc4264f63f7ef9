import { StyleSheet, View } from 'react-native';
import Row from '../../../components/Row';
import Words from '../../../components/Words';
import text from '../../../i18n';
import { useColors } from '../../../theme';

export default function Legend({ fastest }) {
  const colors = useColors();
  const { speed, toll, stop } = text.mending.timeline;
  return (
    <Row wrap gap="md">
      {Object.entries({ action: speed(fastest), toll, off: stop }).map(([tone, name]) => (
        <Row key={tone} gap="xs">
          <View style={[styles.swatch, { backgroundColor: colors[tone] }]} />
          <Words kind="small" tone="quiet">
            {name}
          </Words>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ swatch: { width: 12, height: 6, borderRadius: 3 } });
