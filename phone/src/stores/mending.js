import { getSettings, setSetting } from './settings';

const REFUSALS_REMEMBERED = 300;

/** Stops Trips from suggesting that these drives, oldest first, be merged. */
export function keepApart([, ...later]) {
  const ids = [...(getSettings().keptApart ?? []), ...later.map(({ id }) => id)];
  return setSetting('keptApart', ids.slice(-REFUSALS_REMEMBERED));
}
