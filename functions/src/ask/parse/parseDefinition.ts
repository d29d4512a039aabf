import { removeDuplicates } from '../collections';
import type { Query } from '../query';
import { createRuleTest } from '../text/phraseRules';
import type { Token } from '../text/token';
import { DEFINITION_CUES, METHOD_CUES } from '../vocabulary/definitions';
import { findMetricMentions } from './games/findMetricMentions';
import { splitPhrases } from './games/splitPhrases';
import { isAboutRecords } from './isAboutRecords';
import { GAME_NOUNS, SINGULAR_REFERENCES, SUPERLATIVES } from './terms/tagGroups';
import { filterTerms, hasSequence, hasTag, hasText, omitTerms, type Term } from './terms/term';

const hasDefinitionCue = createRuleTest([[DEFINITION_CUES], [METHOD_CUES]]);
const hasMethodCue = createRuleTest([[METHOD_CUES]]);

/** "What are profit odds?" asks for a definition; "what are the odds?" lacks a game. */
function asksForDefinition(terms: readonly Term[]): boolean {
  const [first, second, third] = omitTerms(terms, 'comma', 'request', 'exactly');
  const isDirect =
    second?.tag === 'auxiliary' && third?.previousWord === second.text && third.article !== 'the';
  // "Tell me what profit odds are."
  const isIndirect =
    second?.previousWord === 'what' &&
    second.article === '' &&
    hasText(terms.slice(-1), 'is', 'are');
  return (
    filterTerms(terms, 'define').some(
      ({ text }) => !text.startsWith('work') || hasText(terms, 'how'),
    ) ||
    (first?.tag === 'what' &&
      (isDirect || isIndirect) &&
      hasTag(terms, 'odds', 'return', 'valueRatio', 'percent', 'pack', 'breakEven') &&
      !hasTag(terms, ...SINGULAR_REFERENCES, 'quantity'))
  );
}

function createDefinitionQuery(terms: readonly Term[]): Query | null {
  if (isAboutRecords(terms) || hasText(terms, 'best', 'most', 'highest')) return null;
  const mentions = findMetricMentions(splitPhrases(terms), true);
  const metricIds = removeDuplicates(mentions.map(({ metric }) => metric.id));
  return metricIds.length > 0 ? { subject: 'definition', metricIds } : null;
}

export function parseDefinition(terms: readonly Term[]): Query | null {
  return asksForDefinition(terms) ? createDefinitionQuery(terms) : null;
}

/** "Its", "on it", "on Unicorn" and "that game" stand for a game; a bare "it" or "that" may stand for a term. */
function refersToGame(terms: readonly Term[]): boolean {
  return filterTerms(terms, ...SINGULAR_REFERENCES, 'unknown').some(
    ({ text, previousWord }) =>
      text === 'its' || text.includes(' ') || ['on', 'for'].includes(previousWord),
  );
}

/**
 * Reads a whole message that names a metric and no game as a request for the metric's definition.
 * The evidence is weak, so the caller first rules out every reading that records can answer.
 */
export function parseImpliedDefinition(
  tokens: readonly Token[],
  terms: readonly Term[],
): Query | null {
  const question = terms.slice(
    Math.max(
      0,
      terms.findLastIndex(({ tag }) => tag === 'what'),
    ),
  );
  const asksForFigure =
    hasTag(terms, 'howMany', 'howMuch', ...SUPERLATIVES) && !hasMethodCue(tokens);
  const asksForDate = hasSequence(terms, ['when'], ['auxiliary']) || hasTag(terms, 'onSale');
  if (refersToGame(terms) || asksForFigure || asksForDate) return null;

  const namesAppMetric =
    hasText(terms, 'score', 'value ratio') &&
    hasTag(terms, 'what') &&
    !hasTag(terms, ...SINGULAR_REFERENCES, ...GAME_NOUNS);
  return namesAppMetric || asksForDefinition(question) || hasDefinitionCue(tokens)
    ? createDefinitionQuery(omitTerms(terms, 'new', 'narration', 'not'))
    : null;
}
