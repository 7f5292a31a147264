import type { PushPayload } from './generated';

/** The payload of each event that the server emits. */
export interface ServerEvents {
  'push:new': PushPayload;
}

/** The payload and acknowledgement of each event that the app emits. */
export interface ClientEvents {
  'message:read': { payload: object; response: null };
}
