import { createContext, use, useMemo } from 'react';
import { useUser } from '@/lib/session/useSession';
import { createPatientFormatter, type DisplayProfile, type PatientFormatter } from './patientFormatter';
import { useFormatOptions } from './useFormatter';

/** A clinician's screen provides the profile of the patient on display. */
export const DisplayProfileContext = createContext<DisplayProfile | null>(null);

/** Formats in the unit and time zone of the patient on display, who defaults to the signed-in user. */
export function usePatientFormatter(): PatientFormatter {
  const options = useFormatOptions();
  const providedProfile = use(DisplayProfileContext);
  const { patientProfile, timezone } = useUser();
  return useMemo(() => {
    const profile = providedProfile ?? (patientProfile && { ...patientProfile, timezone });
    if (!profile) throw new Error('usePatientFormatter requires a patient session or DisplayProfileContext');
    return createPatientFormatter(options, profile);
  }, [options, providedProfile, patientProfile, timezone]);
}
