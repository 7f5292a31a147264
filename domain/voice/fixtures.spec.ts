import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE_MS } from '../calendar';
import type { GlucoseUnit } from '../glucose';
import type { Language } from '../profile';
import { parseTranscript } from './parseTranscript';

interface VoiceCase {
  text: string;
  profileUnit: GlucoseUnit;
  locale: Language;
  expected: object[];
}

const NOW_MS = Date.parse('2027-01-08T14:00:00-05:00');

function loadCases(fileName: string): VoiceCase[] {
  const lines = readFileSync(join(__dirname, 'fixtures', fileName), 'utf8')
    .trim()
    .split('\n');
  return lines.map((line) => JSON.parse(line) as VoiceCase);
}

describe.each(['reference.jsonl', 'regression.jsonl'])('model-labelled cases in %s', (fileName) => {
  it.each(loadCases(fileName))('parses "$text" ($profileUnit)', ({ text, profileUnit, locale, expected }) => {
    const drafts = parseTranscript(text, {
      profileUnit,
      language: locale,
      nowMs: NOW_MS,
      timeZone: 'America/New_York',
    });

    expect(
      drafts.map((draft) => ({ ...draft, minutesAgo: (NOW_MS - Date.parse(draft.occurredAt)) / MINUTE_MS })),
    ).toMatchObject(expected);
  });
});
