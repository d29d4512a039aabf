import { buildGame } from '../../tests/support/buildGame';
import { searchGames } from './gameSearch';

const GAMES = [
  buildGame({ gameNumber: 1001, name: 'Gran Lotería' }),
  buildGame({ gameNumber: 2002, name: '$50,000 Prairie Ca$h' }),
];

test.each([
  ['loteria gran', ['1001']],
  ['#2002', ['2002']],
  ['50000 cash', ['2002']],
  ['loteria cash', []],
  ['  ', ['1001', '2002']],
])('the query "%s" finds the games %j', (searchQuery, expectedIds) => {
  expect(searchGames(GAMES, searchQuery).map((game) => game.id)).toEqual(expectedIds);
});
