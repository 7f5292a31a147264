import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { authenticateSession } from '../../src/modules/auth/access';
import type { TokenClaims } from '../../src/modules/auth/tokenSigner';
import { createClinician, createPatient } from '../factories/users';
import { context } from '../support/testServer';

function getClaims({ accessToken }: { accessToken: string }): TokenClaims {
  return context.tokenSigner.verify('access', accessToken);
}

function authenticateTogether(...claimSets: TokenClaims[]) {
  return Promise.allSettled(claimSets.map((claims) => authenticateSession(context, claims)));
}

describe('session checks that share a query', () => {
  it('return the role of each user', async () => {
    const users = await Promise.all([createPatient(), createClinician()]);

    const results = await authenticateTogether(...users.map(getClaims));

    expect(results).toMatchObject([{ value: { role: 'patient' } }, { value: { role: 'clinician' } }]);
  });

  it('refuse a revoked session beside a valid session of the same user', async () => {
    const claims = getClaims(await createPatient());

    const results = await authenticateTogether(claims, { ...claims, sessionId: randomUUID() });

    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'session_revoked' } }]);
  });

  it("refuse another user's session", async () => {
    const [patient, otherPatient] = await Promise.all([createPatient(), createPatient()]);
    const claims = getClaims(patient);

    const results = await authenticateTogether(claims, { ...claims, userId: otherPatient.id });

    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'session_revoked' } }]);
  });
});
