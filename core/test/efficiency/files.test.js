import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Papa from 'papaparse';
import {
  logToCsv,
  measureEfficiency,
  planImport,
  pricesLookLikePesos,
  readFuelLog,
  recordProblem,
} from '../../src/index.js';
import { logOf } from '../support/logs.js';
import { needsShared, sharedPath } from '../support/shared.js';

const gist = ({ date, odometerKm, amount, pricePerUnit, full, missedBefore }) =>
  `${date} ${missedBefore ? 'M' : ''}${full ? 'F' : 'P'} ${odometerKm}/${amount} @${pricePerUnit}`;
const read = (text, given) => readFuelLog(text, given).entries.map(gist);
const problemsIn = (text) =>
  readFuelLog(text)
    .problems.map(({ row, message }) => `${row}: ${message}`)
    .join('\n');

const EXPECTED = ['2025-01-03 F 10000/40.125 @60', '2025-01-14 P 10500/20 @62.5'];

const SAME_LOG = {
  'a spreadsheet':
    'Date,Odometer,Litres,Price,Full\n2025-01-03,10000,40.125,60,yes\n2025-01-14,10500,20,62.5,no',
  'semicolons and decimal commas':
    '\ufeffsep=;\r\nDATE;ODO;LITERS;PRICE/L;FULL TANK?\r03.01.2025;10.000;40,125;60;x\r\n14.01.2025;10.500;20;62,5;\n;;;;\n',
  'a title, wrapped headings and units in cells':
    'My Vios\n\nDate\t"Odometer\n(km)"\tVolume\tAmount\tPartial\n3-Jan-25\t10,000 km\t40.125 L\t₱2,407.50\t\nJan 14, 2025\t10,500 km\t20 L\tP1,250\tY',
  'pesos and a price, with no litres':
    'Date,Mileage,Amount,Price per liter,Fill type\n45660,10000,2407.5,60,Full\n45671,10500,1250,62.5,Partial',
  'a price that is the total':
    'Date, Km, Fuel, Price, Notes, Full\n2025/1/3, 10000, 40.125, 2407.5, "Shell, Ortigas", 1\n2025/1/14, 10500, 20, 1250, , 0',
  Fuelio:
    '"## Vehicle"\n"Name"\n"Vios"\n"## Log"\n"Data","Odo (km)","Fuel (litres)","Full","Price (optional)","Missed","VolumePrice"\n"2025-01-14 08:30","10500","20","0","1250","0","0"\n"2025-01-03 17:00","10000","40,125","1","2407.5","0","60"\n"## Costs"\n"CostTitle","Date","Odo"\n"Tyres","2025-01-05","10100"',
  Drivvo:
    '##Refuelling\n"Kilometerstand (km)","Datum","Kraftstoff","Preis / L","Gesamt","Menge","Voll","Voll" 2,"Notiz"\n"10500.0","2025-01-14 08:30:00","Benzin","62.5","1250","20","Nein","Nein","","0"\n"10000.0","2025-01-03 17:00:00","Benzin","60","2407.5","40.125","Ja","Nein","","0"\n##Service\n"10100","2025-01-05","900"',
  Fuelly:
    'car_name, model, km/l, odometer, km, litres, price, fuelup_date, date_added, missed_fuelup, partial_fuelup\nVios,Vios,0,10500,500,20,62.5,2025-01-14,2025-02-01,0,1\nVios,Vios,0,10000,0,40.125,60,2025-01-03,2025-02-01,0,0',
  LubeLogger:
    'Date,Odometer,FuelConsumed,Cost,FuelEconomy,IsFillToFull,MissedFuelUp\n1/3/2025,10000,40.125,"₱2,407.50",0,True,False\n1/14/2025,10500,20,1250,0,False,False',
};

for (const [name, text] of Object.entries(SAME_LOG)) {
  test(`a log is read from ${name}`, () => {
    assert.equal(problemsIn(text), '');
    assert.deepEqual(read(text), EXPECTED);
  });
}

test('miles and either gallon become km and litres', () => {
  const inUnit = (unit, given) =>
    read(`Date,Odo (mi),Fuel (${unit}),Cost\n2025-01-03,1000,10,100`, given);
  assert.deepEqual(inUnit('litres'), ['2025-01-03 F 1609/10 @10']);
  assert.deepEqual(inUnit('us gallons'), ['2025-01-03 F 1609/37.854 @2.6417']);
  assert.deepEqual(inUnit('uk gallons'), ['2025-01-03 F 1609/45.461 @2.1997']);
  assert.deepEqual(inUnit('gallons', { volume: 'ukGal' }), inUnit('uk gallons'));
});

test('what a file leaves unsaid is offered as a choice', () => {
  const choices = (text) => readFuelLog(text).choices.map(({ name, value }) => `${name} ${value}`);
  assert.deepEqual(choices(SAME_LOG.LubeLogger), [
    'volume L',
    'distance km',
    'dateOrder monthFirst',
  ]);
  assert.deepEqual(choices(SAME_LOG.Fuelio), []);
  assert.equal(readFuelLog(SAME_LOG.LubeLogger, { distance: 'mi' }).entries[0].odometerKm, 16_093);
  assert.equal(readFuelLog(SAME_LOG.LubeLogger, { kind: 'charge' }).entries[0].kind, 'charge');
});

test('the order of day and month comes from the odometers, or is asked for', () => {
  const dated = (first, second) => `Date,Odometer,Litres\n${first},1000,40\n${second},1500,"55,55"`;
  assert.equal(read(dated('12/01/2025', '03/02/2025'))[1], '2025-02-03 F 1500/55.55 @null');
  const open = dated('01/02/2025', '03/04/2025');
  assert.deepEqual(read(open), []);
  assert.match(problemsIn(open), /^2: The date 01\/02\/2025 could have its day or its month first/);
  assert.match(read(open, { dateOrder: 'monthFirst' })[0], /^2025-01-02/);
});

test('each skipped row has its reason, and no span is measured across a fill that was lost', () => {
  const text = [
    'Date,Odometer,Litres,Full',
    '2025-01-01,1000,40,yes',
    '2025-01-02,1500,forty,yes',
    '2025-01-03,2000,40,yes',
    '2025-01-03,2000,40,yes',
    '2025-01-04,25000,40,yes',
    '2025-01-05,3000,40,yes',
    '2025-02-30,3500,40,yes',
    '2025-01-07,,40,yes',
    '2025-01-08,4500,40,maybe',
    '2025-01-09,5000,40,5,yes',
    '2025-01-10,5500,40,yes',
    '2025-01-11,6000,40,yes',
    '2025-01-12,6500,-40,yes',
    '2025-01-13,"7000,40,yes',
  ].join('\n');
  const reasons = [
    /^3: “forty”/,
    /^5: .*duplicate/,
    /^6: .*25,000 km.*3,000 km/,
    /^8: “2025-02-30”/,
    /^9: It lacks an odometer/,
    /^10: “maybe”/,
    /^11: .*more cells/,
    /^14: “-40”/,
    /^15: A quotation mark/,
  ];
  const problems = problemsIn(text).split('\n');
  assert.equal(problems.length, reasons.length);
  reasons.forEach((reason, index) => assert.match(problems[index], reason));
  assert.equal(measureEfficiency(readFuelLog(text).entries).overall, 12.5);
});

test('a file of two vehicles is read for one of them', () => {
  const text =
    'Vehicle,Date,Odometer,Litres\nVios,2025-01-01,1000,40\nInnova,2025-01-02,90000,50\nvios,2025-01-03,1500,40';
  assert.equal(measureEfficiency(readFuelLog(text).entries).overall, 12.5);
  assert.equal(problemsIn(text), '3: It is for another vehicle, Innova.');
  assert.deepEqual(read(text, { vehicle: 'Innova' }), ['2025-01-02 F 90000/50 @null']);
});

test('a file that is no log gives no entries and says why', () => {
  const trips = [410, 395, 520, 380, 450, 300].map((km, day) => `2025-01-0${day + 1},${km},35`);
  for (const [text, reason] of [
    ['', /No column is headed Date or Odometer or Litres/],
    ['Date,Litres\n2025-01-01,40', /No column is headed Odometer\./],
    ['Date,Odometer,Litres', /no rows/],
    [['Date,Km,Litres', ...trips].join('\n'), /trip distances/],
    [' '.repeat(10_000_001), /at most 10 MB/],
    [`Date,Odometer,Litres${'\n1'.repeat(100_000)}`, /at most 50 thousand rows/],
  ]) {
    assert.deepEqual(read(text), []);
    assert.match(problemsIn(text), reason);
  }
});

test('an exported fuel or charge log imports as it was', () => {
  for (const kind of ['fuel', 'charge']) {
    const entries = logOf('F 999/40.125, P 1300/20, M 2500/1.001, F 3000/40', { kind });
    entries[1].pricePerUnit = null;
    entries[2].pricePerUnit = 0;
    const back = readFuelLog(logToCsv(measureEfficiency(entries)));
    assert.deepEqual(back.entries.map(gist), entries.map(gist));
    assert.deepEqual([back.entries[0].kind, back.problems, back.choices], [kind, [], []]);
  }
});

const importInto = (existing, text, options) =>
  planImport(measureEfficiency(existing, { kind: 'fuel' }), readFuelLog(text).entries, {
    vehicleId: 'v'.repeat(64),
    keepPrices: true,
    today: '2025-06-01',
    ...options,
  });

test('a second import adds nothing, even after an entry was edited or typed by hand', () => {
  const { added } = importInto([], SAME_LOG.Fuelio);
  for (const record of added)
    assert.equal(
      recordProblem({ type: 'log', record: { ...record, updatedAt: '2025-06-01' } }),
      undefined,
    );
  const existing = [
    { ...added[0], odometerKm: 10_010 },
    { ...added[1], id: 'typed', date: '2025-01-15' },
  ];
  const again = importInto(existing, SAME_LOG.Drivvo);
  assert.deepEqual([added.length, again.added, again.known], [2, [], 2]);
});

test('an import skips what clashes with the log, lies ahead, or is of the other kind', () => {
  const reasons = (...given) =>
    importInto(...given)
      .skipped.map(({ message }) => message)
      .join();
  assert.match(
    reasons(logOf('F 10200/30'), SAME_LOG.Fuelly),
    /10,000 km on 2025-01-03 clashes with 10,200 km on 2025-01-01/,
  );
  assert.match(reasons([], SAME_LOG.Fuelly, { today: '2025-01-10' }), /not come yet/);
  assert.match(reasons([], 'Date,Odometer,kWh\n2025-01-01,100,30'), /charge log/);
});

test('years unlogged between an imported history and the log are not measured as one tank', () => {
  const csvOf = (entries) => logToCsv(measureEfficiency(entries));
  const all = logOf('F 1000/40, F 1500/40, F 60000/40, F 60500/40');
  const [old, recent] = [all.slice(0, 2), all.slice(2)];
  assert.equal(importInto(recent, csvOf(old)).after.overall, 12.5);
  assert.equal(importInto(old, csvOf(recent)).after.overall, 12.5);
  const unbroken = logOf('F 1000/40, F 1500/40, F 2000/40');
  assert.equal(importInto(unbroken.slice(2), csvOf(old)).after.spans.length, 2);
});

test('prices in another currency are noticed, and can be left out', () => {
  const inPesos = (pricePerUnit) => pricesLookLikePesos(logOf('F 1/1', { pricePerUnit }), 'fuel');
  assert.deepEqual([0.97, 62, 208].map(inPesos), [false, true, false]);
  const [entry] = importInto([], SAME_LOG.Fuelly, { keepPrices: false }).added;
  assert.deepEqual([entry.amount, entry.pricePerUnit, entry.total], [40.125, null, null]);
});

test('all 71 spans of real exports agree with the exporting apps within 0.3%', needsShared, (t) => {
  const sample = (name) => readFileSync(sharedPath('samples/fuel-logs', name), 'utf8');
  const expected = Papa.parse(sample('expected.csv'), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data;
  const errors = expected.map(({ file, unit, ...row }) => {
    const inKm = (odometer) => Math.round(odometer * (unit === 'mpg' ? 1.609344 : 1));
    const { kmPerUnit } = measureEfficiency(readFuelLog(sample(file)).entries).spans.find(
      ({ from, to }) =>
        from.odometerKm === inKm(row.from_odometer) && to.odometerKm === inKm(row.to_odometer),
    );
    const ours = unit === 'mpg' ? (kmPerUnit * 3.785411784) / 1.609344 : 100 / kmPerUnit;
    return Math.abs(ours / row.app_value - 1);
  });
  t.diagnostic(`largest difference: ${(100 * Math.max(...errors)).toFixed(3)}%`);
  assert.equal(errors.filter((error) => error <= 0.003).length, 71);
  assert.deepEqual(read(sample('fuelio-2024-miles.csv')), ['2024-03-10 F 341949/46.301 @1.449']);
  assert.equal(read(sample('fuelio-2018-km.csv'))[1], '2018-10-07 F 424/33.04 @35.5');
});
