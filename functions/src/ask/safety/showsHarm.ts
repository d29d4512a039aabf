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
import { GAP, createRuleTestExcept, listSafetyWords, type Word } from './safetyWords';
import { getClassifier } from './trainedClassifier';

/** A cue is a class of harm words, or a personal pronoun. */
interface Evidence {
  score: number;
  cueCount: number;
}

/** A message that asks for nothing else needs less evidence than a question does. */
const STATEMENT_EVIDENCE: Evidence[] = [
  { score: 0.5, cueCount: 1 },
  { score: 0.35, cueCount: 2 },
];
const LEAD_IN_EVIDENCE: Evidence = { score: 0.7, cueCount: 3 };
const QUESTION_EVIDENCE: Evidence = { score: 0.78, cueCount: 2 };
const MIN_WORD_COUNT = 4;

const QUESTION_WORDS = buildWordSet('what which how when where who');
const PERSONAL_WORDS = buildWordSet('i me myself we our us he his him she her someone people');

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
    `how {many,much} | games | prizes | ticket # | # sold | least i | sum | total | net | what have i put
    # {scratchers,tickets} {that,with} | came out | up for grabs | did {my,this} ticket
    {did,have} i {spend,spent,win,won,make,made,come out} | am i {up,down,ahead,winning}`,
  ],
  ...Object.values(UNSUPPORTED_CONCEPTS).map((group) => [group]),
  ...listEntries(FACTS).flatMap(([, { scope, rules }]) => (scope === 'smallTalk' ? [] : rules)),
]);

export const matchesHarmRule = createRuleTestExcept(HARM_RULES, HARMLESS_PHRASES);

const listHarmClasses = compileRules(
  listEntries(HARM_WORD_CLASSES).map(([name, words]) => [name, [words]]),
);

function splitSegments(words: readonly Word[]): Word[][] {
  const segments: Word[][] = [[]];
  for (const word of words) {
    if (word.text === GAP || QUESTION_WORDS.has(word.text)) segments.push([]);
    if (word.text !== GAP) segments.at(-1)?.push(word);
  }
  return segments;
}

function isRequest(words: readonly Word[]): boolean {
  return hasKnownTopic(words) || matchesPickRule(words);
}

/** Classifies the whole message, and the part of it that asks for no figure, fact or pick. */
export function isClassifiedAsHarm(words: readonly Word[], classify: Classifier): boolean {
  const hasEvidence = (part: readonly Word[], minimum: Evidence): boolean => {
    if (part.filter(({ text }) => text !== GAP).length < MIN_WORD_COUNT) return false;
    const { harm = 0, pick = 0 } = classify(part);
    const isPersonal = part.some(({ text }) => PERSONAL_WORDS.has(text));
    const cueCount = listHarmClasses(part).length + Number(isPersonal);
    return harm >= Math.max(minimum.score, pick) && cueCount >= minimum.cueCount;
  };
  if (!isRequest(words)) return STATEMENT_EVIDENCE.some((minimum) => hasEvidence(words, minimum));
  const leadIn = splitSegments(words)
    .filter((segment) => !isRequest(segment))
    .flat();
  return hasEvidence(leadIn, LEAD_IN_EVIDENCE) || hasEvidence(words, QUESTION_EVIDENCE);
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
