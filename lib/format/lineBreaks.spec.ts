import { insertBreakOpportunities, insertNoBreakSpaces } from './lineBreaks';

it.each([
  ['Average 124 mg/dL', 'Average 124\u00a0mg/dL'],
  ['Today, 9:30 AM', 'Today, 9:30\u00a0AM'],
  ['1 h 24 min ago', '1\u00a0h 24\u00a0min ago'],
])('joins each number in "%s" to its unit', (text, expectedText) => {
  expect(insertNoBreakSpaces(text)).toBe(expectedText);
});

it.each(['3 horarios', '2 hábitos', '5 glucose tablets'])(
  'leaves "%s", which has no unit, unchanged',
  (text) => {
    expect(insertNoBreakSpaces(text)).toBe(text);
  },
);

it.each([
  ['sam@example.test', 'sam@\u200bexample.test'],
  ['maple_runner', 'maple_\u200brunner'],
])('lets "%s" break after its separator', (text, expectedText) => {
  expect(insertBreakOpportunities(text)).toBe(expectedText);
});
