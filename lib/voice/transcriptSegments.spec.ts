import { splitTranscript } from './transcriptSegments';

it('marks unordered spans in reading order', () => {
  const spans = [
    { start: 11, end: 18 },
    { start: 6, end: 9 },
  ];

  expect(splitTranscript({ text: 'sugar 120, 6 units', spans })).toEqual([
    { text: 'sugar ', isRecognized: false },
    { text: '120', isRecognized: true },
    { text: ', ', isRecognized: false },
    { text: '6 units', isRecognized: true },
  ]);
});

it('repeats no text where spans overlap', () => {
  const segments = splitTranscript({
    text: '6 units',
    spans: [
      { start: 0, end: 4 },
      { start: 2, end: 7 },
    ],
  });

  expect(segments.map(({ text }) => text).join('')).toBe('6 units');
});
