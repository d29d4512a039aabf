import { MAX_TICKET_PRICE, TICKET_PRICES } from '../terms/composeQuantities';
import { COMPARATIVES } from '../terms/tagGroups';
import {
  filterTerms,
  hasTag,
  hasText,
  isClosedName,
  isExactName,
  isRemark,
  isTagged,
  type Tag,
  type Term,
} from '../terms/term';

/** The terms of one group compete for the same role in a question. */
const COMPETING_TAGS: Tag[][] = [
  ['gameName', 'unknownGameNumber'],
  ['location'],
  ['period'],
  ['quantity'],
];
/** A term loses to a competitor that is this many times as relevant. */
const MIN_RELEVANCE_RATIO = 2.2;
/** A less relevant number or date counts only when the question refers to one. */
const MIN_VALUE_RELEVANCE = 0.05;

function isOutranked(
  term: Term,
  contextTerms: readonly Term[],
  askingTerms: readonly Term[],
): boolean {
  const isWholeName = isExactName(term);
  if (isWholeName && hasTag(askingTerms, 'than', 'those', 'each', ...COMPARATIVES)) return false;
  // "At the white elephant I got a Cowboys" names one game.
  if (
    isClosedName(term) &&
    filterTerms(contextTerms, 'gameName').some((name) => !isClosedName(name) && !isRemark(name))
  )
    return true;
  const tags = COMPETING_TAGS.find((group) => group.includes(term.tag)) ?? [];
  const competitors = filterTerms(
    [...contextTerms, ...filterTerms(askingTerms, 'location')],
    ...tags,
  );
  return competitors.some(({ relevance }) => relevance > MIN_RELEVANCE_RATIO * term.relevance);
}

/** Returns true for a remark's number, date, store or topic that the question does not refer to. */
function isUnreferencedEntity(term: Term, askingTerms: readonly Term[]): boolean {
  if (!isRemark(term)) return false;
  const isUnlikely = term.relevance < MIN_VALUE_RELEVANCE;
  switch (term.tag) {
    case 'quantity': {
      const isCount = term.unit === 'none' && Math.max(...term.values) < MAX_TICKET_PRICE;
      if (isCount && !TICKET_PRICES.includes(Number(term.text))) return true;
      const refersToAmount =
        hasTag(askingTerms, 'only', 'those', 'it', 'price', 'atLeast') ||
        hasText(askingTerms, 'that amount');
      return (isCount || isUnlikely) && !refersToAmount;
    }
    case 'period':
      return isUnlikely && !hasTag(askingTerms, 'thatTime', 'it');
    case 'location':
      return term.location.kind === 'storeName';
    default:
      return isUnlikely && isTagged(term, 'otherStatistic', 'storeDetail');
  }
}

/** Removes Dallas and 1998 from "I left Dallas in 1998, and I am in Plano now". */
export function removeIrrelevantEntities(
  clauses: readonly Term[][],
  askingTerms: readonly Term[],
): Term[][] {
  const contextTerms = clauses.flat();
  return clauses.map((clause) =>
    clause.filter(
      (term) =>
        (hasTag(clause, 'spend') || !isUnreferencedEntity(term, askingTerms)) &&
        !isOutranked(term, contextTerms, askingTerms),
    ),
  );
}
