import { EventEmitter } from 'node:events';

type Listener = (...eventArguments: unknown[]) => void;

const listeners = new EventEmitter().setMaxListeners(0);

/** The server side of the fake socket.io-client. */
export const fakeSocketServer = {
  /** By event name. A handler returns the acknowledgement, `{ data }` or `{ error }`. */
  handlers: new Map<string, (payload: unknown) => unknown>(),
  receivedEvents: [] as { name: string; payload: unknown }[],
  emit: (name: string, payload?: unknown) => void listeners.emit(name, payload),
  dropConnection: (reason = 'transport close') => void socket.disconnect(reason),
  restoreConnection: () => void socket.connect(),
  reset() {
    listeners.removeAllListeners();
    fakeSocketServer.handlers.clear();
    fakeSocketServer.receivedEvents = [];
  },
};

const socket = {
  connected: false,
  active: true,
  on: (name: string, listener: Listener) => listeners.on(name, listener),
  off: (name: string, listener: Listener) => listeners.off(name, listener),
  emit(name: string, payload: unknown, acknowledge: (error: null, response: unknown) => void) {
    fakeSocketServer.receivedEvents.push({ name, payload });
    acknowledge(null, fakeSocketServer.handlers.get(name)?.(payload) ?? { data: null });
  },
  connect() {
    socket.connected = true;
    listeners.emit('connect');
    return socket;
  },
  disconnect(reason = 'io client disconnect') {
    if (!socket.connected) return socket;
    socket.connected = false;
    listeners.emit('disconnect', reason);
    return socket;
  },
};

export function io(): typeof socket {
  socket.connected = false;
  return socket;
}
