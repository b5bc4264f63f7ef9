import { useMemo } from 'react';
import { newId } from '../services/ids';
import { getRecord, getRecords, saveRecord, saveRecords, useRecords } from './records';
import { getSettings, useSettings } from './settings';

const defaultAmong = (vehicles, { defaultVehicleId }) =>
  vehicles.find(({ id }) => id === defaultVehicleId) ?? vehicles[0];

const ofVehicle = (logs, id) => logs.filter(({ vehicleId }) => vehicleId === id);

export const useVehicles = () => useRecords('vehicle');

export const useDeletedVehicles = () =>
  useRecords('vehicle', { withDeleted: true }).filter(({ deletedAt, name }) => deletedAt && name);

export const useDefaultVehicle = () => defaultAmong(useVehicles(), useSettings());

export const getDefaultVehicle = () => defaultAmong(getRecords('vehicle'), getSettings());

export function useVehicleLogs(id) {
  const logs = useRecords('log');
  return useMemo(() => ofVehicle(logs, id), [logs, id]);
}

export const getVehicleLogs = (id) => ofVehicle(getRecords('log'), id);

/** Changes some fields of a vehicle, or with no `id` adds one. Resolves to the vehicle. */
export async function saveVehicle({ id = newId(), ...fields }, { makeDefault } = {}) {
  const [vehicle] = await saveRecords([
    { type: 'vehicle', record: { ...getRecord('vehicle', id), ...fields, id } },
    ...(makeDefault ? [{ type: 'setting', record: { id: 'defaultVehicleId', value: id } }] : []),
  ]);
  return vehicle;
}

/** The record keeps its fields, so old drives still have its name and it can be restored with its logs. */
export const deleteVehicle = (vehicle) =>
  saveRecord('vehicle', { ...vehicle, deletedAt: new Date().toISOString() });

export const restoreVehicle = ({ id }) => saveVehicle({ id, deletedAt: null });
