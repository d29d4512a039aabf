import { filterQuantities, getQuantityRole } from '../games/quantityRoles';
import {
  COMPARATIVES,
  GAME_NOUNS,
  NEGATIONS,
  PRIZE_STATES,
  SUPERLATIVES,
  TOPIC_TAGS,
} from '../terms/tagGroups';
import {
  filterTerms,
  hasSequence,
  hasTag,
  hasText,
  isTagged,
  omitTerms,
  type Tag,
  type Term,
} from '../terms/term';
import type { Turn } from './conversation';
import { joinClauses } from './splitClauses';

const GAME_SCOPES: Tag[] = ['gameName', 'unknownGameNumber', 'selection', 'favorites'];
const REFERENCES: Tag[] = ['it', 'thisGame', 'those', 'otherGame'];
const DIRECTIONS: Tag[] = ['best', 'worst', 'highest', 'lowest', 'most', 'fewest'];

/** A new term replaces the earlier terms of its group. */
const SUBSTITUTION_GROUPS: Tag[][] = [
  [...GAME_SCOPES, 'unknown'],
  ['period', 'vaguePeriod'],
  DIRECTIONS,
  ['newest', 'oldest', 'earliest', 'cheapest', 'priciest'],
  ['left', 'claimed', 'printed'],
];

export function hasFollowUpMarker(terms: readonly Term[]): boolean {
  return (
    hasTag(terms, 'followUp', 'likeThat') || isTagged(omitTerms(terms, 'comma')[0], 'and', 'but')
  );
}

function findReplacedQuantities(term: Term, terms: readonly Term[], earlier: Term[]): Term[] {
  const role = getQuantityRole(term, terms);
  const sameRole = filterQuantities(earlier, role);
  const amounts = filterQuantities(earlier, 'prizeAmount', 'topPrizeAmount');
  const namesTickets = terms.some(
    (other) => isTagged(other, ...GAME_NOUNS) && !['ones', '1'].includes(other.text),
  );
  if (sameRole.length > 0) return sameRole;
  if (role === 'limit') return [];
  if (amounts.length > 0 && !namesTickets) return amounts;
  if (role === 'price') return filterTerms(earlier, ...GAME_SCOPES).filter(isSingleGame);
  return role === 'prizeAmount' ? filterTerms(earlier, 'topPrize') : [];
}

function isSingleGame(term: Term): boolean {
  return term.tag === 'selection' || (term.tag === 'gameName' && term.exactGames.length > 0);
}

function findReplacedTerms(term: Term, terms: readonly Term[], earlier: Term[]): Term[] | null {
  // An unknown word is a new name only when the follow-up has nothing else.
  if (term.tag === 'unknown' && hasTag(terms, 'gameName', 'quantity', 'period', 'location'))
    return [];
  if (term.tag === 'quantity') return findReplacedQuantities(term, terms, earlier);
  if (term.tag === 'anyPrice') return filterQuantities(earlier, 'price');
  if (term.tag === 'location') {
    const isStoreName = term.location.kind === 'storeName';
    return earlier.filter((other) =>
      other.tag === 'location'
        ? (other.location.kind === 'storeName') === isStoreName
        : isTagged(other, 'nearMe', 'unknown'),
    );
  }
  if (term.text === 'top') return [];
  const group = SUBSTITUTION_GROUPS.find((tags) => tags.includes(term.tag));
  return group ? filterTerms(earlier, ...group) : null;
}

/** "What about Cowboys?" after a ranking asks for that game's figure, not for its rank. */
function removeListTerms(terms: Term[]): Term[] {
  const listQuantities: Term[] = filterQuantities(terms, 'price', 'limit');
  const rankingTags = hasTag(terms, 'gameName', 'selection') ? [] : DIRECTIONS;
  return omitTerms(terms, 'which', 'games', 'game', 'sortBy', ...rankingTags).filter(
    (term) => !listQuantities.includes(term),
  );
}

/** Returns the earlier question with each new term in the position of the one that it replaces. */
function substituteTerms(terms: readonly Term[], previousTerms: readonly Term[]): Term[] {
  const namesGame = hasTag(terms, 'gameName') && !hasTag(terms, 'games');
  const baseTerms = omitTerms(previousTerms, ...REFERENCES);
  const earlier = namesGame ? removeListTerms(baseTerms) : baseTerms;
  const substitutions = terms.flatMap((term, index) => {
    const replacedTerms = findReplacedTerms(term, terms, earlier);
    const next = terms[index + 1];
    const keepsNoun = isTagged(next, 'games', 'prize') && replacedTerms?.[0]?.tag !== 'quantity';
    const position = { previousWord: replacedTerms?.[0]?.previousWord ?? term.previousWord };
    const newTerms = [{ ...term, ...position }, ...(next && keepsNoun ? [next] : [])];
    return replacedTerms ? [{ newTerms, replacedTerms }] : [];
  });
  const listNewTerms = (anchor: Term | undefined): Term[] =>
    substitutions.flatMap(({ newTerms, replacedTerms }) =>
      replacedTerms[0] === anchor ? newTerms : [],
    );
  const replaced = substitutions.flatMap(({ replacedTerms }) => replacedTerms);
  return [
    ...earlier.flatMap((term) => (replaced.includes(term) ? listNewTerms(term) : [term])),
    ...listNewTerms(undefined),
  ];
}

/** "only the ones that aren't closing" adds a condition to the earlier list. */
function isRefinement(terms: readonly Term[], { query }: Turn): boolean {
  const [firstTerm] = omitTerms(terms, 'and', 'but', 'comma', 'followUp', 'request', ...GAME_NOUNS);
  const wasLookup = query.subject === 'games' && query.selection.namedGameIds.length > 0;
  const isCorrection =
    ['no', 'not'].includes(firstTerm?.text ?? '') && hasTag(terms, 'followUp', 'comma');
  const addsCondition =
    isTagged(firstTerm, ...NEGATIONS) ||
    (isTagged(firstTerm, 'only', 'connector') && hasTag(terms, ...TOPIC_TAGS));
  const hasOwnSubject =
    hasText(terms, 'if') ||
    (hasText(terms.slice(0, 1), 'games', 'tickets') && !hasTag(terms, 'only'));
  const choosesEdition = hasSequence(terms.slice(0, 2), ['pronoun'], ['connector']);
  return (
    addsCondition &&
    !hasOwnSubject &&
    (!wasLookup || choosesEdition) &&
    !isCorrection &&
    !hasTag(terms, 'which', 'what', 'howMany')
  );
}

/** "Which has the worst?" lacks its metric; "which games?" and "any in Austin?" lack the rest. */
function isStub(terms: readonly Term[]): boolean {
  const contentTerms = omitTerms(
    terms,
    'which',
    'what',
    'auxiliary',
    'it',
    'those',
    'comma',
    'and',
    'any',
  );
  return (
    (hasText(terms, 'has', 'have') && isTagged(terms.at(-1), ...DIRECTIONS)) ||
    contentTerms.map(({ tag, text }) => (tag === 'quantity' ? '#' : text)).join(' ') ===
      'how many # ones' ||
    (contentTerms.length === 1 &&
      hasTag(contentTerms, 'game', 'games', 'howMany', 'location', 'period', 'quantity'))
  );
}

function isElliptical(terms: readonly Term[], previousTerms: readonly Term[]): boolean {
  // "And how many tickets are left?" asks for another figure.
  if (hasSequence(terms, ['howMany'], ['tickets']) && !hasTag(previousTerms, 'tickets', 'games'))
    return false;
  const topics = filterTerms(terms, ...TOPIC_TAGS);
  const isWholeQuestion =
    hasTag(terms, 'which', 'what', 'howMany', 'howMuch', 'when', 'where', 'request', 'any') ||
    hasTag(terms, 'onSale', 'than', 'define', ...COMPARATIVES) ||
    hasSequence(omitTerms(terms, 'quantity'), SUPERLATIVES, ['game', 'games', 'ticket', 'tickets']);
  const onlyNamesGame =
    filterTerms(terms, 'gameName').length === 1 &&
    !hasTag(
      terms,
      'howMany',
      'howMuch',
      'when',
      'where',
      'which',
      'games',
      'onSale',
      'still',
      'than',
      ...COMPARATIVES,
      ...SUPERLATIVES,
    );
  // "Which is the worst?" reverses a ranking.
  const changesDirection =
    isTagged(terms.at(-1), ...DIRECTIONS) && hasTag(previousTerms, ...DIRECTIONS);
  if (topics.length === 0 && (isStub(terms) || onlyNamesGame || changesDirection)) return true;
  if (!hasFollowUpMarker(terms)) return topics.length === 0 && !isWholeQuestion;
  if (hasTag(terms, 'when', 'where', 'howMuch', 'than', ...COMPARATIVES)) {
    return topics.length === 0 && hasTag(terms, 'period', 'location', 'quantity');
  }
  const hadPrize = hasTag(previousTerms, 'topPrize', 'prize', 'odds', 'tickets');
  return topics.every(
    (topic) =>
      hasTag(previousTerms, topic.tag) ||
      (hadPrize && isTagged(topic, 'prize', 'win', ...PRIZE_STATES)),
  );
}

/** Completes a question such as "and the $10 ones?" from the one before it; null for a whole one. */
export function completeEllipsis(terms: readonly Term[], previousTurn: Turn): Term[] | null {
  const previousTerms = previousTurn.terms;
  const isUnrelated =
    hasTag(terms, 'unknown') &&
    !hasTag(terms, 'gameName') &&
    !hasFollowUpMarker(terms) &&
    !hasSequence(terms, DIRECTIONS, ['pronoun']);
  if (terms.length === 0 || isUnrelated) return null;
  if (isRefinement(terms, previousTurn)) return joinClauses([previousTerms, terms]);
  return isElliptical(terms, previousTerms) ? substituteTerms(terms, previousTerms) : null;
}
