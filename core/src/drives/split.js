import { splitByWeights, splitEvenly } from '../basics/money.js';

/** The drive's split, made to meet `total`: evenly, or in the proportions that were typed. */
export function fittedSplit({ passengers = 1, split = [], splitWeights }, total) {
  const amounts =
    splitWeights?.length === passengers
      ? splitByWeights(total, splitWeights)
      : splitEvenly(total, passengers);
  return amounts.map((amount, index) => ({
    label: split[index]?.label || defaultSplitLabel(index),
    amount,
  }));
}

export const defaultSplitLabel = (index) => (index === 0 ? 'Driver' : `Passenger ${index}`);
