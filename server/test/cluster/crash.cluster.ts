import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '@domain/calendar';
import { appointments } from '../../src/database/schema/appointments';
import { appointmentSchema } from '../../src/modules/appointments/schemas';
import { createLinkedPatient, createSlot } from '../factories/appointments';
import { buildEntry, postSync } from '../factories/records';
import { createClinician, createPatient, type TestUser } from '../factories/users';
import { parseResponse } from '../support/parseResponse';
import { sendRequest, type TestResponse } from '../support/requests';
import { database } from '../support/testServer';
import { routeToInstance, setClockToSystemTime, startCluster } from './processes';

const CLIENT_COUNT = 8;
const REQUEST_COUNT_PER_CLIENT = 20;
const ENTRY_COUNT_PER_REQUEST = 10;

interface Client {
  patient: TestUser;
  bodies: object[];
}

/**
 * Posts each client's bodies in order, and kills the first instance after half of all responses.
 * Only a request without a response is repeated, on the second instance.
 */
async function postDuringCrash(path: string, clients: Client[]): Promise<TestResponse[]> {
  const { firstInstance, secondInstance } = await startCluster();
  const responses: TestResponse[] = [];
  await Promise.all(
    clients.map(async ({ patient, bodies }) => {
      for (const body of bodies) {
        const response = await sendRequest(routeToInstance(patient, firstInstance), 'post', path, body).catch(
          () => sendRequest(routeToInstance(patient, secondInstance), 'post', path, body),
        );
        responses.push(response);
        if (responses.length === (CLIENT_COUNT * REQUEST_COUNT_PER_CLIENT) / 2) {
          await firstInstance.stopProcess('SIGKILL');
        }
      }
    }),
  );
  return responses;
}

function getSortedIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id).toSorted();
}

beforeEach(setClockToSystemTime);

describe('SIGKILL under load', () => {
  it('leaves every uploaded entry downloadable exactly once', async () => {
    const patients = await Promise.all(Array.from({ length: CLIENT_COUNT }, () => createPatient()));
    const buildUpload = () => ({
      entries: Array.from({ length: ENTRY_COUNT_PER_REQUEST }, () => buildEntry()),
    });
    const clients = patients.map((patient) => ({
      patient,
      bodies: Array.from({ length: REQUEST_COUNT_PER_CLIENT }, buildUpload),
    }));
    const uploadedEntries = clients.flatMap(({ bodies }) => bodies).flatMap(({ entries }) => entries);

    await postDuringCrash('/sync', clients);

    const downloads = await Promise.all(patients.map((patient) => postSync(patient)));
    expect(getSortedIds(downloads.flatMap(({ entries }) => entries))).toEqual(getSortedIds(uploadedEntries));
  });

  it('leaves every contested slot with the one appointment that was acknowledged', async () => {
    const clinician = await createClinician();
    const patients = await Promise.all(
      Array.from({ length: CLIENT_COUNT }, () => createLinkedPatient(clinician)),
    );
    const slots = await Promise.all(
      Array.from({ length: REQUEST_COUNT_PER_CLIENT }, (_, index) =>
        createSlot(clinician, (index + 1) * DAY_MS),
      ),
    );
    const clients = patients.map((patient) => ({ patient, bodies: slots.map(({ id }) => ({ slotId: id })) }));

    const responses = await postDuringCrash('/appointments', clients);

    const acknowledgedAppointments = responses
      .filter(({ status }) => status !== 409)
      .map((response) => parseResponse(appointmentSchema, response));
    const storedAppointments = await database
      .select()
      .from(appointments)
      .where(eq(appointments.clinicianId, clinician.id));
    expect(storedAppointments).toHaveLength(slots.length);
    expect(getSortedIds(storedAppointments)).toEqual(getSortedIds(acknowledgedAppointments));
  });
});
