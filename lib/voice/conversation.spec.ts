import type { GlucoseUnit } from '@/domain/glucose';
import { i18n } from '@/lib/i18n/i18n';
import { buildFormatter } from '@/test/factories/formatters';
import { addSentence, EMPTY_CONVERSATION } from './conversation';

const nowMs = Date.parse('2027-01-08T14:00:00Z');

function listDraftValues(sentences: string[], profileUnit: GlucoseUnit = 'mgdl') {
  const options = { profileUnit, language: 'en', nowMs, timeZone: 'UTC' } as const;
  const formatter = buildFormatter({ unit: profileUnit });
  return sentences
    .reduce((conversation, text) => addSentence(conversation, text, options, formatter), EMPTY_CONVERSATION)
    .drafts.map(({ values }) => values);
}

it.each([
  ['went for a walk', '30', ['activity 30']],
  ['went for a walk', 'I walked half an hour', ['activity 30']],
  ['went for a walk', 'sugar 120', ['activity ?', 'glucose 120']],
  ['went for a walk', '30 minutes and my sugar is 120', ['activity 30', 'glucose 120']],
  ['went for a walk', '30 minutes and I ate 30 grams of carbs', ['activity 30', 'carbs 30']],
  ['went for a walk', '90 minutes and my sugar is 90', ['activity 90', 'glucose 90']],
  ['went for a walk', 'ran 20 minutes', ['activity ?', 'activity 20']],
  ['took my Lantus', '6 units of Humalog', ['insulin ?', 'insulin 6']],
  ['ate a sandwich and went for a walk', '20 minutes', ['carbs ?', 'activity 20']],
  ['ate a sandwich and went for a walk', '40', ['carbs 40', 'activity ?']],
  [
    'ate a sandwich and went for a walk',
    '40 grams of carbs and walked 20 minutes',
    ['carbs 40', 'activity 20'],
  ],
  ['sugar 120', 'took 6 units', ['glucose 120', 'insulin 6']],
])('reads "%s" followed by "%s" as %j', (first, second, expectedDrafts) => {
  const drafts = listDraftValues([first, second]);

  expect(drafts.map(({ type, valueText }) => `${type} ${valueText || '?'}`)).toEqual(expectedDrafts);
});

it('keeps the time of the question when the answer names none', () => {
  expect(listDraftValues(['went for a walk at 9 am', '30'])).toMatchObject([
    { occurredAt: '2027-01-08T09:00:00.000Z' },
  ]);
});

it('keeps the spoken number and unit of a reading', () => {
  expect(listDraftValues(['sugar 100 mg/dL'], 'mmoll')).toMatchObject([
    { valueText: '100', glucoseUnit: 'mgdl' },
  ]);
});

it('does not round a spoken value', () => {
  expect(listDraftValues(['took 0.625 units'])).toMatchObject([{ valueText: '0.625' }]);
});

it.each([
  ['en', 'mgdl', '120'],
  ['en', 'mmoll', '6.5'],
  ['es', 'mgdl', '120'],
  ['es', 'mmoll', '6.5'],
] as const)('parses the example that the screen shows for %s and %s', (language, unit, expectedReading) => {
  const drafts = listDraftValues([i18n.getFixedT(language)(`voice.examples.${unit}`)], unit);

  expect(drafts.map(({ valueText }) => valueText)).toEqual([expectedReading, '45', '20']);
});
