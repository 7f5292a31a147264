import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createAssertion, createPasskey } from '../factories/passkeys';
import { createPatient } from '../factories/users';
import { sendRequest } from '../support/requests';
import { context, startTestServer } from '../support/testServer';

const APPLE_APP_ID = 'ABCDE12345.app.evenday';
const FINGERPRINT = `${'FB:FF:BF:'.repeat(10)}00:00`;
const ANDROID_ORIGIN = `android:apk-key-hash:${'-_-_'.repeat(10)}AAA`;

const { serverUrl } = await startTestServer({
  config: {
    ...context.config,
    APPLE_APP_IDS: [APPLE_APP_ID],
    ANDROID_CERTIFICATE_FINGERPRINTS: [FINGERPRINT],
  },
});

it('serves APPLE_APP_IDS as JSON in apple-app-site-association', async () => {
  const response = await supertest(serverUrl).get('/.well-known/apple-app-site-association');

  expect(response.body).toEqual({ webcredentials: { apps: [APPLE_APP_ID] } });
});

it('serves the package name and fingerprints in assetlinks.json', async () => {
  const response = await supertest(serverUrl).get('/.well-known/assetlinks.json');

  expect(response.body).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
      target: {
        namespace: 'android_app',
        package_name: 'app.evenday',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

it('lists no Android app when no fingerprint is configured', async () => {
  const response = await sendRequest(null, 'get', '/.well-known/assetlinks.json');

  expect(response.body).toEqual([]);
});

it("accepts a sign-in from a configured fingerprint's apk-key-hash origin", async () => {
  const { authenticator } = await createPasskey(await createPatient());
  const credential = await createAssertion(authenticator, { origin: ANDROID_ORIGIN });

  const response = await supertest(serverUrl).post('/auth/passkey/sign-in').send({ credential });

  expect(response.status).toBe(200);
});
