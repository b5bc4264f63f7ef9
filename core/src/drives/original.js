import { costOfUnits } from '../costs/trip.js';

const lineAsFirstPriced = ({ original, ...line }) =>
  original ? { ...line, ...original, cost: costOfUnits(line.units, original.unitPrice) } : line;

export const crossingAsFirstPriced = ({ original, ...crossing }) => ({ ...crossing, ...original });

/**
 * The lines and crossings at the prices they had before any reprice. Each holds its own `original`,
 * so those prices follow it through corrections, crops and merges.
 */
export const asFirstPriced = ({ energy, crossings }) => ({
  energy: energy.map(lineAsFirstPriced),
  crossings: crossings.map(crossingAsFirstPriced),
});
