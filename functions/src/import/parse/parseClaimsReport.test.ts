import { parseClaimsReport } from './parseClaimsReport';

const HEADER =
  '"Date Claimed","Selling Retailer","Selling Retailer Address","Selling Retailer City","Selling Retailer Zip Code","Pack Number","Ticket Number"';
const ROW = '"08/31/26","CORNER STORE, LLC","INDUSTRIAL PARK","GRAPEVINE","76051",24297,60';
const EXPECTED_CLAIM = {
  claimDate: '2026-08-31',
  retailer: {
    name: 'CORNER STORE, LLC',
    address: 'INDUSTRIAL PARK',
    city: 'GRAPEVINE',
    zipCode: '76051',
  },
  packNumber: 24297,
  ticketNumber: 60,
};

function parseLines(...lines) {
  const warnings = [];
  const claims = parseClaimsReport({ name: 'claims.csv', text: lines.join('\r\n') }, warnings);
  return { claims, warnings };
}

test.each([
  ["the state's format", ROW],
  ['leading zeros', ROW.replace('24297,60', '0024297,060')],
  ['a four-digit year', ROW.replace('08/31/26', '8/31/2026')],
  ['a ZIP+4 code', ROW.replace('76051', '76051-1234')],
  ['padding and control characters', ROW.replace('INDUSTRIAL PARK', ' INDUSTRIAL  PARK\0')],
])('reads a row with %s', (_, row) => {
  expect(parseLines(HEADER, row)).toEqual({ claims: [EXPECTED_CLAIM], warnings: [] });
});

test("drops an additional column, such as a winner's name", () => {
  expect(parseLines(`${HEADER},"Winner"`, `${ROW},"A. Person"`).claims).toEqual([EXPECTED_CLAIM]);
});

test.each([
  ['TLC PROMOTIONS-DALLAS SOUTH', null],
  ['TLC FOOD MART', expect.anything()],
  ['LOTTERY DEPOT', expect.anything()],
])('tells whether %j is a retailer or the lottery itself', (name, expectedRetailer) => {
  const { claims } = parseLines(HEADER, ROW.replace('CORNER STORE, LLC', name));

  expect(claims[0].retailer).toEqual(expectedRetailer);
});

test('skips an invalid row with a warning, and keeps the others', () => {
  expect(parseLines(HEADER, ROW.replace('76051', '760'), ROW)).toEqual({
    claims: [EXPECTED_CLAIM],
    warnings: [expect.stringContaining('line 2: "Selling Retailer Zip Code" must be five digits')],
  });
});

test('refuses a file with day-first dates, whose other dates would be misread', () => {
  const rows = [ROW.replace('08/31', '01/09'), ROW.replace('08/31', '31/08')];

  expect(() => parseLines(HEADER, ...rows)).toThrow('line 3: "Date Claimed" must be a date');
});
