import { assembleTolls, TOLLS_VERSION } from '@fueltoll/core';
import fares from '../../../data/tolls/fares.json';
import plazas from '../../../data/tolls/plazas.json';
import sources from '../../../data/tolls/sources.json';
import systems from '../../../data/tolls/systems.json';
import { fetchTolls } from '../api/tolls';
import { referenceStore } from '../offline/reference';

const copy = referenceStore({
  name: `tolls ${TOLLS_VERSION}`,
  fetch: fetchTolls,
  bundled: assembleTolls({ systems, plazas, fares, sources }),
});

/** The last `GET /tolls`, or else the app's own tables, which have no expressway lines. */
export const useTolls = () => copy.use().data;

export async function loadTolls() {
  await copy.ready();
  return copy.get().data;
}

export const refreshTolls = copy.refresh;
