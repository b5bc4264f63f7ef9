import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
/** The default would hide it while the screen is locked, which is when a drive is recorded. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const readSession = async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS));

export const keepSession = (session) =>
  SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS);

export const dropSession = () => SecureStore.deleteItemAsync(KEY, OPTIONS);
