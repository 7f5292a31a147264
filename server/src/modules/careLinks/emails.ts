import type { Language } from '@domain/profile';
import type { Email } from '../../integrations/mailer';

export function composeInvitationEmail(language: Language, patientName: string): Omit<Email, 'to'> {
  const emails: Record<Language, Omit<Email, 'to'>> = {
    en: {
      subject: 'You are invited to a care team on Evenday',
      text: `${patientName} invited you to join their care team on Evenday.\n\nOpen the Evenday app and sign in with this e-mail address. If you are new, sign up as a care team member and you will be connected. If you already have an account, the invitation is waiting for you there.\n\nIf you do not know this person, you can ignore this e-mail.`,
    },
    es: {
      subject: 'Te invitaron a un equipo de salud en Evenday',
      text: `${patientName} te invitó a unirte a su equipo de salud en Evenday.\n\nAbre la app de Evenday e inicia sesión con esta dirección de correo. Si aún no tienes cuenta, regístrate como miembro del equipo de salud y quedarán conectados. Si ya tienes una, la invitación te espera allí.\n\nSi no conoces a esta persona, puedes ignorar este correo.`,
    },
  };
  return emails[language];
}
