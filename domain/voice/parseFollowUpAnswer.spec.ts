import { parseFollowUpAnswer, parseTranscript } from './parseTranscript';
import type { ParseOptions } from './types';

function answerFollowUp(transcript: string, answer: string) {
  const nowMs = Date.parse('2027-01-08T14:00:00Z');
  const options: ParseOptions = { nowMs, timeZone: 'UTC', profileUnit: 'mgdl', language: 'en' };
  const [draft] = parseTranscript(transcript, options);
  if (!draft) throw new Error(`"${transcript}" created no draft`);
  return parseFollowUpAnswer(answer, draft, options);
}

it.each([
  ['went for a walk', '30', 'activity', 30],
  ['went for a walk', 'um, about half an hour', 'activity', 30],
  ['went for a walk', 'I walked for forty five', 'activity', 45],
  ['salí a correr', 'unos veinte minutos', 'activity', 20],
  ['I ate a sandwich', 'maybe 40 grams', 'carbs', 40],
  ['I ate a sandwich', 'Forty?', 'carbs', 40],
  ['I ate a sandwich', "I don't know, 35", 'carbs', 35],
  ['I ate a salad', 'zero', 'carbs', 0],
  ['took my insulin', 'six, no, eight', 'insulin', 8],
  ['took my insulin', '4,5', 'insulin', 4.5],
  ['checked my sugar', 'it was one twenty', 'glucose', 120],
])('after "%s", reads "%s" as %s %d', (transcript, answer, type, value) => {
  expect(answerFollowUp(transcript, answer)).toMatchObject({ type, value });
});

it.each([
  ['went for a walk', ''],
  ['went for a walk', '3 miles'],
  ['went for a walk', 'my sugar is 120'],
  ['I ate a sandwich', 'two slices'],
  ['I ate a sandwich', 'two big ones'],
  ['I ate a sandwich', '80 grams of bread'],
  ['took my insulin', '5 or 6'],
  ['took my insulin', 'not 6'],
  ['took my insulin', 'should I take 6?'],
])('after "%s", finds no value in "%s"', (transcript, answer) => {
  expect(answerFollowUp(transcript, answer)).toBeNull();
});

it("keeps the draft's name and time", () => {
  expect(answerFollowUp('took my Lantus at 8 am', '18')).toMatchObject({
    insulinName: 'Lantus',
    occurredAt: '2027-01-08T08:00:00.000Z',
  });
});

it('takes a name and a time from the answer', () => {
  expect(answerFollowUp('took my insulin', '6 units of Fiasp an hour ago')).toMatchObject({
    insulinName: 'Fiasp',
    occurredAt: '2027-01-08T13:00:00.000Z',
  });
});

it('takes a glucose unit from the answer', () => {
  expect(answerFollowUp('checked my sugar', '6.1 millimoles')).toMatchObject({ value: 6.1, unit: 'mmoll' });
});
