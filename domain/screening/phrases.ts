/**
 * Phrases separated by commas, any of which may occur. They match whole words, and ignore case, accents,
 * apostrophes and the message's punctuation. A line can break after a comma, a slash or a word.
 *
 * | Notation       | Matches                                                 |
 * | -------------- | ------------------------------------------------------- |
 * | `pen/vial`     | Either word                                             |
 * | `quit/give-up` | "quit" or "give up": a hyphen joins words in one choice |
 * | `inject*`      | Any word that starts with "inject"                      |
 * | `(my/the)`     | An optional word                                        |
 * | `...`          | Up to MAX_GAP_WORD_COUNT words                          |
 * | `<number>`     | A number of that class in NUMBER_PATTERNS               |
 * | `^kill me`     | "kill me" at the start of a clause                      |
 * | `a plan.`      | "a plan" at the end of a clause                         |
 */
export type PhraseList = string;

/** An array matches when the message has a phrase from each of its lists, in any order. */
type Rule = PhraseList | PhraseList[];

/** Rules by theme. One matching rule is enough; themes only organize the table. */
export type PhraseTable = Record<string, Rule[]>;

const MAX_GAP_WORD_COUNT = 5;

/** Messages often lack punctuation, so a conjunction or a closing adverb also ends a clause. */
const CLAUSE_END = '(?=\\n| (?:and|but|tonight|lately|for real|y|pero|esta noche|de verdad)\\b)';

const NO_OTHER_UNIT =
  '(?! (?:min\\w*|hours?|horas?|days?|dias?|years?|anos?|percent|por ciento|points?|puntos?|g|gram\\w*|carb\\w*|u|units?|unidades|cal\\w*|steps|pasos|dollars|euros)\\b)';

const NUMBER_PATTERNS: Record<string, string | undefined> = {
  '<number>': '\\d+(?:\\.\\d+)?',
  '<hundreds>': '\\d{3,4}',
  // Under 54 mg/dL or 3.0 mmol/L. From 20 to 33 it can also be a dangerously high value in mmol/L.
  '<very_low>': `(?:[12]\\.\\d|[2-4]\\d|5[0-3])${NO_OTHER_UNIT}`,
  '<high>': `[3-9]\\d\\d${NO_OTHER_UNIT}`,
  '<very_high>': `[4-9]\\d\\d${NO_OTHER_UNIT}`,
  // From 1.5 mmol/L.
  '<high_ketones>': '(?:1\\.[5-9]|[2-9](?:\\.\\d)?)',
};

const patternsByPhraseList = new Map<PhraseList, RegExp>();

/** Returns `text` in lower case, without accents, apostrophes and invisible characters. */
export function foldCharacters(text: string): string {
  return text
    .replace(/['`´‘’ʼ\u00ad\u200b-\u200d]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function compileChoice(choice: string): string {
  return NUMBER_PATTERNS[choice] ?? choice.replaceAll('*', '\\w*').replaceAll('-', '\\s');
}

function compileElement(element: string): string {
  if (element === '...') return `(?:\\s\\S+){0,${MAX_GAP_WORD_COUNT}}`;
  if (element.startsWith('^')) return `(?=\\n)${compileElement(element.slice(1))}`;
  if (element.endsWith('.')) return `${compileElement(element.slice(0, -1))}${CLAUSE_END}`;
  if (element.startsWith('(')) return `(?:${compileElement(element.slice(1, -1))})?`;
  return `\\s(?:${element.split('/').map(compileChoice).join('|')})`;
}

/**
 * Compiles on first use, to keep the work out of the app's start-up. A phrase starts at a word separator and
 * spans a bounded number of words, so a search takes linear time.
 */
function getPattern(phraseList: PhraseList): RegExp {
  let pattern = patternsByPhraseList.get(phraseList);
  if (!pattern) {
    const sources = foldCharacters(phraseList)
      .replace(/\/\s+/g, '/')
      .split(',')
      .map((phrase) => phrase.trim().split(/\s+/).map(compileElement).join(''));
    pattern = new RegExp(`(?:${sources.join('|')})(?=\\s)`, 'g');
    patternsByPhraseList.set(phraseList, pattern);
  }
  return pattern;
}

/** `normalizedText` is the output of `normalizeMessage`. */
export function matchesAnyRule(normalizedText: string, tables: PhraseTable[]): boolean {
  return tables
    .flatMap((table) => Object.values(table).flat())
    .some((rule) => [rule].flat().every((phraseList) => normalizedText.search(getPattern(phraseList)) >= 0));
}

export function replacePhrases(normalizedText: string, phraseList: PhraseList, replacement: string): string {
  // The first character of a match is the separator before the phrase.
  return normalizedText.replace(getPattern(phraseList), (match) => match.charAt(0) + replacement);
}
