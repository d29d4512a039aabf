import { buildTopPrizeGame } from '../../../../tests/support/buildTopPrizeGame';
import { alertRuleFormSchema } from './alertRuleForm';

function parseForm(fields) {
  return alertRuleFormSchema.safeParse({
    type: 'scoreAbove',
    game: null,
    threshold: '',
    ...fields,
  });
}

test.each(['85', ' 85 ', '085', '85.0'])('reads the threshold "%s" as 85', (threshold) => {
  expect(parseForm({ threshold }).data).toEqual({
    type: 'scoreAbove',
    gameId: null,
    threshold: 85,
  });
});

test.each(['', '0', '100', '-5', '85.5', '85,5', 'high'])(
  'rejects the threshold "%s"',
  (threshold) => {
    expect(parseForm({ threshold }).error.issues).toMatchObject([{ path: ['threshold'] }]);
  },
);

test('newGame ignores the hidden game and threshold fields', () => {
  const fields = { type: 'newGame', game: buildTopPrizeGame(0), threshold: 'high' };

  expect(parseForm(fields).data).toEqual({ type: 'newGame', gameId: null, threshold: null });
});

test('rejects a top prize rule on a game without top prizes', () => {
  const { error } = parseForm({ type: 'lastTopPrize', game: buildTopPrizeGame(0) });

  expect(error.issues).toMatchObject([
    { path: ['game'], message: expect.stringContaining('no top prizes left') },
  ]);
});
