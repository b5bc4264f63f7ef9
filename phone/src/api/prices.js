import { TREND_WEEKS } from '@fueltoll/core';
import text from '../i18n';
import client from './client';

export async function fetchObservations(region) {
  const { data } = await client.get('/prices', { params: { region, weeks: TREND_WEEKS } });
  // A Wi-Fi sign-in page answers 200 too, and must not replace the saved prices.
  if (!Array.isArray(data?.observations)) throw new Error(text.sync.serverFault);
  return data.observations;
}
