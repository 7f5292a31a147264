import { randomUUID } from 'node:crypto';
import type { Message, Thread } from '@/lib/api/generated';
import { getTimestamp } from './records';

/** A message from the clinician of `buildThread`. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    threadId: 'thread-1',
    sequenceNumber: 1,
    senderId: 'clinician-1',
    text: 'How are you?',
    sentAt: getTimestamp(),
    readAt: null,
    ...overrides,
  };
}

/** A thread as the patient sees it. */
export function buildThread(overrides: Partial<Thread> = {}): Thread {
  return {
    id: 'thread-1',
    patientId: 'patient-1',
    clinicianId: 'clinician-1',
    participant: {
      id: 'clinician-1',
      displayName: 'Dr. Ana Rivera',
      specialty: 'physician',
      organization: 'Lakeside Clinic',
    },
    isReadOnly: false,
    unreadCount: 0,
    lastMessageAt: null,
    lastMessage: null,
    ...overrides,
  };
}
