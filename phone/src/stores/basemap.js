import { pointsOfPolyline } from '@fueltoll/core';
import { useEffect, useMemo } from 'react';
import { fetchBasemap } from '../api/routes';
import { referenceStore } from '../offline/reference';
import { useOnline } from './connection';

const launchedAt = Date.now();

const copy = referenceStore({
  name: 'basemap',
  fetch: fetchBasemap,
  bundled: { expressways: [], towns: [] },
});

/** The expressways and towns of the drawn map, fetched once each time the app is opened. */
export function useBasemap() {
  const online = useOnline();
  useEffect(() => {
    if (online && copy.get().fetchedAt < launchedAt) copy.refresh();
  }, [online]);
  const { expressways, towns } = copy.use().data;
  return {
    towns,
    expressways: useMemo(() => expressways.map((line) => pointsOfPolyline(line)), [expressways]),
  };
}
