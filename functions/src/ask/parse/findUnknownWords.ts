import type { DataQuery, Problem } from '../query';
import { getCommonWords, isEnglishWord } from '../text/englishWords';
import { buildWordSet } from '../text/phraseIndex';
import { NAME_PREPOSITIONS } from '../vocabulary/fillerWords';
import { APPEARANCE_WORDS } from '../vocabulary/names';
import { listRuns, type Run } from './listRuns';
import { COMPARATIVES, GAME_NOUNS, NEGATIONS, STORE_NOUNS, SUPERLATIVES } from './terms/tagGroups';
import { areAdjacent, filterTerms, hasTag, isExactName, isTagged, type Term } from './terms/term';

const WORDS_BEFORE_NAME = buildWordSet(`${NAME_PREPOSITIONS} or and does did that`);
const WORDS_BEFORE_CONDITION = buildWordSet('with have has are is that only');
const WORDS_BEFORE_LOCATION = buildWordSet('in near around at');
const INFLECTED_WORD = /(ly|ed|ing)$/;

function isNameLike({ tag, text, isCapitalized }: Term): boolean {
  if (tag !== 'unknown') return false;
  return (
    isCapitalized ||
    !isEnglishWord(text) ||
    !(getCommonWords().has(text) || INFLECTED_WORD.test(text))
  );
}

/** "Lucky Leprechaun" and "Cowboys Stampede" hold the words of a game, and name another. */
function altersName({ terms, previous }: Run): boolean {
  const areSeparateNames = terms.every(
    (term) => term.tag === 'gameName' && term.text.includes(' '),
  );
  // "non-loteria tens"
  const isExcludedFamily = isTagged(previous, ...NEGATIONS) && !hasTag(terms, 'unknown');
  if (areSeparateNames || isExcludedFamily) return false;
  const isPartial = terms.some((term) => term.tag === 'gameName' && term.exactGames.length === 0);
  const hasAddedNoun = terms.some(
    (term) => isNameLike(term) && (term.isCapitalized || isEnglishWord(term.text)),
  );
  const partCount = filterTerms(terms, 'gameName', 'unknown', 'quantity').filter(
    ({ tag, text }) => tag !== 'gameName' || !/^\d{4}$/.test(text),
  ).length;
  return partCount > 1 && hasTag(terms, 'gameName') && (isPartial || hasAddedNoun);
}

function standsAsName({ terms, previous, next }: Run): boolean {
  return (
    (previous?.tag === 'quantity' && areAdjacent(previous, terms[0])) ||
    WORDS_BEFORE_NAME.has(terms[0]?.previousWord ?? '') ||
    (isTagged(next, ...GAME_NOUNS, ...STORE_NOUNS, 'than', 'or') && areAdjacent(terms.at(-1), next))
  );
}

/** The word stands for the games that a condition describes: "zorks over 50% sold", "any zork with". */
function isGameNounPlaceholder({ terms, previous, next }: Run): boolean {
  const isNoun = previous ? previous.text === 'any' : terms.some(({ text }) => text.endsWith('s'));
  const opensCondition =
    next?.text === 'with' || (next?.tag === 'quantity' && next.comparator !== null);
  return isNoun && !hasTag(terms, 'quantity') && opensCondition && areAdjacent(terms.at(-1), next);
}

function standsAsCondition(run: Run): boolean {
  const { terms, previous, next } = run;
  // An unknown adverb only stresses the state after it: "plumb gone".
  if (isTagged(next, 'dead', 'gone', 'left', 'soldOut') && areAdjacent(terms.at(-1), next))
    return false;
  return (
    standsAsName(run) ||
    WORDS_BEFORE_CONDITION.has(terms[0]?.previousWord ?? '') ||
    isTagged(previous, 'which', ...NEGATIONS, ...SUPERLATIVES) ||
    isTagged(next, ...GAME_NOUNS, 'only') ||
    (isTagged(next, 'location') && areAdjacent(terms.at(-1), next))
  );
}

/** Slang gathers at the ends of a clause; a rare word in the middle is more likely a name. */
function isInnerName({ terms, previous, next }: Run): boolean {
  return terms.some(isNameLike) && [previous, next].every((term) => term && term.tag !== 'comma');
}

/** The word is the figure that the question asks for: "how many zorks are left", "how zorky is it". */
function isAskedFor({ terms, previous, next }: Run, namesFigure: boolean): boolean {
  const followsHow = !namesFigure && previous?.text === 'how' && areAdjacent(previous, terms[0]);
  return (
    (followsHow || isTagged(previous, 'howMany', 'which')) && isTagged(next, 'left', 'auxiliary')
  );
}

/** The word only links the parts of a figure: "is hauling the most", "the odds of turning a profit". */
function isLinkingWord({ terms, previous, next }: Run): boolean {
  return (
    (terms.every(({ text }) => /(ed|ing)$/.test(text)) && isTagged(next, 'most', 'highest')) ||
    (isTagged(previous, 'odds') &&
      terms.every(({ text }) => text.endsWith('ing')) &&
      isTagged(next, 'profit', 'topPrize')) ||
    (isTagged(previous, 'highest') && next?.previousWord === 'of')
  );
}

/** The word only names a price point: "on the $10 board", "for a $20 stake". */
function isPricePointNoun({ terms: [word, ...otherWords], previous, next }: Run): boolean {
  if (!word || otherWords.length > 0 || previous?.tag !== 'quantity') return false;
  const endsPhrase = !next || isTagged(next, 'comma');
  return (
    previous.unit === 'dollars' &&
    previous.article !== '' &&
    endsPhrase &&
    !isNameLike(word) &&
    !word.text.endsWith('s')
  );
}

/** Beside a game's whole name, another name is capitalized or compared with it. */
function isSecondName({ terms, previous, next }: Run): boolean {
  return (
    terms.some((term) => term.isCapitalized) ||
    [previous, next].some((term) => isTagged(term, 'and', 'or', 'than', ...COMPARATIVES))
  );
}

function createProblem(
  kind: 'unknownGame' | 'unknownLocation' | 'unclearWords',
  run: Run,
): Problem {
  return { kind, text: run.terms.map((term) => term.text).join(' ') };
}

function findUnknownCondition(
  unknownRuns: readonly Run[],
  subject: DataQuery['subject'],
  isRanking: boolean,
): Problem | null {
  const condition = unknownRuns
    .filter((run) => !isLinkingWord(run) && !(isRanking && isPricePointNoun(run)))
    .find(
      (run) =>
        standsAsCondition(run) ||
        (subject === 'games' ? isGameNounPlaceholder(run) : isInnerName(run)) ||
        run.terms.filter(isNameLike).length > 1,
    );
  // The number of "Electric 10s" reads as a price.
  const isName =
    condition && (hasTag(condition.terms, 'quantity') || condition.terms[0]?.previousWord === 'on');
  return condition ? createProblem(isName ? 'unknownGame' : 'unclearWords', condition) : null;
}

function findUnknownName(unknownRuns: readonly Run[], terms: readonly Term[]): Problem | null {
  const hasWholeName = filterTerms(terms, 'gameName').some(isExactName);
  const candidates = hasWholeName ? unknownRuns.filter(isSecondName) : unknownRuns;
  const hasSubject = hasTag(terms, 'gameName', 'it', 'thisGame', 'selection');
  const name = candidates.find((run) =>
    hasSubject
      ? standsAsName(run) &&
        !isTagged(run.previous, 'auxiliary') &&
        (run.terms.length > 1 || run.terms.some(isNameLike))
      : standsAsName(run) || run.terms.length > 1 || run.terms.some(isNameLike),
  );
  if (!name) return null;
  const isDescription = name.terms.every(({ text }) => APPEARANCE_WORDS.has(text));
  return isDescription ? { kind: 'missingGame' } : createProblem('unknownGame', name);
}

/**
 * Returns the problem of a word that was not understood and could change the answer. Such a word
 * stands where a name or a condition would; elsewhere it is taken as chatter.
 */
export function findUnknownWords(
  terms: readonly Term[],
  subject: DataQuery['subject'],
  isList: boolean,
): Problem | null {
  const runs = listRuns(terms);
  const alteredName = runs.find(altersName);
  if (alteredName) return createProblem('unknownGame', alteredName);

  const unknownRuns = runs.filter(
    (run) => hasTag(run.terms, 'unknown') && !hasTag(run.terms, 'gameName'),
  );
  const location = unknownRuns.find(({ terms: [first] }) =>
    WORDS_BEFORE_LOCATION.has(first?.previousWord ?? ''),
  );
  if (subject === 'claims' && location) return createProblem('unknownLocation', location);

  // "in my hometown"
  const hasOwnLocation = unknownRuns.some(({ terms: [first] }) => first?.previousWord === 'my');
  if (subject === 'claims' && hasOwnLocation && !hasTag(terms, 'location', 'gameName')) {
    return { kind: 'missingLocation' };
  }

  const askedWord = unknownRuns.find((run) => isAskedFor(run, hasTag(terms, 'odds', 'money')));
  if (askedWord) return createProblem('unclearWords', askedWord);

  return isList && !hasTag(terms, 'gameName')
    ? findUnknownCondition(unknownRuns, subject, hasTag(terms, ...SUPERLATIVES))
    : findUnknownName(unknownRuns, terms);
}
