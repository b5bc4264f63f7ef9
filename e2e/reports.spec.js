import { readFileSync } from 'node:fs';
import { EDGE_DRIVES, EDGE_NOW, VIOS } from '../core/test/support/edgeDrives.js';
import { expect, expectAccessible, see, tap, test } from './support/fixtures.js';

test.beforeEach(async ({ page, driver }) => {
  await driver.push('vehicle', { ...VIOS, name: '=1+1 ñ' });
  await driver.push('drive', ...EDGE_DRIVES);
  await page.clock.setSystemTime(EDGE_NOW);
});

async function exported(page, kind) {
  await tap(page, 'Export CSV');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, kind)]);
  const lines = readFileSync(await download.path(), 'utf8')
    .trimEnd()
    .split('\r\n');
  return [download.suggestedFilename(), ...lines.map((line) => line.split(',', 7).join())];
}

test('acceptance check 12: Trips exports a row per drive, and a row per toll of work drives', async ({
  page,
}) => {
  await page.goto('/trips');
  await see(page, '₱3,000.30');
  expect(await exported(page, /^Drives/)).toEqual([
    'drives-2025-03-31-to-2025-04-06.csv',
    '\ufeffDate,Vehicle,km,Fuel cost,Tolls,Total,Start',
    `2025-03-31,"'=1+1 ñ",10,150.02,50.00,200.02,00:00`,
    `2025-03-31,"'=1+1 ñ",10,350.04,50.00,400.04,23:59`,
    `2025-04-01,"'=1+1 ñ",10,750.08,50.00,800.08,00:00`,
    `2025-04-06,"'=1+1 ñ",10,1550.16,50.00,1600.16,23:59`,
  ]);

  await tap(page, /Work drives only/, 'switch');
  expect(await exported(page, /^Toll crossings/)).toEqual([
    'work-tolls-2025-03-31-to-2025-04-06.csv',
    '\ufeffDate,Time,Vehicle,Expressway,Entry,Exit,Fare',
    `2025-03-31,,"'=1+1 ñ",NLEX,,,50.00`,
    `2025-04-01,,"'=1+1 ñ",NLEX,,,50.00`,
  ]);
  await tap(page, 'Report');
  await see(page, '· work drives');
  await see(page, '₱1,000.10');
});

test('a month’s report has its chart, survives a reload, and prints as a page of its own', async ({
  page,
}) => {
  const printed = [];
  await page.exposeFunction('printText', (text) => printed.push(text));
  await page.addInitScript(
    () => (window.print = () => window.printText(document.body.textContent)),
  );
  await page.goto('/trips');
  await tap(page, 'Month', 'radio');
  await tap(page, 'Report');
  await see(page, 'Spend by vehicle');
  await page.reload();
  await see(page, '₱5,600.56');
  await see(page, '₱186.69/km');
  await expect(page.getByRole('img', { name: 'Spend by day' })).toContainText('Apr 1');
  await expectAccessible(page);

  await tap(page, 'Print or save as PDF');
  await expect
    .poll(() => printed)
    .toEqual([expect.stringMatching(/^Fuel & Toll: April 2025\s+₱5,600.56 · 3 drives/)]);
});

test('on the web the digest is a card on Home, which opens last week’s report', async ({
  page,
}) => {
  await page.goto('/');
  await see(page, '₱3,000.30');
  await expect(page.getByText('Last week')).toHaveCount(0);
  await tap(page, 'Settings', 'tab');
  await tap(page, /Weekly digest/, 'switch');
  await tap(page, 'Home', 'tab');
  await tap(page, /Last week: ₱100.01/);
  await see(page, 'Mar 24 – Mar 30, 2025');
});
