import type { Filter } from '../../query';
import { PRIZE_STATES } from '../terms/tagGroups';
import { filterTerms, hasSequence, hasTag, omitTerms, type Term, type TermOf } from '../terms/term';
import { completeThresholds } from './completeThresholds';
import { findNegation, readCondition } from './quantityConditions';
import { filterQuantities } from './quantityRoles';
import { splitPhrases } from './splitPhrases';

export interface Amounts {
  /** Each prize amount is a prizeAmount term here, and every quantity is a threshold. */
  phrases: Term[][];
  topPrizeFilters: Filter[];
}

export function readLimit(terms: readonly Term[]): number | null {
  return filterQuantities(terms, 'limit')[0]?.values[0] ?? null;
}

/** "A $1M top prize" states only an amount; "a $1M top prize left" also states a count. */
function removeTopPrizeAmounts(phrase: Term[], amounts: readonly Term[]): Term[] {
  const phraseAmounts = amounts.filter((amount) => phrase.includes(amount));
  if (phraseAmounts.length === 0) return phrase;

  const usedTerms = phraseAmounts.flatMap((amount) => [amount, findNegation(amount, phrase)]);
  const rest = phrase.filter((term) => !usedTerms.includes(term));
  // In "a $1M top prize, best jackpot odds", the second noun names another figure.
  const [amountNoun, otherNoun] = filterTerms(rest, 'topPrize');
  if (otherNoun && !hasTag(rest, ...PRIZE_STATES))
    return rest.filter((term) => term !== amountNoun);
  const statesMore =
    hasTag(rest, ...PRIZE_STATES, 'quantity') ||
    hasSequence(rest, ['howMany', 'most', 'fewest', 'odds', 'win'], ['topPrize']) ||
    hasSequence(rest, ['topPrize'], ['odds']);
  return statesMore ? rest : omitTerms(rest, 'topPrize');
}

/** remainingTerms is `terms` without the selection. Roles are read from the whole of `terms`. */
export function readAmounts(terms: readonly Term[], remainingTerms: readonly Term[]): Amounts {
  const nonConditions: Term[] = filterQuantities(terms, 'limit', 'rateUnit');
  const prizeAmounts = filterQuantities(terms, 'prizeAmount');
  const topPrizeAmounts = filterQuantities(terms, 'topPrizeAmount');
  const toPrizeAmount = (quantity: TermOf<'quantity'>): Term => ({
    ...quantity,
    tag: 'prizeAmount',
    // A negation belongs to the count: "no $500 prizes left".
    prizes: { kind: 'amount', condition: readCondition(quantity, [quantity]) },
  });

  const convertedTerms = remainingTerms
    .filter((term) => !nonConditions.includes(term))
    .map((term): Term => {
      if (term.tag === 'doubling') {
        return { ...term, tag: 'prizeAmount', prizes: { kind: 'priceMultiple', multiple: 2 } };
      }
      return term.tag === 'quantity' && prizeAmounts.includes(term) ? toPrizeAmount(term) : term;
    });
  return {
    phrases: splitPhrases(completeThresholds(convertedTerms)).map((phrase) =>
      removeTopPrizeAmounts(phrase, topPrizeAmounts),
    ),
    topPrizeFilters: topPrizeAmounts.map((amount) => ({
      metric: { id: 'topPrizeAmount' },
      condition: readCondition(amount, terms),
    })),
  };
}
