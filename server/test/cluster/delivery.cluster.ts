import { beforeEach, describe, expect, it } from 'vitest';
import { deleteAccount } from '../account/requests';
import { createBookedCareTeam } from '../factories/appointments';
import { joinCall } from '../factories/calls';
import { putReportConsent } from '../factories/careLinks';
import { buildMessageRequest, createThread } from '../factories/messages';
import { createCareTeam, createPatient, type TestUser } from '../factories/users';
import { getError, sendRequest } from '../support/requests';
import { connectSocket, emitEvent, waitForEvent } from '../support/sockets';
import { routeToInstance, setClockToSystemTime, startCluster } from './processes';

/** Starts a cluster, and routes the patient to one instance and the clinician to the other. */
async function distributeCareTeam<CareTeam extends Record<'patient' | 'clinician', TestUser>>(
  careTeam: CareTeam,
): Promise<CareTeam> {
  const { firstInstance, secondInstance } = await startCluster();
  return {
    ...careTeam,
    patient: routeToInstance(careTeam.patient, firstInstance),
    clinician: routeToInstance(careTeam.clinician, secondInstance),
  };
}

beforeEach(setClockToSystemTime);

describe('with the patient and the clinician on different instances', () => {
  it('delivers a message as it was acknowledged', async () => {
    const { patient, clinician, threadId } = await distributeCareTeam(await createThread());
    const delivery = waitForEvent(await connectSocket(clinician), 'message:new');

    const acknowledgement = await emitEvent(
      await connectSocket(patient),
      'message:send',
      buildMessageRequest(threadId),
    );

    expect(acknowledgement).toEqual({ data: await delivery });
  });

  it.each([
    ['call:offer', 'clinician', 'patient', { sdp: 'v=0' }],
    ['call:answer', 'patient', 'clinician', { sdp: 'v=0' }],
    ['call:ice', 'patient', 'clinician', { candidate: { candidate: 'candidate:1', sdpMid: '0' } }],
  ] as const)('forwards %s from the %s to the %s', async (eventName, senderRole, recipientRole, fields) => {
    const { patient, clinician, appointment } = await distributeCareTeam(await createBookedCareTeam(0));
    const { callId } = appointment;
    const participants = {
      patient: await joinCall(patient, callId),
      clinician: await joinCall(clinician, callId),
    };
    const signal = { callId, negotiationId: participants.clinician.state.negotiationId, ...fields };
    const delivery = waitForEvent(participants[recipientRole].socket, eventName);

    await emitEvent(participants[senderRole].socket, eventName, signal);

    expect(await delivery).toEqual(signal);
  });

  it('emits a revocation to the clinician', async () => {
    const { patient, clinician, careLink } = await distributeCareTeam(
      await createCareTeam({ reportConsent: true }),
    );
    const delivery = waitForEvent(await connectSocket(clinician), 'careLink:changed');

    await putReportConsent(patient, careLink.id, false);

    expect(await delivery).toMatchObject({ id: careLink.id, reportConsent: false });
  });

  it('refuses a report that it served before the revocation', async () => {
    const { patient, clinician, careLink } = await distributeCareTeam(
      await createCareTeam({ reportConsent: true }),
    );
    const getReport = () => sendRequest(clinician, 'get', `/patients/${patient.id}/report?dayCount=7`);
    const responseBefore = await getReport();

    await putReportConsent(patient, careLink.id, false);

    expect([responseBefore.status, (await getReport()).status]).toEqual([200, 403]);
  });
});

describe.each([
  {
    action: 'sign-out',
    endSession: (user: TestUser) => sendRequest(user, 'post', '/auth/sign-out'),
    expectedCode: 'session_revoked',
  },
  { action: 'account deletion', endSession: deleteAccount, expectedCode: 'account_deleted' },
])('$action on one instance', ({ endSession, expectedCode }) => {
  it('disconnects a socket on the other', async () => {
    const { firstInstance, secondInstance } = await startCluster();
    const patient = await createPatient();
    const socket = await connectSocket(routeToInstance(patient, secondInstance));
    const disconnection = waitForEvent(socket, 'disconnect');

    await endSession(routeToInstance(patient, firstInstance));

    expect(await disconnection).toBe('io server disconnect');
  });

  it('makes the other refuse an access token that it accepted before', async () => {
    const { firstInstance, secondInstance } = await startCluster();
    const patient = await createPatient();
    const getCurrentUser = () => sendRequest(routeToInstance(patient, secondInstance), 'get', '/me');
    await getCurrentUser();

    await endSession(routeToInstance(patient, firstInstance));

    expect(getError(await getCurrentUser())).toEqual({ status: 401, code: expectedCode });
  });
});
