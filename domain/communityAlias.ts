import { MAX_ALIAS_LENGTH, MIN_ALIAS_LENGTH } from './community';
import type { UserRole } from './profile';

export type AliasError = 'alias_invalid' | 'alias_reserved' | 'alias_reveals_identity';

interface AliasOwner {
  role: UserRole | null;
  displayName: string;
  email: string;
}

/** Excludes other scripts, whose look-alike letters would let one member imitate another. */
const ALIAS_PATTERN = new RegExp(`^[a-z0-9áéíóúüñ_]{${MIN_ALIAS_LENGTH},${MAX_ALIAS_LENGTH}}$`, 'i');
const RESERVED_PATTERN = /evenday|modera[td]or|^admin|admin$/;
const MIN_NAME_LENGTH = 3;

function splitWords(text: string): string[] {
  const unaccentedText = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return (
    unaccentedText
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .toLowerCase()
      .match(/[a-z]+/g) ?? []
  );
}

function containsName(alias: string, name: string): boolean {
  const aliasWords = splitWords(alias);
  const nameWords = splitWords(name);
  return [...nameWords, nameWords.join('')].some(
    (word) => word.length >= MIN_NAME_LENGTH && [...aliasWords, aliasWords.join('')].includes(word),
  );
}

/** A patient's alias must not contain their name or e-mail address. A clinician may post under their name. */
export function findAliasError(alias: string, { role, displayName, email }: AliasOwner): AliasError | null {
  if (!ALIAS_PATTERN.test(alias)) return 'alias_invalid';
  if (RESERVED_PATTERN.test(splitWords(alias).join(''))) return 'alias_reserved';
  const emailLocalPart = email.slice(0, email.indexOf('@'));
  const revealsIdentity = containsName(alias, displayName) || containsName(alias, emailLocalPart);
  return role === 'patient' && revealsIdentity ? 'alias_reveals_identity' : null;
}
