import { randomUUID } from 'node:crypto';

export const newEmail = () => `driver-${randomUUID().slice(0, 8)}@example.com`;

export const tokenIn = (link) => new URL(link).searchParams.get('token');

/** Calls to the server at `url`, each resolving to `{ status, headers, body }`. */
export function clientOf(url, token) {
  const caller = (method) => async (path, body, headers) => {
    const response = await fetch(url + path, {
      method,
      body: typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  };
  return { get: caller('GET'), post: caller('POST'), put: caller('PUT'), delete: caller('DELETE') };
}

/** A signed-in client. `push` stores records of one type, and `pull` gives all that are not deleted. */
export function accountAt(url, { token, user }) {
  const client = clientOf(url, token);

  async function push(type, ...records) {
    const changes = records.map((record) => ({
      type,
      record: { updatedAt: new Date().toISOString(), ...record },
    }));
    const { body } = await client.post('/sync', { cursor: null, changes });
    const failure = body.error ?? body.results.find(({ status }) => status !== 'stored');
    if (failure) throw new Error(`A ${type} was not stored: ${JSON.stringify(failure)}`);
  }

  async function pull(type) {
    const found = new Map();
    for (let page = { cursor: null, more: true }; page.more;) {
      page = (await client.post('/sync', { cursor: page.cursor, changes: [], withLost: true }))
        .body;
      for (const change of page.changes)
        if (change.type === type) found.set(change.record.id, change.record);
    }
    return [...found.values()].filter(({ deletedAt }) => !deletedAt);
  }

  return { ...client, token, user, push, pull };
}

export async function signInAt(url, mail, email = newEmail()) {
  const visitor = clientOf(url);
  await visitor.post('/auth/email-link', { email });
  const { body } = await visitor.post('/auth/email-link/verify', {
    token: tokenIn(mail.linkFor(email)),
  });
  return accountAt(url, body);
}
