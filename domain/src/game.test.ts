import { buildGame } from '../../tests/support/buildGame';
import { catalogGameSchema, gameSchema, getClaimDeadline, isGameOnSale, isOpenGame } from './game';

describe.each([
  { status: 'active', isPromotional: false, isOpen: true, isOnSale: true },
  { status: 'closing', isPromotional: false, isOpen: true, isOnSale: true },
  { status: 'closed', isPromotional: false, isOpen: false, isOnSale: false },
  { status: 'active', isPromotional: true, isOpen: true, isOnSale: false },
])('status $status with isPromotional $isPromotional', ({ isOpen, isOnSale, ...overrides }) => {
  test(`isOpenGame returns ${isOpen}`, () => {
    expect(isOpenGame(buildGame(overrides))).toBe(isOpen);
  });

  test(`isGameOnSale returns ${isOnSale}`, () => {
    expect(isGameOnSale(buildGame(overrides))).toBe(isOnSale);
  });
});

test('the claim deadline is 180 days after closeDate', () => {
  expect(getClaimDeadline({ closeDate: '2026-05-04' })).toBe('2026-10-31');
});

test('the claim deadline is null when closeDate is null', () => {
  expect(getClaimDeadline({ closeDate: null })).toBeNull();
});

test('catalogGameSchema strips every figure from a game', () => {
  expect(catalogGameSchema.parse(buildGame())).toEqual({
    id: '1001',
    gameNumber: 1001,
    name: 'Bluebonnet Bucks',
    price: 5,
    status: 'active',
    isPromotional: false,
  });
});

test.each(['overallOdds', 'startDate', 'ticketsPrinted', 'packSize', 'packGuarantee'])(
  'gameSchema keeps a null %s',
  (fieldName) => {
    expect(gameSchema.parse(buildGame({ [fieldName]: null }))[fieldName]).toBeNull();
  },
);
