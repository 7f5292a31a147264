/**
 * A regular expression over the output of `normalizeMessage` that matches whole words. ` ... ` stands for up to
 * MAX_GAP_WORD_COUNT other words.
 */
type Phrase = string;

/** An array matches when each of its phrases occurs in the message, in any order. */
type Rule = Phrase | Phrase[];

/** Rules by theme. The themes only organize the table. */
export type PhraseTable = Record<string, Rule[]>;

const MAX_GAP_WORD_COUNT = 5;

export function compilePhrase(phrase: Phrase, flags = ''): RegExp {
  const source = phrase.replaceAll(' ... ', `(?: \\S+){0,${MAX_GAP_WORD_COUNT}} `);
  return new RegExp(`\\b(?:${source})\\b`, flags);
}

export function createMatcher(tables: PhraseTable[]): (normalizedMessage: string) => boolean {
  const rules = tables
    .flatMap((table) => Object.values(table).flat())
    .map((rule) => [rule].flat().map((phrase) => compilePhrase(phrase)));
  return (normalizedMessage) =>
    rules.some((patterns) => patterns.every((pattern) => pattern.test(normalizedMessage)));
}
