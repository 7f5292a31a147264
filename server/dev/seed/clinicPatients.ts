import { DAY_MS, getLocalDate } from '@domain/calendar';
import { DEFAULT_TARGET_RANGE } from '@domain/glucose';
import type { DiabetesType } from '@domain/profile';
import { defineSeedAccount, SEED_TIME_ZONE, type SeedAccount } from './accounts';
import type { DayGenerator } from './records';

interface ClinicPatient {
  account: SeedAccount;
  /** Returns the day's typical readings in mg/dL, in the order of METER_CHECKS. */
  getValuesMgdl: (daysAgo: number, dayOfMonth: number) => number[];
}

const METER_CHECKS = [
  { minuteOfDay: 420, glucoseContext: 'fasting' },
  { minuteOfDay: 720, glucoseContext: 'before_meal' },
  { minuteOfDay: 1200, glucoseContext: 'after_meal' },
  { minuteOfDay: 1340, glucoseContext: 'bedtime' },
];

function definePatient(displayName: string, diabetesType: DiabetesType): SeedAccount {
  return defineSeedAccount(`${displayName.toLowerCase().replace(' ', '.')}@evenday.test`, 'Clinic patient', {
    role: 'patient',
    displayName,
    timezone: SEED_TIME_ZONE,
    diabetesType,
    unit: 'mgdl',
    ...DEFAULT_TARGET_RANGE,
  });
}

export const NON_SHARING_PATIENT = definePatient('Pat Diaz', 'type2');
export const INVITING_PATIENT = definePatient('Noor Haddad', 'gestational');

/** One patient for each review status that needs consent, in list order. */
export const SHARING_PATIENTS: ClinicPatient[] = [
  {
    account: definePatient('Jo Martin', 'type1'),
    getValuesMgdl: (_daysAgo, dayOfMonth) =>
      dayOfMonth % 7 === 0 ? [48, 63, 274, 196] : [104, 132, 204, 158],
  },
  {
    account: definePatient('Marcus Webb', 'type1'),
    getValuesMgdl: (_daysAgo, dayOfMonth) =>
      dayOfMonth % 3 === 0 ? [92, 63, 150, 124] : [98, 112, 178, 136],
  },
  { account: definePatient('Lee Chen', 'type2'), getValuesMgdl: () => [152, 176, 264, 218] },
  { account: definePatient('Rosa Alvarez', 'type2'), getValuesMgdl: () => [134, 148, 214, 182] },
  {
    account: definePatient('Ben Novak', 'type1'),
    getValuesMgdl: (daysAgo) => (daysAgo >= 2 && daysAgo < 13 ? [128, 142, 206, 162] : [108, 118, 156, 134]),
  },
  {
    account: definePatient('Grace Osei', 'type2'),
    getValuesMgdl: (daysAgo) => (daysAgo >= 9 ? [116, 128, 162, 140] : []),
  },
  { account: definePatient('Hana Sato', 'type2'), getValuesMgdl: () => [106, 118, 174, 132] },
  {
    account: definePatient('Omar Farouk', 'type2'),
    getValuesMgdl: (_daysAgo, dayOfMonth) => (dayOfMonth % 3 === 0 ? [124] : []),
  },
];

export function createMeterDayGenerator({ getValuesMgdl }: ClinicPatient, now: Date): DayGenerator {
  const todayMs = Date.parse(getLocalDate(now.getTime(), SEED_TIME_ZONE));
  return (getRandom, date) => {
    const valuesMgdl = getValuesMgdl((todayMs - Date.parse(date)) / DAY_MS, new Date(date).getUTCDate());
    return METER_CHECKS.flatMap(({ minuteOfDay, glucoseContext }, index) => {
      const valueMgdl = valuesMgdl[index];
      if (valueMgdl === undefined) return [];
      return {
        type: 'glucose',
        unit: 'mgdl',
        source: 'manual',
        glucoseContext,
        minuteOfDay: minuteOfDay + getRandom(-25, 25),
        value: Math.round(valueMgdl * getRandom(0.92, 1.08)),
      };
    });
  };
}
