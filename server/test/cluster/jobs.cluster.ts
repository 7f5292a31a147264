import type { MySqlTable } from 'drizzle-orm/mysql-core';
import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS } from '@domain/calendar';
import { appointments } from '../../src/database/schema/appointments';
import { threads } from '../../src/database/schema/messages';
import { createBookedCareTeam } from '../factories/appointments';
import { createMessage, createThread } from '../factories/messages';
import type { TestUser } from '../factories/users';
import { connectSocket, waitForEvent } from '../support/sockets';
import { clock, database, sentEmails } from '../support/testServer';
import { routeToInstance, setClockToSystemTime, startCluster } from './processes';

/** Each instance runs its jobs at start-up. The row locks make both find the work before either can claim it. */
function startClusterWithLockedRows(table: MySqlTable, user: TestUser) {
  return database.transaction(async (transaction) => {
    await transaction.select().from(table).for('update');
    const cluster = await startCluster();
    // A handshake queries the database, so it completes after the instance's jobs have started.
    await connectSocket(routeToInstance(user, cluster.secondInstance));
    const socket = await connectSocket(routeToInstance(user, cluster.firstInstance));
    const eventNames: string[] = [];
    socket.onAny((eventName: string) => eventNames.push(eventName));
    return { ...cluster, eventNames, callEnd: waitForEvent(socket, 'call:end') };
  });
}

beforeEach(() => {
  setClockToSystemTime();
  // Messages and appointments from the factories are then overdue.
  clock.advance(-HOUR_MS);
});

describe('jobs that run on both instances at once', () => {
  it('send one e-mail for an unread message', async () => {
    const { patient, clinician, threadId } = await createThread();
    await createMessage(clinician, threadId);

    const { firstInstance, secondInstance } = await startClusterWithLockedRows(threads, patient);
    // SIGTERM waits for the running jobs.
    await Promise.all([firstInstance.stopProcess('SIGTERM'), secondInstance.stopProcess('SIGTERM')]);

    expect(sentEmails).toMatchObject([{ to: patient.email }]);
  });

  it('announce a missed appointment once', async () => {
    const { patient } = await createBookedCareTeam(0);

    const { secondInstance, eventNames, callEnd } = await startClusterWithLockedRows(appointments, patient);
    await callEnd;
    await secondInstance.stopProcess('SIGTERM');

    expect(eventNames).toEqual(['appointment:changed', 'call:end']);
  });
});
