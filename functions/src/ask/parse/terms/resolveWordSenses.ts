import { COMPARISON_SENSE_RULES } from './senses/comparisonSenseRules';
import { PAYMENT_SENSE_RULES } from './senses/paymentSenseRules';
import { PRIZE_SENSE_RULES } from './senses/prizeSenseRules';
import type { SenseRule } from './senses/senseRule';
import { SUBJECT_SENSE_RULES } from './senses/subjectSenseRules';
import { createImpliedTerm, omitTerms, type Term } from './term';

/** Applied in order, each to the result of the one before. */
const SENSE_RULES = [
  ...PRIZE_SENSE_RULES,
  ...PAYMENT_SENSE_RULES,
  ...COMPARISON_SENSE_RULES,
  ...SUBJECT_SENSE_RULES,
];

function applyRule(
  terms: readonly Term[],
  { pattern, tag, impliedTag, applies }: SenseRule,
): Term[] {
  return terms.flatMap((term, index): Term[] => {
    if (!pattern.test(term.text)) return [term];
    const [earlierTerms, laterTerms] = [terms.slice(0, index), terms.slice(index + 1)];
    const [previous, next] = [earlierTerms.at(-1), laterTerms[0]];
    if (!applies({ term, previous, next, earlierTerms, laterTerms })) return [term];
    return [{ ...term, tag }, ...(impliedTag ? [createImpliedTerm({ tag: impliedTag })] : [])];
  });
}

/** Retags the words that name different figures in different contexts. */
export function resolveWordSenses(terms: readonly Term[]): Term[] {
  return omitTerms(SENSE_RULES.reduce(applyRule, [...terms]), 'filler');
}
