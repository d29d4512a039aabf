import { alertConditionSchema } from '@prizetally/domain/alertRule';
import { buildTopPrizeGame } from '../../../tests/support/buildTopPrizeGame';
import { matchEvents } from './matchEvents';

const game = buildTopPrizeGame(3);
const depletedGame = buildTopPrizeGame(0, { gameNumber: 1002 });
const claim = { type: 'topPrizeClaimed', game, claimedCount: 1 };
const lastClaim = [
  { type: 'topPrizeClaimed', game: depletedGame, claimedCount: 2 },
  { type: 'lastTopPrize', game: depletedGame },
];

function listDescriptions(events, conditions, favoriteGameIds = []) {
  return matchEvents(events, alertConditionSchema.array().parse(conditions), favoriteGameIds).map(
    ({ description }) => description,
  );
}

test('a rule with a gameId ignores other games', () => {
  expect(
    listDescriptions([claim, ...lastClaim], [{ type: 'topPrizeClaimed', gameId: '1001' }]),
  ).toEqual(['1 top prize of $500 claimed. 3 of 4 left.']);
});

test('a rule without a gameId matches every game', () => {
  expect(listDescriptions([claim, ...lastClaim], [{ type: 'topPrizeClaimed' }])).toEqual([
    '1 top prize of $500 claimed. 3 of 4 left.',
    '2 top prizes of $500 claimed. 0 of 4 left.',
  ]);
});

test('lists a last top prize once when three rules and a favorite match it', () => {
  const conditions = [
    { type: 'topPrizeClaimed' },
    { type: 'lastTopPrize' },
    { type: 'lastTopPrize', gameId: '1002' },
  ];

  expect(listDescriptions(lastClaim, conditions, ['1002'])).toEqual([
    'The last $500 top prize was claimed.',
  ]);
});

test('a favorite matches no event but lastTopPrize', () => {
  expect(listDescriptions([claim, ...lastClaim], [], ['1001'])).toEqual([]);
});

test('sorts by event type, then by topPrizeAmount descending', () => {
  const largeClaim = {
    ...claim,
    game: buildTopPrizeGame(1, { gameNumber: 1003, topPrizeAmount: 1e6 }),
  };
  const events = [claim, largeClaim, { type: 'newGame', game }, ...lastClaim];
  const conditions = [{ type: 'topPrizeClaimed' }, { type: 'newGame' }, { type: 'lastTopPrize' }];

  expect(listDescriptions(events, conditions)).toEqual([
    'The last $500 top prize was claimed.',
    'New $5 game with 3 top prizes of $500 left.',
    '1 top prize of $1,000,000 claimed. 1 of 4 left.',
    '1 top prize of $500 claimed. 3 of 4 left.',
  ]);
});

test.each([
  [79, 80, []],
  [80, 81, ['Its score rose above 80.']],
  [81, 82, []],
  [null, 93, ['Its score rose above 80.']],
  [null, 80, []],
])('with threshold 80, a score from %s to %i gives %j', (previousScore, score, expected) => {
  const event = { type: 'scoreIncreased', game, previousScore, score };

  expect(listDescriptions([event], [{ type: 'scoreAbove', threshold: 80 }])).toEqual(expected);
});

test('names the highest crossed threshold', () => {
  const event = { type: 'scoreIncreased', game, previousScore: 60, score: 85 };
  const conditions = [70, 80, 90].map((threshold) => ({ type: 'scoreAbove', threshold }));

  expect(listDescriptions([event], conditions)).toEqual(['Its score rose above 80.']);
});
