import { removeSentText } from './removeSentText';

it.each([
  [' Hello\n', ''],
  ['Hello and one more thing', 'and one more thing'],
  ['I meant Hello again', 'I meant Hello again'],
])('reduces the draft %j to %j after sending "Hello"', (draftText, expectedText) => {
  expect(removeSentText(draftText, 'Hello')).toBe(expectedText);
});
