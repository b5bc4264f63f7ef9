import { energyShares } from '@fueltoll/core';
import { useNavigation } from '@react-navigation/native';
import Row from '../../components/Row';
import Tile from '../../components/Tile';
import text from '../../i18n';

export default function Shortcuts({ vehicle }) {
  const { navigate } = useNavigation();
  const words = text.home.shortcuts;
  const kind = vehicle && energyShares(vehicle)[0].kind;
  return (
    <Row wrap gap="md">
      <Tile half emoji="🧭" {...words.plan} onPress={() => navigate('Plan')} />
      {vehicle && (
        <>
          <Tile half emoji="📌" {...words.saved} onPress={() => navigate('SavedPlans')} />
          <Tile
            half
            emoji={kind === 'fuel' ? '⛽' : '🔌'}
            {...words[kind]}
            onPress={() => navigate('LogEntry', { vehicleId: vehicle.id, kind })}
          />
        </>
      )}
      <Tile half emoji="📈" {...words.prices} onPress={() => navigate('FuelPrices')} />
    </Row>
  );
}
