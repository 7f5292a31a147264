import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/lib/session/useSession';
import type { SocketClient, SocketStatus } from './socketClient';
import type { ServerEvents } from './socketEvents';

export function useSocket(): SocketClient {
  const { socket } = useSession();
  if (!socket) throw new Error('useSocket requires a user who has completed onboarding');
  return socket;
}

export function useSocketStatus(): SocketStatus {
  return useStore(useSocket().status);
}

export function useSocketEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: (payload: ServerEvents[Name]) => void,
): void {
  const socket = useSocket();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.subscribe(name, (payload) => handleEvent(payload)), [socket, name]);
}
