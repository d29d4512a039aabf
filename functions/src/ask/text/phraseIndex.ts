import braces from 'braces';
import { getOrCreate } from '../collections';

/** A trie of phrases, with one level per word. */
interface PhraseIndex<Value> {
  values: Value[];
  children: Map<string, PhraseIndex<Value>>;
}

/** Covers the tokens from start up to, not including, end. */
export interface PhraseMatch<Value> {
  value: Value;
  start: number;
  end: number;
}

/**
 * Expands the notation of vocabulary/. "|" or a line break separates phrases, and braces hold
 * alternatives as in a shell: "top prize{,s} | jackpot" gives three phrases.
 */
export function expandPhrases(notation: string): string[][] {
  return notation
    .split(/[|\n]/)
    .flatMap((pattern) => braces.expand(pattern.trim()))
    .map((phrase) => phrase.split(' ').filter(Boolean))
    .filter((words) => words.length > 0);
}

export function buildWordSet(notation: string): Set<string> {
  return new Set(notation.split(/\s+/).flatMap((pattern) => expandPhrases(pattern).flat()));
}

function createNode<Value>(): PhraseIndex<Value> {
  return { values: [], children: new Map() };
}

export function buildPhraseIndex<Value>(
  entries: Iterable<readonly [value: Value, notation: string]>,
): PhraseIndex<Value> {
  const root = createNode<Value>();
  for (const [value, notation] of entries) {
    for (const words of expandPhrases(notation)) {
      const node = words.reduce(
        (parent, word) => getOrCreate(parent.children, word, createNode<Value>),
        root,
      );
      if (!node.values.includes(value)) node.values.push(value);
    }
  }
  return root;
}

/** Returns every occurrence of a phrase, overlapping ones included, by start and then by end. */
export function findPhrases<Value>(
  index: PhraseIndex<Value>,
  tokens: readonly { text: string }[],
): PhraseMatch<Value>[] {
  const matches: PhraseMatch<Value>[] = [];
  for (const start of tokens.keys()) {
    let node: PhraseIndex<Value> | undefined = index;
    for (let end = start + 1; node; end += 1) {
      node = node.children.get(tokens[end - 1]?.text ?? '');
      node?.values.forEach((value) => matches.push({ value, start, end }));
    }
  }
  return matches;
}

/** Keeps the matches that overlap no heavier match, sorted by start. The earlier one wins a tie. */
export function selectLongestMatches<Match extends { start: number; end: number }>(
  matches: readonly Match[],
  getWeight: (match: Match) => number = ({ start, end }) => end - start,
): Match[] {
  const selected: Match[] = [];
  for (const match of matches.toSorted((a, b) => getWeight(b) - getWeight(a))) {
    const overlaps = selected.some(({ start, end }) => start < match.end && match.start < end);
    if (!overlaps) selected.push(match);
  }
  return selected.sort((a, b) => a.start - b.start);
}

export function listIndexWords(index: PhraseIndex<unknown>): Set<string> {
  const words = new Set<string>();
  const nodes = [index];
  for (const node of nodes) {
    for (const [word, child] of node.children) {
      words.add(word);
      nodes.push(child);
    }
  }
  return words;
}
