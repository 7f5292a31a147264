/**
 * A regular expression over the output of `normalizeMessage` that matches whole words. ` ... ` stands for up to
 * MAX_GAP_WORD_COUNT other words.
 */
type Phrase = string;

/** An array matches when each of its phrases occurs in the message, in any order. */
type Rule = Phrase | Phrase[];

/** Rules by theme. A theme has the same key in every language. */
export type PhraseTable = Record<string, Rule[]>;

const MAX_GAP_WORD_COUNT = 5;

export function compilePhrase(phrase: Phrase, flags = ''): RegExp {
  const source = phrase.replaceAll(' ... ', `(?: \\S+){0,${MAX_GAP_WORD_COUNT}} `);
  return new RegExp(`\\b(?:${source})\\b`, flags);
}

/** The matcher accepts a message that matches rules of at least `minThemeCount` different themes. */
export function createMatcher(
  tables: PhraseTable[],
  minThemeCount = 1,
): (normalizedMessage: string) => boolean {
  const compiledRules = tables
    .flatMap((table) => Object.entries(table))
    .flatMap(([theme, rules]) =>
      rules.map((rule) => ({ theme, patterns: [rule].flat().map((phrase) => compilePhrase(phrase)) })),
    );
  return (normalizedMessage) => {
    const matchedRules = compiledRules.filter(({ patterns }) =>
      patterns.every((pattern) => pattern.test(normalizedMessage)),
    );
    return new Set(matchedRules.map(({ theme }) => theme)).size >= minThemeCount;
  };
}
