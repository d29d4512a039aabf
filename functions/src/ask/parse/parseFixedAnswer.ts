import type { Classifier, Topic } from '../classifier/classifier';
import { getClassifiers } from '../classifier/trainedClassifiers';
import { GAME_NAME, maskNames } from '../classifier/words';
import { listEntries } from '../collections';
import { getDataQuery, rejectQuery, type Query } from '../query';
import { FACTS, MYTHS, type FactId } from '../vocabulary/facts';
import type { UnsupportedTopic } from '../vocabulary/unsupportedTopics';
import { filterQuantities } from './games/quantityRoles';
import type { ParsedQuestion } from './parseQuestion';
import {
  GAME_NOUNS,
  PAST_AUXILIARIES,
  SINGULAR_REFERENCES,
  STORE_NOUNS,
  TOPIC_TAGS,
  UNSUPPORTED_TAGS,
} from './terms/tagGroups';
import { filterTerms, hasSequence, hasTag, hasText, omitTerms, type Term } from './terms/term';

const MIN_TOPIC_SCORE = 0.25;
/** The lead that a topic's score needs over every other topic's. */
const MIN_TOPIC_MARGIN = 0.08;
/** The lead over `records` that overrules a data query, or the game under discussion. */
const MIN_RECORDS_MARGIN = 0.45;

/** The lead over `records` for a question that the records cannot answer, and that asks for no game's figure. */
const MIN_GENERAL_RECORDS_MARGIN = -0.2;
const UNCLEAR_QUERY = rejectQuery({ kind: 'unclearWords', text: '' });

/** "Does Kroger have Cowboys?" has a store and a game, and nothing about a prize. */
function asksForStock(terms: readonly Term[]): boolean {
  const hasStore =
    hasTag(terms, ...STORE_NOUNS) ||
    (hasSequence(terms, ['auxiliary'], ['unknown']) &&
      filterTerms(terms, 'gameName').some(({ previousWord }) => previousWord === 'have')) ||
    (hasTag(terms, 'gameName') &&
      hasSequence(terms, ['still', 'onSale'], ['location', 'nearMe'])) ||
    filterTerms(terms, 'location').some(({ location }) => location.kind === 'storeName');
  const topics = omitTerms(
    filterTerms(terms, ...TOPIC_TAGS),
    ...STORE_NOUNS,
    'nearMe',
    'left',
    'new',
    'pack',
  );
  return (
    hasStore &&
    hasTag(terms, 'gameName', 'thisGame', ...GAME_NOUNS) &&
    topics.every(({ text }) => text.startsWith('sell')) &&
    filterQuantities(terms, 'prizeAmount').length === 0 &&
    !hasText(terms, ...PAST_AUXILIARIES)
  );
}

function isFactId(topic: string): topic is FactId {
  return topic in FACTS;
}

function createTopicQuery(topic: FactId | UnsupportedTopic): Query {
  return isFactId(topic)
    ? { subject: 'fact', factId: topic }
    : rejectQuery({ kind: 'unsupportedTopic', topic });
}

/** A single word can put a data question out of scope, and barely changes the topic scores. */
function parseUnsupportedTerms(terms: readonly Term[]): Query | null {
  const topic =
    UNSUPPORTED_TAGS.find((tag) => hasTag(terms, tag)) ?? (asksForStock(terms) && 'stock');
  return topic ? createTopicQuery(topic) : null;
}

/** "What do you mean by profit odds?" and "how long do I have to claim?" name a metric and no game. */
function parseGeneralQuestion(query: Query, terms: readonly Term[]): Query | null {
  if (query.subject !== 'unanswered' || query.problem.kind !== 'missingGame') return null;
  const metricId = query.partialQuery?.subject === 'games' && query.partialQuery.metrics[0]?.id;
  if (metricId && isFactId(metricId) && hasTag(terms, 'define')) return createTopicQuery(metricId);
  if (metricId === 'claimDeadline' && terms[0]?.text === 'how')
    return createTopicQuery('claimProcedure');
  const asksForDuration = hasText(terms, 'how long', 'how many days', 'how much time');
  const namesGame = hasTag(terms, 'thisGame') || (hasTag(terms, 'it') && !hasTag(terms, 'game'));
  return metricId === 'claimDeadline' && asksForDuration && !namesGame
    ? createTopicQuery('claimPeriod')
    : null;
}

function getMinRecordsMargin({ query, ownTerms, hasImpliedGame }: ParsedQuestion): number {
  if (parseUnsupportedTerms(ownTerms)) return 0;
  const isAboutTickets = getDataQuery(query)?.subject === 'tickets';
  if (query.subject !== 'unanswered' || hasImpliedGame || isAboutTickets) return MIN_RECORDS_MARGIN;
  return hasTag(ownTerms, 'gameName', 'those', 'what', ...SINGULAR_REFERENCES)
    ? 0
    : MIN_GENERAL_RECORDS_MARGIN;
}

/** Returns the query of a question that needs no records, or null for any other question. */
export function parseFixedAnswer(
  parsedQuestion: ParsedQuestion,
  classify: Classifier<Topic> = getClassifiers().topic,
): Query | null {
  const { query, ownTerms, words, gameNames } = parsedQuestion;
  const ruleQuery = parseUnsupportedTerms(ownTerms) ?? parseGeneralQuestion(query, ownTerms);
  // The facts hold only for Texas scratch-offs.
  if (hasTag(ownTerms, 'otherState', 'drawGame')) return ruleQuery;

  const { records: recordsScore, ...scores } = classify(maskNames(words, gameNames, GAME_NAME));
  const bestScore = Math.max(...Object.values(scores));
  const isDataQuery = query.subject !== 'unanswered';
  if (bestScore < MIN_TOPIC_SCORE || bestScore - recordsScore < getMinRecordsMargin(parsedQuestion))
    return ruleQuery;

  const [topic, ...closeTopics] = listEntries(scores)
    .filter(([, score]) => bestScore - score < MIN_TOPIC_MARGIN)
    .map(([label]) => label);
  // "When does the claim period for Cowboys end?" has a better answer than the general one.
  const asksForGames =
    (isDataQuery && gameNames.length > 0) ||
    filterTerms(ownTerms, 'games').some(({ previousWord }) =>
      ['which', 'what'].includes(previousWord),
    );
  if (topic && isFactId(topic) && asksForGames && !(topic in MYTHS)) return ruleQuery;
  if (topic && closeTopics.length === 0) return createTopicQuery(topic);
  // The topic is ambiguous, but a data answer would be wrong.
  return ruleQuery ?? (isDataQuery ? UNCLEAR_QUERY : null);
}
