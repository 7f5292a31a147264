import type { z } from 'zod';
import type { AppContext } from '../context';
import { parseInput } from '../http/errors';
import type { SessionUser } from '../modules/auth/access';

export interface SocketUser extends SessionUser {
  socketId: string;
}

/** An event that the server emits. */
export interface ServerEvent<Payload extends z.ZodType = z.ZodType> {
  name: string;
  payload: Payload;
}

/** An event that a client emits. It is acknowledged with `{ data }` or `{ error }`. */
export interface ClientEvent extends ServerEvent {
  response: z.ZodType;
  serve: (context: AppContext, payload: unknown, user: SocketUser) => Promise<unknown>;
}

export function defineClientEvent<Payload extends z.ZodType, Output extends z.ZodType>(event: {
  name: string;
  payload: Payload;
  response: Output;
  handle: (context: AppContext, payload: z.output<Payload>, user: SocketUser) => Promise<z.input<Output>>;
}): ClientEvent {
  return {
    ...event,
    async serve(context, payload, user) {
      return event.response.parse(await event.handle(context, parseInput(event.payload, payload), user));
    },
  };
}
