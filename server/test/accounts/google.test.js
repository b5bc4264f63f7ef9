import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startGoogle } from '../support/google.js';
import { startTestServer } from '../support/server.js';

const [google, impostor] = [await startGoogle(), await startGoogle()];
const server = await startTestServer(google.settings);
after(() => Promise.all([server, google, impostor].map((each) => each.close())));

const signIn = (idToken) => server.post('/auth/google', { idToken });
const hoursAgo = (hours) => Math.floor(Date.now() / 1000) - hours * 3600;

test('a Google token opens the same account as a link to its email', async () => {
  const { user } = await server.signIn('driver@example.com');
  assert.equal(
    (await signIn(google.idToken({ email: 'Driver@Example.com' }))).body.user.id,
    user.id,
  );
});

const REFUSED = {
  forged: () => impostor.idToken(),
  unsigned: () => google.idToken().replace(/[^.]+$/, ''),
  expired: () => google.idToken({ iat: hoursAgo(2), exp: hoursAgo(1) }),
  'for another app': () => google.idToken({ aud: 'another-app' }),
  'from another issuer': () => google.idToken({ iss: 'https://issuer.example' }),
  'for an unverified email': () => google.idToken({ email_verified: false }),
  'not a token': () => 'nonsense',
};

for (const [fault, make] of Object.entries(REFUSED)) {
  test(`a Google token that is ${fault} is refused`, async () => {
    const { status, body } = await signIn(make());
    assert.deepEqual([status, body.error.code], [401, 'bad_google_token']);
  });
}
