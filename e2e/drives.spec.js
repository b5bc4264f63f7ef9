import { readFile } from 'node:fs/promises';
import { createDrive } from '#core';
import { CAR, northFor, pastPlazas, TOLLS } from '../core/test/drives/support.js';
import { expect, expectAccessible, see, shown, tap, test, type } from './support/fixtures.js';

const stamped = (record) => ({ ...record, updatedAt: new Date().toISOString() });
const ON_STAR = pastPlazas('STAR', 'Malvar', 'Lipa');

const fill = (id, odometerKm, pricePerUnit) =>
  stamped({
    id,
    vehicleId: CAR.id,
    date: new Date().toISOString().slice(0, 10),
    kind: 'fuel',
    amount: 30,
    full: false,
    odometerKm,
    pricePerUnit,
  });

const moveTo = (context, { lat, lng }) =>
  context.setGeolocation({ latitude: lat, longitude: lng, accuracy: 5 });

/** The page's clock runs on with the car, or the drive would be impossibly fast. */
async function replay(page, points) {
  for (const point of points) {
    await page.clock.fastForward(10_000);
    await moveTo(page.context(), point);
    await page.evaluate(
      () =>
        new Promise((done) =>
          navigator.geolocation.getCurrentPosition(done, done, { maximumAge: Infinity }),
        ),
    );
  }
}

async function startDrive(page, driver) {
  await driver.push('vehicle', stamped(CAR));
  await page.context().grantPermissions(['geolocation']);
  await moveTo(page.context(), ON_STAR[0]);
  await page.clock.install();
  await page.goto('/');
  await tap(page, 'Start Drive');
  await see(page, 'only while this page is open');
}

async function openReceipt(page, driver, points, unitPrice = 60) {
  await driver.push('vehicle', stamped(CAR));
  await driver.push(
    'drive',
    createDrive({ id: 'a', vehicle: CAR, points, unitPrice, tolls: TOLLS }),
  );
  await page.goto('/receipt/a');
  await see(page, 'Not confirmed');
}

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, name)]);
  return readFile(await file.path());
}

const choose = (page, name, label) =>
  page.getByRole('combobox', { name, exact: true }).selectOption({ label });

test('acceptance checks 6 and 7: a drive made offline has its official toll, and syncs later', async ({
  page,
  context,
  driver,
}) => {
  await startDrive(page, driver);
  await context.setOffline(true);
  // A fix counts on the live screen once the next has come, so the car rolls on past the booth.
  await replay(page, [...ON_STAR, { ...ON_STAR.at(-1), lat: ON_STAR.at(-1).lat - 0.001 }]);
  await see(page, /Malvar.*Lipa/);
  await expectAccessible(page);
  await tap(page, 'End');

  await see(page, 'On this device');
  await see(page, /Malvar.*Lipa/);
  await see(page, /^Official/);
  await expectAccessible(page);
  expect(await driver.pull('drive')).toEqual([]);

  await context.setOffline(false);
  await see(page, /^Synced$/);
  expect(await driver.pull('drive')).toMatchObject([{ crossings: [{ basis: 'official' }] }]);
});

test('a drive outlasts a reload, leaves out its pause, and asks when the car stands still', async ({
  page,
  driver,
}) => {
  const north = (from, count) =>
    Array.from({ length: count + 1 }, (_, step) => ({
      ...ON_STAR[0],
      lat: ON_STAR[0].lat + from + step / 1000,
    }));
  await startDrive(page, driver);
  await replay(page, north(0, 5));
  await page.reload();
  await see(page, /^Recording$/);
  await replay(page, north(0.005, 5));
  await tap(page, 'Pause');
  await see(page, /^Paused$/);
  await replay(page, north(0.012, 0));
  await tap(page, 'Resume');
  await see(page, /^Recording$/);
  // The car waits half a minute, which here is the moment that the browser takes to watch again.
  await replay(page, new Array(3).fill(north(0.012, 0)[0]));
  await replay(page, north(0.012, 10));
  await page.clock.fastForward('11:00');
  await see(page, 'Still driving?');
  await tap(page, 'End drive');
  await see(page, /^2\.2 km ·/);
  expect(String(await download(page, 'Export GPX')).match(/<trkseg>/g)).toHaveLength(2);
});

test('the end link in a second tab ends the drive in both, and Back fires no link again', async ({
  page,
  context,
  driver,
}) => {
  await startDrive(page, driver);
  await replay(page, ON_STAR.slice(0, 4));
  const other = await context.newPage();
  await other.goto('/start-drive');
  await expect(other).toHaveURL('/drive');
  await other.goto('/end-drive');
  await see(other, /^0\.7 km ·/);
  await see(page, 'No drive is being recorded');
  await other.goBack();
  await see(other, 'No drive is being recorded');
});

test('a browser that refuses location is told how to allow it', async ({
  page,
  context,
  driver,
}) => {
  await driver.push('vehicle', stamped(CAR));
  await context.grantPermissions([]);
  await page.goto('/');
  await tap(page, 'Start Drive');
  await see(page, 'Allow location to record a drive');
  await see(page, 'open the site’s settings');
  await expectAccessible(page);
});

test('acceptance check 8: a pair with no fare row is estimated, and can be corrected', async ({
  page,
  driver,
}) => {
  await openReceipt(page, driver, pastPlazas('NLEX-SCTEX', 'Tabang', 'Pulilan'));
  await see(page, /^Estimated/);
  await see(page, /toll statement/);

  await tap(page, 'Edit tolls');
  await tap(page, 'Remove');
  await expectAccessible(page);
  await tap(page, 'Put back');
  await tap(page, 'Change');
  await type(page, 'Fare you paid', '₱100');
  await expectAccessible(page);
  await tap(page, 'Save');
  await tap(page, 'Add a toll');
  await choose(page, 'Expressway', 'TPLEX');
  await choose(page, 'Entry', 'La Paz');
  await choose(page, 'Exit', 'Rosario');
  await tap(page, 'Save');
  await expect.poll(() => driver.pull('drive')).toMatchObject([{ tollTotal: 411 }]);
});

test('acceptance check 9: 1,001 split among 3 meets the total, also after the fuel is corrected', async ({
  page,
  driver,
}) => {
  await openReceipt(page, driver, northFor(120), 100.1);
  await tap(page, 'Split the cost');
  await tap(page, 'More people');
  await type(page, 'Name 2', 'Ana');
  await expectAccessible(page);
  await tap(page, 'Save');
  await see(page, 'Edit split');
  await see(page, '₱333.68');
  await expect(page.getByText('₱333.66')).toHaveCount(2);

  await tap(page, 'Edit split');
  await tap(page, 'Custom', 'radio');
  await type(page, 'Share 2', '700');
  await tap(page, 'Save');
  await see(page, '₱32.66 over the total');
  await type(page, 'Share 3', '0');
  await tap(page, 'Save');

  await tap(page, 'Edit fuel');
  await type(page, 'Litres used', '20');
  await expectAccessible(page);
  await tap(page, 'Save');
  await see(page, '₱602.00');
  await see(page, '₱1,400.00');

  await tap(page, 'Share card');
  await expectAccessible(page);
  expect(String((await download(page, 'Share image')).subarray(1, 4))).toBe('PNG');
});

test('acceptance check 10: a confirmed receipt is repriced, and Undo restores it', async ({
  page,
  driver,
}) => {
  await driver.push('log', fill('today', 1000, 75));
  await openReceipt(page, driver, northFor(120));
  await tap(page, 'Confirm');
  await tap(page, 'Reprice');
  await see(page, '₱750.00');
  await expectAccessible(page);
  await tap(page, 'Use today’s prices');
  await see(page, /^Repriced on/);
  await see(page, 'Originally ₱600.00');
  await see(page, '₱750.00');

  await tap(page, 'Undo reprice');
  await expect(shown(page, /Repriced on|₱750/)).toBeHidden();
  await see(page, /^₱600\.00$/);
  await see(page, /^Confirmed$/);
});

test('a note and a work tag are kept, through a deletion that is undone', async ({
  page,
  driver,
}) => {
  await openReceipt(page, driver, northFor(12));
  await tap(page, 'Add a note');
  await type(page, 'What this drive was for', 'Client in <b>Lipa</b>');
  await tap(page, 'Save');
  await tap(page, 'Work trip', 'switch');
  await see(page, /^Work$/);
  await tap(page, 'Delete');
  await see(page, 'Delete this drive?');
  await tap(page, 'Delete');
  await tap(page, 'Undo');
  await expect
    .poll(() => driver.pull('drive'))
    .toMatchObject([{ note: 'Client in <b>Lipa</b>', work: true }]);
});
