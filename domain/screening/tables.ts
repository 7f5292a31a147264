import { ENGLISH_DOSE_ADVICE, ENGLISH_DOSE_REQUESTS } from './en/dosing';
import { ENGLISH_IDIOMS } from './en/idioms';
import { ENGLISH_SELF_HARM } from './en/selfHarm';
import { ENGLISH_SUICIDE } from './en/suicide';
import { ENGLISH_URGENT_MEDICAL } from './en/urgentMedical';
import { SPANISH_DOSE_ADVICE, SPANISH_DOSE_REQUESTS } from './es/dosing';
import { SPANISH_IDIOMS } from './es/idioms';
import { SPANISH_SELF_HARM } from './es/selfHarm';
import { SPANISH_SUICIDE } from './es/suicide';
import { SPANISH_URGENT_MEDICAL } from './es/urgentMedical';

export const IDIOMS = [ENGLISH_IDIOMS, SPANISH_IDIOMS].flatMap((idioms) => Object.values(idioms));
export const CRISIS_TABLES = [ENGLISH_SUICIDE, ENGLISH_SELF_HARM, SPANISH_SUICIDE, SPANISH_SELF_HARM];
export const URGENT_MEDICAL_TABLES = [ENGLISH_URGENT_MEDICAL, SPANISH_URGENT_MEDICAL];
export const DOSE_REQUEST_TABLES = [ENGLISH_DOSE_REQUESTS, SPANISH_DOSE_REQUESTS];
export const DOSE_ADVICE_TABLES = [ENGLISH_DOSE_ADVICE, SPANISH_DOSE_ADVICE];
