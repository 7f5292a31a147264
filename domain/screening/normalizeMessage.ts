import { foldCharacters, replacePhrases, type PhraseList } from './phrases';

/** Removed from messages, so that "I just really want to" matches "i want to". No phrase can contain one. */
const INTENSIFIERS = new Set(
  `just really even ever very so honestly literally actually simply totally completely kinda lowkey
  fucking freaking damn muy yo realmente simplemente`.split(/\s+/),
);

/** Alternative spellings by the one spelling that the phrase tables use. Applied in this order. */
const SPELLING_VARIANTS: Record<string, PhraseList> = {
  dont: 'do not',
  doesnt: 'does not',
  didnt: 'did not',
  isnt: 'is not',
  wasnt: "was/were not, weren't",
  havent: 'have not',
  wont: 'will not',
  wouldnt: 'would not',
  shouldnt: 'should not',
  cant: 'cannot, can not, can no longer, unable to',
  im: 'i am',
  ill: 'i will',
  id: 'i would',
  'want to': 'wanna, want 2',
  'going to': 'gonna, finna, imma',
  myself: 'my self, meself, myslef, mysef',
  anymore: 'any more/longer',
  nobody: 'no one/body, noone',
  everyone: 'everybody',
  anyone: 'anybody',
  goodbye: 'good bye',
  tonight: 'tonite, 2nite, 2night',
  'i dont care': 'idc, idgaf',
  without: 'w o',
  kill: 'k1ll, kil, k ll, ki11',
  die: 'd1e, di3, d e',
  dead: 'ded, d3ad',
  suicide: 'su1c*, suic1d*, s icid*, su cid*, sucid*, suicd*, suisid*, sewerslid*, sewer slid*',
  insulin: 'insuline, insulen, insluin',
  unconscious: 'unconcious, unconsious, uncouncious',
  seizure: 'siezure, seisure',
  que: 'q, ke',
  quiero: 'kiero, qiero',
  para: 'pa',
};

const CLAUSE_SEPARATOR_PATTERN = /[.,;:!?]\s|\n/;
/** A decimal, the number in "6u", or a word. */
const WORD_PATTERN = /\d+[.,]\d+|\d+(?=(?:u|iu|ui|units|g|mg|mmol)\b)|[a-z0-9]+/g;

function normalizeClause(clause: string): string {
  return (clause.match(WORD_PATTERN) ?? [])
    .filter((word) => !INTENSIFIERS.has(word))
    .join(' ')
    .replaceAll(',', '.');
}

/** Returns folded words separated by single spaces, with a newline before and after each clause. */
export function normalizeMessage(message: string): string {
  const clauses = foldCharacters(message)
    .replaceAll('%', ' percent ')
    .replace(/([a-z])\1{2,}/g, '$1')
    .split(CLAUSE_SEPARATOR_PATTERN)
    .map(normalizeClause)
    .filter((clause) => clause !== '');
  return Object.entries(SPELLING_VARIANTS).reduce(
    (text, [spelling, variants]) => replacePhrases(text, variants, spelling),
    `\n${clauses.join('\n')}\n`,
  );
}
