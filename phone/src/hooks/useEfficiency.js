import { reviewEfficiency } from '@fueltoll/core';
import { useMemo } from 'react';
import useMeasuredLog from './useMeasuredLog';
import useRates from './useRates';

/** `reviewEfficiency` of a vehicle, saved or being typed, with its measured `logs` by kind. */
export default function useEfficiency(vehicle) {
  const { id, type, grade, evShare, elecPricePerKwh } = vehicle;
  // Only what prices rest on, so that typing a name doesn't go through the log again.
  const priced = useMemo(
    () => ({ id, type, grade, evShare, elecPricePerKwh, effSource: 'typical' }),
    [id, type, grade, evShare, elecPricePerKwh],
  );
  const logs = { fuel: useMeasuredLog(vehicle, 'fuel'), charge: useMeasuredLog(vehicle, 'charge') };
  return { ...reviewEfficiency(vehicle, useRates(priced), logs), logs };
}
