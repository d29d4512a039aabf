import type { Classifier, Topic } from '../classifier/classifier';
import { getClassifiers } from '../classifier/trainedClassifiers';
import { GAME_NAME, maskNames } from '../classifier/words';
import { listEntries } from '../collections';
import { rejectQuery, type Query } from '../query';
import { FACTS, MYTHS, type FactId } from '../vocabulary/facts';
import type { UnsupportedTopic } from '../vocabulary/unsupportedTopics';
import { filterQuantities } from './games/quantityRoles';
import type { ParsedQuestion } from './parseQuestion';
import {
  GAME_NOUNS,
  PAST_AUXILIARIES,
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

/** Returns the query of a question that needs no records, or null for any other question. */
export function parseFixedAnswer(
  { query, ownTerms, words, gameNames, hasImpliedGame }: ParsedQuestion,
  classify: Classifier<Topic> = getClassifiers().topic,
): Query | null {
  const unsupportedQuery = parseUnsupportedTerms(ownTerms);
  // The facts hold only for Texas scratch-offs.
  if (hasTag(ownTerms, 'otherState', 'drawGame')) return unsupportedQuery;

  const { records: recordsScore, ...scores } = classify(maskNames(words, gameNames, GAME_NAME));
  const bestScore = Math.max(...Object.values(scores));
  const isDataQuery = query.subject !== 'unanswered';
  const minRecordsMargin =
    (isDataQuery || hasImpliedGame) && !unsupportedQuery ? MIN_RECORDS_MARGIN : 0;
  if (bestScore < MIN_TOPIC_SCORE || bestScore - recordsScore < minRecordsMargin)
    return unsupportedQuery;

  const [topic, ...closeTopics] = listEntries(scores)
    .filter(([, score]) => bestScore - score < MIN_TOPIC_MARGIN)
    .map(([label]) => label);
  // "When does the claim period for Cowboys end?" has a better answer than the general one.
  if (topic && isFactId(topic) && isDataQuery && gameNames.length > 0 && !(topic in MYTHS))
    return unsupportedQuery;
  if (topic && closeTopics.length === 0) return createTopicQuery(topic);
  // The topic is ambiguous, but a data answer would be wrong.
  return unsupportedQuery ?? (isDataQuery ? UNCLEAR_QUERY : null);
}
