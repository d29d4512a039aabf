import { buildGame } from '../../../../tests/support/buildGame';
import { rankGames } from './rankGames';

function rankGameIds(scoresByGameId) {
  const games = [1002, 1001, 1003].map((gameNumber) => buildGame({ gameNumber }));
  const gamesById = new Map(games.map((game) => [game.id, game]));
  return rankGames({ gamesById, scoresByGameId }, null, 'score').map(({ game }) => game.id);
}

test('sorts equal scores by game number', () => {
  const scoresByGameId = { 1001: { total: 90 }, 1002: { total: 90 }, 1003: { total: 91 } };

  expect(rankGameIds(scoresByGameId)).toEqual(['1003', '1001', '1002']);
});

test('sorts a null score after a score of 0', () => {
  expect(rankGameIds({ 1003: { total: 0 } })).toEqual(['1003', '1001', '1002']);
});
