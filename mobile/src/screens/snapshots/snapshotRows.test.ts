import { buildSnapshotRows } from './snapshotRows';

const day = { date: '2027-01-02', previousDate: '2026-12-30' };

test('adds one row for consecutive missing days', () => {
  expect(buildSnapshotRows([day], day.date)).toMatchObject([
    { type: 'day' },
    { type: 'missing', range: { startDate: '2026-12-31', endDate: '2027-01-01' } },
  ]);
});

test.each([
  ['2027-01-03', 'missing'],
  [null, 'day'],
])('with endDate %s, the first row has type %s', (endDate, type) => {
  expect(buildSnapshotRows([day], endDate)[0]).toMatchObject({ type });
});
