import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { driveAt, EDGE_DRIVES, inManila } from '../../../core/test/support/edgeDrives';
import { deleteDrive, saveDrive } from '../../src/stores/drives';
import { signOut } from '../../src/stores/session';
import { getSettings, setSetting } from '../../src/stores/settings';
import { openApp } from '../support/app';
import { scheduledDigest, setClock, signInWithDrives } from './support';

const cancel = Notifications.cancelScheduledNotificationAsync;

const flipDigest = () =>
  act(async () => fireEvent.press(screen.getByRole('switch', { name: /Weekly digest/ })));

const expectDigest = (monday, content) =>
  waitFor(() =>
    expect(scheduledDigest()).toMatchObject({
      identifier: 'weekly-digest',
      trigger: { type: 'date', date: inManila(`${monday}T08:00:00`) },
      content,
    }),
  );

async function expectCancelledBy(change) {
  cancel.mockClear();
  await change();
  await waitFor(() => expect(cancel).toHaveBeenCalledWith('weekly-digest'));
}

beforeEach(() => signInWithDrives());

test('the digest is off until turned on, follows each change of drives, and goes when turned off', async () => {
  await openApp('Settings');
  expect(scheduledDigest()).toBeUndefined();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  await flipDigest();
  await expectDigest('2025-04-07', {
    title: 'Last week: ₱3,000.30',
    body: '4 drives · 40.0 km · fuel ₱2,800.30, tolls ₱200.00',
  });
  await act(() => saveDrive(driveAt('2025-04-05T09:00:00', 99.7, { incomplete: true })));
  await expectDigest('2025-04-07', { title: 'Last week: at least ₱3,100.00' });
  await act(() => deleteDrive(EDGE_DRIVES[1]));
  await expectDigest('2025-04-07', { title: 'Last week: at least ₱2,899.98' });

  await expectCancelledBy(flipDigest);
});

test('a drive early on Monday leaves that morning’s digest, and a later one starts the next', async () => {
  await setSetting('digestOn', true);
  setClock(inManila('2025-04-07T06:00:00'));
  await openApp();
  await expectDigest('2025-04-07', { title: 'Last week: ₱3,000.30' });
  setClock(inManila('2025-04-07T10:00:00'));
  await act(() => saveDrive(driveAt('2025-04-07T09:00:00', 99.68)));
  await expectDigest('2025-04-14', { title: 'Last week: ₱3,300.00' });
});

test('turned on elsewhere, it asks this phone; a tap opens it; signing out takes it back', async () => {
  await openApp('Settings');
  await act(() => setSetting('digestOn', true));
  await expectDigest('2025-04-07', {});
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();

  const [hear] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => hear({ notification: { request: { identifier: 'weekly-digest' } } }));
  expect(await screen.findByText('Last week: ₱100.01')).toBeVisible();

  await expectCancelledBy(() => act(() => signOut({ keepData: false })));
});

test('with notifications refused it stays off, and says why', async () => {
  await openApp('Settings');
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await flipDigest();
  expect(await screen.findByText(/Notifications are off for this app/)).toBeVisible();
  expect(getSettings().digestOn).toBe(false);
  expect(scheduledDigest()).toBeUndefined();
});
