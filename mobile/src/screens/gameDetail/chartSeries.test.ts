import { addDays } from '@prizetally/domain/dates';
import { buildChartSeries } from './chartSeries';

function buildDays(counts) {
  return counts.map((topPrizesRemaining, index) => ({
    date: addDays('2026-01-01', index),
    topPrizesRemaining,
  }));
}

test.each([[[]], [[4]]])('returns null for the counts %j', (counts) => {
  expect(buildChartSeries(buildDays(counts))).toBeNull();
});

test('keeps axisMaximum above 0 when every count is 0', () => {
  expect(buildChartSeries(buildDays([0, 0, 0])).axisMaximum).toBe(2);
});

test('rounds axisMaximum up to an even number', () => {
  expect(buildChartSeries(buildDays([5, 4])).axisMaximum).toBe(6);
});

test('repeats the previous count for a date with no report', () => {
  const [firstDay, , thirdDay] = buildDays([5, 4, 3]);

  expect(buildChartSeries([firstDay, thirdDay]).values).toEqual([5, 5, 3]);
});

test('keeps the last count when it samples a long history', () => {
  const { values } = buildChartSeries(buildDays([...Array(999).fill(1), 0]));

  expect(values).toEqual([...Array(119).fill(1), 0]);
});
