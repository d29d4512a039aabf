import { SENSE_RULES, type SenseRule } from './senseRules';
import { omitTerms, type Term } from './term';

function applyRule(terms: readonly Term[], { pattern, tag, applies }: SenseRule): Term[] {
  return terms.map((term, index) => {
    if (!pattern.test(term.text)) return term;
    const [earlierTerms, laterTerms] = [terms.slice(0, index), terms.slice(index + 1)];
    const [previous, next] = [earlierTerms.at(-1), laterTerms[0]];
    return applies({ term, previous, next, earlierTerms, laterTerms }) ? { ...term, tag } : term;
  });
}

/** Retags the words that name different figures in different contexts. */
export function resolveWordSenses(terms: readonly Term[]): Term[] {
  return omitTerms(SENSE_RULES.reduce(applyRule, [...terms]), 'filler');
}
