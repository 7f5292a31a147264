import { useState } from 'react';
import { useStore } from 'zustand';
import type { UserRole } from '@/domain/profile';
import type { PatientProfile, User } from '@/lib/api/generated';
import { useRuntime } from '@/lib/runtime/appRuntime';
import type { SessionEndReason } from './clearUserData';
import type { Session } from './session';

export type SessionStage = 'signedOut' | 'onboarding' | UserRole;

export function useSessionStage(): SessionStage {
  return useStore(useRuntime().sessionManager.state, ({ session }) =>
    session ? (session.user.role ?? 'onboarding') : 'signedOut',
  );
}

export function useSessionEndReason(): SessionEndReason | null {
  return useStore(useRuntime().sessionManager.state, ({ endReason }) => endReason);
}

/** For signed-in screens. One that renders again while it unmounts after sign-out gets the session it mounted with. */
export function useSession(): Session {
  const currentSession = useStore(useRuntime().sessionManager.state, (state) => state.session);
  const [initialSession] = useState(currentSession);
  const session = currentSession ?? initialSession;
  if (!session) throw new Error('useSession requires a signed-in user');
  return session;
}

export function useUser(): User {
  return useSession().user;
}

export function usePatientProfile(): PatientProfile {
  const { patientProfile } = useUser();
  if (!patientProfile) throw new Error('usePatientProfile requires a patient session');
  return patientProfile;
}
