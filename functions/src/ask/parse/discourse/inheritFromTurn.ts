import { filterQuantities } from '../games/quantityRoles';
import { selectSubject } from '../selectSubject';
import {
  COMPARATIVES,
  QUESTION_WORDS,
  SINGULAR_REFERENCES,
  STORE_NOUNS,
  SUPERLATIVES,
  TOPIC_TAGS,
} from '../terms/tagGroups';
import {
  createImpliedTerm,
  filterTerms,
  hasTag,
  isTagged,
  omitTerms,
  type Term,
} from '../terms/term';
import { hasFollowUpMarker } from './completeEllipsis';
import type { Turn } from './conversation';
import { inheritPrize } from './inheritPrize';
import { joinClauses } from './splitClauses';

/** Returns `terms`, with what they leave to the previous question. */
type Inheritance = (terms: readonly Term[], previousTerms: readonly Term[]) => Term[];

/** Gives "and how much did I win?" the dates and locations of the question before it. */
function inheritCircumstances(terms: readonly Term[], previousTerms: readonly Term[]): Term[] {
  const subject = selectSubject(terms);
  const previousSubject = selectSubject(previousTerms);
  const refersBack = hasTag(terms, 'it', 'those', 'there', 'thatTime');
  const lacksScope =
    subject === 'claims' && !hasTag(terms, 'location', 'nearMe', 'gameName', 'statewide', 'city');
  if (previousSubject === 'games' || !(hasFollowUpMarker(terms) || refersBack || lacksScope))
    return [...terms];

  const continuesClaims = previousSubject === 'claims' && !hasTag(terms, ...TOPIC_TAGS, 'onSale');
  if (subject === 'games' && !continuesClaims && !hasTag(terms, 'thatTime')) return [...terms];
  if ((subject === 'tickets') !== (previousSubject === 'tickets')) return [...terms];

  const inheritedTags = (['period', 'location', 'quantity'] as const).filter(
    (tag) => !hasTag(terms, tag, 'nearMe'),
  );
  const verb = continuesClaims ? [createImpliedTerm({ tag: 'where' })] : [];
  return joinClauses([terms, [...verb, ...filterTerms(previousTerms, ...inheritedTags)]]);
}

/** "Is that better than Cowboys?" compares by the earlier metric. */
const inheritMetric: Inheritance = (terms, previousTerms) => {
  if (
    hasTag(terms, ...TOPIC_TAGS) ||
    !hasTag(terms, 'than', 'betterThan', 'worseThan', 'above', 'below', 'more', 'less')
  ) {
    return [...terms];
  }
  const amounts: Term[] = filterQuantities(previousTerms, 'prizeAmount');
  return [
    ...previousTerms.filter((term) => isTagged(term, ...TOPIC_TAGS) || amounts.includes(term)),
    ...terms,
  ];
};

/** After a question about odds, "and for the top prize?" and "and originally?" ask for odds too. */
const inheritOdds: Inheritance = (terms, previousTerms) => {
  const [topic, ...otherTopics] = filterTerms(terms, ...TOPIC_TAGS);
  if (
    topic?.text.startsWith('original') &&
    otherTopics.length === 0 &&
    !hasTag(terms, 'howMany', 'howMuch')
  )
    return [...terms, ...filterTerms(previousTerms, 'topPrize', 'odds')];
  const isObject = topic?.tag === 'topPrize' && ['for', 'of', 'on'].includes(topic.previousWord);
  return isObject &&
    otherTopics.length === 0 &&
    (hasFollowUpMarker(terms) || !hasTag(terms, ...QUESTION_WORDS))
    ? [...terms, ...filterTerms(previousTerms, 'odds')]
    : [...terms];
};

/** "What about profit odds?" after a ranking ranks again. */
const inheritRanking: Inheritance = (terms, previousTerms) => {
  const ranksAgain =
    hasTag(previousTerms, 'sortBy', ...SUPERLATIVES) &&
    !hasTag(previousTerms, 'gameName') &&
    (hasTag(terms, 'followUp') || terms.some(({ previousWord }) => previousWord === 'by')) &&
    !hasTag(
      terms,
      'gameName',
      'selection',
      ...SINGULAR_REFERENCES,
      ...SUPERLATIVES,
      ...COMPARATIVES,
    );
  return ranksAgain ? [...terms, createImpliedTerm({ tag: 'sortBy' })] : [...terms];
};

/** After a question about the user's tickets, "and won?" is about them too. */
const inheritOwnTickets: Inheritance = (terms, previousTerms) =>
  selectSubject(previousTerms) === 'tickets' &&
  hasFollowUpMarker(terms) &&
  filterTerms(terms, ...TOPIC_TAGS).every(({ text }) => ['won', 'lost'].includes(text))
    ? [...terms, createImpliedTerm({ tag: 'ownTickets' })]
    : [...terms];

/** After a question about claimed prizes, "when was the last one?" asks when one was claimed. */
const inheritClaim: Inheritance = (terms, previousTerms) =>
  hasTag(terms, 'when', 'newest') &&
  !hasTag(terms, ...TOPIC_TAGS, 'game', 'games', 'gameName', 'unknown') &&
  hasTag(previousTerms, 'claimed', 'where', ...STORE_NOUNS)
    ? [
        ...omitTerms(terms, 'which'),
        ...filterTerms(previousTerms, 'topPrize', 'claimed', 'where', ...STORE_NOUNS),
      ]
    : [...terms];

const INHERITANCES = [
  inheritClaim,
  inheritOwnTickets,
  inheritCircumstances,
  inheritMetric,
  inheritOdds,
  inheritPrize,
  inheritRanking,
];

export function inheritFromTurn(question: readonly Term[], previousTurn: Turn): Term[] {
  return INHERITANCES.reduce((terms, inherit) => inherit(terms, previousTurn.terms), [...question]);
}
