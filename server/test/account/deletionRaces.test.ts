import { expect, it, vi } from 'vitest';
import { createPopulatedAccounts } from '../factories/populatedAccounts';
import { createPatient } from '../factories/users';
import { getError, sendRequest } from '../support/requests';
import { context } from '../support/testServer';
import { deleteAccount } from './requests';

it.each(['patient', 'clinician'] as const)(
  'deletes a %s during care-team requests without a 5xx',
  { repeats: 3 },
  async (role) => {
    const accounts = await createPopulatedAccounts();
    const { patient, clinician, resourceId } = accounts;
    const requests = [
      sendRequest(patient, 'post', `/appointments/${resourceId}/cancel`),
      sendRequest(patient, 'put', `/care-links/${resourceId}/consent`, { reportConsent: false }),
      sendRequest(clinician, 'post', `/posts/${resourceId}/replies`, { text: 'A reply' }),
      sendRequest(clinician, 'delete', `/care-links/${resourceId}`),
    ];

    await deleteAccount(accounts[role]);

    for (const response of await Promise.all(requests)) expect(response.status).toBeLessThan(500);
  },
);

it.each(['/posts', '/care-links'])(
  'returns 404 from POST %s when the caller is deleted after authentication',
  async (path) => {
    const patient = await createPatient();
    vi.spyOn(context.rateLimiter, 'consume').mockImplementationOnce(() => deleteAccount(patient));

    const response = await sendRequest(patient, 'post', path, {
      text: 'A post',
      inviteEmail: 'a@example.test',
    });

    expect(getError(response)).toEqual({ status: 404, code: 'not_found' });
  },
);
