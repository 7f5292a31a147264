export interface RequestClock {
  nowMs: number;
  nowTimestamp: string;
  /** Server time minus client time. */
  offsetMs: number;
}

export function createRequestClock(now: Date, clientTime = now): RequestClock {
  const nowMs = now.getTime();
  return { nowMs, nowTimestamp: now.toISOString(), offsetMs: nowMs - clientTime.getTime() };
}

/** Clamps the result to server time, so that client clock skew cannot block later edits. */
export function convertToServerTime(clientTimestamp: string, { nowMs, offsetMs }: RequestClock): string {
  const clientTimeMs = Date.parse(clientTimestamp);
  const serverTimeMs = Math.max(0, Math.min(clientTimeMs + offsetMs, nowMs));
  return serverTimeMs === clientTimeMs ? clientTimestamp : new Date(serverTimeMs).toISOString();
}
