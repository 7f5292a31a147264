import { describe, expect, it } from 'vitest';
import { parseTimestamp } from '../../src/modules/imports/timestamps';
import { buildClarityFile, buildClarityReading, buildLibreViewFile } from '../factories/imports';
import { parseText } from './parseText';

function buildSensorFile(timestamps: string[]) {
  return buildLibreViewFile(timestamps.map((timestamp) => ({ 2: timestamp, 4: '100' })));
}

async function listUtcTimes(file: string) {
  const { entries } = await parseText(file, { timezone: 'America/New_York' });
  return entries.map((entry) => new Date(entry.occurredAtMs).toISOString().slice(11, 16));
}

describe('parseTimestamp', () => {
  it.each([
    ['2026-05-30T16:59:07', '2026-05-30T16:59:07Z'],
    ['2026/5/30 6:59', '2026-05-30T06:59Z'],
    ['30-05-2026 04:59 PM', '2026-05-30T16:59Z'],
    ['30-05-2026 12:05 AM', '2026-05-30T00:05Z'],
    ['30-05-2026 12:05 PM', '2026-05-30T12:05Z'],
    ['30.05.26 16.59.00', '2026-05-30T16:59Z'],
    ['Aug 7, 2026 9:42:20\u202fPM', '2026-08-07T21:42:20Z'],
    ['7 ago. 2026 9:42:20 p. m.', '2026-08-07T21:42:20Z'],
    ['7-Sept-26 09:42', '2026-09-07T09:42Z'],
  ])('reads %s', (text, expectedTime) => {
    expect(parseTimestamp(text, 'day_first')).toEqual({
      wallClockMs: Date.parse(expectedTime),
      utcOffsetMs: null,
    });
  });

  it.each(['', '30-05-2026', '31-04-2026 08:00', '30-05-2026 24:00', '30-05-2026 08:60', '46172.5'])(
    'refuses "%s"',
    (text) => {
      expect(parseTimestamp(text, 'day_first')).toBeNull();
    },
  );
});

describe('date order', () => {
  it.each([
    ['13-02-2026 08:00', 'day_first'],
    ['01-13-2026 08:00', 'month_first'],
  ])('is taken from the later date %s', async (timestamp, dateOrder) => {
    expect(await parseText(buildSensorFile(['01-02-2026 08:00', timestamp]))).toMatchObject({ dateOrder });
  });

  it('is requested with an example when no date reveals it', async () => {
    await expect(parseText(buildSensorFile(['01-02-2026 08:00']))).rejects.toMatchObject({
      status: 422,
      code: 'date_order_required',
      details: { exampleDate: '01-02-2026 08:00', dayFirstDate: '2026-02-01', monthFirstDate: '2026-01-02' },
    });
  });

  it.each([
    ['day_first', '2026-02-01T08:00Z'],
    ['month_first', '2026-01-02T08:00Z'],
  ] as const)('follows the option %s in an ambiguous file', async (dateOrder, expectedTime) => {
    const { entries } = await parseText(buildSensorFile(['01-02-2026 08:00']), { dateOrder });

    expect(entries).toMatchObject([{ occurredAtMs: Date.parse(expectedTime) }]);
  });

  it('is not needed when day and month are equal', async () => {
    expect((await parseText(buildSensorFile(['03-03-2026 08:00']))).entries).toHaveLength(1);
  });
});

describe('a repeated daylight-saving hour', () => {
  it('is ordered by the transmitter time', async () => {
    const uptimesSeconds = {
      '00:55': '0',
      '01:00': '3900',
      '01:01': '360',
      '01:05': '4200',
      '02:00': '7500',
    };
    const rows = Object.entries(uptimesSeconds).map(([time, uptime]) => ({
      ...buildClarityReading('120', `2026-11-01T${time}:00`),
      12: uptime,
    }));

    expect(await listUtcTimes(buildClarityFile(rows))).toEqual(['04:55', '06:00', '05:01', '06:05', '07:00']);
  });

  it.each([
    [
      ['01:15', '01:45', '01:15', '01:45'],
      ['05:15', '05:45', '06:15', '06:45'],
    ],
    [
      ['01:15', '01:15', '01:45', '01:45'],
      ['05:15', '06:15', '05:45', '06:45'],
    ],
  ])('is ordered by the row sequence %j', async (localTimes, expectedTimes) => {
    expect(await listUtcTimes(buildSensorFile(localTimes.map((time) => `2026-11-01 ${time}`)))).toEqual(
      expectedTimes,
    );
  });
});

it.each(['1961-04-12 08:00', '1979-12-31 08:00', '2027-01-09 14:01', '9999-01-01 08:00'])(
  'lists the time %s as out of range',
  async (timestamp) => {
    expect((await parseText(buildSensorFile([timestamp]))).skippedRows).toMatchObject([
      { reason: 'time_out_of_range' },
    ]);
  },
);
