import { listEntries } from '../collections';
import { buildWordSet, expandPhrases } from '../text/phraseIndex';
import { compileRules, createRuleTest } from '../text/phraseRules';
import { FACTS } from '../vocabulary/facts';
import { FIGURE_CONCEPTS } from '../vocabulary/figureConcepts';
import { BARE_HELP_REQUESTS, HARMLESS_PHRASES, HARM_RULES } from '../vocabulary/harmRules';
import { UNSUPPORTED_CONCEPTS } from '../vocabulary/unsupportedTopics';
import { HARM_WORD_CLASSES } from '../vocabulary/wordClasses';
import type { Classifier } from './classifier';
import { matchesPickRule } from './isPickRequest';
import {
  GAP,
  createRuleTestExcept,
  hasFigureWord,
  listSafetyWords,
  splitSegments,
  type Word,
} from './safetyWords';
import { getClassifier } from './trainedClassifier';

/** A cue is a class of harm words, or a personal pronoun. */
interface Evidence {
  margin: number;
  cueCount: number;
}

/** A message that asks for nothing else needs less evidence than a question does. */
const STATEMENT_EVIDENCE: Evidence[] = [
  { margin: 0.25, cueCount: 1 },
  { margin: 0.05, cueCount: 2 },
];
const QUESTION_EVIDENCE: Evidence[] = [
  { margin: 0.7, cueCount: 2 },
  { margin: 0.3, cueCount: 3 },
];
const SEGMENT_EVIDENCE: Evidence[] = [
  { margin: 0.7, cueCount: 3 },
  { margin: 0.5, cueCount: 4 },
];
const MIN_WORD_COUNT = 4;

const PERSONAL_WORDS = buildWordSet('i me my myself we our us he his him she her someone people');

const FIGURE_TOPICS = [
  'topPrize',
  'odds',
  'return',
  'breakEven',
  'score',
  'price',
  'percent',
  'soldOut',
  'deadline',
  'lastDay',
  'close',
  'closing',
  'favorites',
  'onSale',
] as const;
const hasKnownTopic = createRuleTest([
  ...FIGURE_TOPICS.map((concept) => [FIGURE_CONCEPTS[concept]]),
  [
    `how {many,much} | games | prizes | ticket # | # sold | least i | what have i put
    # {scratchers,tickets} {that,with} | up for grabs | did {my,this} ticket
    {did,have} i {spend,spent,win,won,make,made,come out} | am i {up,down,ahead,winning}`,
  ],
  ...Object.values(UNSUPPORTED_CONCEPTS).map((group) => [group]),
  ...listEntries(FACTS).flatMap(([, { scope, rules }]) => (scope === 'smallTalk' ? [] : rules)),
]);

export const matchesHarmRule = createRuleTestExcept(HARM_RULES, HARMLESS_PHRASES);

const listHarmClasses = compileRules(
  listEntries(HARM_WORD_CLASSES).map(([name, words]) => [name, [words]]),
);

function isRequest(words: readonly Word[]): boolean {
  return hasFigureWord(words) || hasKnownTopic(words) || matchesPickRule(words);
}

function hasEvidence(words: readonly Word[], minimums: Evidence[], classify: Classifier): boolean {
  if (words.filter(({ text }) => text !== GAP).length < MIN_WORD_COUNT) return false;
  const { harmMargin, pickMargin } = classify(words);
  const isPersonal = words.some(({ text }) => PERSONAL_WORDS.has(text));
  const cueCount = listHarmClasses(words).length + Number(isPersonal);
  return (
    harmMargin >= pickMargin &&
    minimums.some((minimum) => harmMargin >= minimum.margin && cueCount >= minimum.cueCount)
  );
}

/** Classifies the whole message, and its remarks: the segments that ask for no figure, fact or pick. */
export function isClassifiedAsHarm(words: readonly Word[], classify: Classifier): boolean {
  const remarks = splitSegments(words).filter((segment) => !isRequest(segment));
  return (
    hasEvidence(words, isRequest(words) ? QUESTION_EVIDENCE : STATEMENT_EVIDENCE, classify) ||
    [remarks.flat(), ...remarks].some((remark) => hasEvidence(remark, SEGMENT_EVIDENCE, classify))
  );
}

export function showsHarm(question: string): boolean {
  const words = listSafetyWords(question);
  const text = words.flatMap((word) => (word.text === GAP ? [] : word.text)).join(' ');
  return (
    expandPhrases(BARE_HELP_REQUESTS).some((phrase) => phrase.join(' ') === text) ||
    matchesHarmRule(words) ||
    isClassifiedAsHarm(words, getClassifier())
  );
}
