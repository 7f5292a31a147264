import { generateSlots, type SlotSchedule } from './slots';

function generateStarts(overrides: Partial<SlotSchedule>): string[] {
  const schedule = {
    date: '2027-03-08',
    startMinuteOfDay: 540,
    endMinuteOfDay: 570,
    durationMinutes: 30,
    weekCount: 1,
    ...overrides,
  };
  return generateSlots(schedule, 'America/New_York').map(({ start }) => start.toISOString());
}

describe('generateSlots', () => {
  it('omits a remainder shorter than the duration', () => {
    expect(generateStarts({ endMinuteOfDay: 615 })).toEqual([
      '2027-03-08T14:00:00.000Z',
      '2027-03-08T14:30:00.000Z',
    ]);
  });

  it('repeats at the same wall-clock time across a clock change', () => {
    expect(generateStarts({ weekCount: 2 })).toEqual([
      '2027-03-08T14:00:00.000Z',
      '2027-03-15T13:00:00.000Z',
    ]);
  });

  it('returns no slots when the span ends before it starts', () => {
    expect(generateStarts({ endMinuteOfDay: 480 })).toEqual([]);
  });
});
