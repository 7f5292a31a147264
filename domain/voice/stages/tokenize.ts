import { LANGUAGES, type Language } from '../../profile';
import { rewriteTokens, type Match, type Term, type Token, type TokenReader } from '../tokens';
import { COMMON_VOCABULARY } from '../vocabulary/common';
import type { Definition } from '../vocabulary/definitions';
import { ENGLISH_ENTRY_VOCABULARY } from '../vocabulary/englishEntries';
import { ENGLISH_GRAMMAR_VOCABULARY } from '../vocabulary/englishGrammar';
import { SPANISH_ENTRY_VOCABULARY } from '../vocabulary/spanishEntries';
import { SPANISH_GRAMMAR_VOCABULARY } from '../vocabulary/spanishGrammar';

/** A trie of phrases, with one word on each edge. */
interface PhraseNode {
  term?: Term;
  children: Map<string, PhraseNode>;
}

const VOCABULARY_BY_LANGUAGE: Record<Language, Definition[]> = {
  en: [...COMMON_VOCABULARY, ...ENGLISH_GRAMMAR_VOCABULARY, ...ENGLISH_ENTRY_VOCABULARY],
  es: [...COMMON_VOCABULARY, ...SPANISH_GRAMMAR_VOCABULARY, ...SPANISH_ENTRY_VOCABULARY],
};

/** An ellipsis, digits with inner separators ("6,4", "7:30", "30-40"), ".5", a word, or one symbol. */
const WORD_PATTERN = /\.{3}|\d+(?:[.,:/e–-]\d+)*|\B\.\d+|[a-zà-ÿ][a-zà-ÿ\u0300-\u036f'’]*|[,.;!?¿%$€&+¼½¾]/gi;
const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f'’]/g;

const phraseTriesByLanguage = new Map<Language, PhraseNode>();

function splitWords(text: string): Token[] {
  return [...text.matchAll(WORD_PATTERN)].map((match) => ({
    tag: /\d/.test(match[0]) ? 'digits' : 'unknown',
    text: match[0].toLowerCase().normalize('NFD').replace(ACCENT_OR_APOSTROPHE_PATTERN, ''),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function insertPhrase(root: PhraseNode, phrase: string, term: Term): void {
  let node = root;
  for (const { text } of splitWords(phrase)) {
    const child = node.children.get(text) ?? { children: new Map() };
    node.children.set(text, child);
    node = child;
  }
  node.term = term;
}

/** Built on first use, to keep the work out of the app's start-up. */
function getPhraseTrie(language: Language): PhraseNode {
  let root = phraseTriesByLanguage.get(language);
  if (!root) {
    root = { children: new Map() };
    for (const [term, phrases] of VOCABULARY_BY_LANGUAGE[language]) {
      for (const phrase of phrases.split('|')) insertPhrase(root, phrase, term);
    }
    phraseTriesByLanguage.set(language, root);
  }
  return root;
}

function matchLongestPhrase(getToken: TokenReader, node: PhraseNode, length = 0): Match | null {
  const child = node.children.get(getToken(length)?.text ?? '');
  const longerMatch = child ? matchLongestPhrase(getToken, child, length + 1) : null;
  return longerMatch ?? (node.term ? { length, term: node.term } : null);
}

function countUnknownWords(tokens: Token[]): number {
  return tokens.filter((token) => token.tag === 'unknown').length;
}

/** Tags each phrase, using the language that recognizes the most words. A tie goes to `preferredLanguage`. */
export function tokenizeTranscript(transcript: string, preferredLanguage: Language): Token[] {
  const words = splitWords(transcript);
  return [preferredLanguage, ...LANGUAGES.filter((language) => language !== preferredLanguage)]
    .map((language) =>
      rewriteTokens(words, (getToken) => matchLongestPhrase(getToken, getPhraseTrie(language))),
    )
    .reduce((best, tokens) => (countUnknownWords(tokens) < countUnknownWords(best) ? tokens : best));
}
