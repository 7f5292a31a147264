import type { Language } from '@domain/profile';
import type { Email } from '../../integrations/mailer';

export type AppointmentNotificationType = 'appointment_booked' | 'appointment_cancelled';

interface Recipient {
  email: string;
  language: Language;
  timezone: string;
}

function formatStartTime(start: Date, { language, timezone }: Recipient): string {
  return start.toLocaleString(language, {
    timeZone: timezone,
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
}

/** Omits the reason and the other party's name, because either can reveal a health condition. */
export function composeAppointmentEmail(
  type: AppointmentNotificationType,
  recipient: Recipient,
  start: Date,
): Email {
  const startTime = formatStartTime(start, recipient);
  const emails: Record<Language, Record<AppointmentNotificationType, Omit<Email, 'to'>>> = {
    en: {
      appointment_booked: {
        subject: 'You have a new video visit',
        text: `A video visit was booked with you for ${startTime}.\n\nOpen Evenday to see the details.`,
      },
      appointment_cancelled: {
        subject: 'Your video visit was cancelled',
        text: `Your video visit on ${startTime} was cancelled.\n\nOpen Evenday to see your visits.`,
      },
    },
    es: {
      appointment_booked: {
        subject: 'Tienes una nueva videoconsulta',
        text: `Se reservó una videoconsulta contigo para el ${startTime}.\n\nAbre Evenday para ver los detalles.`,
      },
      appointment_cancelled: {
        subject: 'Se canceló tu videoconsulta',
        text: `Se canceló tu videoconsulta del ${startTime}.\n\nAbre Evenday para ver tus consultas.`,
      },
    },
  };
  return { to: recipient.email, ...emails[recipient.language][type] };
}
