export const PUSH_TYPES = [
  'message',
  'care_invitation',
  'appointment_booked',
  'appointment_cancelled',
  'community_reply',
  'community_hidden',
] as const;

/** Identifies the resource only. The phone supplies the wording, so no user text or health value is pushed. */
export interface PushPayload {
  type: (typeof PUSH_TYPES)[number];
  /** The ID of the thread, care link, appointment or post. */
  resourceId: string;
}

export interface PushSender {
  register: (token: string, platform: string, owner: { userId: string; sessionId: string }) => Promise<void>;
  send: (userId: string, payload: PushPayload) => Promise<void>;
}
