import { BLANK_PLAN } from '@fueltoll/core';
import { planToSave, savePlan, usePlan } from '../stores/plans';
import useEstimate from './useEstimate';
import useFreshCost from './useFreshCost';

/**
 * Works on a draft: the saved plan `id`, if there is one, under the `edits` made here. Keeping the
 * two apart lets another device's edit show through, and be saved along with these.
 */
export default function usePlanEditor({ id, edits }, setDraft) {
  const saved = usePlan(id);
  const before = { ...BLANK_PLAN, ...saved };
  const plan = { ...before, ...edits };
  const estimate = useEstimate(plan);
  const freshCost = useFreshCost(saved, plan, estimate.chosen);

  async function save(fields) {
    const stored = await savePlan(planToSave({ ...plan, ...fields }, estimate));
    setDraft({ id: stored.id, edits: {} });
    return stored;
  }

  return {
    plan,
    saved,
    estimate,
    freshCost,
    unsaved: Object.keys(edits).filter(
      (field) => JSON.stringify(edits[field]) !== JSON.stringify(before[field]),
    ),
    change: (fields) => setDraft({ id, edits: { ...edits, ...fields } }),
    save,
  };
}
