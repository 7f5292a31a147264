import type { SessionStage } from '@/lib/session/useSession';

export interface RouteDefinition {
  /** The session stages in which the route exists. In any other, it redirects to the index route. */
  stages: SessionStage[];
  /**
   * `modal` slides up and has a close button. `headerless` draws its own header. `redirect` has no transition,
   * because its destination has one.
   */
  kind?: 'modal' | 'headerless' | 'redirect';
}

const PATIENT: SessionStage[] = ['patient'];
const CLINICIAN: SessionStage[] = ['clinician'];
const BOTH_ROLES: SessionStage[] = ['patient', 'clinician'];
const EVERY_STAGE: SessionStage[] = ['signedOut', 'onboarding', ...BOTH_ROLES];

/** Every screen of the root stack, by its path in app/. A test fails when one is missing. */
export const ROUTE_TABLE: Record<string, RouteDefinition> = {
  index: { stages: EVERY_STAGE, kind: 'headerless' },
  '+not-found': { stages: EVERY_STAGE, kind: 'headerless' },

  '(auth)/welcome': { stages: ['signedOut'], kind: 'headerless' },
  '(auth)/code': { stages: ['signedOut'] },
  'onboarding/index': { stages: ['onboarding'] },
  'onboarding/patient': { stages: ['onboarding'] },
  'onboarding/clinician': { stages: ['onboarding'] },

  'patient/(tabs)': { stages: PATIENT, kind: 'headerless' },
  'clinician/(tabs)': { stages: CLINICIAN, kind: 'headerless' },

  'entries/new': { stages: PATIENT, kind: 'modal' },
  'entries/[id]': { stages: PATIENT, kind: 'modal' },
  voice: { stages: PATIENT, kind: 'modal' },
  'report/days': { stages: PATIENT },
  imports: { stages: PATIENT },

  'appointments/book/[clinicianId]': { stages: PATIENT },
  'appointments/[id]/index': { stages: BOTH_ROLES },
  'appointments/[id]/call': { stages: BOTH_ROLES, kind: 'headerless' },
  'slots/new': { stages: CLINICIAN, kind: 'modal' },

  'care-team/invite': { stages: PATIENT, kind: 'modal' },
  'care-team/[id]': { stages: PATIENT },
  'patients/[id]': { stages: CLINICIAN },
  'messages/[id]': { stages: BOTH_ROLES },
  'messages/with/[userId]': { stages: BOTH_ROLES, kind: 'redirect' },

  'reminders/index': { stages: PATIENT },
  'reminders/new': { stages: PATIENT, kind: 'modal' },
  'reminders/[id]': { stages: PATIENT, kind: 'modal' },

  'community/index': { stages: BOTH_ROLES },
  'community/new': { stages: BOTH_ROLES, kind: 'modal' },
  'community/alias': { stages: BOTH_ROLES, kind: 'modal' },
  'community/posts/[id]': { stages: BOTH_ROLES },
  'community/moderation': { stages: BOTH_ROLES },

  'wellbeing/index': { stages: PATIENT },
  'wellbeing/chat': { stages: PATIENT },
  'wellbeing/exercises/[id]': { stages: PATIENT, kind: 'modal' },
  'moods/index': { stages: PATIENT },
  'moods/new': { stages: PATIENT, kind: 'modal' },
  'moods/[id]': { stages: PATIENT, kind: 'modal' },

  'settings/index': { stages: BOTH_ROLES },
  'settings/blocked-users': { stages: BOTH_ROLES },
  'settings/profile': { stages: BOTH_ROLES, kind: 'modal' },
  'settings/glucose': { stages: PATIENT, kind: 'modal' },
  'settings/care-plan': { stages: PATIENT, kind: 'modal' },
  'settings/passkeys': { stages: BOTH_ROLES },
  'settings/devices': { stages: BOTH_ROLES },
  'settings/privacy': { stages: ['onboarding', ...BOTH_ROLES] },
  'settings/delete-account': { stages: BOTH_ROLES },
  'settings/consent-log': { stages: PATIENT },
  'settings/access-log': { stages: PATIENT },
};
