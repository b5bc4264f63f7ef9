import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aPlan, openDevice } from '../../../core/test/support/device.js';
import { accountAt, newEmail, tokenIn } from '../support/client.js';
import { createDatabase, ON_POSTGRES } from '../support/databases.js';
import { syncAll } from '../support/devices.js';
import { startServerProcess } from '../support/process.js';

test(
  'two servers on one PostgreSQL serve one user',
  { skip: !ON_POSTGRES && 'needs TEST_DATABASE_URL' },
  async (t) => {
    const database = await createDatabase();
    const servers = await Promise.all([0, 1].map(() => startServerProcess({}, database)));
    t.after(() => Promise.all(servers.map((server) => server.close())).then(database.drop));
    const email = newEmail();
    let accounts;

    await t.test('a link from one signs in at the other, once', async () => {
      await servers[0].post('/auth/email-link', { email });
      const token = tokenIn(servers[0].mail.linkFor(email));
      const session = (await servers[1].post('/auth/email-link/verify', { token })).body;
      assert.equal((await servers[0].post('/auth/email-link/verify', { token })).status, 401);
      accounts = servers.map(({ url }) => accountAt(url, session));
    });

    await t.test('a cursor misses none of the writes that race with it', async () => {
      const reader = await openDevice();
      let writing = true;
      const writers = Array.from({ length: 8 }, async (_, writer) => {
        for (let round = 0; round < 20; round += 1)
          await accounts[writer % 2].push('plan', aPlan(`${writer}-${round}`));
      });
      const written = Promise.all(writers).finally(() => (writing = false));
      for (let turn = 0; writing; turn += 1) await syncAll(accounts[turn % 2], reader);
      await written;
      await syncAll(accounts[0], reader);
      assert.equal((await reader.records('plan')).length, 160);
    });

    await t.test('password guesses count against one limit', async () => {
      const guesses = Array.from({ length: 14 }, (_, turn) =>
        servers[turn % 2].post('/auth/password', { email, password: 'a guess' }),
      );
      assert.equal((await Promise.all(guesses)).filter(({ status }) => status === 429).length, 4);
    });
  },
);
