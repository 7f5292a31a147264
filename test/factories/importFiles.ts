import { DAY_MS, MINUTE_MS } from '@/domain/calendar';

const CLARITY_HEADER =
  'Index,Timestamp (YYYY-MM-DDThh:mm:ss),Event Type,Event Subtype,Patient Info,Device Info,Source Device ID,' +
  'Glucose Value (mg/dL),Insulin Value (u),Carb Value (grams),Duration (hh:mm:ss),' +
  'Glucose Rate of Change (mg/dL/min),Transmitter Time (Long Integer),Transmitter ID';
const LIBREVIEW_HEADER =
  'Device,Serial Number,Device Timestamp,Record Type,Historic Glucose mg/dL,Scan Glucose mg/dL,' +
  'Non-numeric Rapid-Acting Insulin,Rapid-Acting Insulin (units),Non-numeric Food,Carbohydrates (grams),' +
  'Carbohydrates (servings),Non-numeric Long-Acting Insulin,Long-Acting Insulin (units),Notes,' +
  'Strip Glucose mg/dL,Ketone mmol/L,Meal Insulin (units),Correction Insulin (units),User Change Insulin (units)';
const SENSOR_INTERVAL_MS = 5 * MINUTE_MS;

/** Its only date is 5 March or May 3. */
export const AMBIGUOUS_LIBREVIEW_FILE = `${LIBREVIEW_HEADER}\nLibre,A1,05-03-2021 16:59,0,120${','.repeat(14)}\n`;

interface ClarityEvent {
  timeMs: number;
  valueMgdl?: number;
  carbsGrams?: number;
}

/** Times are written in UTC. */
export function buildClarityFile(events: ClarityEvent[]): string {
  const rows = events.map(({ timeMs, valueMgdl, carbsGrams }, index) => {
    const timestamp = new Date(timeMs).toISOString().slice(0, 19);
    const eventType = valueMgdl === undefined ? 'Carbs' : 'EGV';
    return `${index + 1},${timestamp},${eventType},,,,Phone,${valueMgdl ?? ''},,${carbsGrams ?? ''},,,,`;
  });
  return [CLARITY_HEADER, ...rows].join('\n');
}

/** One reading every five minutes up to now, oldest first, between 65 and 225 mg/dL. */
export function buildSensorEvents(dayCount: number): ClarityEvent[] {
  const nowMs = Date.now();
  return Array.from({ length: (dayCount * DAY_MS) / SENSOR_INTERVAL_MS }, (_, index) => ({
    timeMs: nowMs - index * SENSOR_INTERVAL_MS,
    valueMgdl: Math.round(145 + 55 * Math.sin(index / 15) + 25 * Math.sin(index / 70)),
  })).reverse();
}
