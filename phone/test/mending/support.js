import { act, fireEvent, screen } from '@testing-library/react-native';
import { CAR } from '../../../core/test/support/journeys';
import { saveRecords } from '../../src/stores/records';
import { syncNow } from '../../src/stores/sync';
import { signInAfresh } from '../support/account';

/** A new account with one car and these drives. Returns its fake server. */
export async function storeDrives(...drives) {
  const server = await signInAfresh();
  await saveRecords([
    { type: 'vehicle', record: CAR },
    ...drives.map((record) => ({ type: 'drive', record })),
  ]);
  await syncNow();
  return server;
}

export async function press(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => void fireEvent.press(control));
}
