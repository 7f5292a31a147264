import type { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SignInResult, User } from '@/lib/api/generated';
import { configureHttpClient, type Credentials } from '@/lib/api/httpClient';
import type { DeviceServices } from '@/lib/device/deviceServices';
import { showErrorToast } from '@/lib/feedback/toasts';
import { clearUserData, type SessionEndReason } from './clearUserData';
import { openSession, type Session } from './session';
import { createSessionStorage } from './sessionStorage';

interface SessionState {
  session: Session | null;
  /** Why the previous session ended; the welcome screen explains it. */
  endReason: SessionEndReason | null;
}

export interface SessionManager {
  state: StoreApi<SessionState>;
  restoreSession: () => Promise<void>;
  signIn: (result: SignInResult) => Promise<void>;
  /** Stores a newer copy of the signed-in user. */
  updateUser: (user: User) => Promise<void>;
  endSession: (reason: SessionEndReason) => Promise<void>;
}

export function createSessionManager(device: DeviceServices, queryClient: QueryClient): SessionManager {
  const storage = createSessionStorage(device);
  const state = createStore<SessionState>(() => ({ session: null, endReason: null }));
  const mutex = new Mutex();
  let activeCredentials: Credentials | null = null;

  function activateCredentials(credentials: Credentials | null): void {
    activeCredentials = credentials;
    configureHttpClient(device.apiUrl, credentials);
  }

  async function startSession({ user, ...tokens }: SignInResult): Promise<void> {
    const credentials: Credentials = {
      tokens,
      async saveTokens(refreshedTokens) {
        if (credentials === activeCredentials) await storage.writeTokens(refreshedTokens);
      },
      onSessionError(code) {
        if (credentials === activeCredentials) endSession(code).catch(showErrorToast);
      },
    };
    activateCredentials(credentials);
    const session = await openSession(device, queryClient, user, () => credentials.tokens.accessToken);
    state.setState({ session, endReason: null });
  }

  async function releaseSession(session: Session, endReason: SessionEndReason): Promise<void> {
    try {
      await session.close();
    } finally {
      queryClient.clear();
      await clearUserData(device, session.user, endReason);
    }
  }

  function endSession(endReason: SessionEndReason): Promise<void> {
    activateCredentials(null);
    return mutex.runExclusive(async () => {
      const { session } = state.getState();
      if (!session) return;
      state.setState({ session: null, endReason });
      await Promise.all([storage.removeSession(), releaseSession(session, endReason)]);
    });
  }

  activateCredentials(null);

  return {
    state,
    endSession,
    restoreSession: () =>
      mutex.runExclusive(async () => {
        if (state.getState().session) return;
        const storedSession = await storage.readSession();
        if (storedSession) await startSession(storedSession);
      }),
    signIn: (result) =>
      mutex.runExclusive(async () => {
        await storage.writeSession(result);
        // Query keys hold no user ID, and a response that arrived after sign-out can have refilled the cache.
        queryClient.removeQueries();
        await startSession(result);
      }),
    updateUser: (user) =>
      mutex.runExclusive(async () => {
        const { session } = state.getState();
        if (session?.user.id !== user.id) return;
        await storage.writeUser(user);
        const hasCompletedOnboarding = session.user.role === null && user.role !== null;
        state.setState({
          session: hasCompletedOnboarding
            ? await openSession(device, queryClient, user, session.getAccessToken)
            : { ...session, user },
        });
      }),
  };
}
