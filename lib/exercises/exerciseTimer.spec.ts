import {
  formatRemainingTime,
  getDeadlineMs,
  getElapsedMs,
  seekTimer,
  startTimer,
  togglePause,
} from './exerciseTimer';

it('stays paused after a seek', () => {
  const timer = seekTimer(togglePause(startTimer(0), 1000), 5000, 2000);

  expect(getElapsedMs(timer, 9000)).toBe(5000);
});

it('postpones a deadline by the length of a pause', () => {
  const timer = togglePause(togglePause(startTimer(0), 1000), 3000);

  expect(getDeadlineMs(timer, 4000)).toBe(6000);
});

it('never reports a negative time when the clock is set back', () => {
  expect(getElapsedMs(startTimer(5000), 1000)).toBe(0);
});

it.each([
  [180_000, '3:00'],
  [64_001, '1:05'],
  [1, '0:01'],
])('formats %d ms as %s', (remainingMs, expectedText) => {
  expect(formatRemainingTime(remainingMs)).toBe(expectedText);
});
