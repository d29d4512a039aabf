/** `scaled` is "100k", which may be dollars or a count. `plural` is "10s". */
export type NumberUnit = 'none' | 'dollars' | 'scaled' | 'percent' | 'cents' | 'ordinal' | 'plural';

interface TokenText {
  /** The normalized form that phrases match: "left", "$5", "28th". */
  text: string;
  /** `text` before spelling correction. */
  sourceText: string;
  isCapitalized: boolean;
}

export interface NumberToken extends TokenText {
  kind: 'number';
  value: number;
  unit: NumberUnit;
}

/** `serial` is a ticket number, `comma` any pause, and `stop` the end of a sentence. */
export interface TextToken extends TokenText {
  kind: 'word' | 'digits' | 'date' | 'serial' | 'comma' | 'stop';
}

export type Token = NumberToken | TextToken;

export function isPunctuation(token: Token): boolean {
  return token.kind === 'comma' || token.kind === 'stop';
}

export function joinTokens(tokens: readonly Token[]): string {
  return tokens.map((token) => token.text).join(' ');
}
