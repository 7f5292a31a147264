import { DAY_MS } from '@domain/calendar';
import { REVIEW_DAY_COUNT } from '@domain/patientReview';
import type { AppContext } from '../../src/context';
import { accessEvents, careLinks } from '../../src/database/schema/careLinks';
import { writeReportConsent } from '../../src/modules/careLinks/consent';
import type { CareLinkRow } from '../../src/modules/careLinks/repository';
import type { AccessEvent } from '../../src/modules/careLinks/schemas';
import { createSeedId, seedAccount, type SeedAccount } from './accounts';
import {
  createMeterDayGenerator,
  INVITING_PATIENT,
  NON_SHARING_PATIENT,
  SHARING_PATIENTS,
} from './clinicPatients';
import { seedDailyRecords } from './records';
import { DIETITIAN, FINGER_STICK_PATIENT, PHYSICIAN, SENSOR_PATIENT } from './testLogins';

interface SeedCareLink {
  patient: SeedAccount;
  /** Without an `id`, the link is a pending invitation. */
  clinician: { email: string; id?: string };
  createdDaysAgo: number;
  /** Alternating grants and revocations, oldest first. */
  consentChangesDaysAgo?: number[];
  accesses?: { resource: AccessEvent['resource']; daysAgo: number }[];
}

const CARE_LINKS: SeedCareLink[] = [
  {
    patient: SENSOR_PATIENT,
    clinician: PHYSICIAN,
    createdDaysAgo: 80,
    consentChangesDaysAgo: [79.1],
    accesses: [
      { resource: 'report', daysAgo: 29.2 },
      { resource: 'report', daysAgo: 1.01 },
      { resource: 'logbook', daysAgo: 1 },
    ],
  },
  {
    patient: SENSOR_PATIENT,
    clinician: DIETITIAN,
    createdDaysAgo: 60,
    consentChangesDaysAgo: [45.2, 20.1],
    accesses: [{ resource: 'logbook', daysAgo: 43.1 }],
  },
  { patient: SENSOR_PATIENT, clinician: { email: 'nurse@evenday.test' }, createdDaysAgo: 2 },
  {
    patient: FINGER_STICK_PATIENT,
    clinician: PHYSICIAN,
    createdDaysAgo: 70,
    consentChangesDaysAgo: [69],
    accesses: [{ resource: 'report', daysAgo: 6.1 }],
  },
  ...SHARING_PATIENTS.map(({ account }) => ({
    patient: account,
    clinician: PHYSICIAN,
    createdDaysAgo: 40,
    consentChangesDaysAgo: [39],
  })),
  { patient: NON_SHARING_PATIENT, clinician: PHYSICIAN, createdDaysAgo: 12 },
  { patient: INVITING_PATIENT, clinician: { email: PHYSICIAN.email }, createdDaysAgo: 1 },
];

async function seedCareLink({ database, getNow }: AppContext, seed: SeedCareLink): Promise<void> {
  const { patient, clinician, createdDaysAgo, consentChangesDaysAgo = [], accesses = [] } = seed;
  const getPastTime = (daysAgo: number): Date => new Date(getNow().getTime() - daysAgo * DAY_MS);
  const parties = { patientId: patient.id, clinicianId: clinician.id ?? null };
  let careLink: CareLinkRow = {
    ...parties,
    id: createSeedId(`careLink:${patient.email}:${clinician.email}`),
    inviteEmail: clinician.email,
    status: clinician.id ? 'active' : 'invited',
    reportConsent: false,
    consentChangedAt: null,
    createdAt: getPastTime(createdDaysAgo),
  };

  await database.transaction(async (transaction) => {
    // An existing link keeps the state that a tester gave it.
    const [{ affectedRows }] = await transaction.insert(careLinks).ignore().values(careLink);
    if (affectedRows === 0) return;
    for (const daysAgo of consentChangesDaysAgo) {
      careLink = await writeReportConsent(
        transaction,
        careLink,
        !careLink.reportConsent,
        getPastTime(daysAgo),
      );
    }
    for (const { resource, daysAgo } of accesses) {
      const id = createSeedId(`${careLink.id}:${daysAgo}`);
      await transaction.insert(accessEvents).values({ ...parties, id, resource, at: getPastTime(daysAgo) });
    }
  });
}

export async function seedCareLinks(context: AppContext): Promise<void> {
  for (const account of [NON_SHARING_PATIENT, INVITING_PATIENT]) await seedAccount(context, account);
  for (const patient of SHARING_PATIENTS) {
    await seedAccount(context, patient.account);
    const generateDay = createMeterDayGenerator(patient, context.getNow());
    await seedDailyRecords(context, patient.account, 'entries', 2 * REVIEW_DAY_COUNT, generateDay);
  }
  for (const careLink of CARE_LINKS) await seedCareLink(context, careLink);
}
