import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { toSnakeCase } from 'drizzle-orm/casing';
import { describe, expect, it, onTestFinished } from 'vitest';
import { MINUTE_MS } from '@domain/calendar';
import journal from '../../migrations/meta/_journal.json';
import { migrateDatabase, type Database } from '../../src/database/client';
import { callParticipants } from '../../src/database/schema/appointments';
import { createSession } from '../../src/modules/auth/sessions';
import { buildEntry, postSync } from '../factories/records';
import { createTemporaryDatabase } from '../support/temporaryDatabase';
import { startTestServer } from '../support/testServer';

const STORED_AT = new Date('2027-01-01T08:30:00.123Z');
const PATIENT_PROFILE = { diabetesType: 'type2', unit: 'mmoll', rangeLow: 72, rangeHigh: 162 };
const MOOD_LOG = { score: 2, tags: ['tired'], note: 'Long day' };
const REMINDER = { type: 'insulin', label: 'Lantus', time: '22:00', weekdays: [0, 6], enabled: true };
const ENTRIES = [
  {
    type: 'glucose',
    unit: 'mgdl',
    value: 126,
    source: 'manual',
    glucoseContext: 'fasting',
    note: 'Mañana 🙂',
  },
  { type: 'carbs', unit: 'g', value: 45, source: 'voice' },
  {
    type: 'insulin',
    unit: 'units',
    value: 0.75,
    source: 'import',
    insulinName: 'Lantus',
    rxcui: '261551',
    insulinActionClass: 'long',
  },
  { type: 'activity', unit: 'min', value: 30, source: 'manual', activityKind: 'walk' },
];

async function createOutdatedDatabase(lastMigrationIndex: number) {
  const directory = await mkdtemp(join(tmpdir(), 'evenday-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp('migrations', directory, { recursive: true });
  await writeFile(
    join(directory, 'meta/_journal.json'),
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, lastMigrationIndex + 1) }),
  );
  return createTemporaryDatabase(directory);
}

/** Uses plain SQL, because the Drizzle tables describe the latest schema. */
async function insertRow(database: Database, tableName: string, row: Record<string, unknown>) {
  const columns = Object.entries(row).map(([key, value]) => [
    toSnakeCase(key),
    Array.isArray(value) ? JSON.stringify(value) : value,
  ]);
  await database.$client.query('insert into ?? set ?', [tableName, Object.fromEntries(columns)]);
}

async function createMigratedPatient() {
  const database = await createOutdatedDatabase(0);
  const patientId = randomUUID();
  let revision = 0;
  const insertRecord = (tableName: string, fields: object) => {
    revision += 1;
    const version = {
      patientId,
      id: randomUUID(),
      revision,
      updatedAt: STORED_AT,
      clientUpdatedAt: STORED_AT,
    };
    return insertRow(database, tableName, { ...version, ...fields });
  };
  await insertRow(database, 'users', {
    id: patientId,
    email: 'priya@example.test',
    role: 'patient',
    createdAt: STORED_AT,
  });
  for (const entry of ENTRIES) {
    await insertRecord('entries', { ...entry, occurredAt: STORED_AT, createdAt: STORED_AT });
  }
  await insertRecord('mood_logs', { ...MOOD_LOG, occurredAt: STORED_AT });
  await insertRecord('reminders', REMINDER);
  await insertRow(database, 'patient_profiles', {
    ...PATIENT_PROFILE,
    userId: patientId,
    syncRevision: revision,
  });

  await migrateDatabase(database);
  const { context, serverUrl } = await startTestServer({ database });
  return { ...(await createSession(context, patientId, null)), serverUrl, cursor: revision };
}

describe('a database of migration 0000, after all migrations', { timeout: 2 * MINUTE_MS }, () => {
  it('returns every stored field', async () => {
    const patient = await createMigratedPatient();
    const occurredAt = STORED_AT.toISOString();

    expect({ ...patient.user, ...(await postSync(patient)) }).toMatchObject({
      patientProfile: PATIENT_PROFILE,
      entries: ENTRIES.map((entry) => ({ ...entry, occurredAt, medicationName: null })),
      moodLogs: [{ ...MOOD_LOG, occurredAt }],
      reminders: [REMINDER],
    });
  });

  it('stores medications and lab results after the earlier cursor', async () => {
    const { cursor, ...patient } = await createMigratedPatient();
    const entries = [
      buildEntry({ type: 'medication', unit: 'mg', value: 500, medicationName: 'Metformin' }),
      buildEntry({ type: 'a1c', unit: 'percent', value: 6.8 }),
    ];

    await postSync(patient, { entries });

    expect((await postSync(patient, { cursor })).entries).toMatchObject(entries);
  });
});

it('keeps the call participants of a database of migration 0009', { timeout: 2 * MINUTE_MS }, async () => {
  const database = await createOutdatedDatabase(9);
  const [patientId, appointmentId] = [randomUUID(), randomUUID()];
  const times = { start: STORED_AT, end: STORED_AT, createdAt: STORED_AT };
  const participant = {
    appointmentId,
    role: 'patient',
    socketId: 'socket-1',
    presence: 'connected',
    isMuted: true,
    isCameraOff: false,
  };
  await insertRow(database, 'users', { id: patientId, email: 'priya@example.test', createdAt: STORED_AT });
  await insertRow(database, 'appointments', {
    id: appointmentId,
    patientId,
    status: 'in_progress',
    ...times,
  });
  await insertRow(database, 'call_participants', participant);

  await migrateDatabase(database);

  expect(await database.select().from(callParticipants)).toEqual([{ ...participant, disconnectedAt: null }]);
});
