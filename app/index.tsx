import { Redirect, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useSessionStage, type SessionStage } from '@/lib/session/useSession';

const START_ROUTES: Record<SessionStage, Href> = {
  signedOut: '/welcome',
  onboarding: '/onboarding',
  patient: '/patient',
  clinician: '/clinician',
};

export default function IndexRoute(): ReactNode {
  return <Redirect href={START_ROUTES[useSessionStage()]} />;
}
