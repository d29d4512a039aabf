import { parseGameList } from './parseGameList';

const LIST_HTML = `
  <p>Scratch Ticket Prizes Claimed as of June 1, 2026</p>
  <table>
    <tr><th>GAME<br>NUMBER</th><th> Start&nbsp;Date </th><th></th><th>Prizes Claimed</th></tr>
    <tr><td><a href="/games/details.html_77.html"> 1001 </a></td><td>07/21/25</td><td>*</td><td>---</td></tr>
    <tr><td></td><td></td><td></td><td>12</td></tr>
    <tr><td>1002</td><td></td><td></td><td>3</td></tr>
  </table>`;

function parseList(text) {
  return parseGameList({ name: 'all.html', text });
}

test('reads the as-of date', () => {
  expect(parseList(LIST_HTML).asOfDate).toBe('2026-06-01');
});

test("reads each game's first row, with null for an absent value", () => {
  expect([...parseList(LIST_HTML).gamesByNumber]).toEqual([
    [1001, { startDate: '2025-07-21', detailLink: '/games/details.html_77.html' }],
    [1002, { startDate: null, detailLink: null }],
  ]);
});

test('refuses a truncated list', () => {
  const truncatedHtml = LIST_HTML.slice(0, LIST_HTML.indexOf('<tr><td>1002'));

  expect(() => parseList(truncatedHtml)).toThrow('all.html is truncated');
});

test('refuses an error page', () => {
  expect(() => parseList('<h1>Not Found</h1>')).toThrow('all.html has no table of games');
});
