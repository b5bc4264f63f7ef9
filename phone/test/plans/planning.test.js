import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BAGUIO, EXPRESSWAY, routeOf, TARLAC } from '../../../core/test/support/routes';
import { currentPlace } from '../../src/services/location';
import { startDrive } from '../../src/stores/recording';
import { getRecords, saveRecord } from '../../src/stores/records';
import { setSetting } from '../../src/stores/settings';
import { signInAfresh } from '../support/account';
import { openApp, setOnline } from '../support/app';
import { refusal } from '../support/fakeServer';
import { fill, press, see } from '../support/actions';
import { choosePlace, planToBaguio, routeCalls, servePlanning, VIOS } from '../support/plans';

jest.mock('../../src/services/location');
jest.mock('../../src/stores/recording', () => ({
  ...jest.requireActual('../../src/stores/recording'),
  startDrive: jest.fn(),
}));

async function openWith(vehicle, routes) {
  const server = await signInAfresh();
  servePlanning(server, routes);
  await saveRecord('vehicle', vehicle);
  await setSetting('region', 'NCR');
  await openApp();
  return server;
}

test('acceptance check 3: 120 km at 12 km/L and ₱60 a litre costs ₱600 in fuel', async () => {
  await openWith(VIOS, [routeOf({ distanceKm: 120 })]);
  await planToBaguio();
  await see('Fuel ₱600.00');
  await see('No tolls');
  await see(/₱60\.00\/L · DOE common price/);
});

test('acceptance check 5: an EV with no price is costed at the typical rate, labelled not a tariff', async () => {
  await openWith({ id: 'leaf', name: 'Leaf', type: 'ev', kmPerKwh: 5 }, [
    routeOf({ distanceKm: 120 }),
  ]);
  await planToBaguio();
  await see('Electricity ₱360.00');
  await see(/₱15\.00\/kWh · typical home rate, not a tariff/);
});

test('passengers, typed figures and another vehicle cost the routes again with no request', async () => {
  const server = await openWith(VIOS);
  await planToBaguio();
  await see('₱921 more, 2 h 10 min sooner than the cheapest');

  await press('More passengers');
  await see(/₱1,090\.50 each for 2/);
  await press(/^Figures/);
  await fill('Efficiency, km/L', '0');
  await press('Use these figures');
  await see('Efficiency must be at least 0.5');
  await fill('Efficiency, km/L', '10');
  await fill('Price, ₱/L', '₱70,50');
  await press('Use these figures');
  await see('Fuel ₱1,692.00');
  await press(/^Figures/);
  await fill('Efficiency, km/L', '');
  await press('Use these figures');
  await see('Fuel ₱1,410.00');
  await press('Pin');
  await see('Pinned to Home.');
  expect(getRecords('plan')[0].typed).toEqual({ fuel: { unitPrice: 70.5 } });

  await act(() => saveRecord('vehicle', { ...VIOS, id: 'wigo', name: 'Wigo', kmPerL: 20 }));
  fireEvent(screen.UNSAFE_getAllByProps({ value: 'vios' })[0], 'change', 'wigo');
  await see('Fuel ₱720.00');
  expect(routeCalls(server)).toHaveLength(1);
});

test('offline, the inputs are kept and the route comes by itself on reconnecting', async () => {
  const server = await openWith(VIOS);
  await planToBaguio();
  await see('Estimated total');
  await setOnline(server, false);
  await press('Swap the ends');
  await see('Route needs a connection');
  expect(screen.queryByText('Estimated total')).toBeNull();
  await setOnline(server, true);
  await see('Estimated total');
  expect(routeCalls(server).at(-1).query).toEqual({
    origin: '16.4123,120.596',
    dest: '14.6575,121.0209',
  });
});

test('a trip that the server refuses shows its reason', async () => {
  const server = await openWith(VIOS);
  server.routes['GET /routes'] = () =>
    refusal(422, 'off_the_map', 'The destination is not near a road.');
  await planToBaguio();
  await see('The destination is not near a road.');
});

test('a late answer to a search does not replace a newer one', async () => {
  const server = await openWith(VIOS);
  let answerLate;
  server.routes['GET /places'] = ({ query }) =>
    query.q === 'Ta'
      ? new Promise((resolve) => (answerLate = resolve))
      : { data: { places: [BAGUIO] } };
  await press('Plan', 'tab');
  await press('Where to?');
  await fill('Place or coordinates', 'Ta');
  await waitFor(() => expect(answerLate).toBeDefined());
  await fill('Place or coordinates', 'Bag');
  await see('Baguio');
  await act(async () => answerLate({ data: { places: [TARLAC] } }));
  expect(screen.queryByText('Tarlac City')).toBeNull();
});

test('the current location is named after what is near, and becomes a recent place', async () => {
  await openWith(VIOS);
  await press('Plan', 'tab');
  await press('Where from?');
  currentPlace.mockRejectedValueOnce(new Error('Location is off.'));
  await press('Use my current location');
  await see('Location is off.');
  currentPlace.mockResolvedValueOnce({ lat: 14.65751234, lng: 121.02091234 });
  await press('Use my current location');
  await see('Near Quezon City');
  await press('Where to?');
  expect(
    await screen.findByRole('button', { name: 'Near Quezon City, Metro Manila' }),
  ).toBeOnTheScreen();
});

test('planning the next trip does not overwrite the one just pinned', async () => {
  await openWith(VIOS);
  await planToBaguio();
  await see('Estimated total');
  await press('Pin');
  await see('Pinned to Home.');
  await choosePlace('To: Baguio', TARLAC);
  await press('Save');
  await fill('Name', 'Halfway');
  await press('Save');
  await see('Saved “Halfway”.');
  expect(getRecords('plan')).toMatchObject([
    { dest: BAGUIO, pinned: true, vehicleId: 'vios', lastTotal: 2181 },
    { dest: TARLAC, name: 'Halfway' },
  ]);
});

test('a drive started from a plan takes its vehicle, passengers and tolls', async () => {
  await openWith(VIOS);
  await planToBaguio();
  await press('More passengers');
  await press('Start this drive');
  await act(async () => {});
  expect(startDrive.mock.calls).toMatchObject([
    [{ vehicle: VIOS, passengers: 2, plannedCrossings: EXPRESSWAY.crossings }],
  ]);
});
