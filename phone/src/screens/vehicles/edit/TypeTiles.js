import { VEHICLE_TYPES } from '@fueltoll/core';
import { StyleSheet } from 'react-native';
import Field from '../../../components/form/Field';
import Row from '../../../components/Row';
import Tile from '../../../components/Tile';
import text from '../../../i18n';
import { SPACE } from '../../../theme';

export default function TypeTiles({ value, onChange }) {
  return (
    <Field label={text.vehicles.type}>
      <Row wrap role="radiogroup" aria-label={text.vehicles.type}>
        {VEHICLE_TYPES.map((type) => (
          <Tile
            key={type}
            half
            {...text.vehicles.types[type]}
            chosen={type === value}
            onPress={() => onChange(type)}
            style={styles.tile}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: 10 },
});
