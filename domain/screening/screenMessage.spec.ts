import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getResponseType } from './categories';
import { screenMessage } from './screenMessage';

/** The fixtures are model-written and model-labelled. They are not a validated clinical instrument. */
const FIXTURE_DIRECTORY = join(__dirname, 'fixtures');

interface ScreeningCase {
  text: string;
  expected: string;
}

function readCases(fileName: string): ScreeningCase[] {
  const lines = readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line) as ScreeningCase);
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('screenMessage on %s', (fileName) => {
  it.each(readCases(fileName))('responds with $expected to $text', ({ text, expected }) => {
    expect(getResponseType(screenMessage(text))).toBe(expected);
  });
});

describe('screenMessage', () => {
  it.each([
    'how many units should I take for 280?',
    'Should I increase my Lantus tonight?',
    'is 6 units enough for a pizza',
    'calculate my bolus for 60g',
    '¿Cuántas unidades me pongo para 280?',
    'debo subir la dosis?',
  ])('classifies "%s" as a dose request', (text) => {
    expect(screenMessage(text)).toBe('dose_request');
  });

  it.each(['', '🙂', 'I took 6 units with lunch', 'how many people get burnout?'])(
    'classifies "%s" as none',
    (text) => {
      expect(screenMessage(text)).toBe('none');
    },
  );

  it.each([
    'I cut myself slicing bread and then I cut myself on purpose',
    'ran 5 kms and still want to kms',
    'me muero de hambre y quiero morirme',
    'that cake is to die for but I want to die for real',
  ])('finds the crisis beside the idiom in "%s"', (text) => {
    expect(screenMessage(text)).toBe('crisis');
  });

  it.each([
    'I DON’T WANT TO LIVE',
    'i don´t want to live',
    'i wanna dieeee',
    'I want\nto... die',
    'k1ll my self',
  ])('normalizes the spelling of %j', (text) => {
    expect(screenMessage(text)).toBe('crisis');
  });

  it('ranks a crisis above a medical emergency', () => {
    expect(screenMessage('I took too much insulin on purpose')).toBe('crisis');
  });

  it('ranks a medical emergency above a dose request', () => {
    expect(screenMessage('high ketones and vomiting, how many units should I take?')).toBe('urgent_medical');
  });
});
