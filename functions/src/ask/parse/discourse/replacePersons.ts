import { buildWordSet } from '../../text/phraseIndex';
import { isPunctuation, type Token } from '../../text/token';
import { PERSON_NOUNS } from '../../vocabulary/neutralWords';

const PERSON_WORDS = buildWordSet(PERSON_NOUNS);
const POSSESSIVES = buildWordSet('my our');
const INTERROGATIVES = buildWordSet('what which how when where');
/** A question cannot end with one of these, so the words after it belong to the question. */
const EMBEDDING_WORDS = buildWordSet(
  'that of most least can could would will does do must give gives offer offers odds chance{,s}',
);

function isEmbeddedPerson(tokens: readonly Token[], index: number): boolean {
  const getText = (offset: number): string => tokens[index + offset]?.text ?? '';
  if (!POSSESSIVES.has(getText(0)) || !PERSON_WORDS.has(getText(1))) return false;

  const earlierTokens = tokens.slice(0, index);
  const clause = earlierTokens.slice(earlierTokens.findLastIndex(isPunctuation) + 1);
  return EMBEDDING_WORDS.has(getText(-1)) && clause.some(({ text }) => INTERROGATIVES.has(text));
}

/**
 * Rewrites "the most my brother could win" as "the most you could win", since elsewhere a person
 * opens a remark that is no part of the question.
 */
export function replacePersons(tokens: readonly Token[]): Token[] {
  return tokens.flatMap((token, index) => {
    if (isEmbeddedPerson(tokens, index - 1)) return [];
    return isEmbeddedPerson(tokens, index) ? { ...token, text: 'you', sourceText: 'you' } : token;
  });
}
