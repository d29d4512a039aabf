import { listEntries } from '../collections';
import { rejectQuery, type Query } from '../query';
import { compileRules } from '../text/phraseRules';
import type { Token } from '../text/token';
import { FACTS, type Fact } from '../vocabulary/facts';
import { filterQuantities } from './games/quantityRoles';
import { isAboutRecords } from './isAboutRecords';
import { parseDefinition } from './parseDefinition';
import { hasSpecificPeriod } from './selectSubject';
import {
  DOMAIN_TAGS,
  GAME_NOUNS,
  PAST_AUXILIARIES,
  STORE_NOUNS,
  SUPERLATIVES,
  TOPIC_TAGS,
  UNSUPPORTED_TAGS,
} from './terms/tagGroups';
import { filterTerms, hasSequence, hasTag, hasText, omitTerms, type Term } from './terms/term';

const listFactIds = compileRules(
  listEntries(FACTS).flatMap(([id, { rules }]) => rules.map((rule) => [id, rule] as const)),
);

const FACT_SCOPES: Record<
  Fact['scope'],
  (terms: readonly Term[], hasImpliedGame: boolean) => boolean
> = {
  withoutGame: (terms, hasImpliedGame) => !isAboutRecords(terms) && !hasImpliedGame,
  always: () => true,
  general: (terms) => !isAboutRecords(terms),
  smallTalk: (terms) =>
    !hasTag(terms, ...DOMAIN_TAGS, ...SUPERLATIVES, 'location', 'followUp', 'when', 'unknown'),
};

function parseFact(
  tokens: readonly Token[],
  terms: readonly Term[],
  hasImpliedGame: boolean,
): Query | null {
  const factId = listFactIds(tokens).find((id) =>
    FACT_SCOPES[FACTS[id].scope](terms, hasImpliedGame),
  );
  return factId ? { subject: 'fact', factId } : null;
}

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

/** "The score of the Cowboys game last night" is football. */
function asksForSportsResult(terms: readonly Term[]): boolean {
  return (
    hasTag(terms, 'score') && hasSequence(terms, ['gameName'], ['game']) && hasSpecificPeriod(terms)
  );
}

/** "Is the Cashword in my purse a winner?" and "tell me if my Cowboys ticket won" */
function asksForTicketResult(terms: readonly Term[]): boolean {
  const result = terms.at(-1);
  return (
    (result?.text === 'won' || (result?.text === 'winner' && result.article === 'a')) &&
    terms.some(({ previousWord }) => previousWord === 'my') &&
    !hasTag(terms, 'odds', 'topPrize', 'howMany', 'howMuch', 'sold', ...STORE_NOUNS)
  );
}

function parseUnsupportedTopic(terms: readonly Term[]): Query | null {
  if (asksForTicketResult(terms))
    return rejectQuery({ kind: 'unsupportedTopic', topic: 'ticketCheck' });
  if (asksForSportsResult(terms))
    return rejectQuery({ kind: 'unsupportedTopic', topic: 'otherTopic' });
  const topic =
    UNSUPPORTED_TAGS.find((tag) => hasTag(terms, tag)) ?? (asksForStock(terms) && 'stock');
  return topic ? rejectQuery({ kind: 'unsupportedTopic', topic }) : null;
}

/** Returns the query of a question that needs no records, or null for any other question. */
export function parseFixedAnswer(
  tokens: readonly Token[],
  terms: readonly Term[],
  hasImpliedGame: boolean,
): Query | null {
  const unsupportedQuery = parseUnsupportedTopic(terms);
  if (hasTag(terms, 'otherState', 'drawGame', 'otherTopic')) return unsupportedQuery;
  const definitionQuery = hasImpliedGame && hasText(terms, 'why') ? null : parseDefinition(terms);
  return parseFact(tokens, terms, hasImpliedGame) ?? unsupportedQuery ?? definitionQuery;
}
