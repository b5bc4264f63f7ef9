import Button from '../../components/Button';
import Page from '../../components/Page';
import text from '../../i18n';
import { useDefaultVehicle, useVehicles } from '../../stores/vehicles';
import FirstVehicle from '../home/FirstVehicle';
import DeletedVehicles from './DeletedVehicles';
import VehicleCard from './VehicleCard';

export default function VehiclesScreen({ navigation }) {
  const usual = useDefaultVehicle();
  const others = useVehicles().filter((vehicle) => vehicle !== usual);
  return (
    <Page title={text.common.tabs.Vehicles}>
      {usual ? (
        <>
          {[usual, ...others].map((vehicle) => (
            <VehicleCard key={vehicle.id} vehicle={vehicle} isDefault={vehicle === usual} />
          ))}
          <Button
            icon="plus"
            title={text.vehicles.add}
            onPress={() => navigation.navigate('VehicleEdit')}
          />
        </>
      ) : (
        <FirstVehicle />
      )}
      <DeletedVehicles />
    </Page>
  );
}
