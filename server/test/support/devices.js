import { syncReplica } from '#core';

/** The phone's call to /sync, for an account of `signIn`. */
export const postAs = (account) => async (request) => {
  const { status, body } = await account.post('/sync', request);
  if (status !== 200) throw Object.assign(new Error(body.error.message), { status });
  return body;
};

export async function syncAll(account, ...devices) {
  for (const device of devices) await syncReplica(device, postAs(account));
}
