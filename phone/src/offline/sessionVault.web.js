const KEY = 'session';

export const readSession = async () => JSON.parse(localStorage.getItem(KEY));

export async function keepSession(session) {
  localStorage.setItem(KEY, JSON.stringify(session));
  // Asks the browser not to clear this site's storage, which can hold drives that have yet to sync.
  navigator.storage?.persist();
}

export const dropSession = async () => localStorage.removeItem(KEY);
