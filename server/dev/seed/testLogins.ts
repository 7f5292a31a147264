import { DEFAULT_TARGET_RANGE } from '@domain/glucose';
import { defineSeedAccount, SEED_TIME_ZONE, type SeedAccount } from './accounts';

const timezone = SEED_TIME_ZONE;

export const SENSOR_PATIENT = defineSeedAccount('sam@evenday.test', 'Patient: type 1, sensor, mg/dL', {
  role: 'patient',
  displayName: 'Sam Kim',
  timezone,
  diabetesType: 'type1',
  unit: 'mgdl',
  ...DEFAULT_TARGET_RANGE,
});

export const FINGER_STICK_PATIENT = defineSeedAccount(
  'priya@evenday.test',
  'Patient: type 2, finger-sticks, mmol/L',
  {
    role: 'patient',
    displayName: 'Priya Shah',
    timezone,
    diabetesType: 'type2',
    unit: 'mmoll',
    ...DEFAULT_TARGET_RANGE,
  },
);

export const PHYSICIAN = defineSeedAccount('rivera@evenday.test', 'Clinician: physician', {
  role: 'clinician',
  displayName: 'Dr. Ana Rivera',
  timezone,
  specialty: 'physician',
  organization: 'Lakeside Clinic',
});

export const DIETITIAN = defineSeedAccount('okafor@evenday.test', 'Clinician: dietitian', {
  role: 'clinician',
  displayName: 'Tom Okafor',
  timezone,
  specialty: 'dietitian',
  organization: 'Lakeside Clinic',
});

export const MODERATOR = defineSeedAccount('morgan@evenday.test', 'Patient and community moderator', {
  role: 'patient',
  displayName: 'Morgan Ellis',
  timezone,
  diabetesType: 'type1',
  unit: 'mgdl',
  ...DEFAULT_TARGET_RANGE,
});

export const TEST_LOGINS: SeedAccount[] = [
  SENSOR_PATIENT,
  FINGER_STICK_PATIENT,
  PHYSICIAN,
  DIETITIAN,
  MODERATOR,
];
