import { ratesFor } from '@fueltoll/core';
import { loadObservations } from './prices';
import { getSettings } from './settings';
import { getVehicleLogs } from './vehicles';

/** A vehicle's rates from what is on the device now. It waits on no connection. */
export async function currentRates(vehicle, typed) {
  const settings = getSettings();
  const observations = await loadObservations(settings.region);
  return ratesFor({ vehicle, logs: getVehicleLogs(vehicle.id), settings, observations, typed });
}
