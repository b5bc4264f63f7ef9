import { observationsOf } from '@fueltoll/core';
import { useEffect } from 'react';
import { create } from 'zustand';
import table from '../../../data/prices.json';
import { fetchObservations } from '../api/prices';
import { referenceStore } from '../offline/reference';
import { useOnline } from './connection';
import { useSession } from './session';
import { setSetting, useSettings } from './settings';

export const FIRST_REGION = 'NCR';

const useVisitor = create(() => ({ region: FIRST_REGION }));
const copies = new Map();

const isSignedIn = (session) => session.status === 'signedIn';

function copyOf(region) {
  if (!region) return copyOf(FIRST_REGION);
  if (!copies.has(region)) {
    const bundled = observationsOf(table).filter((row) => row.region === region);
    copies.set(
      region,
      referenceStore({ name: `prices ${region}`, fetch: () => fetchObservations(region), bundled }),
    );
  }
  return copies.get(region);
}

/** The account's region, which may be unset. A visitor has Metro Manila until they choose another. */
export function usePriceRegion() {
  const signedIn = useSession(isSignedIn);
  const settings = useSettings();
  const visitor = useVisitor();
  return { region: (signedIn ? settings : visitor).region, visiting: !signedIn };
}

export const setPriceRegion = (region) =>
  isSignedIn(useSession.getState())
    ? setSetting('region', region)
    : useVisitor.setState({ region });

export const refreshRegionPrices = (region) => copyOf(region).refresh();

/** A region's observations as `data`, fetched afresh when first shown and on reconnecting. */
export function useObservations(region) {
  const online = useOnline();
  useEffect(() => {
    if (region && online) refreshRegionPrices(region);
  }, [region, online]);
  return copyOf(region).use();
}

export async function loadObservations(region) {
  await copyOf(region).ready();
  return copyOf(region).get().data;
}
