import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deletionOf } from '#core';
import { aDrive, aPlan, editsOf, openDevice } from '../../../core/test/support/device.js';
import { accountAt } from '../support/client.js';
import { createDatabase } from '../support/databases.js';
import { syncAll } from '../support/devices.js';
import { startTestServer } from '../support/server.js';

test('a phone that is ahead of a restored server uploads again what is missing', async (t) => {
  const live = await createDatabase();
  const phone = await openDevice();
  let session;

  async function whileServing(database, job) {
    const server = await startTestServer({}, database);
    session ??= await server.signIn();
    await job(accountAt(server.url, session)).finally(() => server.close());
  }

  await phone.save([
    ...editsOf('plan', aPlan('edited'), aPlan('deleted')),
    ...editsOf('drive', aDrive('part', 0, 5)),
  ]);
  await whileServing(live, (account) => syncAll(account, phone));
  const backup = await createDatabase(live);
  t.after(() => Promise.all([live.drop(), backup.drop()]));

  await phone.save(
    editsOf(
      'plan',
      aPlan('edited', { name: 'After' }),
      deletionOf({ id: 'deleted' }),
      aPlan('new'),
    ),
  );
  const points = [{ lat: 14.5, lng: 121, t: 1 }];
  await phone.save(
    editsOf('drive', deletionOf({ id: 'part' }, ['whole']), aDrive('whole', 0, 9, { points })),
    { together: true },
  );
  await whileServing(live, (account) => syncAll(account, phone));

  await whileServing(backup, async (account) => {
    // Enough to take the restored server's count of writes past the phone's cursor.
    const others = [...'abcdefghij'].map((id) => aPlan(id));
    await account.push('plan', ...others);
    await syncAll(account, phone);
    const plans = await account.pull('plan');
    assert.deepEqual(plans.map(({ id, name }) => name ?? id).sort(), [
      'After',
      ...'abcdefghij',
      'new',
    ]);
    assert.deepEqual(
      (await account.pull('drive')).map((drive) => drive.points),
      [points],
    );
    assert.deepEqual(await account.pull('lost'), []);
    assert.equal((await phone.records('plan')).length, 13);
  });
});
