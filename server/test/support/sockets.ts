import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { Caller } from './requests';
import { serverUrl } from './testServer';

/** Rejects with the handshake error, whose message is the error code. The socket is closed after the test. */
export function connectSocket(caller: Caller | null): Promise<Socket> {
  const socket = io(caller?.serverUrl ?? serverUrl, {
    auth: { token: caller?.accessToken },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

export function waitForEvent(socket: Socket, eventName: string): Promise<unknown> {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

/** Resolves with the acknowledgement: `{ data }` or `{ error }`. */
export function emitEvent(socket: Socket, eventName: string, payload: unknown): Promise<unknown> {
  return socket.emitWithAck(eventName, payload);
}
