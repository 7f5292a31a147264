export interface CrisisLine {
  name: string;
  /** Formatted for display. Remove the spaces for a `tel:` URL. */
  phoneNumber: string;
  /** Null when the service takes no text messages. */
  textNumber: string | null;
  emergencyNumber: string;
}

/** The operator must confirm these numbers before each store release. */
const CRISIS_LINES_BY_REGION: Record<string, CrisisLine> = {
  US: {
    name: '988 Suicide & Crisis Lifeline',
    phoneNumber: '988',
    textNumber: '988',
    emergencyNumber: '911',
  },
  CA: {
    name: '9-8-8 Suicide Crisis Helpline',
    phoneNumber: '988',
    textNumber: '988',
    emergencyNumber: '911',
  },
  GB: { name: 'Samaritans', phoneNumber: '116 123', textNumber: null, emergencyNumber: '999' },
  IE: { name: 'Samaritans', phoneNumber: '116 123', textNumber: null, emergencyNumber: '112' },
  AU: { name: 'Lifeline', phoneNumber: '13 11 14', textNumber: '0477 13 11 14', emergencyNumber: '000' },
  ES: { name: 'Línea 024', phoneNumber: '024', textNumber: null, emergencyNumber: '112' },
  MX: { name: 'Línea de la Vida', phoneNumber: '800 911 2000', textNumber: null, emergencyNumber: '911' },
};

/** `regionCode` is ISO 3166-1 alpha-2. For null, the app refers the user to the local emergency number. */
export function findCrisisLine(regionCode: string | null): CrisisLine | null {
  return CRISIS_LINES_BY_REGION[regionCode?.toUpperCase() ?? ''] ?? null;
}
