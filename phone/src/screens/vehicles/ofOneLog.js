import { kindsOfType } from '@fueltoll/core';
import { useVehicles } from '../../stores/vehicles';
import VehicleGone from './VehicleGone';

/** Gives a screen the `vehicle` and the `kind` of log that its address names. */
export default function ofOneLog(Screen) {
  return function OneLog(props) {
    const { vehicleId, kind: asked } = props.route.params ?? {};
    const vehicle = useVehicles().find(({ id }) => id === vehicleId);
    if (!vehicle) return <VehicleGone />;
    const kinds = kindsOfType(vehicle.type);
    return <Screen {...props} vehicle={vehicle} kind={kinds.includes(asked) ? asked : kinds[0]} />;
  };
}
