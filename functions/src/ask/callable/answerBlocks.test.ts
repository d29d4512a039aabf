import { buildGame } from '../../../../tests/support/buildGame';
import { assembleAnswer, markBold } from '../format/draft';
import { buildAnswerBlocks } from './answerBlocks';

const GAME_CITATION = { type: 'game', game: buildGame(), spans: [] };

function citeStore(id) {
  return { type: 'store', store: { id, name: 'Stop N Go', city: 'Waco' }, spans: [] };
}

function buildBlocks(lines, citations) {
  return buildAnswerBlocks(
    assembleAnswer({ outcome: 'answer', lead: lines.join('\n') }),
    citations,
  );
}

function summarizeBlock(block) {
  return [(block.game ?? block.store)?.id, block.spans.map((span) => span.text).join('')];
}

test('splits a paragraph at its bold ranges', () => {
  const blocks = buildBlocks(['Intro', `${markBold('2')} of ${markBold('4')}`], []);

  expect(blocks[1].spans).toEqual([
    { text: '2', isBold: true },
    { text: ' of ', isBold: false },
    { text: '4', isBold: true },
  ]);
});

test('turns a list line into the row of its game', () => {
  const lines = ['Best odds:', 'Bluebonnet Bucks (#1001, $5): 1 in 4.00', 'A note.'];

  expect(buildBlocks(lines, [GAME_CITATION]).map(summarizeBlock)).toEqual([
    [undefined, 'Best odds:'],
    ['1001', '1 in 4.00'],
    [undefined, 'A note.'],
  ]);
});

test("puts each of a row's figures on its own line", () => {
  const [block] = buildBlocks(['Bluebonnet Bucks (#1001): odds 1 in 4; 2 left'], [GAME_CITATION]);

  expect(summarizeBlock(block)).toEqual(['1001', 'Odds 1 in 4\n2 left']);
});

test('keeps a sentence and appends the row of its game', () => {
  const sentence = 'Bluebonnet Bucks (#1001) costs $5.';

  expect(buildBlocks([sentence], [GAME_CITATION]).map(summarizeBlock)).toEqual([
    [undefined, sentence],
    ['1001', ''],
  ]);
});

test('pairs stores that share a label with their lines in order', () => {
  const lines = ['Stop N Go, Waco: 3', 'Stop N Go, Waco: 2'];

  expect(buildBlocks(lines, ['a', 'b'].map(citeStore)).map(summarizeBlock)).toEqual([
    ['a', '3'],
    ['b', '2'],
  ]);
});

test('gives no figure to stores whose lines cannot be told apart', () => {
  const lines = ['Stop N Go, Waco: $500', 'Stop N Go, Waco: $200', 'Stop N Go, Waco: $100'];

  expect(buildBlocks(lines, ['a', 'b'].map(citeStore)).map(summarizeBlock)).toEqual([
    ...lines.map((line) => [undefined, line]),
    ['a', ''],
    ['b', ''],
  ]);
});
