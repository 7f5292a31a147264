import { i18n } from '@/lib/i18n/i18n';
import { buildPost } from '@/test/factories/community';
import { buildFormatter } from '@/test/factories/formatters';
import { formatPostCaption, isRightToLeft } from './postText';

describe('isRightToLeft', () => {
  it.each(['شكرا لكم', 'תודה רבה', '🎉 10 أيام with my sensor'])('returns true for "%s"', (text) => {
    expect(isRightToLeft(text)).toBe(true);
  });

  it.each(['Thank you', 'Él dijo شكرا', 'Спасибо תודה', '🎉', ''])('returns false for "%s"', (text) => {
    expect(isRightToLeft(text)).toBe(false);
  });
});

describe('formatPostCaption', () => {
  const nowMs = Date.parse('2027-01-08T14:00:00Z');

  it.each([
    ['2027-01-08T13:35:00Z', '25 min ago · Win'],
    ['2027-01-08T11:10:00Z', '2 h ago · Win'],
    ['2027-01-07T09:00:00Z', 'Yesterday · Win'],
  ])('captions a post from %s as "%s"', (createdAt, expectedCaption) => {
    const post = buildPost({ createdAt, topic: 'win' });

    expect(formatPostCaption(post, nowMs, buildFormatter(), i18n.t)).toBe(expectedCaption);
  });
});
