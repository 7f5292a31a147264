import type { Language } from '@domain/profile';
import type { Email } from '../../integrations/mailer';

export function composeSignInEmail(
  language: Language,
  code: string,
  lifetimeMinutes: number,
): Omit<Email, 'to'> {
  const emails: Record<Language, Omit<Email, 'to'>> = {
    en: {
      subject: 'Your Evenday sign-in code',
      text: `Your sign-in code is ${code}\n\nIt works once, for ${lifetimeMinutes} minutes. If you did not ask for it, you can ignore this e-mail.`,
    },
    es: {
      subject: 'Tu código de acceso a Evenday',
      text: `Tu código de acceso es ${code}\n\nSirve una sola vez, durante ${lifetimeMinutes} minutos. Si no lo pediste, puedes ignorar este correo.`,
    },
  };
  return emails[language];
}
