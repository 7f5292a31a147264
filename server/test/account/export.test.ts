import { randomUUID } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { REACTION_KINDS } from '@domain/community';
import { USER_ROLES } from '@domain/profile';
import { postReactions, posts } from '../../src/database/schema/community';
import { EXPORT_RATE_LIMIT, exportAccount } from '../../src/modules/account/export';
import { EXPORT_BATCH_SIZE } from '../../src/modules/account/exportReader';
import { buildExportSections } from '../../src/modules/account/exportSections';
import { createPopulatedAccounts, PATIENT_TEXTS } from '../factories/populatedAccounts';
import { createCareTeam, createPatient, createUser } from '../factories/users';
import { getError, sendRequest, type Caller } from '../support/requests';
import { clock, context, database } from '../support/testServer';
import { listTableNames } from './informationSchema';

/** The tables that have no section in the export, each with the reason. */
const EXCLUDED_TABLES = {
  users: 'exported as user',
  patient_profiles: 'exported as user.patientProfile',
  clinician_profiles: 'exported as user.clinicianProfile',
  sign_in_codes: 'secrets',
  passkey_challenges: 'secrets',
  rate_limits: 'short-lived counters under hashed keys',
  call_participants: 'socket state of a call',
  glucose_summaries: 'a cache calculated from entries',
  superseded_versions: 'retry detection for sync, without values',
  __drizzle_migrations: 'no user data',
};

function getExport(user: Caller) {
  return sendRequest(user, 'get', '/me/export');
}

it('exports or explicitly excludes every table', async () => {
  const sections = USER_ROLES.flatMap((role) =>
    Object.values(buildExportSections({ id: randomUUID(), role })),
  );
  const exportedTables = sections.map(({ table }) => getTableName(table));

  expect(new Set(await listTableNames())).toEqual(
    new Set([...exportedTables, ...Object.keys(EXCLUDED_TABLES)]),
  );
});

describe.each(USER_ROLES)("a %s's export", (role) => {
  it('has items in every section', async () => {
    const accounts = await createPopulatedAccounts();

    const { body } = await getExport(accounts[role]);

    for (const name of Object.keys(buildExportSections({ id: accounts[role].id, role }))) {
      expect(body).toHaveProperty([name, 0]);
    }
  });

  it('has the profile', async () => {
    const user = (await createCareTeam())[role];

    const { body } = await getExport(user);

    expect(body).toHaveProperty('user', (await sendRequest(user, 'get', '/me')).body);
  });

  it('has no field for a hash, token or key', async () => {
    const accounts = await createPopulatedAccounts();

    const { text } = await getExport(accounts[role]);

    expect(text).not.toMatch(/"\w*(hash|token|secret|publicKey|challenge|credential)\w*":/i);
  });

  it("has no e-mail address except the user's", async () => {
    const accounts = await createPopulatedAccounts();

    const { text } = await getExport(accounts[role]);

    expect(text.match(/[\w-]+@[\w.]+/g)).toEqual([accounts[role].email]);
  });

  it('does not identify the member who reported and blocked the user', async () => {
    const accounts = await createPopulatedAccounts();

    const { text, body } = await getExport(accounts[role]);

    expect(text).not.toContain(accounts.otherPatient.id);
    expect(body).toMatchObject({ postReports: [{ postId: accounts.otherPostId }] });
  });
});

it('gives a patient their own records and both sides of their threads', async () => {
  const { patient } = await createPopulatedAccounts();

  const { body } = await getExport(patient);

  expect(body).toMatchObject({
    entries: [{ value: 61, unit: 'mgdl', note: PATIENT_TEXTS.entryNote, occurredAt: clock.getTimestamp() }],
    moodLogs: [{ score: 2, tags: ['tired'] }],
    careLinks: [{ status: 'active', clinicianName: 'Dr. Ana Rivera' }],
    appointments: [{ reason: PATIENT_TEXTS.visitReason, clinicianName: 'Dr. Ana Rivera' }],
    messages: [{ text: PATIENT_TEXTS.message }, { sequenceNumber: 2 }],
  });
});

it('does not name a clinician who declined the invitation', async () => {
  const { patient } = await createCareTeam({ status: 'revoked' });

  const { body } = await getExport(patient);

  expect(body).toMatchObject({ careLinks: [{ clinicianName: null }] });
});

it("gives a clinician neither a patient's ID nor their text", async () => {
  const { patient, clinician } = await createPopulatedAccounts();

  const { text } = await getExport(clinician);

  expect([patient.id, ...Object.values(PATIENT_TEXTS)].filter((value) => text.includes(value))).toEqual([]);
});

it('exports each row once when a batch ends inside a composite key', async () => {
  const patient = await createPatient();
  const postRows = Array.from({ length: EXPORT_BATCH_SIZE }, () => ({
    id: randomUUID(),
    authorId: patient.id,
    text: 'A post',
    createdAt: new Date(0),
  }));
  const reactions = postRows.flatMap(({ id }) => REACTION_KINDS.map((kind) => ({ postId: id, kind })));
  await database.insert(posts).values(postRows);
  await database
    .insert(postReactions)
    .values(reactions.map((reaction) => ({ ...reaction, userId: patient.id })));

  const { body } = await getExport(patient);

  const sortAsJson = (items: unknown[]) => items.map((item) => JSON.stringify(item)).sort();
  const exportedReactions = z.object({ postReactions: z.array(z.unknown()) }).parse(body).postReactions;
  expect(sortAsJson(exportedReactions)).toEqual(sortAsJson(reactions));
});

it('queries no section before the client reads it', async () => {
  const { chunks } = await exportAccount(context, (await createPatient()).id);
  const querySpy = vi.spyOn(database.$client, 'query');

  await chunks[Symbol.asyncIterator]().next();

  expect(querySpy).not.toHaveBeenCalled();
});

it('returns 429 past EXPORT_RATE_LIMIT', async () => {
  const user = await createUser();
  for (let index = 0; index < EXPORT_RATE_LIMIT.maxCount; index++) await getExport(user);

  expect(getError(await getExport(user))).toEqual({ status: 429, code: 'rate_limited' });
});
