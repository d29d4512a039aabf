import { buildWordSet } from '../../text/phraseIndex';
import { filterQuantities } from '../games/quantityRoles';
import {
  GAME_NOUNS,
  NEGATIONS,
  OWN_TICKET_TAGS,
  PRIZE_STATES,
  SUPERLATIVES,
  TOPIC_TAGS,
} from '../terms/tagGroups';
import {
  createImpliedTerm,
  filterTerms,
  hasSequence,
  hasTag,
  hasHighRelevance,
  isTagged,
  omitTerms,
  type Term,
  type TermOf,
} from '../terms/term';

const GOAL_WORDS = buildWordSet(
  'care{,s} matter{,s} interested chasing aiming hunting goal hop{e,es,ing} dream{,s,ing} shooting settle target',
);

/** "the odds of that" and "of hitting one" refer to a prize; "the odds on it" refers to a game. */
function isPrizePronoun(term: Term, previousTerm: Term | undefined): boolean {
  const isPronoun = isTagged(term, 'pronoun', 'those') || ['it', 'that'].includes(term.text);
  const followsVerb = ['of', 'getting', previousTerm?.text].includes(term.previousWord);
  const isObject = followsVerb && isTagged(previousTerm, 'odds', 'win');
  return isPronoun && (isObject || isTagged(previousTerm, 'atLeast'));
}

/** An adjacent noun keeps "$20" from reading as a ticket price. */
function createPrizePhrase(amounts: readonly Term[]): Term[] {
  return amounts.flatMap((amount) => [
    amount,
    { ...createImpliedTerm({ tag: 'prize' }), start: amount.end },
  ]);
}

/** Before "how many of those are left?", a relevant amount is a prize unless it describes a ticket. */
function listCountedAmounts(
  terms: readonly Term[],
  sourceTerms: readonly Term[],
): TermOf<'quantity'>[] {
  const countsThose = hasTag(terms, 'howMany') && hasTag(terms, 'those', 'likeThat');
  return countsThose && !hasTag(sourceTerms, ...GAME_NOUNS, 'topPrize')
    ? filterQuantities(sourceTerms, 'price').filter(hasHighRelevance)
    : [];
}

/** Before "the odds of at least that", even an amount that is a ticket price is a prize. */
function listPrizeAmounts(terms: readonly Term[], sourceTerms: readonly Term[]): Term[] {
  const hasPrizePronoun = terms.some((term, index) => isPrizePronoun(term, terms[index - 1]));
  const amounts =
    hasPrizePronoun && !hasTag(sourceTerms, ...GAME_NOUNS, 'gameName', 'price', 'spend', 'odds')
      ? filterQuantities(sourceTerms, 'prizeAmount', 'price').filter(isGoal)
      : [
          ...filterQuantities(sourceTerms, 'prizeAmount'),
          ...listCountedAmounts(terms, sourceTerms),
        ];
  return amounts.map((amount) => {
    if (hasTag(terms, 'atLeast')) return { ...amount, unit: 'dollars', comparator: 'atLeast' };
    // After "win up to $100,000", "that" is the $100,000.
    return amount.text.startsWith('up to') ? { ...amount, comparator: null } : amount;
  });
}

function listPrizeTerms(terms: readonly Term[], sourceTerms: readonly Term[]): Term[] {
  const refersToPrize = terms.some(
    (term, index) =>
      isPrizePronoun(term, terms[index - 1]) ||
      (isTagged(term, 'those', 'likeThat') &&
        hasTag(terms, 'howMany') &&
        hasTag([...terms, ...sourceTerms], 'gameName', 'thisGame')),
  );
  const amounts = listPrizeAmounts(terms, sourceTerms);
  return amounts.length > 0 &&
    (refersToPrize ||
      hasTag(sourceTerms, 'prize', 'odds') ||
      (amounts.some(hasHighRelevance) && !hasTag(sourceTerms, 'topPrize')))
    ? createPrizePhrase(amounts)
    : filterTerms(sourceTerms, 'topPrize');
}

/** "That amount" is an amount of sourceTerms, or else the top prize that was mentioned. */
function resolveAmountReference(terms: readonly Term[], sourceTerms: readonly Term[]): Term[] {
  const amounts = filterQuantities(sourceTerms, 'prizeAmount', 'price')
    .filter(({ unit }) => unit !== 'none')
    .slice(-1)
    .map((amount) => ({
      ...amount,
      comparator: hasTag(terms, 'orMore', 'atLeast') ? ('atLeast' as const) : null,
    }));
  const topPrize = hasTag([...terms, ...sourceTerms], 'topPrize')
    ? [createImpliedTerm({ tag: 'topPrize' })]
    : [];
  const prizeTerms = amounts.length > 0 ? createPrizePhrase(amounts) : topPrize;
  return prizeTerms.length > 0
    ? omitTerms(terms, 'prize', 'orMore', 'atLeast').flatMap((term) =>
        term.text === 'that amount' ? prizeTerms : term,
      )
    : [...terms];
}

/** Completes "how many are left?" with the prize that sourceTerms mention. */
export function inheritPrize(terms: readonly Term[], sourceTerms: readonly Term[]): Term[] {
  // "For that amount" is a price.
  if (terms.some(({ text, previousWord }) => text === 'that amount' && previousWord !== 'for'))
    return resolveAmountReference(terms, sourceTerms);

  const prizeTerms = listPrizeTerms(terms, sourceTerms);
  const topics = omitTerms(
    filterTerms(terms, ...TOPIC_TAGS, 'tickets', 'games'),
    ...PRIZE_STATES,
    'size',
    // "Those prizes" names no prize of its own.
    ...(hasSequence(terms, ['those'], ['prize']) ? (['prize'] as const) : []),
  );
  const index = terms.findIndex(
    (term, termIndex) =>
      (topics.length === 0 && isTagged(term, 'left', 'claimed', 'gone', 'printed', 'size')) ||
      (hasTag(terms, 'odds') &&
        isPrizePronoun(term, terms[termIndex - 1]) &&
        !(term.tag === 'those' && hasTag(terms, ...SUPERLATIVES))) ||
      (topics.length === 0 && term.tag === 'period' && hasTag(terms, 'howMany')),
  );
  // "Which game with a $1M top prize has the best odds of hitting it?"
  if (hasTag(terms.slice(0, index), 'topPrize') && isTagged(terms[index - 1], 'win'))
    return terms.with(index, createImpliedTerm({ tag: 'topPrize' }));

  const hasOwnPrize = hasTag(terms, 'topPrize', 'quantity', 'overall', 'profit');
  return index < 0 || hasOwnPrize ? [...terms] : terms.toSpliced(index, 0, ...prizeTerms);
}

/** "I have $500" and "it must have a jackpot" name no goal. */
function isGoal({ previousWord }: Term): boolean {
  return !['have', 'got'].includes(previousWord);
}

/** Returns the kind of win that a clause says the user is playing for. */
function listGoalTerms(clause: readonly Term[]): Term[] {
  if (hasTag(clause, ...NEGATIONS)) {
    return hasTag(clause, 'breakEven') ? [createImpliedTerm({ tag: 'profit' })] : [];
  }
  const statesGoal = clause.some(
    ({ text, tag, previousWord }) =>
      tag === 'only' ||
      GOAL_WORDS.has(text) ||
      (['win', 'profit'].includes(tag) && previousWord === 'to'),
  );
  if (!statesGoal || hasTag(clause, ...PRIZE_STATES, ...OWN_TICKET_TAGS, 'games', 'tickets'))
    return [];
  return hasTag(clause, 'quantity')
    ? createPrizePhrase(filterQuantities(clause, 'prizeAmount').filter(isGoal))
    : filterTerms(clause, 'topPrize', 'profit').filter(isGoal);
}

/** After "I only care about the jackpot", plain "odds" are the odds of the top prize. */
export function inheritGoal(terms: readonly Term[], clauses: readonly Term[][]): Term[] {
  const index = terms.findIndex((term) => term.tag === 'odds');
  const hasOwnGoal =
    hasTag(terms, 'topPrize', 'prize', 'overall', 'profit', 'breakEven', 'printed') ||
    filterQuantities(terms, 'prizeAmount').length > 0;
  return index < 0 || hasOwnGoal
    ? [...terms]
    : terms.toSpliced(index, 0, ...clauses.flatMap(listGoalTerms));
}
