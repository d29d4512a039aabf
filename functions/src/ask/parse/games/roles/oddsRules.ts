import type { Concept } from '../../../vocabulary/concepts';
import { GAME_NOUNS, NEGATIONS, PRIZE_NOUNS, SUPERLATIVES } from '../../terms/tagGroups';
import {
  areAdjacent,
  filterTerms,
  hasSequence,
  hasTag,
  isTagged,
  type Term,
} from '../../terms/term';
import { findNegation } from '../quantityConditions';
import { describeSurroundings, type Surroundings } from '../quantitySurroundings';

export const PAYOUT_VERB = /^(pay(s|ing)?( out)?|(pay|get|giv)\w* (you |me )?back)$/;
const PRIZE_COMPARATORS: (Concept | null)[] = ['above', 'atLeast', 'orMore', 'orBetter', 'exactly'];
const WORDS_BEFORE_PRIZE = ['of', 'at', 'is', 'does', 'get', 'getting'];
/** Overall odds are better than 1 in this, so a larger number beside "odds" is a prize. */
const MAX_OVERALL_ODDS = 10;

/** "odds of $50" and "a shot at $50", but not "best odds at $50" or "best odds of the $50s" */
export function isObjectOfOdds({
  quantity: { previousWord, article },
  isMoney,
  isPriceSized,
  head,
  terms,
}: Surroundings): boolean {
  const isPricePoint = !isMoney || (article === 'the' && hasTag(terms, ...SUPERLATIVES));
  if (head?.tag !== 'odds' || (isPriceSized && isPricePoint)) return false;
  return previousWord === 'at'
    ? head.text !== 'odds'
    : ['of', 'get', 'getting', 'gives'].includes(previousWord);
}

/** "likely to pay more than $2", but not "best odds if I pay $2" */
export function isAmountPaidOut({ quantity, previous, terms }: Surroundings): boolean {
  if (!previous || !PAYOUT_VERB.test(previous.text) || !areAdjacent(previous, quantity))
    return false;
  const governor = terms
    .slice(0, terms.indexOf(previous))
    .findLast((term) =>
      isTagged(term, 'odds', 'comma', 'and', 'but', 'connector', ...NEGATIONS, ...SUPERLATIVES),
    );
  return (
    isTagged(governor, 'odds') &&
    !(previous.tag === 'spend' && ['i', 'we', 'you'].includes(previous.previousWord)) &&
    [null, ...PRIZE_COMPARATORS].includes(quantity.comparator)
  );
}

function namesOneGame(term: Term, terms: readonly Term[]): boolean {
  if (term.tag === 'selection') return term.selection.namedGameIds.length > 0;
  return (
    isTagged(term, 'gameName', 'thisGame') &&
    !findNegation(term, terms) &&
    !hasTag(terms, 'games', ...SUPERLATIVES)
  );
}

/** Returns the exact ticket prices that the other quantities state: "$2 game", "which ten", "on a $2". */
function listOtherPrices({ quantity, terms }: Surroundings): number[] {
  return filterTerms(terms, 'quantity')
    .filter((other) => other !== quantity && !other.comparator && !findNegation(other, terms))
    .map((other) => describeSurroundings(other, terms))
    .filter(
      ({ quantity: { unit, previousWord }, isMoney, isPriceSized, noun }) =>
        isPriceSized &&
        (unit === 'plural' ||
          (isMoney && isTagged(noun, ...GAME_NOUNS)) ||
          (['which', 'on'].includes(previousWord) && !isTagged(noun, 'games', 'tickets'))),
    )
    .flatMap((other) => other.quantity.values);
}

/**
 * A number beside "odds" is a prize when it cannot be the odds or the ticket price:
 * "odds of 100 on Cowboys", "which $2 game has the best odds for $20 or more".
 */
export function isPrizeOfOdds(surroundings: Surroundings): boolean {
  const { quantity, isMoney, isPriceSized, previous, next, head, terms } = surroundings;
  const { comparator, previousWord, unit, values } = quantity;
  const amount = Math.min(...values);
  const isReferredTo = !head && hasSequence(terms, ['odds'], ['it']);
  const hasOwnNoun =
    areAdjacent(quantity, next) &&
    isTagged(next, ...GAME_NOUNS, ...PRIZE_NOUNS, 'gameName', 'price', 'score', 'unknown');
  if ((head?.tag !== 'odds' && !isReferredTo) || hasOwnNoun || unit === 'plural') return false;
  if (
    isTagged(previous, 'than', 'or', ...NEGATIONS) ||
    (!isMoney && comparator && amount < MAX_OVERALL_ODDS)
  )
    return false;

  const isBound = PRIZE_COMPARATORS.includes(comparator);
  if (!isPriceSized) return isBound && !hasTag(terms, 'topPrize');
  if (!isBound && (comparator || !(isReferredTo || WORDS_BEFORE_PRIZE.includes(previousWord))))
    return false;
  if (isBound && previousWord === 'of' && !hasTag(terms, 'topPrize')) return true;
  const prices = listOtherPrices(surroundings);
  return prices.length > 0
    ? amount > Math.max(...prices) || (comparator === 'above' && prices.includes(amount))
    : !isReferredTo && terms.some((term) => namesOneGame(term, terms));
}
