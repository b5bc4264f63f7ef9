import { TYPICAL_TYPES } from '@fueltoll/core';
import PickerField from '../../../components/form/PickerField';
import VehicleField from '../../../components/vehicles/VehicleField';
import text from '../../../i18n';

const { label, types } = text.plan.typical;
const OPTIONS = TYPICAL_TYPES.map((value) => ({ value, title: types[value] }));

/** Figures typed for one vehicle would be wrong for another, so they go with it. */
export default function VehicleChoice({ vehicle, onChange }) {
  if (vehicle.id) {
    return (
      <VehicleField
        grow
        value={vehicle.id}
        onChange={(vehicleId) => onChange({ vehicleId, typed: {} })}
      />
    );
  }
  return (
    <PickerField
      grow
      label={label}
      options={OPTIONS}
      value={vehicle.type}
      onChange={(typicalType) => onChange({ typicalType, typed: {} })}
    />
  );
}
