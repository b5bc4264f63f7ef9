import { writeCsv } from '../../basics/csv.js';
import { dayOf } from '../../basics/days.js';
import { totalPaid } from '../entryForm.js';

const UNIT_HEADINGS = {
  fuel: ['Litres', 'Price per litre (PHP)'],
  charge: ['kWh', 'Price per kWh (PHP)'],
};

const yesOrNo = (flag) => (flag ? 'yes' : 'no');

/** A measured log as CSV that `readFuelLog` reads back. */
export const logToCsv = ({ kind, ordered }) =>
  writeCsv(
    ['Date', 'Odometer (km)', ...UNIT_HEADINGS[kind], 'Total (PHP)', 'Full', 'Missed before'],
    ordered.map((entry) => [
      dayOf(entry.date),
      entry.odometerKm,
      entry.amount,
      entry.pricePerUnit,
      totalPaid(entry)?.toFixed(2),
      yesOrNo(entry.full),
      yesOrNo(entry.missedBefore),
    ]),
  );
