import type { DataQuery, Problem } from '../query';
import { getCommonWords, isEnglishWord } from '../text/englishWords';
import { buildWordSet } from '../text/phraseIndex';
import { NAME_PREPOSITIONS } from '../vocabulary/fillerWords';
import { NAME_LIKE_WORDS } from '../vocabulary/names';
import { COMPARATIVES, GAME_NOUNS, NEGATIONS, STORE_NOUNS, SUPERLATIVES } from './terms/tagGroups';
import { areAdjacent, filterTerms, hasTag, isTagged, type Term } from './terms/term';

const WORDS_BEFORE_NAME = buildWordSet(`${NAME_PREPOSITIONS} or and does did that`);
const WORDS_BEFORE_CONDITION = buildWordSet('with have has are is that only');
const WORDS_BEFORE_LOCATION = buildWordSet('in near around at');
const INFLECTED_WORD = /(ly|ed|ing)$/;

/** Consecutive terms that could together be a name, and the terms on either side. */
interface Run {
  terms: Term[];
  previous: Term | undefined;
  next: Term | undefined;
}

function isNamePart(term: Term): boolean {
  const isBareNumber = term.tag === 'quantity' && /^\d+s?$/.test(term.text);
  return isBareNumber || isTagged(term, 'unknown', 'gameName') || NAME_LIKE_WORDS.has(term.text);
}

/** A small word can stand inside a name that starts with an unknown word: "Wheel of Fortune". */
function continuesName(lastTerm: Term | undefined, term: Term): boolean {
  const isLinked =
    term.previousWord === 'of' || (term.article === 'the' && term.tag !== 'gameName');
  const isWholeName = term.tag === 'gameName' && term.exactGames.length > 0;
  return (
    areAdjacent(lastTerm, term) ||
    (lastTerm?.tag === 'unknown' && lastTerm.end + 1 === term.start && isLinked && !isWholeName)
  );
}

function listRuns(terms: readonly Term[]): Run[] {
  const runs: Run[] = [];
  for (const [index, term] of terms.entries()) {
    if (!isNamePart(term)) continue;
    const run = runs.at(-1);
    if (run && continuesName(run.terms.at(-1), term)) {
      run.terms.push(term);
      run.next = terms[index + 1];
    } else {
      runs.push({ terms: [term], previous: terms[index - 1], next: terms[index + 1] });
    }
  }
  return runs;
}

function isNameLike({ tag, text, isCapitalized }: Term): boolean {
  if (tag !== 'unknown') return false;
  return (
    isCapitalized ||
    !isEnglishWord(text) ||
    !(getCommonWords().has(text) || INFLECTED_WORD.test(text))
  );
}

/** "Lucky Leprechaun" and "Cowboys Stampede" hold the words of a game, and name another. */
function altersName({ terms }: Run): boolean {
  const isPartial = terms.some((term) => term.tag === 'gameName' && term.exactGames.length === 0);
  const hasAddedNoun = terms.some(
    (term) => isNameLike(term) && (term.isCapitalized || isEnglishWord(term.text)),
  );
  const partCount = filterTerms(terms, 'gameName', 'unknown', 'quantity').length;
  return partCount > 1 && hasTag(terms, 'gameName') && (isPartial || hasAddedNoun);
}

function standsAsName({ terms, previous, next }: Run): boolean {
  return (
    (previous?.tag === 'quantity' && areAdjacent(previous, terms[0])) ||
    WORDS_BEFORE_NAME.has(terms[0]?.previousWord ?? '') ||
    (isTagged(next, ...GAME_NOUNS, ...STORE_NOUNS, 'than', 'or') && areAdjacent(terms.at(-1), next))
  );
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

  const countedNoun = unknownRuns.find(
    (run) => isTagged(run.previous, 'howMany', 'which') && isTagged(run.next, 'left', 'auxiliary'),
  );
  if (countedNoun) return createProblem('unclearWords', countedNoun);

  const hasNamedGame = hasTag(terms, 'gameName');
  if (isList && !hasNamedGame) {
    const condition = unknownRuns.find(
      (run) =>
        standsAsCondition(run) ||
        (subject !== 'games' && isInnerName(run)) ||
        run.terms.filter(isNameLike).length > 1,
    );
    // The number of "Electric 10s" reads as a price.
    const isName =
      condition &&
      (hasTag(condition.terms, 'quantity') || condition.terms[0]?.previousWord === 'on');
    return condition ? createProblem(isName ? 'unknownGame' : 'unclearWords', condition) : null;
  }
  const hasWholeName = filterTerms(terms, 'gameName').some(
    ({ exactGames }) => exactGames.length > 0,
  );
  const candidates = hasWholeName ? unknownRuns.filter(isSecondName) : unknownRuns;
  const hasSubject = hasNamedGame || hasTag(terms, 'it', 'thisGame', 'selection');
  const name = candidates.find((run) =>
    hasSubject
      ? standsAsName(run) &&
        !isTagged(run.previous, 'auxiliary') &&
        (run.terms.length > 1 || run.terms.some(isNameLike))
      : standsAsName(run) || run.terms.length > 1 || run.terms.some(isNameLike),
  );
  return name ? createProblem('unknownGame', name) : null;
}
