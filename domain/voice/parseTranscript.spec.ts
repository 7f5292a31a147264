import { MAX_TRANSCRIPT_LENGTH } from './limits';
import { parseTranscript } from './parseTranscript';
import type { ParseOptions } from './types';

const OPTIONS: ParseOptions = {
  profileUnit: 'mgdl',
  language: 'en',
  nowMs: Date.parse('2027-01-08T14:00:00Z'),
  timeZone: 'UTC',
};

describe('attributes', () => {
  it.each([
    ['took 18 of Lantus', 'Lantus', '261551'],
    ['18 units of glargine', 'Insulin glargine', '274783'],
    ['six units of human log', 'Humalog', '135805'],
    ['novo rapid 5 units', 'NovoRapid', '284810'],
    ['20 units of Humulin seventy thirty', 'Humulin 70/30', '106892'],
    ['took my Tresiba U-200, 22 units', 'Tresiba', '1670012'],
    ['6 units of Humalog, I mean Fiasp', 'Fiasp', '1986350'],
    ['20 units of Humulin', 'Humulin', null],
    ['6 units of insulin', null, null],
  ])('identifies the insulin in "%s"', (text, insulinName, rxcui) => {
    expect(parseTranscript(text, OPTIONS)).toMatchObject([{ insulinName, rxcui }]);
  });

  it.each([
    ['went for a walk', 'walk'],
    ['went for a run, about 20 minutes', 'run'],
    ['30 minutes on the bike', 'cycle'],
    ['nadé media hora', 'swim'],
    ['exercised for an hour', null],
  ])('identifies the activity in "%s"', (text, activityKind) => {
    expect(parseTranscript(text, OPTIONS)).toMatchObject([{ activityKind }]);
  });

  it.each([
    ['fasting glucose 98', 'fasting'],
    ['110 before lunch', 'before_meal'],
    ['sugar two hours after dinner was 150', 'after_meal'],
    ['glucosa 130 antes de dormir', 'bedtime'],
    ['glucose 130', null],
  ])('identifies the reading context in "%s"', (text, glucoseContext) => {
    expect(parseTranscript(text, OPTIONS)).toMatchObject([{ glucoseContext }]);
  });

  it.each([
    'Humalog 5 Lantus 20',
    'Humalog 5 units Lantus 20 units',
    '5 units Humalog 20 units Lantus',
    'took 5 Humalog and 20 Lantus',
  ])('pairs each dose with its own insulin in "%s"', (text) => {
    expect(parseTranscript(text, OPTIONS)).toMatchObject([
      { insulinName: 'Humalog', value: 5 },
      { insulinName: 'Lantus', value: 20 },
    ]);
  });

  it('gives each draft the span of its words', () => {
    const text = '🙂 Ate 45 grams of carbs, took 6 units of Humalog and went for a walk';

    const spanTexts = parseTranscript(text, OPTIONS).map(({ span }) => text.slice(span.start, span.end));

    expect(spanTexts).toEqual(['45 grams of carbs', '6 units of Humalog', 'walk']);
  });
});

describe('times', () => {
  it.each([
    ['6 units', '2027-01-08T14:00', false],
    ['6 units at quarter to one', '2027-01-08T12:45', false],
    ['6 unidades a las ocho menos cuarto', '2027-01-08T07:45', false],
    ['took 6 units at 10 pm', '2027-01-07T22:00', false],
    ['6 units last night at 2', '2027-01-08T02:00', false],
    ['6 units on Wednesday at 9 am', '2027-01-06T09:00', false],
    ['6 units last night', '2027-01-07T22:00', true],
    ['6 units yesterday', '2027-01-07T14:00', true],
  ])('resolves "%s" to %s (approximate: %s)', (text, expectedTime, isTimeApproximate) => {
    expect(parseTranscript(text, OPTIONS)).toMatchObject([
      { occurredAt: `${expectedTime}:00.000Z`, isTimeApproximate },
    ]);
  });

  it('follows the wall clock across a daylight saving change', () => {
    const options = { ...OPTIONS, nowMs: Date.parse('2027-11-07T14:00:00Z'), timeZone: 'America/New_York' };

    expect(parseTranscript('22 units last night at 10', options)).toMatchObject([
      { occurredAt: '2027-11-07T02:00:00.000Z' },
    ]);
  });

  it('does not put "this morning" in the future', () => {
    const options = { ...OPTIONS, nowMs: Date.parse('2027-01-08T06:30:00Z') };

    expect(parseTranscript('sugar 98 this morning', options)).toMatchObject([
      { occurredAt: '2027-01-08T06:30:00.000Z' },
    ]);
  });

  it('treats a later time today as a plan', () => {
    expect(parseTranscript('20 units tonight', OPTIONS)).toEqual([]);
  });
});

it.each([
  'took 5 or 6 units',
  'walked 30-40 minutes',
  'sugar is over 300',
  'took a couple of units',
  'glucose 1,2,3',
  'sugar five six',
])('asks for the value of "%s" instead of guessing', (text) => {
  expect(parseTranscript(text, OPTIONS)).toMatchObject([{ value: null }]);
});

it('reads Spanish when the preferred language is English', () => {
  expect(parseTranscript('me puse seis unidades', OPTIONS)).toMatchObject([{ type: 'insulin', value: 6 }]);
});

it('returns no drafts for a transcript over the length limit', () => {
  expect(parseTranscript('6 units'.padEnd(MAX_TRANSCRIPT_LENGTH + 1), OPTIONS)).toEqual([]);
});
