import { hasTag, isSeparator, mergeAttributes, skipTags, type Tag, type Token } from '../tokens';

const MARKER_TAGS: Tag[] = ['correction', 'retraction', 'comma', 'sentenceEnd'];
/** Words that a speaker repeats before the corrected value: "no, I took 8". */
const RESTATEMENT_TAGS: Tag[] = ['noun', 'verb', 'hint', 'pastVerb', 'for', 'in', 'of'];

/** Spanish "no" is a negation, except directly between two values: "seis no ocho unidades". */
function isCorrectionMarker(token: Token, previous: Token | undefined, next: Token | undefined): boolean {
  if (hasTag(token, 'correction', 'retraction')) return !hasTag(previous, 'and');
  return token.text === 'no' && [previous, next].every((neighbor) => hasTag(neighbor, 'number', 'quantity'));
}

/** Returns the earlier token that `replacement` corrects. */
function findTarget(earlierTokens: Token[], replacement: Token): Token | undefined {
  const candidates = earlierTokens
    .filter((token) => hasTag(token, 'number', 'quantity', 'otherQuantity', 'time'))
    .reverse();
  if (replacement.tag === 'time') return candidates.find((token) => token.tag === 'time');
  const isClockTime = candidates[0]?.tag === 'time' && candidates[0].time?.clockMinute !== undefined;
  if (isClockTime && replacement.tag === 'number' && replacement.time) return candidates[0];

  const latest = candidates.find((token) => token.tag !== 'time');
  if (replacement.tag === 'number' || latest?.tag === 'number' || latest?.value === replacement.value) {
    return latest;
  }
  return candidates.find((token) => token.entryType === replacement.entryType);
}

function createCorrectedToken(target: Token, restatement: Token[], replacement: Token): Token {
  if (target.tag === 'time') {
    return { ...target, time: { ...target.time, minutesAgo: undefined, ...replacement.time } };
  }
  const { tag, entryType } = replacement.tag === 'number' ? target : replacement;
  const sources = [target, ...restatement, replacement].filter((token) => token.entryType === entryType);
  return { ...replacement, tag, entryType, attributes: mergeAttributes(sources) };
}

interface Correction {
  target: Token;
  correctedToken: Token;
  /** The count of tokens after the marker that the correction consumes. */
  length: number;
}

function readCorrection(earlierTokens: Token[], laterTokens: Token[]): Correction | null {
  const startIndex = skipTags((index) => laterTokens[index], 0, ...MARKER_TAGS);
  const valueIndex = skipTags((index) => laterTokens[index], startIndex, ...RESTATEMENT_TAGS);
  const restatement = laterTokens.slice(startIndex, valueIndex);
  const replacement = laterTokens[valueIndex];
  if (replacement && hasTag(replacement, 'number', 'quantity', 'time')) {
    const target = findTarget(earlierTokens, replacement);
    if (target) {
      return {
        target,
        correctedToken: createCorrectedToken(target, restatement, replacement),
        length: valueIndex + 1,
      };
    }
  }

  // Only a name is corrected: "6 units of Humalog, I mean Lantus".
  const name = restatement.find((token) => token.attributes);
  const target = earlierTokens.filter((token) => token.entryType).at(-1);
  if (!name || !target || target.entryType !== name.entryType) return null;
  const correctedToken = { ...target, attributes: mergeAttributes([target, name]) };
  return { target, correctedToken, length: laterTokens.indexOf(name) + 1 };
}

/** Applies self-corrections: "six, no, eight units" becomes "eight units". */
export function applyCorrections(tokens: Token[]): Token[] {
  const output: Token[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    const correction = isCorrectionMarker(token, output.at(-1), tokens[index + 1])
      ? readCorrection(output, tokens.slice(index + 1))
      : null;
    if (correction) {
      output[output.indexOf(correction.target)] = correction.correctedToken;
      while (isSeparator(output.at(-1))) output.pop();
      nextIndex = index + 1 + correction.length;
    } else if (token.tag !== 'correction') {
      output.push(token);
    }
  }
  return output;
}
