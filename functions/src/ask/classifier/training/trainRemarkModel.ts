import { buildPhraseIndex, findPhrases } from '../../text/phraseIndex';
import { joinTokens, type Token } from '../../text/token';
import { tokenizeText } from '../../text/tokenize';
import { listRemarkFeatures } from '../remarks/remarkFeatures';
import type { SequenceModel } from '../remarks/sequenceModel';
import type { Example } from './readExamples';
import { shuffleExamples } from './shuffleExamples';
import { trainSequenceModel, type LabeledSequence } from './trainSequenceModel';

/** Returns the tokens of `text`, in which each remark stands in square brackets. */
function readMarkup(text: string): { token: Token; isRemark: boolean }[] {
  return text
    .split(/[[\]]/)
    .flatMap((part, index) =>
      tokenizeText(part).map((token) => ({ token, isRemark: index % 2 === 1 })),
    );
}

export function* generateRemarkSequences(
  examples: readonly Example[],
  gameNames: readonly string[],
): Generator<LabeledSequence> {
  const nameIndex = buildPhraseIndex(
    gameNames.map((name) => [name, joinTokens(tokenizeText(name))]),
  );
  for (const { text } of examples) {
    const markedTokens = readMarkup(text);
    const tokens = markedTokens.map(({ token }) => token);
    yield {
      featureLists: listRemarkFeatures(tokens, findPhrases(nameIndex, tokens)),
      labels: markedTokens.map(({ isRemark }) => isRemark),
    };
  }
}

export function trainRemarkModel(
  examples: readonly Example[],
  gameNames: readonly string[],
): SequenceModel {
  // A message that shows harm is never parsed.
  const parsedExamples = shuffleExamples(examples.filter(({ label }) => label !== 'harm'));
  return trainSequenceModel(generateRemarkSequences(parsedExamples, gameNames));
}
