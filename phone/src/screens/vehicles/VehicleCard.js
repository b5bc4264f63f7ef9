import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LinkRow from '../../components/LinkRow';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import useEfficiency from '../../hooks/useEfficiency';
import text from '../../i18n';
import { saveVehicle } from '../../stores/vehicles';
import FiguresInUse from './FiguresInUse';
import NextStep from './NextStep';
import NewerProfile from './profiles/NewerProfile';

export default function VehicleCard({ vehicle, isDefault }) {
  const { navigate } = useNavigation();
  const { lines, per100Km } = useEfficiency(vehicle);
  const { id, name, type, sharedProfile } = vehicle;
  const opener = (screen, kind) => () => navigate(screen, { vehicleId: id, kind });
  return (
    <Card style={styles.card}>
      <Stack gap="none">
        <LinkRow
          emoji={text.vehicles.types[type].emoji}
          title={name}
          detail={text.vehicles.summary(vehicle)}
          label={text.vehicles.editNamed(name)}
          onPress={() => navigate('VehicleEdit', { id })}
        >
          {isDefault && <Badge title={text.vehicles.isDefault} />}
        </LinkRow>
        <FiguresInUse lines={lines} per100Km={per100Km} />
      </Stack>
      {lines.map((line) => (
        <NextStep
          key={line.kind}
          line={line}
          onSwitch={() => saveVehicle({ id, effSource: 'measured' })}
        />
      ))}
      {lines[0].effSource === 'shared' && (
        <NewerProfile
          adopted={sharedProfile}
          onAdopt={(newer) => saveVehicle({ id, sharedProfile: newer })}
        />
      )}
      {lines.map(({ kind }) => (
        <Row key={kind} wrap>
          <Button
            grow
            title={text.logs[kind].title}
            onPress={opener('Log', kind)}
            style={styles.half}
          />
          <Button
            grow
            icon="plus"
            title={text.logs[kind].add}
            onPress={opener('LogEntry', kind)}
            style={styles.half}
          />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 4 }, half: { flexBasis: '45%' } });
