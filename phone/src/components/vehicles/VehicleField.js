import text from '../../i18n';
import { useVehicles } from '../../stores/vehicles';
import PickerField from '../form/PickerField';

/** Chooses one of the driver's vehicles. `value` is its id. */
export default function VehicleField(field) {
  const options = useVehicles().map(({ id, name }) => ({ value: id, title: name }));
  return <PickerField label={text.vehicles.field} options={options} {...field} />;
}
