import { localDay, shiftDay } from '@fueltoll/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { deviceKey } from '../../src/offline/keys';
import storage from '../../src/offline/storage';
import { refreshRegionPrices } from '../../src/stores/prices';
import { currentRates } from '../../src/stores/rates';
import { setSetting } from '../../src/stores/settings';
import { signInAfresh } from '../support/account';
import { openApp, setOnline } from '../support/app';

const seen = (region, daysAgo, common) => ({
  region,
  city: 'Riverside',
  grade: 'RON 95',
  date: shiftDay(localDay(Date.now()), -daysAgo),
  low: 50,
  high: 70,
  common,
});

const answering =
  (...observations) =>
  () => ({ data: { observations } });

const petrolPrice = async () =>
  (await currentRates({ id: 'car', type: 'petrol', kmPerL: 12 }))[0].unitPrice;

async function signInTo(region, answer) {
  const server = await signInAfresh();
  server.routes['GET /prices'] = answer;
  await setSetting('region', region);
  return server;
}

test('the screen shows the region’s latest price as a reference, and counts missing weeks', async () => {
  await signInTo('CAR', answering(seen('CAR', 0, 61.5), seen('CAR', 21, 58)));
  await openApp('FuelPrices');
  expect(await screen.findByText('₱61.50/L')).toBeVisible();
  expect(screen.getByText(/references, not station quotes/)).toBeVisible();
  expect(screen.getByText(/no figure for 2 of these 4 weeks/)).toBeVisible();
  expect(screen.queryByText('These prices are out of date')).toBeNull();
  expect(await petrolPrice()).toBe(61.5);
  expect((await storage.get(deviceKey('reference/prices CAR'))).data).toHaveLength(2);
});

test('offline, saved prices are shown and used, with notices, until the connection returns', async () => {
  const saved = { data: [seen('Region I', 15, 57)], fetchedAt: Date.now() };
  await storage.write({ [deviceKey('reference/prices Region I')]: saved });
  const server = await signInTo('Region I', answering(seen('Region I', 1, 63)));
  await setOnline(server, false);
  expect(await petrolPrice()).toBe(57);
  await openApp('FuelPrices');
  expect(await screen.findByText('₱57.00/L')).toBeVisible();
  expect(screen.getByText(/Showing the prices saved on/)).toBeVisible();
  expect(screen.getByText('These prices are out of date')).toBeVisible();

  await setOnline(server, true);
  expect(await screen.findByText('₱63.00/L')).toBeVisible();
  expect(screen.queryByText(/Showing the prices/)).toBeNull();
});

test('an answer that is no price list keeps the bundled prices, and can be tried again', async () => {
  const server = await signInTo('NCR', () => ({ data: '<h1>Sign in to this Wi-Fi</h1>' }));
  await refreshRegionPrices('NCR');
  expect(await petrolPrice()).toBeGreaterThan(0);
  await openApp('FuelPrices');
  expect(await screen.findByText('Showing the prices that came with the app.')).toBeVisible();

  server.routes['GET /prices'] = answering();
  await act(async () => fireEvent.press(screen.getByText('Try again')));
  expect(await screen.findByText('No observations here')).toBeVisible();
});

test('where costs use another figure than the newest week’s, the screen says which', async () => {
  await signInTo('NIR', answering(seen('NIR', 0, null), seen('NIR', 7, 66)));
  await openApp('FuelPrices');
  expect(await screen.findByText('₱60.00/L')).toBeVisible();
  expect(screen.getByText(/^Costs in Negros Island use ₱66.00\/L/)).toBeVisible();
  expect(await petrolPrice()).toBe(66);
});
