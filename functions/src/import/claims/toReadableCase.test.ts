import { toReadableCase } from './toReadableCase';

test.each([
  'Murphy USA 7356',
  '7-Eleven Convenience Store #35507A',
  'Wal-Mart Supercenter #266',
  'My Country Store, LLC',
  "Casey's #12",
  "JJ's EZ Mart II",
  'The Market at Tomball',
  'QuikTrip #998',
  'H-E-B',
  'HEB Food Store #016',
  'Peña Grocery',
  '1601 W State Hwy 114',
  '702 FM 1960 Rd',
  '2201 SW 1st St Ste B',
  '510 N I-35E',
  'McAllen',
  "Port O'Connor",
  'El Paso',
])('restores %j from upper and lower case', (expected) => {
  expect(toReadableCase(expected.toUpperCase())).toBe(expected);
  expect(toReadableCase(expected.toLowerCase())).toBe(expected);
});
