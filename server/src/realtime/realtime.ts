import type { Server } from 'socket.io';
import type { z } from 'zod';

export interface Realtime {
  /** `room` is a user ID, a session ID or a socket ID; every socket joins all three. */
  emit: <Payload extends z.ZodType>(
    room: string,
    event: { name: string; payload: Payload },
    payload: z.input<Payload>,
  ) => void;
  disconnect: (room: string) => void;
  isConnected: (room: string) => Promise<boolean>;
}

export function createRealtime(socketServer: Server): Realtime {
  return {
    emit(room, event, payload) {
      socketServer.to(room).emit(event.name, event.payload.parse(payload));
    },
    disconnect(room) {
      // The Redis adapter reaches even this instance's sockets through Redis, which can be down.
      socketServer.local.in(room).disconnectSockets(true);
      socketServer.in(room).disconnectSockets(true);
    },
    async isConnected(room) {
      return (await socketServer.in(room).fetchSockets()).length > 0;
    },
  };
}
