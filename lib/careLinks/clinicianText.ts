import type { TFunction } from 'i18next';
import type { Thread } from '@/lib/api/generated';

/** "Physician · Lakeside Clinic". */
export function formatClinicianRole(
  { specialty, organization }: Pick<Thread['participant'], 'specialty' | 'organization'>,
  t: TFunction,
): string {
  return [specialty && t(`profile.specialties.${specialty}`), organization].filter(Boolean).join(' · ');
}
