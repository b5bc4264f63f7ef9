import { vehicleNamer } from '@fueltoll/core';
import { useMemo } from 'react';
import text from '../i18n';
import { useRecords } from '../stores/records';

/** `vehicleOf` names a drive's vehicle, and `nameOf` the drive itself within a sentence. */
export default function useDriveNames() {
  const vehicles = useRecords('vehicle', { withDeleted: true });
  return useMemo(() => {
    const vehicleOf = vehicleNamer(vehicles);
    return { vehicleOf, nameOf: (drive) => text.trips.name(drive, vehicleOf(drive)) };
  }, [vehicles]);
}
