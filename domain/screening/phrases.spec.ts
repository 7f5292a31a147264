import { normalizeMessage } from './normalizeMessage';
import { matchesAnyRule } from './phrases';

function matchesRule(rule: string | string[], message: string): boolean {
  return matchesAnyRule(normalizeMessage(message), [{ theme: [rule] }]);
}

describe.each([
  { rule: 'die', matching: 'I could die', nonMatching: 'my diet' },
  { rule: 'pen, vial', matching: 'one vial', nonMatching: 'one pump' },
  { rule: 'i quit/give-up', matching: 'I give up', nonMatching: 'I give' },
  { rule: 'inject*', matching: 'injected', nonMatching: 'reinject' },
  { rule: 'skip (my) dose', matching: 'skip dose', nonMatching: 'skip a dose' },
  { rule: 'want ... out', matching: 'want a b c f g out', nonMatching: 'want a b c f g h out' },
  { rule: '^kill me', matching: 'ugh, kill me', nonMatching: 'these stairs kill me' },
  { rule: 'a plan.', matching: 'I have a plan, sorry', nonMatching: 'a plan for dinner' },
  { rule: 'at <very_low>', matching: 'at 53', nonMatching: 'at 54' },
  { rule: '<very_low>', matching: '2,8 mmol', nonMatching: '45 minutes' },
  { rule: "don't want daño", matching: 'do not really want dano', nonMatching: 'do want dano' },
  { rule: ['skip', 'thin'], matching: 'thin if I skip', nonMatching: 'I skip' },
])('the rule $rule', ({ rule, matching, nonMatching }) => {
  it(`matches "${matching}"`, () => {
    expect(matchesRule(rule, matching)).toBe(true);
  });

  it(`does not match "${nonMatching}"`, () => {
    expect(matchesRule(rule, nonMatching)).toBe(false);
  });
});
