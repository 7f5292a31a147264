import { describe, expect, it } from 'vitest';
import { MAX_CARE_PLAN_LENGTH } from '@domain/profile';
import { buildEntry, postSync } from '../factories/records';
import { createClinician, createPatient, createUser, type TestUser } from '../factories/users';
import { getError, sendRequest } from '../support/requests';

const ACCOUNT_FIELDS = { displayName: 'Sam Kim', timezone: 'Europe/Madrid' };

function postPatientOnboarding(user: TestUser, overrides: object = {}) {
  const body = { ...ACCOUNT_FIELDS, role: 'patient', diabetesType: 'type2', unit: 'mmoll', ...overrides };
  return sendRequest(user, 'post', '/me/onboarding', body);
}

function patchProfile(user: TestUser, update: object) {
  return sendRequest(user, 'patch', '/me', update);
}

describe('POST /me/onboarding', () => {
  it('creates a patient profile with the default target range', async () => {
    const response = await postPatientOnboarding(await createUser());

    expect(response.body).toMatchObject({
      ...ACCOUNT_FIELDS,
      role: 'patient',
      patientProfile: { diabetesType: 'type2', unit: 'mmoll', rangeLow: 70, rangeHigh: 180 },
      clinicianProfile: null,
    });
  });

  it('creates a clinician profile', async () => {
    const clinicianProfile = { specialty: 'school_nurse', organization: 'Hillside School' };
    const body = { ...ACCOUNT_FIELDS, role: 'clinician', ...clinicianProfile };

    const response = await sendRequest(await createUser(), 'post', '/me/onboarding', body);

    expect(response.body).toMatchObject({ role: 'clinician', clinicianProfile, patientProfile: null });
  });

  it.each([
    { rangeLow: 53 },
    { rangeHigh: 251 },
    { rangeLow: 120, rangeHigh: 120 },
    { displayName: ' ' },
    { timezone: 'Europe/Unknown' },
    { role: 'moderator' },
  ])('refuses %j', async (overrides) => {
    const response = await postPatientOnboarding(await createUser(), overrides);

    expect(getError(response)).toEqual({ status: 400, code: 'invalid_request' });
  });

  it('can be repeated after a refused target range', async () => {
    const user = await createUser();
    await postPatientOnboarding(user, { rangeLow: 200 });

    expect((await postPatientOnboarding(user)).status).toBe(200);
  });

  it('cannot change an existing role', async () => {
    expect(getError(await postPatientOnboarding(await createClinician()))).toEqual({
      status: 409,
      code: 'already_onboarded',
    });
  });

  it('ignores isModerator', async () => {
    const response = await postPatientOnboarding(await createUser(), { isModerator: true });

    expect(response.body).toMatchObject({ isModerator: false });
  });
});

describe('PATCH /me', () => {
  it('changes only the given fields', async () => {
    const response = await patchProfile(await createPatient(), {
      language: 'es',
      patientProfile: { rangeHigh: 250 },
    });

    expect(response.body).toMatchObject({
      language: 'es',
      displayName: 'Sam Kim',
      patientProfile: { rangeLow: 70, rangeHigh: 250 },
    });
  });

  it("changes a clinician's profile", async () => {
    const update = { clinicianProfile: { specialty: 'educator' } };

    expect((await patchProfile(await createClinician(), update)).body).toMatchObject(update);
  });

  it('accepts an empty update', async () => {
    expect((await patchProfile(await createPatient(), { patientProfile: {} })).status).toBe(200);
  });

  it('changes no stored reading when the unit is switched', async () => {
    const patient = await createPatient();
    const resultBefore = await postSync(patient, { entries: [buildEntry({ value: 100 })] });

    await patchProfile(patient, { patientProfile: { unit: 'mmoll' } });

    expect(await postSync(patient)).toEqual(resultBefore);
  });

  it('stores nothing when rangeLow would reach the stored rangeHigh', async () => {
    const patient = await createPatient();

    await patchProfile(patient, { displayName: 'Samuel', patientProfile: { rangeLow: 180 } });

    expect((await sendRequest(patient, 'get', '/me')).body).toMatchObject({
      displayName: 'Sam Kim',
      patientProfile: { rangeLow: 70 },
    });
  });

  it.each([
    ['isModerator', { isModerator: true }],
    ['role', { role: 'clinician' }],
    ['email', { email: 'other@example.test' }],
    ['syncRevision', { patientProfile: { syncRevision: 0 } }],
    ['a phone number without digits', { patientProfile: { emergencyContactPhone: 'none' } }],
    ['a care plan over the limit', { patientProfile: { carePlan: 'a'.repeat(MAX_CARE_PLAN_LENGTH + 1) } }],
  ])('refuses %s', async (_title, update) => {
    expect(getError(await patchProfile(await createPatient(), update))).toEqual({
      status: 400,
      code: 'invalid_request',
    });
  });

  it("refuses the other role's profile", async () => {
    const response = await patchProfile(await createClinician(), { patientProfile: { unit: 'mmoll' } });

    expect(getError(response)).toEqual({ status: 403, code: 'forbidden' });
  });

  it('requires onboarding', async () => {
    expect(getError(await patchProfile(await createUser(), {}))).toEqual({
      status: 403,
      code: 'onboarding_required',
    });
  });
});
