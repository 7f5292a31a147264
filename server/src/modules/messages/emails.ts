import type { Language } from '@domain/profile';
import type { Email } from '../../integrations/mailer';

/** Names no sender, because a clinician's name can reveal the kind of care that the recipient gets. */
export const UNREAD_MESSAGE_EMAILS: Record<Language, Omit<Email, 'to'>> = {
  en: {
    subject: 'You have an unread message on Evenday',
    text: 'A message is waiting for you. Open the Evenday app to read it and reply.\n\nTo protect your privacy, we never put messages in an e-mail.',
  },
  es: {
    subject: 'Tienes un mensaje sin leer en Evenday',
    text: 'Tienes un mensaje pendiente. Abre la aplicación Evenday para leerlo y responder.\n\nPara proteger tu privacidad, nunca incluimos los mensajes en un correo.',
  },
};
