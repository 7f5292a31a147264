import { AxiosError, create as createAxios, isAxiosError, type AxiosResponse } from 'axios';
import { SECOND_MS } from '@/domain/calendar';
import { hasErrorCode, RequestError } from './errors';
import { refreshTokens, type ErrorResponse, type TokenPair } from './generated';
import { client } from './generated/client.gen';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export type SessionErrorCode = 'session_expired' | 'session_revoked' | 'account_deleted';

/** The session that requests are authorized with. */
export interface Credentials {
  tokens: TokenPair;
  saveTokens: (tokens: TokenPair) => Promise<void>;
  onSessionError: (code: SessionErrorCode) => void;
}

function convertError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) return error;
  const responseError = error.response?.data?.error;
  if (responseError) return new RequestError(responseError.code, responseError.details);
  return new RequestError(error.code === AxiosError.ECONNABORTED ? 'timeout' : 'unreachable');
}

function getSessionErrorCode(error: unknown): SessionErrorCode | null {
  if (hasErrorCode(error, 'session_expired', 'unauthenticated')) return 'session_expired';
  if (hasErrorCode(error, 'session_revoked')) return 'session_revoked';
  return hasErrorCode(error, 'account_deleted') ? 'account_deleted' : null;
}

/**
 * Points the generated operations at `apiUrl`. Each session gets its own axios instance, so that a late response
 * or a retry can never use or end the next session.
 */
export function configureHttpClient(apiUrl: string, credentials: Credentials | null): void {
  const instance = createAxios({ timeout: REQUEST_TIMEOUT_MS });
  let pendingRefresh: Promise<void> | null = null;

  async function refreshCredentials(session: Credentials): Promise<void> {
    const { data } = await refreshTokens({
      axios: instance,
      body: { refreshToken: session.tokens.refreshToken },
    });
    await session.saveTokens(data);
    session.tokens = data;
  }

  instance.interceptors.request.use((config) => {
    if (credentials) config.headers.setAuthorization(`Bearer ${credentials.tokens.accessToken}`);
    return config;
  });

  instance.interceptors.response.use(undefined, async (axiosError: unknown): Promise<AxiosResponse> => {
    const error = convertError(axiosError);
    if (
      credentials &&
      hasErrorCode(error, 'token_expired') &&
      isAxiosError(axiosError) &&
      axiosError.config
    ) {
      pendingRefresh ??= refreshCredentials(credentials).finally(() => (pendingRefresh = null));
      await pendingRefresh;
      return instance.request(axiosError.config);
    }
    const sessionErrorCode = getSessionErrorCode(error);
    if (sessionErrorCode) credentials?.onSessionError(sessionErrorCode);
    throw error;
  });

  client.setConfig({ baseURL: apiUrl, axios: instance });
}

/** Resolves with the body of a generated operation's response. */
export async function getData<Data>(request: Promise<{ data: Data }>): Promise<Data> {
  return (await request).data;
}
