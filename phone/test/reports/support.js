import { scheduleNotificationAsync } from 'expo-notifications';
import { EDGE_DRIVES, EDGE_NOW, VIOS } from '../../../core/test/support/edgeDrives';
import { saveRecord, saveRecords } from '../../src/stores/records';
import { signInAfresh } from '../support/account';

const realNow = Date.now;

/** The clock runs on from `moment`. */
export function setClock(moment) {
  const shift = moment - realNow();
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + shift);
}

export async function signInWithDrives(drives = EDGE_DRIVES) {
  setClock(EDGE_NOW);
  await signInAfresh();
  await saveRecord('vehicle', VIOS);
  await saveRecords(drives.map((record) => ({ type: 'drive', record })));
  jest.clearAllMocks();
}

export const scheduledDigest = () => scheduleNotificationAsync.mock.lastCall?.[0];
