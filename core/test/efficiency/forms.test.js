import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  entryForm,
  entryToForm,
  figureToQuery,
  measureEfficiency,
  previewEntry,
  thirdFigure,
  vehicleForm,
  vehicleFromForm,
  vehicleToForm,
} from '../../src/index.js';
import { logOf } from '../support/logs.js';

const typedVehicle = (typed) => ({ ...vehicleToForm(), name: 'Vios', ...typed });
const typedEntry = (typed) => ({ ...entryToForm(), odometerKm: '1500', amount: '40', ...typed });

test('a dashboard figure is kept as km per unit, and shown again as it was typed', () => {
  const vehicle = vehicleFromForm(
    typedVehicle({
      type: 'phev',
      evPercent: '35',
      fuelFigure: '7,3',
      fuelPer100: true,
      chargeFigure: '16',
      chargePer100: true,
    }),
  );
  assert.deepEqual([vehicle.kmPerL, vehicle.kmPerKwh, vehicle.evShare], [100 / 7.3, 6.25, 0.35]);
  assert.equal(vehicleToForm(vehicle).fuelFigure, '7.3');
  assert.deepEqual(vehicleFromForm(vehicleToForm(vehicle)), vehicle);
});

test('an unlikely dashboard figure is queried once', () => {
  const vehicle = vehicleFromForm(typedVehicle({ fuelFigure: '125' }));
  assert.deepEqual(figureToQuery(vehicle), { kind: 'fuel', kmPerUnit: 125 });
  assert.equal(figureToQuery(vehicle, vehicle), undefined);
  assert.equal(figureToQuery({ ...vehicle, kmPerL: 12.5 }), undefined);
});

test('a bad figure holds up a save only while its field is shown', () => {
  assert.match(vehicleForm.validate(typedVehicle({ fuelFigure: 'x' })).error.message, /number/);
  assert.match(
    vehicleForm.validate(typedVehicle({ type: 'phev', evPercent: '' })).error.message,
    /required/,
  );
  assert.equal(
    vehicleForm.validate(typedVehicle({ type: 'ev', fuelFigure: 'x', evPercent: '' })).error,
    undefined,
  );
});

test('an entry’s numbers are read as they are meant', () => {
  const { value } = entryForm.validate(
    typedEntry({ odometerKm: '1,234.5', amount: '40,5', total: '₱2,000' }),
  );
  assert.deepEqual([value.odometerKm, value.amount, value.total], [1235, 40.5, 2000]);
  assert.match(entryForm.validate(typedEntry({ date: '2999-01-01' })).error.message, /not come/);
});

/** The three figures after typing these, key by key. */
function afterTyping(...edits) {
  const typed = { amount: '', pricePerUnit: '', total: '' };
  let third;
  for (const [name, text] of edits) {
    for (let length = 0; length <= text.length; length += 1) {
      typed[name] = text.slice(0, length);
      third = thirdFigure(typed, name, third?.name);
      if (third) typed[third.name] = third.text;
    }
  }
  return Object.values(typed).join(' | ');
}

test('any two of amount, unit price and total give the third', () => {
  const [amount, price, total] = [
    ['amount', '40,5'],
    ['pricePerUnit', '62.5'],
    ['total', '₱2,000'],
  ];
  assert.equal(afterTyping(amount), '40,5 |  | ');
  assert.equal(afterTyping(amount, price), '40,5 | 62.5 | 2531.25');
  assert.equal(afterTyping(total, price), '32 | 62.5 | ₱2,000');
  assert.equal(afterTyping(price, total), '32 | 62.5 | ₱2,000');
  assert.equal(afterTyping(amount, total), '40,5 | 49.38 | ₱2,000');
  assert.equal(afterTyping(total, price, ['pricePerUnit', '50']), '40 | 50 | ₱2,000');
  assert.equal(afterTyping(amount, price, total), '40,5 | 49.38 | ₱2,000');
  assert.equal(afterTyping(amount, ['pricePerUnit', '0']), '40,5 | 0 | 0');
});

test('a backdated fill is taken between its neighbours, and refused past either by name', () => {
  const [first, last] = logOf('F 1000/40, F 2000/40');
  const others = measureEfficiency([first, { ...last, date: '2025-01-20' }]);
  const at = (odometerKm) => previewEntry(others, typedEntry({ date: '2025-01-10', odometerKm }));
  assert.equal(at('1,500').span.kmPerUnit, 12.5);
  assert.deepEqual([at('2,100').outcome, at('2,100').other.id], ['clash', last.id]);
  assert.deepEqual([at('900').outcome, at('900').other.id], ['clash', first.id]);
});

test('the preview says why a fill gives no figure', () => {
  const [first] = logOf('F 1000/40');
  const outcome = (entries, typed) =>
    previewEntry(measureEfficiency(entries), typedEntry(typed))?.outcome;
  assert.equal(outcome([]), 'start');
  assert.equal(outcome([first], { full: false }), 'partial');
  assert.equal(outcome([], { full: false }), 'early');
  assert.equal(outcome([first], { missedBefore: true }), 'missed');
  assert.equal(outcome([first], entryToForm(first)), 'repeat');
  assert.equal(outcome([first], { amount: '' }), undefined);
});
