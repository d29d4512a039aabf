import { buildGame } from '../../../../tests/support/buildGame';
import { rankGames } from './rankGames';

test('sorts equal scores by game number, and a null score after a score of 0', () => {
  const games = [1004, 1003, 1002, 1001].map((gameNumber) => buildGame({ gameNumber }));
  const gamesById = new Map(games.map((game) => [game.id, game]));
  const scoresByGameId = { 1002: { total: 0 }, 1003: { total: 90 }, 1004: { total: 90 } };

  const rankedGames = rankGames({ gamesById, scoresByGameId }, null, 'score');

  expect(rankedGames.map(({ game }) => game.id)).toEqual(['1003', '1004', '1002', '1001']);
});
