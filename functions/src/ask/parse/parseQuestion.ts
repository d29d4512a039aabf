import { listWords, type Word } from '../classifier/words';
import type { NameIndexes } from '../records/indexRecords';
import type { Token } from '../text/token';
import { tokenizeText } from '../text/tokenize';
import { replacePersons } from './discourse/replacePersons';
import { hasImpliedGame } from './discourse/resolveReferences';
import { scoreRelevance } from './discourse/scoreRelevance';
import { readMessage, type Reading, type ReadingContext } from './readMessage';
import { tagTokens } from './terms/tagTokens';
import { filterTerms, isExactName, omitTerms, type Term } from './terms/term';

interface ParseContext extends ReadingContext {
  names: NameIndexes;
}

export interface ParsedQuestion extends Reading {
  /** The terms of the whole message, with its lead-in and remarks. */
  messageTerms: Term[];
  /** The whole message, as the classifiers read it. */
  words: Word[];
  /** The full game names in `words`. */
  gameNames: Word[][];
  hasImpliedGame: boolean;
  /** True when `terms` take more than games from the previous question: "and the $10 ones?" */
  isElliptical: boolean;
}

function listSourceWords(tokens: readonly Token[]): Word[] {
  return listWords(tokens.map(({ sourceText }) => sourceText).join(' '));
}

export function parseQuestion(question: string, context: ParseContext): ParsedQuestion {
  const { names, calendar, conversation } = context;
  const tokens = replacePersons(tokenizeText(question, names.correctSpelling));
  const messageTerms = scoreRelevance(tagTokens(tokens, names, calendar), tokens);
  const reading = readMessage(messageTerms, tokens, context);
  return {
    ...reading,
    messageTerms,
    words: listWords(question),
    gameNames: filterTerms(messageTerms, 'gameName')
      .filter(isExactName)
      .map(({ start, end }) => listSourceWords(tokens.slice(start, end))),
    hasImpliedGame: hasImpliedGame(conversation),
    isElliptical: omitTerms(reading.terms, 'selection', 'gameName').some(
      (term) => !reading.ownTerms.includes(term),
    ),
  };
}
