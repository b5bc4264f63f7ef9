import { drivenMs, MINUTE_MS } from '@fueltoll/core';
import FuelTollBar from '../../components/FuelTollBar';
import TotalPanel from '../../components/TotalPanel';
import text from '../../i18n';
import { duration, km, pesos } from '../../i18n/format';
import { useRecord } from '../../stores/records';

export default function DriveTotal({ drive, children }) {
  const vehicleName = useRecord('vehicle', drive.vehicleId)?.name ?? drive.vehicleName;
  const took = drive.points?.length > 0 && duration(drivenMs(drive.points) / MINUTE_MS);
  return (
    <TotalPanel
      label={text.receipt.when(drive)}
      amount={drive.incomplete ? text.receipt.atLeast(drive.total) : pesos(drive.total)}
      detail={text.drive.joined(km(drive.distanceKm), took, vehicleName)}
    >
      <FuelTollBar
        fuelCost={drive.fuelCost}
        tollTotal={drive.tollTotal}
        fuelName={text.receipt.fuel.title(drive.energy)}
        tone="onPanelQuiet"
      />
      {children}
    </TotalPanel>
  );
}
