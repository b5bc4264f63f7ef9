import { periodAround, shiftPeriod, summariseDrives } from '@fueltoll/core';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { useDriveSummaries } from '../stores/drives';
import useToday from './useToday';

/** The totals of this week, or of the week `weeksAgo`. */
export default function useWeekSpend(weeksAgo = 0) {
  const today = useToday();
  const period = useMemo(
    () => shiftPeriod(periodAround('week', parseISO(today)), -weeksAgo),
    [today, weeksAgo],
  );
  const { drives, loading, error } = useDriveSummaries(period);
  return { period, spend: useMemo(() => summariseDrives(drives), [drives]), loading, error };
}
