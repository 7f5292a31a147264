import { eq } from 'drizzle-orm';
import { addLocalDays, getLocalDate, MINUTE_MS, resolveLocalTime } from '@domain/calendar';
import type { AppContext } from '../../src/context';
import { messages, threads } from '../../src/database/schema/messages';
import { findActiveCareLink } from '../../src/modules/careLinks/repository';
import { openThread } from '../../src/modules/messages/threads';
import { createSeedId, SEED_TIME_ZONE, type SeedAccount } from './accounts';
import { DIETITIAN, FINGER_STICK_PATIENT, PHYSICIAN, SENSOR_PATIENT } from './testLogins';

type SeedMessage = [sender: 'patient' | 'clinician', daysAgo: number, localTime: string, text: string];

interface SeedThread {
  patient: SeedAccount;
  clinician: SeedAccount;
  /** How many of the last messages are unread. */
  unreadCount: number;
  history: SeedMessage[];
}

const READ_DELAY_MS = 4 * MINUTE_MS;

// prettier-ignore
const SEED_THREADS: SeedThread[] = [
  {
    patient: SENSOR_PATIENT,
    clinician: PHYSICIAN,
    unreadCount: 2,
    history: [
      ['patient', 6, '08:12', 'Hi Dr. Rivera, my low alarm woke me twice this week, both times around 3 am.'],
      ['clinician', 6, '12:40', 'Thanks for telling me, Sam. Were those days when you exercised?'],
      ['patient', 6, '12:58', 'Now that you mention it, yes. I cycled home both evenings.'],
      ['clinician', 6, '16:05', 'That could be it. Keep logging your rides, and add a note if it happens again.'],
      ['patient', 1, '08:31', 'All my rides are in the logbook now. Could you have a look when you get a moment?'],
      ['clinician', 1, '17:20', 'I’ve been through your report. The extra detail really helps.'],
      ['clinician', 1, '17:22', 'Let’s go over the nights together at your next visit. Until then, follow your care plan for any low.'],
    ],
  },
  {
    patient: SENSOR_PATIENT,
    clinician: DIETITIAN,
    unreadCount: 1,
    history: [
      ['clinician', 9, '10:15', 'Good to meet you, Sam. Which meals do you find hardest to count?'],
      ['patient', 9, '18:47', 'Anything I didn’t cook myself. Pizza gets me every time.'],
      ['clinician', 8, '09:05', 'You’re in good company! Next time, note the size and the number of slices, and we’ll work it out together.'],
      ['patient', 2, '20:26', 'Pizza night: three slices of a large thin crust. I counted 75 g. Does that sound right?'],
    ],
  },
  {
    patient: FINGER_STICK_PATIENT,
    clinician: PHYSICIAN,
    unreadCount: 2,
    history: [
      ['clinician', 12, '11:30', 'Hello Priya, your yearly kidney and cholesterol tests are due. I’ve sent the order to the lab.'],
      ['patient', 12, '13:02', 'Thank you. I’ll book them this week.'],
      ['patient', 1, '19:10', 'I have a morning slot at the lab next week. Do I need to fast?'],
      ['patient', 1, '19:12', 'Also, I’m down to my last box of test strips. Could you renew the prescription?'],
    ],
  },
  {
    patient: FINGER_STICK_PATIENT,
    clinician: DIETITIAN,
    unreadCount: 1,
    history: [
      ['patient', 5, '14:20', 'My readings are higher after dinners with rice. Do I have to give it up?'],
      ['clinician', 5, '15:45', 'Not at all. Try a smaller scoop with more dal and vegetables, then check two hours later.'],
      ['patient', 3, '21:35', 'Tried it tonight and went for a short walk too. I didn’t even miss the extra rice.'],
      ['clinician', 2, '08:50', 'Lovely to hear, Priya. Keep it up for a week and we’ll see what the pattern looks like.'],
    ],
  },
];

function resolveSentAt(now: Date, daysAgo: number, localTime: string): Date {
  const [hours = 0, minutes = 0] = localTime.split(':').map(Number);
  const date = addLocalDays(getLocalDate(now.getTime(), SEED_TIME_ZONE), -daysAgo);
  return new Date(resolveLocalTime(date, hours * 60 + minutes, SEED_TIME_ZONE));
}

/** Inserts the rows directly, so that seeding sends no push and schedules no e-mail. */
async function seedThread(
  context: AppContext,
  { history, unreadCount, ...members }: SeedThread,
): Promise<void> {
  const parties = { patientId: members.patient.id, clinicianId: members.clinician.id };
  if (!(await findActiveCareLink(context.database, parties))) return;
  const thread = await openThread(context, { id: parties.patientId, role: 'patient' }, parties.clinicianId);
  if (thread.lastMessage) return;

  const rows = history.map(([sender, daysAgo, localTime, text], index) => {
    const sentAt = resolveSentAt(context.getNow(), daysAgo, localTime);
    return {
      id: createSeedId(`${thread.id}:${index}`),
      threadId: thread.id,
      sequenceNumber: index + 1,
      senderId: members[sender].id,
      text,
      sentAt,
      readAt: index < history.length - unreadCount ? new Date(sentAt.getTime() + READ_DELAY_MS) : null,
    };
  });
  await context.database.transaction(async (transaction) => {
    await transaction.insert(messages).values(rows);
    await transaction
      .update(threads)
      .set({ lastSequenceNumber: rows.length, lastMessageAt: rows.at(-1)?.sentAt })
      .where(eq(threads.id, thread.id));
  });
}

/** Runs after the care links are seeded. */
export async function seedMessages(context: AppContext): Promise<void> {
  for (const thread of SEED_THREADS) await seedThread(context, thread);
}
