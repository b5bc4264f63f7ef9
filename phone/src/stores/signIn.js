import * as api from '../api/account';
import { deviceKey } from '../offline/keys';
import storage from '../offline/storage';
import { beginSession } from './session';

const AWAITED_KEY = deviceKey('awaitsSignInLink');

/** Resolves to where it went: mail, or the server's console. */
export async function sendSignInLink(email) {
  const { delivery } = await api.requestLink(email);
  await storage.write({ [AWAITED_KEY]: true });
  return delivery;
}

export const awaitsSignInLink = () => storage.get(AWAITED_KEY);

export async function signInWithLink(token) {
  await storage.write({ [AWAITED_KEY]: null });
  await beginSession(await api.verifyLink(token));
}

export const signInWithPassword = async (typed) => beginSession(await api.verifyPassword(typed));

export const signInWithGoogle = async (idToken) => beginSession(await api.verifyGoogle(idToken));
