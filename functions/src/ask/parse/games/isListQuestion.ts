import { CLOSE_TAGS, GAME_NOUNS, SINGULAR_REFERENCES } from '../terms/tagGroups';
import { hasSequence, hasTag, omitTerms, type Tag, type Term } from '../terms/term';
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

/**
 * Returns true when the terms ask about a set of games, and false when they ask about one game,
 * named or not. With a selection term, "the biggest prize" is that game's.
 */
export function isListQuestion(terms: readonly Term[]): boolean {
  const contentTerms = omitTerms(terms, 'auxiliary', 'there', 'still', 'connector', 'quantity');
  if (hasTag(terms, ...PLURAL_TAGS)) return true;
  if (hasSequence(omitTerms(terms, 'quantity'), ['what'], GAME_NOUNS)) return true;
  if (hasTag(terms, ...SINGULAR_REFERENCES)) return false;
  return (
    hasTag(terms, ...RANKING_TAGS) ||
    (!hasTag(terms, 'selection') &&
      hasTag(terms, 'highest', 'lowest', 'maxWin', 'total', 'statewide', 'newest')) ||
    filterQuantities(terms, 'price').length > 0 ||
    (!hasTag(terms, 'selection', 'odds') && filterQuantities(terms, 'topPrizeAmount').length > 0) ||
    (!hasTag(terms, 'selection', 'auxiliary') &&
      filterQuantities(terms, 'threshold').some(({ comparator }) => comparator)) ||
    terms.some(({ text }) => text.endsWith('thing') && !text.includes(' ')) ||
    (hasSequence(contentTerms, ['what', 'any', 'howMany'], STATUS_TAGS) &&
      !terms.some(({ article, tag }) => article === 'the' && STATUS_TAGS.includes(tag))) ||
    hasSequence(terms, ['any', 'all', 'each'], ['game', 'ticket']) ||
    hasSequence(terms, ['game', 'ticket', 'tickets'], ['connector', 'onSale', 'closing'])
  );
}
