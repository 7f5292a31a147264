export const USER_ROLES = ['patient', 'clinician'] as const;
export type UserRole = (typeof USER_ROLES)[number];

export const DIABETES_TYPES = ['type1', 'type2', 'gestational', 'other'] as const;
export type DiabetesType = (typeof DIABETES_TYPES)[number];

export const SPECIALTIES = [
  'physician',
  'educator',
  'dietitian',
  'cardiology',
  'psychology',
  'ophthalmology',
  'nephrology',
  'lab',
  'school_nurse',
  'other',
] as const;
export type Specialty = (typeof SPECIALTIES)[number];

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MAX_ORGANIZATION_LENGTH = 120;
export const MAX_CARE_PLAN_LENGTH = 2000;
export const MAX_PHONE_NUMBER_LENGTH = 30;

export const EMAIL_PATTERN = /^[\w'+-]+(\.[\w'+-]+)*@([a-z0-9][a-z0-9-]*\.)+[a-z]{2,}$/i;
export const PHONE_NUMBER_PATTERN = /^\+?[ ().-]*(\d[ ().-]*){3,}$/;
