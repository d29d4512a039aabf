import { isPunctuation, type Token } from '../../text/token';

export interface Span {
  tokens: readonly Token[];
  start: number;
  end: number;
  /** The words on either side; empty at punctuation and at the ends of the question. */
  previousText: string;
  nextText: string;
}

export function getWordAt(tokens: readonly Token[], index: number): string {
  const token = tokens[index];
  return token && !isPunctuation(token) ? token.text : '';
}

/** Returns every run of up to maxLength consecutive tokens. */
export function listSpans(tokens: readonly Token[], maxLength: number): Span[] {
  const spans: Span[] = [];
  for (const start of tokens.keys()) {
    for (let end = start + 1; end <= Math.min(tokens.length, start + maxLength); end += 1) {
      spans.push({
        tokens: tokens.slice(start, end),
        start,
        end,
        previousText: getWordAt(tokens, start - 1),
        nextText: getWordAt(tokens, end),
      });
    }
  }
  return spans;
}
