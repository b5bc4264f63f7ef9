import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { logOf } from '../../../core/test/support/logs';
import { currentRates } from '../../src/stores/rates';
import { saveEntries } from '../../src/stores/logs';
import { getRecord } from '../../src/stores/records';
import { getDefaultVehicle, getVehicleLogs, saveVehicle } from '../../src/stores/vehicles';
import { signInAfresh } from '../support/account';
import { openApp, setOnline } from '../support/app';
import { fill, press, see } from '../support/actions';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const texts = new Map();
  class File {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    create() {}
    write = (text) => texts.set(this.uri, text);
    text = async () => texts.get(this.uri);
  }
  return { File, Paths: { cache: 'file:///cache' } };
});

const VIOS = { id: 'car', name: 'Vios', type: 'petrol', effSource: 'dashboard', kmPerL: 15 };
const PROFILE = {
  id: 'petrol-toyotavios',
  makeModel: 'Toyota Vios',
  type: 'petrol',
  kmPerL: 10,
  low: 9,
  high: 13,
  samples: 3,
};

let server;
beforeEach(async () => {
  server = await signInAfresh();
  await setOnline(server, true);
  await saveVehicle(VIOS);
});

test('acceptance check 4: full fills at 10,000 km and 10,500 km, of 40 L, show 12.5 km/L', async () => {
  await setOnline(server, false);
  await openApp('Log', { vehicleId: 'car', kind: 'fuel' });
  for (const odometer of ['10,000', '10,500']) {
    await press('Add a fill');
    await fill('Odometer (km)', odometer);
    await fill('Litres', '40');
    await press('Save');
  }
  await see('12.5 km/L');
  await see('(10,500 − 10,000) km ÷ 40 L');
  await see('Your dashboard reads 20% better than you measured.');
});

test('a fill is backdated with the phone’s date picker, and refused past its neighbour', async () => {
  const [first, last] = logOf('F 1000/40, F 2000/40');
  await saveEntries([first, { ...last, date: '2025-01-20' }]);
  await openApp('LogEntry', { vehicleId: 'car', kind: 'fuel' });
  await press(/^Date:/);
  await act(async () =>
    screen.UNSAFE_getByType('DateTimePicker').props.onValueChange({}, new Date(2025, 0, 10)),
  );
  await fill('Litres', '40');
  await fill('Odometer (km)', '2100');
  await press('Save');
  await see(/Jan 20, 2025 at 2,000 km is later and reads less/);
  expect(getVehicleLogs('car')).toHaveLength(2);
  await fill('Odometer (km)', '1500');
  await press('Save');
  expect(getVehicleLogs('car')[2]).toMatchObject({ date: '2025-01-10', odometerKm: 1500 });
});

test('switching between the three sources loses none of them', async () => {
  await saveVehicle({ id: 'car', sharedProfile: PROFILE });
  await saveEntries(logOf('F 1000/40, F 1500/40'));
  await openApp('VehicleEdit', { id: 'car' });
  for (const cost of ['₱400.00', '₱480.00', '₱600.00']) await see(cost);
  await press(/^Shared/, 'radio');
  await press('Save');
  expect(getRecord('vehicle', 'car')).toMatchObject({ kmPerL: 15, makeModelRef: PROFILE.id });
  expect(await currentRates(getRecord('vehicle', 'car'))).toMatchObject([
    { kmPerUnit: 10, effSource: 'shared' },
  ]);
});

test('an electric car’s unlikely figure is queried, and it can become the default', async () => {
  await openApp('VehicleEdit');
  await press('Save');
  await see('Name is needed');
  await fill('Name', 'Atto 3');
  await press(/Electric/, 'radio');
  await see(/6.0 km\/kWh · typical figure.*not a tariff/s);
  await fill('Dashboard km/kWh', '16');
  await press('Make this my default', 'switch');
  await press('Save');
  await press('Check again');
  await press('kWh/100 km', 'radio');
  await press('Save');
  expect(getDefaultVehicle()).toMatchObject({ name: 'Atto 3', kmPerKwh: 6.25, grade: null });
});

test('a deleted vehicle is restored with its log', async () => {
  await saveEntries(logOf('F 1000/40, F 1500/40'));
  await openApp('Vehicles');
  await press('Edit Vios');
  await press('Delete vehicle');
  await press('Delete');
  expect(getDefaultVehicle()).toBeUndefined();
  await press('Restore Vios');
  await see('You measured 12.5 km/L');
});

test('a newer shared figure is offered, and not taken until it is asked for', async () => {
  server.routes['GET /profiles'] = () => ({ data: { profile: { ...PROFILE, kmPerL: 11 } } });
  await saveVehicle({ id: 'car', effSource: 'shared', sharedProfile: PROFILE });
  await openApp('Vehicles');
  await see('Toyota Vios is now 11.0 km/L');
  expect(getRecord('vehicle', 'car').sharedProfile.kmPerL).toBe(10);
  await press('Edit Vios');
  await press('Update the shared figure');
  await press('Save');
  await see('11.0 km/L');
  expect(server.calls.find(({ name }) => name.includes('/profiles')).authorization).toBeUndefined();
});

test('finding a profile says when it needs a connection, and carries on once there is one', async () => {
  server.routes['GET /profiles'] = () => ({ data: { profiles: [PROFILE] } });
  await setOnline(server, false);
  await openApp('VehicleEdit', { id: 'car' });
  await press(/Adopt shared profile/);
  await see('Finding a profile needs a connection');
  await setOnline(server, true);
  await see('3 drivers, from 9.0 to 13.0 km/L');
});

test('a log goes out through the share sheet and comes back through the file picker', async () => {
  const entries = logOf('F 1000/40, P 1300/20, F 1750/40');
  await saveEntries(entries);
  await openApp('Log', { vehicleId: 'car', kind: 'fuel' });
  await press('Export CSV');
  const [[uri]] = shareAsync.mock.calls;
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'log.csv', size: 200 }] });
  await act(() => saveEntries([], { deleting: entries }));
  await press('Import from another app');
  await press('Choose a file');
  await press('Import 3 entries');
  await see('(1,750 − 1,000) km ÷ (20 + 40) L');
  await press('Undo');
  await waitFor(() => expect(getVehicleLogs('car')).toEqual([]));
});
