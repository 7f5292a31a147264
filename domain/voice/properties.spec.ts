import fc from 'fast-check';
import { FORM_FUTURE_TOLERANCE_MS } from '../entries';
import { GLUCOSE_UNITS } from '../glucose';
import { LANGUAGES } from '../profile';
import { MAX_TRANSCRIPT_LENGTH } from './limits';
import { parseTranscript } from './parseTranscript';
import type { ParseOptions, VoiceDraft } from './types';
import { COMMON_VOCABULARY } from './vocabulary/common';
import type { Definition } from './vocabulary/definitions';
import { ENGLISH_ENTRY_VOCABULARY } from './vocabulary/englishEntries';
import { ENGLISH_GRAMMAR_VOCABULARY } from './vocabulary/englishGrammar';
import { SPANISH_ENTRY_VOCABULARY } from './vocabulary/spanishEntries';
import { SPANISH_GRAMMAR_VOCABULARY } from './vocabulary/spanishGrammar';

const SEED = 20_270_108;

const TIME_SUFFIXES = ['', ' an hour ago', ' half an hour ago', ' 20 minutes ago', ' at 9:30', ' yesterday'];

const optionsArbitrary: fc.Arbitrary<ParseOptions> = fc.record({
  profileUnit: fc.constantFrom(...GLUCOSE_UNITS),
  language: fc.constantFrom(...LANGUAGES),
  nowMs: fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2028, 0, 1) }),
  timeZone: fc.constantFrom('UTC', 'America/New_York', 'Australia/Lord_Howe'),
});

/** Random characters rarely reach the later stages, so sentences are also built from the vocabulary. */
function createSentenceArbitrary(vocabulary: Definition[]): fc.Arbitrary<string> {
  const selectPhrase = (definitions: Definition[]) =>
    fc.constantFrom(...definitions).chain(([, phrases]) => fc.constantFrom(...phrases.split('|')));
  const wordArbitrary = fc.oneof(
    { weight: 8, arbitrary: selectPhrase(vocabulary) },
    { weight: 1, arbitrary: selectPhrase(COMMON_VOCABULARY) },
    { weight: 2, arbitrary: fc.stringMatching(/^\d{1,3}([.,:/-]\d{1,3})?$/) },
    { weight: 1, arbitrary: fc.constantFrom(',', '.', '9'.repeat(400)) },
  );
  return fc.array(wordArbitrary, { maxLength: 20, size: 'max' }).map((words) => words.join(' '));
}

const sentenceArbitrary = fc.oneof(
  createSentenceArbitrary([...ENGLISH_GRAMMAR_VOCABULARY, ...ENGLISH_ENTRY_VOCABULARY]),
  createSentenceArbitrary([...SPANISH_GRAMMAR_VOCABULARY, ...SPANISH_ENTRY_VOCABULARY]),
);

function isWellFormed({ value, span, occurredAt }: VoiceDraft, text: string, nowMs: number): boolean {
  return (
    (value === null || (Number.isFinite(value) && value >= 0)) &&
    text.slice(span.start, span.end) !== '' &&
    Date.parse(occurredAt) <= nowMs + FORM_FUTURE_TOLERANCE_MS
  );
}

const longTextArbitrary = sentenceArbitrary.map((text) => ''.padEnd(MAX_TRANSCRIPT_LENGTH, `${text} `));

it.each([
  ['arbitrary characters', fc.string({ unit: 'binary', maxLength: 100, size: 'max' }), 300],
  ['arbitrary vocabulary', sentenceArbitrary, 1000],
  ['text repeated up to the length limit', longTextArbitrary, 30],
])('terminates with well-formed drafts on %s', (_description, textArbitrary, numRuns) => {
  fc.assert(
    fc.property(textArbitrary, optionsArbitrary, (text, options) => {
      const drafts = parseTranscript(text, options);

      expect(drafts.filter((draft) => !isWellFormed(draft, text, options.nowMs))).toEqual([]);
    }),
    { seed: SEED, numRuns },
  );
});

it('keeps each value with its type, in any order and without punctuation', () => {
  const createStatement = (type: string, min: number, max: number, ...templates: string[]) =>
    fc.record({
      type: fc.constant(type),
      value: fc.integer({ min, max }),
      template: fc
        .tuple(fc.constantFrom(...templates), fc.constantFrom(...TIME_SUFFIXES))
        .map((parts) => parts.join('')),
    });
  const statementsArbitrary = fc
    .tuple(
      createStatement('glucose', 40, 600, 'sugar #', 'my glucose was #', "I'm at #", '# mg/dL'),
      createStatement('carbs', 1, 300, '# carbs', 'ate # grams of carbs', 'had # grams'),
      createStatement('insulin', 1, 100, '# units', 'took # units of Lantus', 'bolused # units'),
      createStatement('activity', 1, 600, 'walked # minutes', '# minutes of yoga', 'a # minute run'),
    )
    .chain((statements) => fc.shuffledSubarray(statements, { minLength: 1 }));

  fc.assert(
    fc.property(
      statementsArbitrary,
      fc.constantFrom(' ', ', ', ' and '),
      optionsArbitrary,
      (statements, separator, options) => {
        const text = statements
          .map(({ template, value }) => template.replace('#', String(value)))
          .join(separator);

        expect(parseTranscript(text, options)).toMatchObject(
          statements.map(({ type, value }) => ({ type, value })),
        );
      },
    ),
    { seed: SEED, numRuns: 1000 },
  );
});
