import type { MoodScore } from '@/domain/moods';
import { buildMoodLog } from '@/test/factories/moodLogs';
import { summarizeMoods } from './moodSummary';

it("averages the scores of each day in the patient's time zone", () => {
  const moodLogs = [
    buildMoodLog({ score: 2, occurredAt: '2027-11-07T05:30:00Z' }),
    buildMoodLog({ score: 5, occurredAt: '2027-11-08T04:30:00Z' }),
  ];

  const { days } = summarizeMoods(moodLogs, ['2027-11-07', '2027-11-08'], 'America/New_York');

  expect(days).toEqual([
    { date: '2027-11-07', averageScore: 3.5 },
    { date: '2027-11-08', averageScore: null },
  ]);
});

it.each<[MoodScore[], MoodScore | null]>([
  [[4, 4, 1], 4],
  [[1, 5], null],
  [[], null],
])('finds that the majority score of %j is %s', (scores, expectedScore) => {
  const moodLogs = scores.map((score) => buildMoodLog({ score }));

  expect(summarizeMoods(moodLogs, [], 'UTC').majorityScore).toBe(expectedScore);
});

it('orders tags by the number of check-ins that have them', () => {
  const moodLogs = [buildMoodLog({ tags: ['calm', 'calm', 'tired'] }), buildMoodLog({ tags: ['tired'] })];

  expect(summarizeMoods(moodLogs, [], 'UTC').frequentTags).toEqual([
    { tag: 'tired', count: 2 },
    { tag: 'calm', count: 1 },
  ]);
});

it('lists at most five tags', () => {
  const moodLog = buildMoodLog({ tags: ['a', 'b', 'c', 'd', 'e', 'f'] });

  expect(summarizeMoods([moodLog], [], 'UTC').frequentTags).toHaveLength(5);
});
