import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { runPrices } from '../server/test/support/pricesCommand.js';
import { expect, expectAccessible, see, tap, test } from './support/fixtures.js';

const choose = (page, name, value) =>
  page.getByRole('combobox', { name, exact: true }).selectOption(value);

test('prices are browsed by region, grade and city, and the region becomes the account’s', async ({
  page,
  driver,
}) => {
  await page.goto('/');
  await tap(page, /Fuel prices/);
  await see(page, 'references, not station quotes');
  await choose(page, 'Region', 'Region VII');
  await choose(page, 'City', 'Cebu City');
  await see(page, 'RON 95 · Cebu City');
  await see(page, /There is no figure for \d+ of these 26 weeks/);
  await expect(
    page.getByRole('img', { name: 'Weekly trend' }).locator('circle').first(),
  ).toBeVisible();
  await expectAccessible(page);

  await choose(page, 'Grade', 'Diesel');
  await see(page, 'Diesel · Cebu City');
  await tap(page, 'Set my region');
  await see(page, 'Costs now use prices for Central Visayas.');
  await expect.poll(() => driver.pull('setting')).toMatchObject([{ value: 'Region VII' }]);
});

test('an import reaches the screen, and stays there when the server cannot be reached', async ({
  page,
  context,
  server,
  driver,
}) => {
  await driver.push('setting', { id: 'region', value: 'BARMM' });
  await page.goto('/fuel-prices');
  await see(page, 'No observations here');

  const file = join(server.dataDir, 'cotabato.csv');
  writeFileSync(
    file,
    'region,city,grade,date,low,high,common\nBARMM,Cotabato City,RON 95,2025-03-04,60,70,66',
  );
  expect(await runPrices({ DATA_DIR: server.dataDir }, file)).toMatchObject({ status: 0 });
  await page.reload();
  await see(page, '₱66.00/L');
  await see(page, 'These prices are out of date');

  await context.setOffline(true);
  await see(page, 'Showing the prices saved on');
  await context.route('**/prices?*', (route) => route.abort());
  await context.setOffline(false);
  await page.reload();
  await see(page, 'Prices could not be refreshed');
  await see(page, '₱66.00/L');
});
