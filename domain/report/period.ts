import { addLocalDays, getDateWindow, type LocalDate, type TimeWindow } from '../calendar';

export const REPORT_DAY_COUNTS = [7, 14, 30, 90] as const;
export type ReportDayCount = (typeof REPORT_DAY_COUNTS)[number];

/** Calendar days in the patient's time zone. Both dates are inclusive. */
export interface ReportPeriod {
  startDate: LocalDate;
  endDate: LocalDate;
  dayCount: ReportDayCount;
  timeZone: string;
}

export function createReportPeriod(
  endDate: LocalDate,
  dayCount: ReportDayCount,
  timeZone: string,
): ReportPeriod {
  return { startDate: addLocalDays(endDate, 1 - dayCount), endDate, dayCount, timeZone };
}

export function getPreviousPeriod({ startDate, dayCount, timeZone }: ReportPeriod): ReportPeriod {
  return createReportPeriod(addLocalDays(startDate, -1), dayCount, timeZone);
}

export function getPeriodWindow({ startDate, endDate, timeZone }: ReportPeriod): TimeWindow {
  return getDateWindow(startDate, endDate, timeZone);
}
