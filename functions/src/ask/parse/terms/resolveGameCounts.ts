import { TICKET_PRICES } from './composeQuantities';
import { SUPERLATIVES } from './tagGroups';
import { areAdjacent, hasTag, isTagged, type Term, type TermOf } from './term';

type QuantityTerm = TermOf<'quantity'>;

/** "Are there more than three $100 games?" and "do a dozen games close?" are answered by the count. */
function isQuestionedCount(count: QuantityTerm, terms: readonly Term[]): boolean {
  const index = terms.indexOf(count);
  const noun = terms.slice(index + 1).find(({ text }) => !text.startsWith('$'));
  if (noun?.tag !== 'games') return false;
  return count.comparator
    ? isTagged(terms[index - 1], 'there')
    : !count.values.some((value) => TICKET_PRICES.includes(value)) &&
        !hasTag(terms, 'request', 'which', ...SUPERLATIVES);
}

/** "all three Monacos", "the two thirties" */
function countsWholeGroup(count: QuantityTerm, next: Term | undefined): boolean {
  const isGroup =
    (next?.tag === 'gameName' && next.familyGames.length > 1 && !/^\d/.test(next.text)) ||
    (next?.tag === 'quantity' && next.unit === 'plural');
  const isDefinite = count.article === 'the' || count.previousWord === 'all';
  const modifiesGroup = areAdjacent(count, next) || next?.previousWord === 'of';
  return isGroup && isDefinite && /^[2-4]$/.test(count.text) && modifiesGroup;
}

/** "those two", "the three Monaco games", "two different tickets" */
function isRestatedCount(count: QuantityTerm, terms: readonly Term[]): boolean {
  const index = terms.indexOf(count);
  const [previous, next, afterNext] = [terms[index - 1], terms[index + 1], terms[index + 2]];
  return (
    (isTagged(previous, 'those') && areAdjacent(previous, count)) ||
    (count.article === 'the' &&
      isTagged(next, 'gameName') &&
      isTagged(afterNext, 'games', 'topPrize')) ||
    (next?.tag === 'gameName' && next.exactGames.length > 1 && count.text === '2') ||
    (next?.text.startsWith('different') ?? false)
  );
}

/** Keeps a count of games from reading as a ticket price. */
export function resolveGameCounts(terms: readonly Term[]): Term[] {
  return terms.flatMap((term, index): Term[] => {
    if (term.tag !== 'quantity' || term.unit !== 'none') return [term];
    if (countsWholeGroup(term, terms[index + 1])) return [];
    if (isQuestionedCount(term, terms)) return [{ ...term, tag: 'howMany' }];
    if (term.article === 'the' && ['compare', 'between'].includes(term.previousWord))
      return [term.text === '2' ? { ...term, tag: 'those' } : term];
    return isRestatedCount(term, terms) ? [] : [term];
  });
}
