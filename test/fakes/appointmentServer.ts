import { isClosedStatus } from '@/domain/appointments';
import type { Appointment } from '@/lib/api/generated';
import { fakeApi } from './api';

export function serveAppointments(...appointments: Appointment[]): void {
  fakeApi.setHandler('GET /appointments', ({ query }) => ({
    items: appointments.filter(({ status }) => isClosedStatus(status) === (query.period === 'past')),
    nextCursor: null,
  }));
  for (const appointment of appointments) {
    fakeApi.setResponse(`GET /appointments/${appointment.id}`, appointment);
  }
}
