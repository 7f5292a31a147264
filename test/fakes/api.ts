import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { ErrorCode } from '@/lib/api/generated';

interface FakeRequest {
  /** Method and path, such as `GET /me`. */
  route: string;
  body: unknown;
  query: Record<string, string>;
  authorization: unknown;
  signal: InternalAxiosRequestConfig['signal'];
}

/** Returns the response body, or throws a FakeApiError. */
type RouteHandler = (request: FakeRequest) => unknown;

export class FakeApiError extends Error {
  constructor(
    readonly code: ErrorCode | 'timeout' | 'unreachable',
    readonly details?: object,
  ) {
    super(code);
  }
}

const handlers = new Map<string, RouteHandler>();
let requests: FakeRequest[] = [];

/** Answers the app's HTTP requests. A route without a handler behaves like an unreachable server. */
export const fakeApi = {
  isReachable: true,
  setHandler: (route: string, handler: RouteHandler) => void handlers.set(route, handler),
  setResponse: (route: string, body: unknown) => fakeApi.setHandler(route, () => body),
  setError: (route: string, code: FakeApiError['code'], details?: object) =>
    fakeApi.setHandler(route, () => Promise.reject(new FakeApiError(code, details))),
  /** The route never responds, which keeps a screen in its loading state. */
  setPending: (route: string) => fakeApi.setHandler(route, () => new Promise(() => undefined)),
  listRequests: (route: string) => requests.filter((request) => request.route === route),
  reset() {
    handlers.clear();
    requests = [];
    fakeApi.isReachable = true;
  },
};

async function serveRequest(config: InternalAxiosRequestConfig<unknown>): Promise<AxiosResponse> {
  const url = new URL(config.url ?? '');
  const route = `${String(config.method).toUpperCase()} ${url.pathname}`;
  const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const request = {
    route,
    body,
    query: Object.fromEntries(url.searchParams),
    authorization: config.headers.Authorization,
    signal: config.signal,
  };
  const response = { status: 200, statusText: '', headers: {}, config };
  try {
    const handler = handlers.get(route);
    if (!handler || !fakeApi.isReachable) throw new FakeApiError('unreachable');
    requests.push(request);
    return { ...response, data: await handler(request) };
  } catch (error) {
    if (!(error instanceof FakeApiError)) throw error;
    const { code, details } = error;
    if (code === 'timeout') throw new AxiosError(code, AxiosError.ECONNABORTED, config);
    if (code === 'unreachable') throw new AxiosError(code, AxiosError.ERR_NETWORK, config);
    throw new AxiosError(code, AxiosError.ERR_BAD_REQUEST, config, null, {
      ...response,
      status: 400,
      data: { error: { code, message: code, details } },
    });
  }
}

axios.defaults.adapter = serveRequest;
