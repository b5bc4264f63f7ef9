import { useCallback, useEffect, useState } from 'react';
import { create } from 'zustand';
import * as api from '../api/profiles';
import text from '../i18n';
import { useOnline } from './connection';
import { getSettings, useSettings } from './settings';
import { syncNow } from './sync';

const TYPING_PAUSE_MS = 250;

/** `{ data, error, loading, retry }` of a call, made again when it changes and on reconnecting. */
function useAnswer(call, pauseMs = 0) {
  const online = useOnline();
  const [answer, setAnswer] = useState({});
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let wanted = true;
    const settle = (outcome) => wanted && setAnswer({ ...outcome, call, tries });
    const ask = () =>
      call().then(
        (data) => settle({ data }),
        (error) => settle({ error }),
      );
    const timer = setTimeout(ask, pauseMs);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [call, pauseMs, online, tries]);

  const loading = answer.call !== call || answer.tries !== tries;
  return { data: answer.data, error: answer.error, loading, retry: () => setTries(tries + 1) };
}

export const useProfileSearch = (q, type) =>
  useAnswer(
    useCallback(() => api.searchProfiles({ q, type }), [q, type]),
    q ? TYPING_PAUSE_MS : 0,
  );

/** The server's version of an adopted profile, if it can be reached and its figure has moved. */
export function useNewerProfile({ id, kmPerL }) {
  const findNewer = useCallback(async () => {
    const profile = await api.fetchProfile(id);
    return profile.kmPerL !== kmPerL && profile;
  }, [id, kmPerL]);
  const { data, loading } = useAnswer(findNewer);
  return !loading && data;
}

/** Replaced after each change to what is published, so that all who show it ask again. */
const useSamplesCall = create(() => ({ call: api.fetchSamples }));

const askAgain = () => useSamplesCall.setState({ call: () => api.fetchSamples() });

/** What the server has published of a vehicle, if anything, and if it can be reached. */
export function usePublishedSample(vehicleId) {
  const { contributeOn } = useSettings();
  const { call } = useSamplesCall();
  const { data } = useAnswer(
    useCallback(async () => (contributeOn ? call() : []), [contributeOn, call]),
  );
  return data?.find((sample) => sample.vehicleId === vehicleId);
}

/** The server measures the log and checks the consent that it holds, so both go first. */
export async function publishSample(vehicleId, sample) {
  if (!getSettings().contributeOn) throw new Error(text.profiles.publish.needsConsent);
  await syncNow();
  await api.putSample(vehicleId, sample);
  askAgain();
}

export async function withdrawSample(vehicleId) {
  await api.deleteSample(vehicleId);
  askAgain();
}
