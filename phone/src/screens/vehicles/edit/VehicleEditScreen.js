import { useRecord } from '../../../stores/records';
import VehicleGone from '../VehicleGone';
import VehicleEditor from './VehicleEditor';

export default function VehicleEditScreen({ route }) {
  const id = route.params?.id;
  const vehicle = useRecord('vehicle', id);
  return id && (!vehicle || vehicle.deletedAt) ? (
    <VehicleGone />
  ) : (
    <VehicleEditor vehicle={vehicle} />
  );
}
