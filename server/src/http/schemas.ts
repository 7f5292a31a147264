import { z } from 'zod';
import { EMAIL_PATTERN, LANGUAGES, MAX_EMAIL_LENGTH } from '@domain/profile';

export const idSchema = z.guid();

export const idParamsSchema = z.object({ id: idSchema });

/** The ending of a `toISOString` result. The app sends only those, and they need no conversion. */
const UTC_MILLISECONDS_PATTERN = /\.\d{3}Z$/;

/** An instant in a request, normalized to the format of `toISOString`. */
export const isoTimestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => (UTC_MILLISECONDS_PATTERN.test(text) ? text : new Date(text).toISOString()))
  .refine((timestamp) => timestamp >= '1970' && timestamp < '3000', 'Year must be from 1970 to 2999');

/** An instant in a request. Responses use `z.date()`, which is documented and serialized in the same format. */
export const timestampSchema = isoTimestampSchema.transform((timestamp) => new Date(timestamp));

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .refine((text) => EMAIL_PATTERN.test(text), 'Invalid e-mail address')
  .meta({ format: 'email' });

export const languageSchema = z.enum(LANGUAGES);

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone');

/** Text that may be absent, null or blank, all of which parse to null. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodType<string | null, string | null | undefined> {
  return z
    .string()
    .trim()
    .max(maxLength)
    .nullish()
    .transform((text) => (text === '' ? null : (text ?? null)));
}
