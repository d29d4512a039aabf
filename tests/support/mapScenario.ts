import { addDays } from '@prizetally/domain/dates';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildGame } from './buildGame';
import { createTestAccount } from './createTestAccount';
import { resetEmulators } from './emulators';
import { renderApp } from './renderApp';
import { buildClaimRow, seedGameData } from './seedGameData';
import { openTab } from './userActions';

const AS_OF_DATE = '2026-06-01';

const SUNRISE = {
  storeName: 'SUNRISE FOOD MART',
  address: '100 MAIN ST #4',
  city: 'HOUSTON',
  zipCode: '77002',
};
const BAYOU = { ...SUNRISE, storeName: 'BAYOU MART', address: '7 TRAVIS ST' };
const HEIGHTS = { ...SUNRISE, storeName: 'HEIGHTS MART', address: '8 YALE ST', zipCode: '77008' };
const CAPITOL = {
  storeName: 'CAPITOL MART',
  address: '9 CONGRESS AVE',
  city: 'AUSTIN',
  zipCode: '78701',
};

function buildPrizeTiers(topPrizeAmount: number) {
  return [
    { amount: topPrizeAmount, total: 10, remaining: 3 },
    { amount: 20, total: 240, remaining: 100 },
  ];
}

const GAMES = [
  buildGame({ prizeTiers: buildPrizeTiers(500) }),
  buildGame({
    gameNumber: 1002,
    name: 'Longhorn Loot',
    price: 20,
    prizeTiers: buildPrizeTiers(1_000_000),
  }),
];

/** Five claims are on the map. The last two are too old, and a promotion of the lottery. */
const CLAIMS = [
  { ...SUNRISE, claimDate: '2026-05-30' },
  { ...BAYOU, claimDate: '2026-05-20' },
  { ...HEIGHTS, claimDate: '2026-05-10' },
  { ...CAPITOL, claimDate: '2026-04-01' },
  { ...SUNRISE, claimDate: '2026-03-01', gameNumber: 1002 },
  { ...SUNRISE, claimDate: '2025-06-01' },
  { ...CAPITOL, storeName: 'TLC PROMOTIONS-AUSTIN', claimDate: '2026-05-31' },
].map(buildClaimRow);

export async function seedMapData() {
  await resetEmulators();
  await seedGameData({ games: GAMES, claims: CLAIMS, asOfDate: AS_OF_DATE });
}

/** Imports the next day, with one more claim. `storeFields` override those of Capitol Mart. */
export async function importNextClaim(storeFields = {}) {
  const asOfDate = addDays(AS_OF_DATE, 1);
  const claim = buildClaimRow({ ...CAPITOL, ...storeFields, claimDate: asOfDate });
  await seedGameData({ games: GAMES, claims: [...CLAIMS, claim], asOfDate });
}

export async function renderMap(services = {}) {
  const account = await createTestAccount({ tier: 'gold' });
  const app = await renderApp({ account, services });
  await openTab('Map');
  await screen.findByText(/top prizes? in view/);
  return { app, account };
}

export async function pressText(text: string) {
  fireEvent.press((await screen.findAllByText(text))[0]);
}

export function listStoreNames(listTestId = 'claim-list') {
  const titles = within(screen.getByTestId(listTestId)).queryAllByText(/ Mart$/);
  return titles.map((title) => title.props.children);
}
