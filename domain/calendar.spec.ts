import {
  addLocalDays,
  getDateWindow,
  getLocalDate,
  getMinuteOfDay,
  getWeekday,
  HOUR_MS,
  listLocalDates,
  resolveLocalTime,
} from './calendar';

const NEW_YORK = 'America/New_York';

describe('getLocalDate', () => {
  it.each([
    ['2027-11-07T03:59Z', NEW_YORK, '2027-11-06'],
    ['2027-11-07T05:30Z', NEW_YORK, '2027-11-07'],
    ['2027-11-07T06:30Z', NEW_YORK, '2027-11-07'],
    ['2027-11-08T04:30Z', NEW_YORK, '2027-11-07'],
    ['2027-11-08T05:00Z', NEW_YORK, '2027-11-08'],
    ['2027-01-08T18:15Z', 'Asia/Kathmandu', '2027-01-09'],
    ['2027-12-31T10:00Z', 'Pacific/Kiritimati', '2028-01-01'],
  ])('for %s in %s is %s', (timestamp, timeZone, expectedDate) => {
    expect(getLocalDate(Date.parse(timestamp), timeZone)).toBe(expectedDate);
  });
});

describe('getMinuteOfDay', () => {
  it.each([
    ['2027-11-07T05:30Z', NEW_YORK, 90],
    ['2027-11-07T06:30Z', NEW_YORK, 90],
    ['2027-03-14T07:00Z', NEW_YORK, 180],
    ['2027-01-08T03:29Z', 'America/St_Johns', 1439],
  ])('for %s in %s is %d', (timestamp, timeZone, expectedMinute) => {
    expect(getMinuteOfDay(Date.parse(timestamp), timeZone)).toBe(expectedMinute);
  });
});

describe('addLocalDays', () => {
  it.each([
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-01-01', -1, '2026-12-31'],
  ])('moves %s by %d to %s', (date, dayCount, expectedDate) => {
    expect(addLocalDays(date, dayCount)).toBe(expectedDate);
  });
});

describe('getWeekday', () => {
  it('is 0 for a Sunday', () => {
    expect(getWeekday('2027-11-07')).toBe(0);
  });
});

describe('listLocalDates', () => {
  it('includes endDate in dayCount', () => {
    expect(listLocalDates('2027-01-02', 3)).toEqual(['2026-12-31', '2027-01-01', '2027-01-02']);
  });
});

describe('resolveLocalTime', () => {
  it.each([
    ['2027-10-30', '2027-10-30T08:00Z'],
    ['2027-10-31', '2027-10-31T09:00Z'],
  ])('resolves 09:00 in London on %s to %s', (date, expectedTimestamp) => {
    expect(resolveLocalTime(date, 540, 'Europe/London')).toBe(Date.parse(expectedTimestamp));
  });

  it.each([
    ['first', '2027-11-07T05:30Z'],
    ['last', '2027-11-07T06:30Z'],
  ] as const)('selects the %s occurrence of a repeated time', (occurrence, expectedTimestamp) => {
    expect(resolveLocalTime('2027-11-07', 90, NEW_YORK, occurrence)).toBe(Date.parse(expectedTimestamp));
  });

  it('moves a skipped 02:30 to 03:30', () => {
    expect(resolveLocalTime('2027-03-14', 150, NEW_YORK)).toBe(Date.parse('2027-03-14T03:30-04:00'));
  });
});

describe('getDateWindow', () => {
  it.each([
    ['2027-03-14', NEW_YORK, 23],
    ['2027-11-07', NEW_YORK, 25],
    ['2027-11-08', NEW_YORK, 24],
    ['2027-10-03', 'Australia/Lord_Howe', 23.5],
  ])('gives %s in %s %d hours', (date, timeZone, expectedHourCount) => {
    const { startMs, endMs } = getDateWindow(date, date, timeZone);

    expect((endMs - startMs) / HOUR_MS).toBe(expectedHourCount);
  });

  it('starts at 01:00 when the clock change skips midnight', () => {
    const { startMs } = getDateWindow('2023-03-12', '2023-03-12', 'America/Havana');

    expect(startMs).toBe(Date.parse('2023-03-12T01:00-04:00'));
  });
});
