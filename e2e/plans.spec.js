import { encodePlanLink, philippineDay } from '#core';
import { BAGUIO, QUEZON_CITY } from '../core/test/support/routes.js';
import { newEmail } from '../server/test/support/client.js';
import {
  askForLink,
  expect,
  expectAccessible,
  see,
  shown,
  tap,
  test,
  type,
} from './support/fixtures.js';

const VIOS = { id: 'vios', name: 'Vios', type: 'petrol', kmPerL: 12 };
const TRIP = { origin: QUEZON_CITY, dest: BAGUIO, roundTrip: true, passengers: 4 };

const fillAt = (pricePerUnit, odometerKm) => ({
  id: `fill-${odometerKm}`,
  vehicleId: VIOS.id,
  date: philippineDay(Date.now()),
  amount: 30,
  full: false,
  pricePerUnit,
  odometerKm,
});

const card = (page, badge) =>
  page
    .getByRole('radio')
    .filter({ has: page.getByText(badge, { exact: true }) })
    .first();

async function choosePlace(page, opener, typed, found) {
  await tap(page, opener);
  await type(page, 'Place or coordinates', typed);
  await page.getByRole('dialog').getByRole('button', { name: found }).first().click();
}

async function planToBaguio(page) {
  await tap(page, 'Plan', 'tab');
  await choosePlace(page, 'Where from?', 'QC', /^Quezon City/);
  await choosePlace(page, 'Where to?', 'bagio', /^Baguio/);
}

async function openAsOwner(page, driver) {
  await driver.push('vehicle', VIOS);
  await driver.push('log', fillAt(60, 1000));
  await page.goto('/');
  await see(page, 'All synced');
}

test('a new driver signs in, adds a vehicle and prices Quezon City to Baguio', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await page.goto(await askForLink(page, server, newEmail()));
  await tap(page, 'Add a vehicle');
  await type(page, 'Name', 'Vios');
  await type(page, 'Dashboard km/L', '12');
  await tap(page, 'Save');

  await planToBaguio(page);
  await see(page, 'At least ₱981.00');
  await page.getByRole('combobox', { name: 'Price region' }).selectOption('NCR');
  await expect(card(page, 'Fastest')).toContainText(/Fuel ₱[\d,.]+Tolls ₱981\.00/);
  await expect(card(page, 'Cheapest')).toContainText(/No tolls.*less, .* later than the fastest/);
  await see(page, '12.0 km/L · dashboard figure');
  await see(page, 'Easytrip');
  await see(page, 'Autosweep');
  await expectAccessible(page);
});

test('a pin survives a reload, and after a price change reopens on its route and says what changed', async ({
  page,
  driver,
}) => {
  await openAsOwner(page, driver);
  await planToBaguio(page);
  await card(page, 'No tolls').click();
  await tap(page, 'Pin');
  await expect.poll(() => driver.pull('planCost')).toMatchObject([{ tollTotal: 0 }]);
  const [pinned] = await driver.pull('plan');
  const [first] = await driver.pull('planCost');

  await page.reload();
  await expect(card(page, 'No tolls')).toBeChecked();
  await tap(page, 'Home', 'tab');
  await driver.push('log', fillAt(72, 1400));
  await page.reload();
  await see(page, 'All synced');
  const pin = page.getByRole('button', { name: /Quezon City to Baguio/ });
  await expect(pin).toContainText(first.total.toLocaleString('en', { minimumFractionDigits: 2 }));
  await expectAccessible(page);

  await Promise.all([page.waitForRequest(/\/routes\?/), pin.click()]);
  await see(page, /more than on/);
  await see(page, /^Fuel rose from ₱[\d,.]+ to ₱[\d,.]+$/);
  await expect(card(page, 'No tolls')).toBeChecked();
  await expect
    .poll(async () => (await driver.pull('planCost'))[0].total)
    .toBeCloseTo(first.total * 1.2, 1);
  expect(await driver.pull('plan')).toEqual([pinned]);
});

test('a cost refreshed here does not undo an edit made elsewhere', async ({ page, driver }) => {
  await driver.push('plan', { ...TRIP, id: 'north', pinned: true });
  await openAsOwner(page, driver);
  await page.route('**/sync', (call) => call.abort());
  await driver.push('plan', {
    ...TRIP,
    id: 'north',
    pinned: true,
    name: 'One way now',
    roundTrip: false,
  });
  await tap(page, /Quezon City to Baguio/);
  await see(page, 'Tolls ₱1,962.00');
  await tap(page, 'Back');
  await expect(page.getByRole('button', { name: /Quezon City to Baguio/ })).toContainText('₱');
  await page.unroute('**/sync');

  await page.reload();
  await expect.poll(() => driver.pull('planCost')).toHaveLength(1);
  await expect(page.getByRole('button', { name: /One way now/ })).toContainText('Open to price');
  expect(await driver.pull('plan')).toMatchObject([{ name: 'One way now', roundTrip: false }]);
});

test('a stop and a round trip show each leg, and wait out a lost connection', async ({
  page,
  context,
  driver,
}) => {
  await openAsOwner(page, driver);
  await planToBaguio(page);
  await see(page, 'Estimated total');
  await context.setOffline(true);
  await tap(page, 'Round trip', 'switch');
  await choosePlace(page, 'Add a stop', '15.4861, 120.5893', /Use these coordinates/);
  await see(page, 'Route needs a connection');
  await context.setOffline(false);
  await see(page, 'Out: Quezon City to 15.4861°N 120.5893°E');
  await see(page, 'Out: 15.4861°N 120.5893°E to Baguio');
  await see(page, 'Back: Baguio to Quezon City');
});

test('a shared link opens signed out in a second browser, and is saved after sign-in in a new tab', async ({
  page,
  context,
  driver,
  server,
  otherDevice,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await driver.push('plan', { ...TRIP, id: 'north', name: 'Surprise party', pinned: true });
  await openAsOwner(page, driver);
  await tap(page, /Surprise party/);
  await see(page, 'Estimated total');
  await tap(page, 'Share link');
  await see(page, '14.6575°N 121.0209°E');
  await expectAccessible(page);
  await tap(page, 'Copy link');
  await see(page, 'Copied.');
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const friend = await otherDevice();
  await friend.goto(`${link}).?fbclid=abc`);
  await see(friend, 'Your share');
  await see(friend, 'Tolls ₱1,962.00');
  await see(friend, 'typical figure');
  await expect(shown(friend, /Surprise party|Vios/)).toBeHidden();
  await expectAccessible(friend);
  await friend.getByRole('combobox', { name: 'Vehicle' }).selectOption('ev');
  await see(friend, 'not a tariff');

  const email = newEmail();
  await tap(friend, 'Sign in to save');
  const signInLink = await askForLink(friend, server, email);
  const newTab = await friend.context().newPage();
  await newTab.goto(signInLink);
  await see(newTab, 'Saved “Quezon City to Baguio”.');
  await see(newTab, 'not a tariff');
  const account = await server.signIn(email);
  await expect.poll(() => account.pull('plan')).toMatchObject([TRIP]);
});

test('a damaged link says so, and leads into the app', async ({ page }) => {
  for (const token of [encodePlanLink(TRIP).slice(0, -12), '%E0%A4%A']) {
    await page.goto(`/p/${token}`);
    await see(page, 'damaged or cut short');
  }
  await expectAccessible(page);
  await tap(page, 'Go to the app');
  await see(page, 'Send me a link');
});
