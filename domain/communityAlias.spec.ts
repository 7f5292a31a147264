import { findAliasError } from './communityAlias';

const PATIENT = { role: 'patient', displayName: 'José Kim', email: 'jkim84@example.test' } as const;

describe('findAliasError', () => {
  it.each([
    ['maple_runner', null],
    ['Mañanita7', null],
    ['kimchi_fan', null],
    ['ab', 'alias_invalid'],
    ['a'.repeat(25), 'alias_invalid'],
    ['me@example.test', 'alias_invalid'],
    ['the_moderator', 'alias_reserved'],
    ['Even_Day_team', 'alias_reserved'],
    ['jose_runs', 'alias_reveals_identity'],
    ['josekim', 'alias_reveals_identity'],
    ['RunnerKim', 'alias_reveals_identity'],
    ['jkim84', 'alias_reveals_identity'],
  ])('checks the patient alias %s as %s', (alias, expectedError) => {
    expect(findAliasError(alias, PATIENT)).toBe(expectedError);
  });

  it('lets a clinician use their name', () => {
    expect(findAliasError('jose_kim', { ...PATIENT, role: 'clinician' })).toBeNull();
  });
});
