import { isRightToLeft } from './postText';

describe('isRightToLeft', () => {
  it.each(['شكرا لكم', 'תודה רבה', '🎉 10 أيام with my sensor'])('returns true for "%s"', (text) => {
    expect(isRightToLeft(text)).toBe(true);
  });

  it.each(['Thank you', 'Él dijo شكرا', 'Спасибо תודה', '🎉', ''])('returns false for "%s"', (text) => {
    expect(isRightToLeft(text)).toBe(false);
  });
});
