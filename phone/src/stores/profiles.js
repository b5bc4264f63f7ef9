import { create } from 'zustand';
import { deleteSample, putSample } from '../api/profiles';
import text from '../i18n';
import { getSettings } from './settings';
import { syncNow } from './sync';

/** Counts the changes to what is published, so that whatever shows it asks again. */
export const usePublications = create(() => ({ changes: 0 }));

const noteChange = () => usePublications.setState(({ changes }) => ({ changes: changes + 1 }));

/** The server measures the log and checks the consent that it holds, so both go first. */
export async function publishSample(vehicleId, sample) {
  if (!getSettings().contributeOn) throw new Error(text.profiles.publish.needsConsent);
  await syncNow();
  await putSample(vehicleId, sample);
  noteChange();
}

export async function withdrawSample(vehicleId) {
  await deleteSample(vehicleId);
  noteChange();
}
