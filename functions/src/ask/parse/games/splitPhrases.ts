import { buildWordSet } from '../../text/phraseIndex';
import {
  GAME_NOUNS,
  NEGATIONS,
  PRIZE_NOUNS,
  PRIZE_STATES,
  SUPERLATIVES,
  TOPIC_TAGS,
} from '../terms/tagGroups';
import { hasSequence, hasTag, isTagged, omitTerms, type Tag, type Term } from '../terms/term';
import { mergePairs } from './mergePairs';

const PHRASE_OPENERS: Tag[] = [
  'comma',
  'and',
  'but',
  'connector',
  'which',
  'what',
  'when',
  'sortBy',
];
const MAIN_VERBS = buildWordSet('has have give{,s} offer{,s} get{,s}');
/** A phrase with only these continues the one before it: "prizes | that are not claimed". */
const CONTINUATION_TAGS: Tag[] = [
  ...PHRASE_OPENERS,
  ...PRIZE_STATES,
  'auxiliary',
  'not',
  'all',
  'howMany',
  'howMuch',
  'money',
  'there',
  'statewide',
  'unknown',
  'selection',
  'period',
];

/** "Without break-even prizes, which has the best odds?" names one metric in two phrases. */
function qualifiesOdds(phrase: readonly Term[], oddsPhrase: readonly Term[]): boolean {
  const isQualifier =
    hasTag(phrase, 'breakEven', 'profit') ||
    (hasTag(phrase, 'request') && hasSequence(phrase, ['win'], ['prizeAmount', 'topPrize'])) ||
    (hasTag(phrase, 'prizeAmount') && hasSequence(oddsPhrase, ['odds'], ['it'])) ||
    (hasTag(phrase, 'topPrize', 'prizeAmount') &&
      omitTerms(phrase, ...PRIZE_NOUNS, 'prizeAmount', 'comma', 'win', 'only').length === 0);
  return (
    isQualifier &&
    !hasTag(phrase, 'odds') &&
    hasTag(oddsPhrase, 'odds') &&
    hasTag(oddsPhrase, ...SUPERLATIVES) &&
    !hasTag(oddsPhrase, 'overall')
  );
}

/** "a $1M top prize | with at least 3 left" */
function countsPrizes(phrase: readonly Term[], prizePhrase: readonly Term[]): boolean {
  return (
    hasTag(prizePhrase, 'topPrize', 'prizeAmount') &&
    hasTag(phrase, 'left') &&
    phrase.every((term) => isTagged(term, ...CONTINUATION_TAGS, 'quantity', 'those'))
  );
}

function continuesPhrase(phrase: readonly Term[], previousPhrase: readonly Term[]): boolean {
  const [opener] = phrase;
  // "odds that I hit the jackpot"; "leave out games that are closing"
  const isComplement =
    opener?.tag === 'connector' &&
    (isTagged(omitTerms(previousPhrase, ...GAME_NOUNS, 'any', 'those').at(-1), ...NEGATIONS) ||
      (opener.text === 'that' && hasTag(phrase, 'win', 'profit')));
  const hasOwnNoun = hasTag(phrase, 'money') && !hasTag(previousPhrase, 'prize');
  return (
    isComplement ||
    qualifiesOdds(phrase, previousPhrase) ||
    qualifiesOdds(previousPhrase, phrase) ||
    countsPrizes(phrase, previousPhrase) ||
    (!hasOwnNoun && phrase.every((term) => isTagged(term, ...CONTINUATION_TAGS)))
  );
}

/** "Which game with jackpots left has | the highest score?" */
function endsRelativeClause(term: Term, piece: readonly Term[], terms: readonly Term[]): boolean {
  return (
    isTagged(term, ...SUPERLATIVES) &&
    term.article === 'the' &&
    MAIN_VERBS.has(term.previousWord) &&
    isTagged(piece[0], 'connector', 'and') &&
    hasTag(piece, ...TOPIC_TAGS, 'prizeAmount') &&
    isTagged(terms[terms.indexOf(term) + 1], ...TOPIC_TAGS, 'overall', 'prizeAmount', 'tickets')
  );
}

/** "games with half of their jackpots left | are over 60% sold" */
function opensPredicate(term: Term, piece: readonly Term[], terms: readonly Term[]): boolean {
  return (
    ['is', 'are'].includes(term.text) &&
    ['with', 'that'].includes(piece[0]?.text ?? '') &&
    hasTag(piece, 'left', 'still') &&
    hasTag(piece, ...PRIZE_NOUNS) &&
    isTagged(terms[terms.indexOf(term) + 1], 'quantity', 'exactly')
  );
}

/** Splits the terms into phrases, so that the words of two conditions do not combine. */
export function splitPhrases(terms: readonly Term[]): Term[][] {
  const pieces: Term[][] = [];
  for (const term of terms) {
    if (
      pieces.length === 0 ||
      isTagged(term, ...PHRASE_OPENERS) ||
      endsRelativeClause(term, pieces.at(-1) ?? [], terms) ||
      opensPredicate(term, pieces.at(-1) ?? [], terms)
    )
      pieces.push([]);
    pieces.at(-1)?.push(term);
  }
  return pieces
    .reduce<Term[][]>((phrases, piece) => {
      const previous = phrases.at(-1);
      return previous && continuesPhrase(piece, previous)
        ? phrases.with(-1, [...previous, ...piece])
        : [...phrases, piece];
    }, [])
    .map(mergePairs);
}
