import { DAY_MS, HOUR_MS } from '@/domain/calendar';
import type { EntrySource } from '@/domain/entries';
import { DEFAULT_TARGET_RANGE } from '@/domain/glucose';
import { buildEntry } from '@/test/factories/records';
import { calculateTimelineLayout } from './timelineLayout';

const START_MS = Date.parse('2027-01-08T00:00:00Z');

function layOutReadings(hours: number[], source: EntrySource = 'manual') {
  const entries = hours.map((hour) =>
    buildEntry({ source, occurredAt: new Date(START_MS + hour * HOUR_MS).toISOString() }),
  );
  const window = { startMs: START_MS, endMs: START_MS + DAY_MS };
  return calculateTimelineLayout(entries, {
    window,
    timeZone: 'UTC',
    targetRange: DEFAULT_TARGET_RANGE,
    width: 256,
    height: 100,
  });
}

it('positions readings in proportion to their time', () => {
  expect(layOutReadings([0, 3, 12]).readings.map(({ x }) => x)).toEqual([8, 38, 128]);
});

it('puts an hour label at the position of a reading from that hour', () => {
  const { readings, hourTicks } = layOutReadings([6]);

  expect(hourTicks).toContainEqual({ hour: 6, x: readings[0]?.x });
});

it.each([
  ['manual', [0, 3, 6.5]],
  ['import', [0, 0.5, 1.25]],
] as const)('leaves a gap between distant %s readings', (source, hours) => {
  expect(layOutReadings([...hours], source).gapIndexes).toEqual([1]);
});
