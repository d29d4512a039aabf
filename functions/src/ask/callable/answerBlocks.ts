import type { AnswerBlock, CitationBlock, TextSpan } from '@prizetally/domain/ask';
import { formatDollars } from '@prizetally/domain/format';
import type { AskAnswer, TextRange } from '../askAnswer';
import { capitalizeText } from '../format/wording';

type FormattedText = Pick<AskAnswer, 'text' | 'boldRanges'>;

interface Line extends TextRange {
  text: string;
}

interface ListEntry {
  line: Line;
  label: string;
  citation: CitationBlock;
}

function splitLines(text: string): Line[] {
  return [...text.matchAll(/.+/g)].map(({ 0: line, index }) => ({
    text: line,
    start: index,
    end: index + line.length,
  }));
}

function sliceSpans({ text, boldRanges }: FormattedText, start: number, end: number): TextSpan[] {
  const boundaries = boldRanges
    .flatMap((range) => [range.start, range.end])
    .filter((offset) => offset > start && offset < end);
  return [start, ...boundaries].map((offset, index) => ({
    text: text.slice(offset, boundaries[index] ?? end),
    isBold: boldRanges.some((range) => range.start <= offset && offset < range.end),
  }));
}

/** Returns the text after the entry's label, with each figure on a line of its own. */
function sliceFigures(answer: FormattedText, { line, label }: ListEntry): TextSpan[] {
  return sliceSpans(answer, line.start + label.length, line.end).map(({ text, isBold }, index) => ({
    text: (index === 0 ? capitalizeText(text) : text).replaceAll('; ', '\n'),
    isBold,
  }));
}

/** Returns the labels that start a record's line in a list. Its row shows the same facts. */
function listLabels(citation: CitationBlock): string[] {
  if (citation.type === 'store') {
    const { name, address, city } = citation.store;
    return [`${name}, ${city}: `, `${name}, ${address}, ${city}: `];
  }
  const { name, gameNumber, price } = citation.game;
  const details = ['', `, ${formatDollars(price)}`, `, ${formatDollars(price)}, closed`];
  return details.map((detail) => `${name} (#${gameNumber}${detail}): `);
}

function findLabel(line: Line, citation: CitationBlock): string | undefined {
  return listLabels(citation).find((label) => line.text.startsWith(label));
}

/**
 * Stores of one chain share a label. They are paired with its lines in order, and only when each
 * has one line, so that a row never shows another store's figures.
 */
function findListEntry(line: Line, lines: Line[], citations: CitationBlock[]): ListEntry | null {
  const candidates = citations.filter((citation) => findLabel(line, citation));
  const label = candidates[0] && findLabel(line, candidates[0]);
  if (!label) return null;
  const labeledLines = lines.filter(({ text }) => text.startsWith(label));
  const citation = candidates[labeledLines.indexOf(line)];
  return citation && labeledLines.length === candidates.length ? { line, label, citation } : null;
}

/**
 * Turns each list line into the row of its record, so that the screen does not show a list twice.
 * Other lines become paragraphs, and other citations follow them.
 */
export function buildAnswerBlocks(
  answer: FormattedText,
  citations: CitationBlock[],
): AnswerBlock[] {
  const lines = splitLines(answer.text);
  const entries = lines.flatMap((line) => findListEntry(line, lines, citations) ?? []);
  const lineBlocks = lines.map((line): AnswerBlock => {
    const entry = entries.find((candidate) => candidate.line === line);
    return entry
      ? { ...entry.citation, spans: sliceFigures(answer, entry) }
      : { type: 'paragraph', spans: sliceSpans(answer, line.start, line.end) };
  });
  const listedCitations = new Set(entries.map((entry) => entry.citation));
  return [...lineBlocks, ...citations.filter((citation) => !listedCitations.has(citation))];
}
