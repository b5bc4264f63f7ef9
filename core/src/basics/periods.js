import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

const UNITS = {
  week: { startOf: startOfISOWeek, add: addWeeks },
  month: { startOf: startOfMonth, add: addMonths },
};

/** The local week (from Monday) or month round a moment, in epoch ms. `to` is not included. */
export function periodAround(unit, moment) {
  const start = UNITS[unit].startOf(new Date(moment));
  return { unit, from: start.getTime(), to: UNITS[unit].add(start, 1).getTime() };
}

export const shiftPeriod = ({ unit, from }, steps) =>
  periodAround(unit, UNITS[unit].add(from, steps));

/** A drive belongs to the period in which it started. */
export function startedWithin(drive, { from, to }) {
  const start = Date.parse(drive.startAt);
  return start >= from && start < to;
}
