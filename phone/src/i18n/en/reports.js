import { count, day, km, period, pesos } from '../format';

const extent = ({ count: drives, distanceKm }) => `${count(drives, 'drive')} · ${km(distanceKm)}`;
const parts = ({ fuelCost, tollTotal }) =>
  `fuel ${fuelCost == null ? 'not priced' : pesos(fuelCost)}, tolls ${pesos(tollTotal)}`;

export default {
  title: 'Report',
  heading: (span, workOnly) => (workOnly ? `${period(span)} · work drives` : period(span)),
  extent,
  fuelOrEnergy: 'Fuel and energy',
  againstTolls: 'Toll against fuel',
  byDay: 'Spend by day',
  byVehicle: 'Spend by vehicle',
  distance: 'Distance',
  costPerKm: 'Cost per km',
  perKm: (cost) => (cost == null ? 'no distance' : `${pesos(cost)}/km`),
  incomplete: 'Some drives have an unknown fare or no fuel price, so the true total is higher.',
  estimated: 'Some tolls are estimates. Check them against your toll statement.',
  method:
    'Fuel is worked out from distance, efficiency and price, unless it was typed. Tolls are Class 1 fares. This is not an official receipt.',
  repriced: {
    title: 'Repriced drives',
    drive: ({ repricedAt, original }) =>
      `Repriced on ${day(repricedAt)}. Originally ${pesos(original.total)}: ${parts(original)}.`,
    before: 'Total before repricing',
  },
  columns: { date: 'Date', vehicle: 'Vehicle', drives: 'Drives' },
  print: 'Print or save as PDF',
  empty: {
    title: 'No drives in this period',
    message: 'Go back to Trips and choose another week or month.',
  },
  export: {
    open: 'Export CSV',
    drives: {
      title: 'Drives',
      detail: 'One row for each drive: date, vehicle, km, fuel, tolls and total.',
    },
    tolls: {
      title: 'Toll crossings',
      detail: 'One row for each toll, for claims and checking statements.',
    },
  },
  digest: {
    label: 'Weekly digest',
    notified: 'Last week’s spending, worked out on this device and shown on Monday morning.',
    onHome: 'Last week’s spending, worked out on this device and shown on Home.',
    refused:
      'Notifications are off for this app. Allow them in the phone’s settings, then try again.',
    title: ({ total, incomplete }) => `Last week: ${incomplete ? 'at least ' : ''}${pesos(total)}`,
    body: (spend) =>
      spend.count ? `${extent(spend)} · ${parts(spend)}` : 'No drives were recorded.',
  },
};
