import { useMemo } from 'react';
import { getRecords, useRecords } from './records';
import { getSettings, useSettings } from './settings';

const defaultAmong = (vehicles, { defaultVehicleId }) =>
  vehicles.find(({ id }) => id === defaultVehicleId) ?? vehicles[0];

const ofVehicle = (logs, id) => logs.filter(({ vehicleId }) => vehicleId === id);

export const useVehicles = () => useRecords('vehicle');

export const useDefaultVehicle = () => defaultAmong(useVehicles(), useSettings());

export const getDefaultVehicle = () => defaultAmong(getRecords('vehicle'), getSettings());

export function useVehicleLogs(id) {
  const logs = useRecords('log');
  return useMemo(() => ofVehicle(logs, id), [logs, id]);
}

export const getVehicleLogs = (id) => ofVehicle(getRecords('log'), id);
