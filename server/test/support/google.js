import { generateKeyPairSync, sign } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

const CLIENT_ID = 'web-client';

const encoded = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');

/** Stands in for Google on loopback: it publishes a key and signs ID tokens with it. */
export async function startGoogle() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const keys = JSON.stringify({ only: publicKey.export({ type: 'spki', format: 'pem' }) });
  const http = createServer((_request, response) =>
    response.setHeader('Content-Type', 'application/json').end(keys),
  );
  await once(http.listen(0, '127.0.0.1'), 'listening');

  function idToken(claims) {
    const iat = Math.floor(Date.now() / 1000);
    const usual = {
      iss: 'https://accounts.google.com',
      aud: CLIENT_ID,
      sub: '1',
      email: 'driver@example.com',
      email_verified: true,
      iat,
      exp: iat + 3600,
    };
    const signed = `${encoded({ alg: 'RS256', kid: 'only' })}.${encoded({ ...usual, ...claims })}`;
    return `${signed}.${sign('sha256', Buffer.from(signed), privateKey).toString('base64url')}`;
  }

  return {
    idToken,
    settings: {
      GOOGLE_CLIENT_IDS: `${CLIENT_ID}, phone-client`,
      GOOGLE_CERTS_URL: `http://127.0.0.1:${http.address().port}/`,
    },
    close: () => http.close(),
  };
}
