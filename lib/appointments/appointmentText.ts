import { tzName } from '@date-fns/tz';
import type { TFunction } from 'i18next';
import { getCancellationDeadline } from '@/domain/appointments';
import { MINUTE_MS } from '@/domain/calendar';
import type { Appointment } from '@/lib/api/generated';
import type { Formatter } from '@/lib/format/formatter';
import type { Peer } from './usePeer';

type TimeSpan = Pick<Appointment, 'start' | 'end'>;

export function formatTimeSpan({ start, end }: TimeSpan, formatter: Formatter): string {
  return `${formatter.formatTime(start)} – ${formatter.formatTime(end)}`;
}

/** "Video visit · 30 min". */
export function formatVisitKind({ start, end }: TimeSpan, t: TFunction): string {
  return t('appointments.visitKind', {
    minutes: Math.round((Date.parse(end) - Date.parse(start)) / MINUTE_MS),
  });
}

/** "Your time (EST)". The abbreviation is the one in effect at `timestamp`. */
export function formatTimeZone(timestamp: string, formatter: Formatter, t: TFunction): string {
  return t('appointments.yourTime', { zone: tzName(formatter.timeZone, new Date(timestamp), 'short') });
}

/** Tells a patient until when a visit at `start` can be cancelled. */
export function formatCancellationDeadline(
  start: string,
  nowMs: number,
  formatter: Formatter,
  t: TFunction,
): string {
  const deadlineMs = getCancellationDeadline(new Date(start)).getTime();
  if (nowMs > deadlineMs) return t('appointments.deadlinePassed');
  const time = formatter.formatTime(deadlineMs);
  const isSameDay = formatter.getDate(deadlineMs) === formatter.getDate(start);
  return t(isSameDay ? 'appointments.deadlineSameDay' : 'appointments.deadlinePreviousDay', { time });
}

/** Says who cancelled a visit, or who attended a missed one. Null for any other status. */
export function formatOutcome(appointment: Appointment, { role, name }: Peer, t: TFunction): string | null {
  const { status, cancelledBy, patientJoinedAt, clinicianJoinedAt } = appointment;
  if (status === 'cancelled' && cancelledBy) {
    return cancelledBy === role
      ? t('appointments.cancelledByPeer', { name })
      : t('appointments.cancelledByUser');
  }
  if (status !== 'missed') return null;
  if (!patientJoinedAt && !clinicianJoinedAt) return t('appointments.nobodyJoined');
  return appointment[`${role}JoinedAt`]
    ? t('appointments.onlyPeerJoined', { name })
    : t('appointments.onlyUserJoined');
}
