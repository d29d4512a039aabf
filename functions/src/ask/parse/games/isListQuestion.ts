import { CLOSE_TAGS, GAME_NOUNS, SINGULAR_REFERENCES, SUPERLATIVES } from '../terms/tagGroups';
import {
  hasSequence,
  hasTag,
  hasText,
  isTagged,
  omitTerms,
  type Tag,
  type Term,
} from '../terms/term';
import { filterQuantities } from './quantityRoles';

const PLURAL_TAGS: Tag[] = ['which', 'games', 'favorites', 'anyPrice', 'unlocked'];
const RANKING_TAGS: Tag[] = [
  'best',
  'worst',
  'most',
  'fewest',
  'oldest',
  'cheapest',
  'priciest',
  'sortBy',
  'average',
];
const STATUS_TAGS: Tag[] = [...CLOSE_TAGS, 'new', 'newest', 'start', 'dead', 'onSale'];

/** "what is closing", but not "what is the closing date" */
function asksByStatus(terms: readonly Term[]): boolean {
  const contentTerms = omitTerms(
    terms,
    'auxiliary',
    'there',
    'still',
    'connector',
    'quantity',
    'period',
  );
  const isNoun = terms.some(
    ({ article, previousWord, tag }) =>
      article === 'the' && previousWord !== 'on' && STATUS_TAGS.includes(tag),
  );
  // "ending before February with a jackpot left"
  const opensWithDate = isTagged(terms[0], ...STATUS_TAGS) && isTagged(terms[1], 'period');
  if (opensWithDate && hasTag(terms, 'and', 'connector')) return true;
  return !isNoun && hasSequence(contentTerms, ['what', 'any', 'howMany'], STATUS_TAGS);
}

/** "anything", "any game", "a ticket with" */
function hasIndefiniteSubject(terms: readonly Term[]): boolean {
  return (
    hasText(omitTerms(terms, 'prize'), 'anything', 'something', 'everything', 'nothing') ||
    hasSequence(
      omitTerms(terms, 'closing', 'onSale', 'new'),
      ['any', 'all', 'each', 'there'],
      ['game', 'ticket'],
    ) ||
    hasSequence(omitTerms(terms, 'quantity'), ['any', 'new'], ['ticket', 'tickets', 'connector']) ||
    hasSequence(terms, ['tickets'], ['quantity', 'period']) ||
    hasSequence(terms, ['period'], ['start']) ||
    filterQuantities(terms, 'price').some(
      (price) => terms[terms.indexOf(price) + 1]?.text === 'with',
    ) ||
    hasSequence(terms, ['game', 'ticket', 'tickets'], ['connector', 'onSale', 'closing'])
  );
}

/** "the biggest prize", "$1M jackpots" and "score over 80", which an implied game would narrow. */
function searchesByFigure(terms: readonly Term[]): boolean {
  const hasThreshold = filterQuantities(terms, 'threshold').some(
    ({ comparator, text }) => comparator !== null || text === '0',
  );
  return (
    hasTag(terms, 'highest', 'lowest', 'maxWin', 'total', 'statewide', 'newest') ||
    (filterQuantities(terms, 'topPrizeAmount').length > 0 && !hasTag(terms, 'odds')) ||
    (hasThreshold && !isTagged(terms[0], 'auxiliary'))
  );
}

/** "the newest $20 game", "the biggest top prize on any ticket" */
function describesRankedGame(terms: readonly Term[]): boolean {
  const wording = omitTerms(terms, 'quantity');
  return (
    hasSequence(
      wording.filter(({ text }) => text !== 'last'),
      ['newest', 'oldest', 'cheapest', 'priciest'],
      ['game', 'ticket', 'pack'],
    ) ||
    (hasTag(terms, ...SUPERLATIVES) && hasSequence(wording, ['any'], ['game', 'ticket']))
  );
}

/** Returns true for a question about a set of games, and false for one game, named or not. */
export function isListQuestion(terms: readonly Term[]): boolean {
  if (hasTag(terms, ...PLURAL_TAGS)) return true;
  const wording = omitTerms(terms, 'quantity');
  if (hasSequence(wording, ['what'], GAME_NOUNS)) return true;
  if (hasSequence(wording, ['any', 'earliest'], ['game'])) return true;
  // In "a game with all its jackpots" and "a $5 game with prizes left in it", the pronoun refers to no earlier game.
  const referenceIndex = terms.findIndex((term) => isTagged(term, ...SINGULAR_REFERENCES));
  if (referenceIndex >= 0) {
    const earlierTerms = terms.slice(0, referenceIndex);
    const pronoun = terms[referenceIndex]?.text;
    if (pronoun === 'its')
      return (
        hasIndefiniteSubject(earlierTerms) ||
        asksByStatus(earlierTerms) ||
        describesRankedGame(earlierTerms)
      );
    const isInCondition =
      hasTag(earlierTerms, 'connector', 'and', 'exclude') && !hasTag(earlierTerms, 'comma');
    return (
      pronoun === 'it' &&
      (describesRankedGame(earlierTerms) || (isInCondition && isListQuestion(earlierTerms)))
    );
  }
  return (
    hasTag(terms, ...RANKING_TAGS) ||
    filterQuantities(terms, 'price').length > 0 ||
    asksByStatus(terms) ||
    hasIndefiniteSubject(terms) ||
    (!hasTag(terms, 'selection') && searchesByFigure(terms))
  );
}
