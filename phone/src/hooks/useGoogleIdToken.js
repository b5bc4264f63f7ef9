import { useIdTokenAuthRequest } from 'expo-auth-session/providers/google';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect } from 'react';
import text from '../i18n';
import { showFailure } from '../services/toasts';

maybeCompleteAuthSession();

/**
 * All that the app knows of how Google signs someone in: it returns the function that asks, and calls
 * `onIdToken`. On a phone the token arrives in the hook's response, after the prompt has resolved.
 */
export default function useGoogleIdToken(clientId, onIdToken) {
  const [, response, prompt] = useIdTokenAuthRequest({ clientId, selectAccount: true });
  useEffect(() => {
    if (response?.type === 'success') onIdToken(response.params.id_token).catch(showFailure);
    if (response?.type === 'error') showFailure({ message: text.account.google.failed });
  }, [response, onIdToken]);
  return () => prompt();
}
