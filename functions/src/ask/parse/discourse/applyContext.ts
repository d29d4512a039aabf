import { getCommonWords } from '../../text/englishWords';
import { isListQuestion } from '../games/isListQuestion';
import { filterQuantities } from '../games/quantityRoles';
import { selectSubject } from '../selectSubject';
import { TRAILING_COMPARATORS } from '../terms/composeQuantities';
import {
  GAME_NOUNS,
  NEGATIONS,
  OWN_TICKET_TAGS,
  PRIZE_NOUNS,
  STORE_NOUNS,
  SUPERLATIVES,
  TOPIC_TAGS,
  UNSUPPORTED_TAGS,
} from '../terms/tagGroups';
import { filterTerms, hasTag, isLocative, isTagged, omitTerms, type Term } from '../terms/term';
import { inheritPrize } from './inheritPrize';
import { joinClauses, type SplitQuestion } from './splitClauses';

/** Returns the terms of one context clause that the asking terms lack and need. */
type ContextReader = (clause: Term[], askingTerms: Term[]) => Term[];

/** "which ones are like that?" takes its whole topic from the lead-in. */
const readTopic: ContextReader = (clause, askingTerms) => {
  const hasOwnTopic = hasTag(
    askingTerms,
    ...TOPIC_TAGS,
    ...SUPERLATIVES,
    ...UNSUPPORTED_TAGS,
    'unknown',
  );
  const hasOwnScope = hasTag(askingTerms, 'quantity', 'onSale', 'favorites');
  const refersBack = hasTag(askingTerms, 'likeThat');
  if (hasOwnTopic || (hasOwnScope && !refersBack)) return [];
  return hasTag(clause, ...TOPIC_TAGS, ...UNSUPPORTED_TAGS) ? clause : [];
};

/** In a story, "lucky" or "perfect" is a game only before a word such as "ticket". */
function isDeliberateName(term: Term, nextTerm: Term | undefined): boolean {
  if (term.tag !== 'gameName') return term.tag === 'unknownGameNumber';
  return (
    term.exactGames.length > 0 ||
    !getCommonWords().has(term.text) ||
    isTagged(nextTerm, ...GAME_NOUNS)
  );
}

const readGames: ContextReader = (clause, askingTerms) => {
  if (hasTag(askingTerms, 'gameName') && !hasTag(askingTerms, 'it')) return [];
  const needsGames =
    selectSubject(askingTerms) === 'games'
      ? !isListQuestion(askingTerms) || !hasTag(askingTerms, ...GAME_NOUNS, 'quantity', 'any')
      : !hasTag(
          askingTerms,
          'location',
          'nearMe',
          'total',
          'statewide',
          'games',
          ...OWN_TICKET_TAGS,
        );
  const refersBack = hasTag(askingTerms, 'it', 'those') || hasTag(clause, 'only');
  if (!needsGames && !refersBack) return [];

  const prices = filterQuantities(clause, 'price');
  return clause.flatMap((term, index) => {
    if (!isDeliberateName(term, clause[index + 1])) return [];
    const [previous, next] = [clause[index - 1], clause[index + 1]];
    return [
      ...prices.filter((price) => price === previous),
      term,
      ...(next?.tag === 'games' ? [next] : []),
    ];
  });
};

/** "I only play the $5 ones" limits a list; "I got $5 for my birthday" does not. */
const readPrices: ContextReader = (clause, askingTerms) => {
  const [price] = filterQuantities(clause, 'price');
  if (!price || filterQuantities(askingTerms, 'price').length > 0) return [];
  if (hasTag(askingTerms, 'anyPrice', ...OWN_TICKET_TAGS)) return [];

  const priceIndex = clause.indexOf(price);
  const isRestriction =
    price.comparator !== null ||
    hasTag([...clause, ...askingTerms], 'only') ||
    (isTagged(clause[priceIndex + 1], 'games', 'tickets') && !hasTag(askingTerms, 'but'));
  if (!isRestriction) return [];

  const comparator = TRAILING_COMPARATORS.find((tag) => hasTag(askingTerms, tag));
  const conditions = clause.slice(priceIndex + 1);
  return [
    ...filterTerms(clause.slice(0, priceIndex), ...NEGATIONS),
    { ...price, comparator: price.comparator ?? comparator ?? null },
    ...(hasTag(conditions, 'connector')
      ? omitTerms(conditions, 'location', ...STORE_NOUNS)
      : filterTerms(conditions, ...GAME_NOUNS)),
  ];
};

/** "I only like games with odds better than 1 in 4." */
const readPreferences: ContextReader = (clause, askingTerms) => {
  const start = clause.findIndex(
    (term, index) => term.tag === 'connector' && isTagged(clause[index - 1], 'games', 'tickets'),
  );
  const refersBack = hasTag([...clause, ...askingTerms], 'only', 'those', 'likeThat');
  return start > 0 && refersBack && isListQuestion(askingTerms)
    ? [...filterTerms(clause.slice(0, start), ...NEGATIONS), ...clause.slice(start - 1)]
    : [];
};

const readLocation: ContextReader = (clause, askingTerms) => {
  const asksForStores =
    selectSubject(askingTerms) === 'claims' ||
    (hasTag(askingTerms, 'sold', 'claimed', ...PRIZE_NOUNS) && askingTerms.some(isLocative));
  const refersBack = hasTag(askingTerms, 'there', 'nearMe');
  if (
    !asksForStores ||
    (hasTag(askingTerms, 'location', 'gameName', 'total', 'statewide') && !refersBack)
  ) {
    return [];
  }
  return filterTerms(clause, 'location');
};

/** "Someone won a million last month. Which store sold it?" */
const readReportedWin: ContextReader = (clause, askingTerms) => {
  const asksForSeller = selectSubject(askingTerms) === 'claims';
  if (!asksForSeller || hasTag(askingTerms, ...PRIZE_NOUNS, 'quantity', 'period')) return [];
  return hasTag(clause, 'claimed', 'sold', ...PRIZE_NOUNS)
    ? filterTerms(clause, 'quantity', 'period')
    : [];
};

/** "If I buy a whole pack, what is the least I get back?" */
const readPack: ContextReader = (clause, askingTerms) =>
  hasTag(askingTerms, 'fewest', 'atLeast', 'price') ||
  (hasTag(askingTerms, 'howMany', 'howMuch') && !hasTag(askingTerms, ...TOPIC_TAGS))
    ? filterTerms(clause, 'pack')
    : [];

/** "I was away yesterday. What was claimed that day?" */
const readPeriod: ContextReader = (clause, askingTerms) =>
  hasTag(askingTerms, 'thatTime') ? filterTerms(clause, 'period') : [];

const readOtherState: ContextReader = (clause, askingTerms) =>
  askingTerms.some((term) => isLocative(term) && term.text !== 'here')
    ? filterTerms(clause, 'otherState')
    : [];

const CONTEXT_READERS = [
  readTopic,
  readGames,
  readPrices,
  readPreferences,
  readLocation,
  readReportedWin,
  readPack,
  readPeriod,
  readOtherState,
];

/** Adds to the asking terms what they leave to the lead-in, and ignores the rest of it. */
export function applyContext({ askingTerms, contextClauses }: SplitQuestion): Term[] {
  const clauses = contextClauses.map((clause) =>
    omitTerms(clause, 'narration', 'unknown', 'vaguePeriod'),
  );
  const terms = CONTEXT_READERS.reduce((currentTerms, readContext) => {
    const additions = clauses
      .map((clause) =>
        readContext(clause, currentTerms).filter((term) => !currentTerms.includes(term)),
      )
      .filter((clause) => clause.length > 0);
    return joinClauses([...additions, currentTerms]);
  }, askingTerms);
  return inheritPrize(terms, clauses.flat());
}
