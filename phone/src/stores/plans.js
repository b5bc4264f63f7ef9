import {
  choiceOf,
  costSubject,
  lastCostOf,
  localDay,
  orderAfterMove,
  pinsInOrder,
  PLAN_LIMITS,
  planCostOf,
  planTitle,
  swappedEnds,
  whatChanged,
} from '@fueltoll/core';
import text from '../i18n';
import { newId } from '../services/ids';
import { countUse } from '../services/usage';
import {
  deleteRecord,
  getRecord,
  getRecords,
  saveRecord,
  saveRecords,
  useRecord,
  useRecords,
} from './records';
import { getSettings, setSetting, useSettings } from './settings';

export const usePlans = () => useRecords('plan');

export const usePlan = (id) => usePlans().find((plan) => plan.id === id);

export const usePins = () => pinsInOrder(usePlans(), useSettings().pinOrder);

const getPins = () => pinsInOrder(getRecords('plan'), getSettings().pinOrder);

export const useLastCost = (plan) => lastCostOf(plan, useRecord('planCost', plan.id));

/** A plan as the planner shows it, ready to store: with its vehicle, its route and their cost. */
export function planToSave(shown, { vehicle, typed = {}, chosen }) {
  const plan = { id: newId(), ...shown, vehicleId: vehicle.id ?? null, typed };
  if (!chosen) {
    const costHolds = costSubject(getRecord('plan', plan.id) ?? {}) === costSubject(plan);
    return { plan: costHolds ? plan : { ...plan, lastTotal: null } };
  }
  const routed = { ...plan, choice: choiceOf(chosen.route) };
  const cost = planCostOf(routed, chosen, Date.now());
  const last = {
    lastTotal: cost.total,
    lastIncomplete: cost.incomplete,
    lastCostedAt: cost.costedAt,
  };
  return { plan: { ...routed, ...last }, cost };
}

/** The order of pins is a setting, so that moving a pin is no edit of its plan. A new pin goes last. */
export async function savePlan({ plan, cost }) {
  const newlyPinned = plan.pinned && !getRecord('plan', plan.id)?.pinned;
  const order = { id: 'pinOrder', value: [...getPins(), plan].map(({ id }) => id) };
  await saveRecords(
    [
      { type: 'plan', record: plan },
      cost && { type: 'planCost', record: cost },
      newlyPinned && { type: 'setting', record: order },
    ].filter(Boolean),
  );
  if (newlyPinned) countUse('plan_pinned');
  return plan;
}

export const amendPlan = ({ id }, fields) =>
  savePlan({ plan: { ...getRecord('plan', id), ...fields } });

export const movePin = ({ id }, steps) =>
  setSetting('pinOrder', orderAfterMove(getPins(), id, steps));

export function duplicatePlan(plan) {
  const id = newId();
  const name = text.plan.copyName(planTitle(plan), PLAN_LIMITS.name);
  const cost = getRecord('planCost', plan.id);
  return savePlan({ plan: { ...plan, id, name, pinned: false }, cost: cost && { ...cost, id } });
}

/** A copy that goes the other way. Its tolls may differ, so it has no cost until it is opened. */
export function reversePlan(plan) {
  const fresh = { id: newId(), name: null, pinned: false, lastTotal: null };
  return savePlan({ plan: { ...plan, ...swappedEnds(plan), ...fresh } });
}

/** Resolves to the function that takes it back. */
export async function deletePlan({ id }) {
  const kept = ['plan', 'planCost']
    .map((type) => ({ type, record: getRecord(type, id) }))
    .filter(({ record }) => record);
  for (const { type, record } of kept) await deleteRecord(type, record);
  return () => saveRecords(kept);
}

/** Writes the cost record alone, so an edit of the plan on another device is never overwritten. */
export async function keepFreshCost(cost) {
  const last = getRecord('planCost', cost.id);
  const isKnown =
    last?.subject === cost.subject &&
    localDay(last.costedAt) === localDay(cost.costedAt) &&
    whatChanged(last, cost).parts.length === 0;
  if (!isKnown) await saveRecord('planCost', cost);
}
