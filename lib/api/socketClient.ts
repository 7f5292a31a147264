import { focusManager, onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { RequestError } from './errors';
import { getCurrentUser, type ErrorResponse } from './generated';
import { REQUEST_TIMEOUT_MS } from './httpClient';
import { getRetryDelayMs, MAX_RETRY_DELAY_MS } from './retryDelay';
import type { ClientEvents, ServerEvents } from './socketEvents';

export type SocketStatus = 'connecting' | 'connected' | 'disconnected';

export interface SocketClient {
  status: StoreApi<SocketStatus>;
  /** Returns a function that unsubscribes. */
  subscribe: <Name extends keyof ServerEvents>(
    name: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ) => () => void;
  /** Rejects with a RequestError, at once when disconnected: events are never buffered. */
  emit: <Name extends keyof ClientEvents>(
    name: Name,
    payload: ClientEvents[Name]['payload'],
  ) => Promise<ClientEvents[Name]['response']>;
  close: () => void;
}

export function createSocketClient(apiUrl: string, getAccessToken: () => string): SocketClient {
  const status = createStore<SocketStatus>(() => (onlineManager.isOnline() ? 'connecting' : 'disconnected'));
  const socket = io(apiUrl, {
    auth: (sendAuth) => sendAuth({ token: getAccessToken() }),
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    reconnectionDelayMax: MAX_RETRY_DELAY_MS,
    timeout: REQUEST_TIMEOUT_MS,
    ackTimeout: REQUEST_TIMEOUT_MS,
  });
  let rejectionCount = 0;
  let isClosed = false;

  function connectNow(): void {
    if (isClosed || socket.connected || !onlineManager.isOnline()) return;
    // Disconnecting first cancels the pending backoff.
    socket.disconnect().connect();
  }

  /** Socket.IO does not retry after the server rejects it. The HTTP call refreshes the token or ends the session. */
  async function recoverFromRejection(): Promise<void> {
    await Promise.allSettled([getCurrentUser()]);
    setTimeout(connectNow, getRetryDelayMs(rejectionCount));
    rejectionCount += 1;
  }

  socket.on('connect', () => {
    rejectionCount = 0;
    status.setState('connected');
  });
  socket.on('connect_error', () => {
    status.setState('disconnected');
    if (!socket.active) void recoverFromRejection();
  });
  socket.on('disconnect', (reason) => {
    status.setState('disconnected');
    if (reason === 'io server disconnect') void recoverFromRejection();
  });

  const unsubscribeCallbacks = [
    onlineManager.subscribe((isOnline) => (isOnline ? connectNow() : void socket.disconnect())),
    focusManager.subscribe((isFocused) => {
      if (isFocused) connectNow();
    }),
  ];
  connectNow();

  return {
    status,
    subscribe(name, listener) {
      const eventName: string = name;
      socket.on(eventName, listener);
      return () => void socket.off(eventName, listener);
    },
    emit: (name, payload) =>
      new Promise((resolve, reject) => {
        if (!socket.connected) throw new RequestError('unreachable');
        socket.emit(
          name,
          payload,
          (
            timeoutError: Error | null,
            response: { data: ClientEvents[typeof name]['response'] } | ErrorResponse,
          ) => {
            if (timeoutError) reject(new RequestError(socket.connected ? 'timeout' : 'unreachable'));
            else if ('error' in response) {
              reject(new RequestError(response.error.code, response.error.details));
            } else resolve(response.data);
          },
        );
      }),
    close() {
      isClosed = true;
      for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
      socket.disconnect();
    },
  };
}
