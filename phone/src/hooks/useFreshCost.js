import { costSubject, planCostOf } from '@fueltoll/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { showFailure } from '../services/toasts';
import { keepFreshCost } from '../stores/plans';

/**
 * Today's cost of a saved plan, unless an unsaved edit bears on it. It is kept only while in view,
 * so that a plan's last cost is the one that its driver last saw.
 */
export default function useFreshCost(saved, shown, chosen) {
  const inView = useIsFocused();
  const asSaved = Boolean(saved) && costSubject(saved) === costSubject(shown);
  const cost = useMemo(
    () => (asSaved && chosen ? planCostOf(saved, chosen, Date.now()) : null),
    [asSaved, saved, chosen],
  );
  useEffect(() => {
    if (cost && inView) keepFreshCost(cost).catch(showFailure);
  }, [cost, inView]);
  return cost;
}
