import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { MAX_TRANSCRIPT_LENGTH } from '@domain/voice/limits';
import { entries } from '../../src/database/schema/records';
import { voiceParseResultSchema } from '../../src/modules/voice/schemas';
import { createPatient, type TestUser } from '../factories/users';
import { getError, sendRequest } from '../support/requests';
import { clock, database } from '../support/testServer';

async function parseText(patient: TestUser, body: object) {
  return voiceParseResultSchema.parse((await sendRequest(patient, 'post', '/voice/parse', body)).body);
}

it('returns the transcript and its drafts on a server without a model', async () => {
  const text = 'ate 45 grams of carbs and took 6 units of insulin';

  const result = await parseText(await createPatient(), { text });

  expect(result).toMatchObject({
    transcript: text,
    drafts: [
      { type: 'carbs', value: 45, unit: 'g', occurredAt: clock.getTimestamp() },
      { type: 'insulin', value: 6, unit: 'units', occurredAt: clock.getTimestamp() },
    ],
  });
});

it('saves no entry', async () => {
  const patient = await createPatient();

  await parseText(patient, { text: 'glucose 120' });

  expect(await database.$count(entries, eq(entries.patientId, patient.id))).toBe(0);
});

it("gives a reading without a unit the profile's unit", async () => {
  const { drafts } = await parseText(await createPatient({ unit: 'mmoll' }), { text: '5.5' });

  expect(drafts).toMatchObject([{ type: 'glucose', value: 5.5, unit: 'mmoll' }]);
});

it("reads a clock time in the patient's time zone", async () => {
  const patient = await createPatient({ timezone: 'America/New_York' });

  const { drafts } = await parseText(patient, { text: '6 units at 7:30' });

  expect(drafts).toMatchObject([{ occurredAt: '2027-01-08T12:30:00.000Z' }]);
});

it('counts a relative time from recordedAt', async () => {
  const body = { text: '6 units an hour ago', recordedAt: '2027-01-08T10:00:00+01:00' };

  const { drafts } = await parseText(await createPatient(), body);

  expect(drafts).toMatchObject([{ occurredAt: '2027-01-08T08:00:00.000Z' }]);
});

it.each([
  ['no text', {}],
  ['blank text', { text: '  ' }],
  ['text that is not a string', { text: 120 }],
  ['text over the length limit', { text: 'a'.repeat(MAX_TRANSCRIPT_LENGTH + 1) }],
  ['a malformed recordedAt', { text: '6 units', recordedAt: 'yesterday' }],
])('returns 400 for %s', async (_description, body) => {
  const response = await sendRequest(await createPatient(), 'post', '/voice/parse', body);

  expect(getError(response)).toEqual({ status: 400, code: 'invalid_request' });
});
