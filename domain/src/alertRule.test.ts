import { buildTopPrizeGame } from '../../tests/support/buildTopPrizeGame';
import { alertConditionSchema, getAlertRuleId, getIneligibilityReason } from './alertRule';

test('defaults gameId and threshold to null', () => {
  expect(alertConditionSchema.parse({ type: 'lastTopPrize' })).toEqual({
    type: 'lastTopPrize',
    gameId: null,
    threshold: null,
  });
});

test.each([
  { type: 'jackpot' },
  { type: 'scoreAbove' },
  { type: 'scoreAbove', threshold: 0 },
  { type: 'scoreAbove', threshold: 100 },
  { type: 'scoreAbove', threshold: 80.5 },
  { type: 'scoreAbove', threshold: '80' },
  { type: 'lastTopPrize', threshold: 80 },
  { type: 'lastTopPrize', gameId: '1001/history' },
  { type: 'lastTopPrize', gameId: '' },
  { type: 'newGame', gameId: '1001' },
])('rejects the condition %j', (condition) => {
  expect(alertConditionSchema.safeParse(condition).success).toBe(false);
});

test.each([
  [{ type: 'newGame', gameId: null, threshold: null }, 'newGame-any'],
  [{ type: 'scoreAbove', gameId: '1001', threshold: 80 }, 'scoreAbove-1001-80'],
])('derives the id of %j', (condition, expected) => {
  expect(getAlertRuleId(condition)).toBe(expected);
});

test.each([
  ['lastTopPrize', 1, {}, null],
  ['lastTopPrize', 1, { status: 'closing' }, null],
  ['lastTopPrize', 0, {}, 'noTopPrizes'],
  ['topPrizeClaimed', 0, {}, 'noTopPrizes'],
  ['scoreAbove', 0, {}, null],
  ['scoreAbove', 1, { status: 'closed' }, 'notOnSale'],
  ['topPrizeClaimed', 1, { isPromotional: true }, 'notOnSale'],
])(
  '%s on a game with %i top prizes and %j has ineligibility reason %s',
  (type, remaining, overrides, expected) => {
    expect(getIneligibilityReason(type, buildTopPrizeGame(remaining, overrides))).toBe(expected);
  },
);
