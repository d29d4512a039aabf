import { applyPricePoint } from './pricePoint';

const CHANGED_AT = Date.parse('2026-06-01T12:00Z');
const NEXT_CHANGE_AT = Date.parse('2026-07-01T12:00Z');
const LOCKED_STATE = { pricePoint: 5, pricePointChangedAt: CHANGED_AT };

test('does not count the first choice as a change', () => {
  const result = applyPricePoint({ pricePoint: null, pricePointChangedAt: null }, 5, CHANGED_AT);

  expect(result).toEqual({ pricePoint: 5, pricePointChangedAt: null, lockedUntil: null });
});

test('does not extend the lock when the current price point is repeated', () => {
  const result = applyPricePoint(LOCKED_STATE, 5, NEXT_CHANGE_AT - 1);

  expect(result).toEqual({ ...LOCKED_STATE, lockedUntil: null });
});

test('refuses a change until 30 days have passed', () => {
  const result = applyPricePoint(LOCKED_STATE, 10, NEXT_CHANGE_AT - 1);

  expect(result).toEqual({ ...LOCKED_STATE, lockedUntil: NEXT_CHANGE_AT });
});

test('accepts a change after exactly 30 days', () => {
  const result = applyPricePoint(LOCKED_STATE, 10, NEXT_CHANGE_AT);

  expect(result).toEqual({
    pricePoint: 10,
    pricePointChangedAt: NEXT_CHANGE_AT,
    lockedUntil: null,
  });
});
