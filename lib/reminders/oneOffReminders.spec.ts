import { HOUR_MS } from '@/domain/calendar';
import { DEFAULT_TARGET_RANGE } from '@/domain/glucose';
import { buildEntry, getTimestamp } from '@/test/factories/records';
import { findRecheckReason } from './oneOffReminders';

it.each([
  ['low', 'a reading under rangeLow', [buildEntry({ value: 69 })]],
  [null, 'a reading at rangeLow', [buildEntry({ value: 70 })]],
  ['carbs', 'carbs', [buildEntry({ type: 'carbs', value: 45 })]],
  [null, 'zero carbs', [buildEntry({ type: 'carbs', value: 0 })]],
  ['low', 'a low reading with carbs', [buildEntry({ type: 'carbs', value: 15 }), buildEntry({ value: 60 })]],
  [null, 'a small insulin dose', [buildEntry({ type: 'insulin', value: 6 })]],
  [null, 'a low reading from an hour ago', [buildEntry({ value: 60, occurredAt: getTimestamp(-HOUR_MS) })]],
])('finds the recheck reason %s for %s', (expectedReason, _description, entries) => {
  expect(findRecheckReason(entries, DEFAULT_TARGET_RANGE, Date.now())).toBe(expectedReason);
});
