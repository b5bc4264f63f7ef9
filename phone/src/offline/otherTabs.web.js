import { inTurn } from '@fueltoll/core';

/** Like `inTurn`, across every tab. A page served over plain HTTP is given no locks. */
export const sharedTurns = (name) =>
  navigator.locks ? (job) => navigator.locks.request(name, () => job()) : inTurn();

/** Hears what other tabs say on a topic, and returns the function that tells them. */
export function tabChannel(topic, listener) {
  const channel = new BroadcastChannel(topic);
  channel.addEventListener('message', ({ data }) => listener(data));
  return (message) => channel.postMessage(message);
}
