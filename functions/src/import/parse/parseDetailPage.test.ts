import { parseDetailPage } from './parseDetailPage';

function parsePage(bodyHtml) {
  return parseDetailPage({ name: 'details.html', text: `<h2>Game No. 1001 - 777</h2>${bodyHtml}` });
}

test('reads every figure across line breaks and inline tags', () => {
  const details = parsePage(`
    <ul><li>Pack Size: 15 tickets</li><li>Guaranteed Total Prize Amount = $1,850 per pack</li></ul>
    <p>There are approximately <b>10,379,010</b>* tickets in 777.</p>
    <p>OVERALL ODDS of winning any prize in 777 are
       1&nbsp;in 3.49** (see back of ticket).</p>`);

  expect(details).toEqual({
    gameNumber: 1001,
    overallOdds: 3.49,
    ticketsPrinted: 10_379_010,
    packSize: 15,
    packGuarantee: 1850,
  });
});

test.each(['9s In A Line', 'Lucky No. 7', 'Ms.PAC-MAN', '1 in 100'])(
  'reads the odds of %j',
  (name) => {
    const details = parsePage(`<p>Overall odds of winning any prize in ${name} are 1 in 4.45.</p>`);

    expect(details.overallOdds).toBe(4.45);
  },
);

test('gives null for each figure that the page does not state', () => {
  expect(parsePage('')).toEqual({
    gameNumber: 1001,
    overallOdds: null,
    ticketsPrinted: null,
    packSize: null,
    packGuarantee: null,
  });
});

test('ignores scripts and comments', () => {
  const sentence = 'Overall odds of winning any prize in 777 are 1 in 2.00';

  expect(parsePage(`<script>${sentence}</script><!-- ${sentence} -->`).overallOdds).toBeNull();
});

test('refuses an error page', () => {
  const file = { name: 'details.html', text: '<h1>Not Found</h1>' };

  expect(() => parseDetailPage(file)).toThrow('details.html is not a detail page');
});

test('refuses a page that is cut inside its odds', () => {
  const text = '<html><h2>Game No. 1001</h2><p>Overall odds of winning any prize are 1 in 3';

  expect(() => parseDetailPage({ name: 'details.html', text })).toThrow('is truncated');
});

test.each(['3,87', '3.8.7', '0.87'])('gives null for the malformed odds %j', (odds) => {
  expect(parsePage(`Overall odds of winning any prize are 1 in ${odds}`).overallOdds).toBeNull();
});
