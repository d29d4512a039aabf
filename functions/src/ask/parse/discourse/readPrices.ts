import { buildWordSet } from '../../text/phraseIndex';
import { findNegation } from '../games/quantityConditions';
import { filterQuantities } from '../games/quantityRoles';
import { selectSubject } from '../selectSubject';
import { TRAILING_COMPARATORS } from '../terms/composeQuantities';
import {
  GAME_NOUNS,
  NEGATIONS,
  OWN_TICKET_TAGS,
  PRIZE_NOUNS,
  SINGULAR_REFERENCES,
  STORE_NOUNS,
} from '../terms/tagGroups';
import {
  filterTerms,
  hasSequence,
  hasTag,
  hasText,
  hasHighRelevance,
  isTagged,
  omitTerms,
  type Term,
  type TermOf,
} from '../terms/term';

const INTENT_VERBS = buildWordSet(
  'want{,s} need{,s} prefer{,s} buy{,s,ing} get{,ting} play{,s,ing}',
);

const PAST_VERBS = buildWordSet('bought got had gave won lost scratched played tried found was');

/** "We are splitting a $5 ticket" states a condition; "I bought a $5 ticket" does not. */
function isIntendedPurchase(price: Term, clause: readonly Term[]): boolean {
  const isPast = clause
    .flatMap(({ text, previousWord }) => [previousWord, ...text.split(' ')])
    .some((word) => PAST_VERBS.has(word));
  return INTENT_VERBS.has(price.previousWord) || !isPast;
}

/** "I have $5", "$5 is my limit", "I can spend $5" */
function isBudget(price: TermOf<'quantity'>, clause: readonly Term[]): boolean {
  return (
    price.unit === 'dollars' &&
    !isTagged(clause[clause.indexOf(price) + 1], ...GAME_NOUNS) &&
    !hasTag(clause, ...PRIZE_NOUNS, ...OWN_TICKET_TAGS, 'gameName', 'period') &&
    (price.previousWord === 'have' || hasTag(clause, 'atMost', 'spend'))
  );
}

/** "I play the fives" limits a list; "I got $5 for my birthday" does not. */
export function readPrices(clause: Term[], askingTerms: Term[]): Term[] {
  const [price] = filterQuantities(clause, 'price');
  if (!price || askingTerms.includes(price) || filterQuantities(askingTerms, 'price').length > 0)
    return [];
  if (hasTag(askingTerms, 'anyPrice')) return [];
  if (hasTag(askingTerms, ...OWN_TICKET_TAGS))
    return hasText(askingTerms, 'that price') ? [price] : [];

  const priceIndex = clause.indexOf(price);
  const conditions = clause.slice(priceIndex + 1);
  const lacksScope =
    selectSubject(askingTerms) === 'games' &&
    filterTerms(askingTerms, 'gameName').every((name) => findNegation(name, askingTerms)) &&
    !hasTag(askingTerms, 'statewide', 'but') &&
    (hasTag(askingTerms, 'which') || !hasTag(askingTerms, ...SINGULAR_REFERENCES));
  const isMaximum =
    lacksScope &&
    (isBudget(price, clause) || hasText(askingTerms, 'afford')) &&
    !hasTag(askingTerms, 'exactly') &&
    !hasText(askingTerms, 'that price');
  const namesPricePoint =
    price.unit === 'plural' ||
    (hasHighRelevance(price) && !PAST_VERBS.has(price.previousWord)) ||
    clause[0]?.text === 'if' ||
    price.previousWord === 'paying' ||
    hasTag(askingTerms, 'those', 'exactly') ||
    (isTagged(conditions[0], ...GAME_NOUNS, 'price') && isIntendedPurchase(price, clause));
  const isRestriction =
    price.comparator !== null ||
    isMaximum ||
    (lacksScope && namesPricePoint) ||
    hasSequence(askingTerms, ['followUp'], ['those']) ||
    hasTag([...clause, ...askingTerms], 'only') ||
    (isTagged(conditions[0], 'games', 'tickets') && !hasTag(askingTerms, 'but'));
  if (!isRestriction) return [];

  const comparator = TRAILING_COMPARATORS.find((tag) => hasTag(askingTerms, tag));
  return [
    ...filterTerms(clause.slice(0, priceIndex), ...NEGATIONS),
    { ...price, comparator: price.comparator ?? comparator ?? (isMaximum ? 'atMost' : null) },
    ...(hasTag(conditions, 'connector')
      ? omitTerms(conditions, 'location', ...STORE_NOUNS)
      : filterTerms(conditions, ...GAME_NOUNS)),
  ];
}
