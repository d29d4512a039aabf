import { parsePrizeReport } from './parsePrizeReport';

const TITLE = '"Scratch-Off Prizes as of 06/01/2026"';
const HEADER =
  '"Game Number","Game Name","Game Close Date","Ticket Price","Prize Level","Total Prizes in Level","Prizes Claimed"';
const FIRST_GAME_LINES = [
  '1001,"Pecan Cash","07/28/2026",5,"5","2000",1000',
  '1001,"Pecan Cash","07/28/2026",5,"500","2",',
  '1001,"Pecan Cash","07/28/2026",5,"TOTAL","2002",1000',
];
const LAST_GAME_LINES = [
  '1002,"Mesa Millions",,20,"20","238",110',
  '1002,"Mesa Millions",,20,"TOTAL","250",120',
  '1002,"Mesa Millions",,20,"1000000","12",10',
];
const REPORT_TEXT = joinLines([TITLE, HEADER, ...FIRST_GAME_LINES, ...LAST_GAME_LINES]);

function joinLines(lines) {
  return lines.map((line) => `${line}\r\n`).join('');
}

function parseReport(text) {
  return parsePrizeReport({ name: 'scratchoff.csv', text }, '2026-06-02');
}

test('reads the as-of date', () => {
  expect(parseReport(REPORT_TEXT).asOfDate).toBe('2026-06-01');
});

test('reads a game, with an empty claimed cell as 0 and without TOTAL as a tier', () => {
  expect(parseReport(REPORT_TEXT).games[0]).toEqual({
    gameNumber: 1001,
    name: 'Pecan Cash',
    price: 5,
    closeDate: '2026-07-28',
    prizeTiers: [
      { amount: 500, total: 2, remaining: 2 },
      { amount: 5, total: 2000, remaining: 1000 },
    ],
  });
});

test('takes a row after TOTAL as the top prize', () => {
  const [topTier] = parseReport(REPORT_TEXT).games[1].prizeTiers;

  expect(topTier).toEqual({ amount: 1_000_000, total: 12, remaining: 2 });
});

test.each(['$100, $200 OR $1,000!', 'Trailer® Dream™', '777', "'7-11-21", 'Mesa Millions'])(
  'keeps the name %j',
  (name) => {
    const report = parseReport(REPORT_TEXT.replaceAll('Pecan Cash', () => name));

    expect(report.games.map((game) => game.name)).toEqual([name, 'Mesa Millions']);
  },
);

test.each([
  ['a formatted prize level', (text) => text.replace('"1000000"', () => '"$1,000,000"')],
  ['--- as the claimed count', (text) => text.replace('"2",', '"2",---')],
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['LF line breaks', (text) => text.replaceAll('\r\n', '\n')],
  ['CR line breaks', (text) => text.replaceAll('\r\n', '\r')],
  ['no final line break', (text) => text.trimEnd()],
  ['no quotes', (text) => text.replaceAll('"', '')],
  ['quoted empty cells', (text) => text.replaceAll(',,', ',"",')],
  ['semicolons', (text) => text.replaceAll(',', ';')],
  ['tabs', (text) => text.replaceAll(',', '\t')],
  ['spaces after the delimiters', (text) => text.replaceAll(',', ', ')],
  ['spaces after the cells', (text) => text.replace(/,|\r/g, ' $&')],
  ['a padded title', (text) => text.replace(TITLE, `${TITLE},,,,,,`)],
  ['blank rows', (text) => text.replaceAll('\r\n', '\r\n,,,,,,\r\n\r\n')],
  [
    'other letter case',
    (text) => text.replace(HEADER, HEADER.toUpperCase()).replaceAll('"TOTAL"', 'Total'),
  ],
  ['thousands separators', (text) => text.replace('"2000"', '"2,000"')],
  ['short dates', (text) => text.replaceAll('07/28/2026', '7/28/26')],
  ['reordered columns', (text) => text.replace(/^([^,\r\n]+),([^,]+),/gm, '$2,$1,')],
])('gives the same report with %s', (_, transformText) => {
  expect(parseReport(transformText(REPORT_TEXT))).toEqual(parseReport(REPORT_TEXT));
});

test('reads every game when one name holds an unescaped quote', () => {
  const report = parseReport(REPORT_TEXT.replaceAll('Pecan Cash', 'Big "6" Cash'));

  expect(report.games).toMatchObject([
    { name: 'Big "6" Cash', price: 5 },
    { name: 'Mesa Millions' },
  ]);
});

describe('an invalid game', () => {
  test.each([
    [
      '"500","2"',
      '"$1,000/wk**","2"',
      '"Prize Level" must be a dollar amount, received "$1,000/wk**"',
    ],
    ['"500","2"', '"PRIZE PACK","2"', 'received "PRIZE PACK"'],
    ['"500","2"', '"5","2"', 'repeats the prize level 5'],
    ['"2",', '"2",3', 'line 4: "Prizes Claimed" must be at most the 2 printed'],
    ['"2",', '"2",n/a', '"Prizes Claimed" must be an integer, received "n/a"'],
    ['"2002",1000', '"2003",1000', 'its TOTAL row has 2003 and 1000'],
    ['"2002",1000', '"2002",999', 'its TOTAL row has 2002 and 999'],
    [FIRST_GAME_LINES[2], '', 'no TOTAL row'],
    ['5,"500"', '10,"500"', '"Ticket Price" must be 5'],
    ['07/28/2026', '07/29/2026', 'the close dates 2026-07-29 and 2026-07-28'],
    ['07/28/2026', 'soon', '"Game Close Date" must be a date'],
  ])('is set aside with a warning when %s becomes %s', (original, replacement, expectedCause) => {
    const report = parseReport(REPORT_TEXT.replace(original, () => replacement));

    expect(report).toMatchObject({ games: [{ gameNumber: 1002 }], invalidGameNumbers: [1001] });
    expect(report.warnings).toEqual([expect.stringContaining(expectedCause)]);
    expect(report.warnings[0]).toContain('Game 1001');
  });

  test('is not taken for a truncation when it is last and complete', () => {
    const text = REPORT_TEXT.replace('"1000000"', '"PRIZE PACK"').trimEnd();

    expect(parseReport(text).invalidGameNumbers).toEqual([1002]);
  });

  test('is not taken for a truncation when it lacks a tier in a file that lists TOTAL last', () => {
    const [lowTier, total, topTier] = LAST_GAME_LINES;
    const text = joinLines([TITLE, HEADER, lowTier, topTier, total, ...FIRST_GAME_LINES.slice(1)]);

    expect(parseReport(text)).toMatchObject({
      games: [{ gameNumber: 1002 }],
      invalidGameNumbers: [1001],
    });
  });
});

test('skips a footnote row with a warning', () => {
  const report = parseReport(`${REPORT_TEXT}**Paid weekly\r\n`);

  expect(report.games).toHaveLength(2);
  expect(report.warnings).toEqual([expect.stringContaining('line 9: "Game Number" must be')]);
});

describe('an unusable file', () => {
  test.each([
    ['a tier', LAST_GAME_LINES],
    ['TOTAL', [LAST_GAME_LINES[0], LAST_GAME_LINES[2], LAST_GAME_LINES[1]]],
  ])('is one cut at any offset in a last game that ends with %s', (_, lines) => {
    const prefix = joinLines([TITLE, HEADER, ...FIRST_GAME_LINES]);
    const gameText = lines.join('\r\n');

    for (let length = 1; length < gameText.length; length += 1) {
      expect(() => parseReport(prefix + gameText.slice(0, length))).toThrow('is truncated');
    }
  });

  test.each([
    ['is empty', '', 'expected a UTF-8 CSV file'],
    ['is UTF-16', Buffer.from(REPORT_TEXT, 'utf16le').toString(), 'expected a UTF-8 CSV file'],
    ['is an error page', '<html><h1>Service Unavailable</h1></html>', 'Service Unavailable'],
    ['holds no game', joinLines([TITLE, HEADER]), 'holds no game'],
    ['has no title', joinLines([HEADER, ...FIRST_GAME_LINES]), 'must contain "as of'],
    ['lacks a column', REPORT_TEXT.replace('Ticket Price', 'Cost'), 'no column "Ticket Price"'],
    ['is dated tomorrow', REPORT_TEXT.replace('06/01', '06/03'), '2026-06-03 is in the future'],
    ['has day-first dates', REPORT_TEXT.replaceAll('07/28', '28/07'), 'a date as MM/DD/YYYY'],
  ])('is one that %s', (_, text, expectedMessage) => {
    expect(() => parseReport(text)).toThrow(expectedMessage);
  });
});
