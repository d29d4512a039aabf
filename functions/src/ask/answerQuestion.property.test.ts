import { isPriceUnlocked, PRICE_POINTS } from '@prizetally/domain/access';
import { addDays } from '@prizetally/domain/dates';
import fc from 'fast-check';
import { ASK_CASES } from '../../../tests/support/ask/askCases';
import {
  answerChat,
  buildAskRequest,
  loadSampleRecords,
} from '../../../tests/support/ask/sampleRecords';
import { answerQuestion, findRequiredUserData } from './answerQuestion';
import { indexRecords } from './records/indexRecords';
import { restrictRecords } from './records/restrictRecords';
import { getVocabularyWords } from './vocabulary/concepts';

const RUN_OPTIONS = { seed: 20270102, numRuns: 200 };
const MAX_QUESTION_LENGTH = 500;
const GOLD = { tier: 'gold', pricePoint: null };
const PLATINUM = { tier: 'platinum', pricePoint: null };
const SILVER = { tier: 'silver', pricePoint: 5 };

const CHATS = ASK_CASES.map(({ chat }) => chat);
const wordArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...CHATS.flatMap((chat) => chat.split(' '))) },
  { weight: 2, arbitrary: fc.constantFrom(...getVocabularyWords()) },
  {
    weight: 1,
    arbitrary: fc.constantFrom(
      'constructor',
      '2/30',
      '0000-00-00',
      '12/31/9999',
      '$0',
      '9999999999',
      'feb 31',
    ),
  },
  { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 6 }) },
);
const chatArbitrary = fc
  .oneof(
    fc
      .array(fc.constantFrom(...CHATS), { minLength: 1, maxLength: 2 })
      .map((chats) => chats.join(' >> ')),
    fc.array(fc.constantFrom(...CHATS), { maxLength: 12 }).map((chats) => chats.join(' ')),
    fc.array(wordArbitrary, { maxLength: 30 }).map((words) => words.join(' ')),
  )
  .map((chat) => chat.slice(0, MAX_QUESTION_LENGTH));
const gameIdArbitrary = fc.constantFrom(
  undefined,
  undefined,
  '3015',
  '3024',
  '3206',
  '3501',
  '9999',
);
const accessArbitrary = fc.constantFrom(
  GOLD,
  PLATINUM,
  ...PRICE_POINTS.map((pricePoint) => ({ tier: 'silver', pricePoint })),
);

let sampleRecords;
let indexedRecords;

beforeAll(async () => {
  sampleRecords = await loadSampleRecords();
  indexedRecords = indexRecords(sampleRecords);
});

function assertForEveryAnswer(checkAnswer) {
  fc.assert(
    fc.property(chatArbitrary, gameIdArbitrary, accessArbitrary, (chat, gameId, access) => {
      checkAnswer(answerChat(indexedRecords, chat, { ...access, gameId }), {
        chat,
        gameId,
        access,
      });
    }),
    RUN_OPTIONS,
  );
}

function alterFigures(game) {
  const prizeTiers = game.prizeTiers.map((tier) => ({
    amount: tier.amount * 3,
    total: tier.total + 9,
    remaining: tier.remaining + 4,
  }));
  return {
    ...game,
    prizeTiers,
    topPrizeAmount: prizeTiers[0].amount,
    topPrizesTotal: prizeTiers[0].total,
    topPrizesRemaining: prizeTiers[0].remaining,
    overallOdds: 2.5,
    startDate: '2026-12-25',
    closeDate: game.closeDate && addDays(game.closeDate, 3),
    ticketsPrinted: 1234,
    packSize: 7,
    packGuarantee: 11,
  };
}

/** Changes every figure that `access` may not read, and no other. */
function alterHiddenFigures(access) {
  const isLocked = (game) => !isPriceUnlocked(access, game.price);
  const lockedIds = new Set(sampleRecords.games.filter(isLocked).map((game) => game.id));
  const alterIfLocked = (changes) => (row) =>
    lockedIds.has(row.gameId) ? { ...row, ...changes } : row;
  return indexRecords({
    ...sampleRecords,
    games: sampleRecords.games.map((game) => (isLocked(game) ? alterFigures(game) : game)),
    scoresByGameId: Object.fromEntries(
      Object.entries(sampleRecords.scoresByGameId).map(([id, score]) => [
        id,
        { ...score, total: 101 - score.total },
      ]),
    ),
    claims: sampleRecords.claims.map(alterIfLocked({ amount: 123, claimDate: '2026-12-31' })),
    // claimedCount stays, because its sum over all games is in the snapshot that Silver reads.
    snapshotDetails: sampleRecords.snapshotDetails.map((detail) => ({
      ...detail,
      claimedTopPrizes: detail.claimedTopPrizes.map(
        alterIfLocked({ topPrizeAmount: 123, topPrizesRemaining: 0 }),
      ),
    })),
  });
}

test('answers any input with 1 to 700 characters and at most five games and stores', () => {
  assertForEveryAnswer(({ text, citedGameIds, citedStoreIds }) => {
    expect(text).toMatch(/^[^]{1,700}$/);
    expect(citedGameIds.length).toBeLessThanOrEqual(5);
    expect(citedStoreIds.length).toBeLessThanOrEqual(5);
  });
});

test('never prints a missing value as text', () => {
  assertForEveryAnswer(({ text }) =>
    expect(text).not.toMatch(/NaN|Infinity|∞|undefined|null|\{|\uE000/),
  );
});

test('gives bold ranges that are ordered and inside the text', () => {
  assertForEveryAnswer(({ text, boldRanges }) => {
    const offsets = [0, ...boldRanges.flatMap(({ start, end }) => [start, end]), text.length];
    expect(offsets).toEqual(offsets.toSorted((a, b) => a - b));
  });
});

test('cites no locked game', () => {
  assertForEveryAnswer(({ citedGameIds }, { access }) => {
    const games = citedGameIds.map((id) => sampleRecords.games.find((game) => game.id === id));
    expect(games.filter((game) => !isPriceUnlocked(access, game.price))).toEqual([]);
  });
});

test.each([SILVER, GOLD])(
  'no $tier answer depends on a figure that the tier may not read',
  (access) => {
    const alteredRecords = alterHiddenFigures(access);
    const expectSameAnswer = (chat, gameId) => {
      const options = { ...access, gameId };
      expect(answerChat(alteredRecords, chat, options)).toEqual(
        answerChat(indexedRecords, chat, options),
      );
    };

    fc.assert(fc.property(chatArbitrary, gameIdArbitrary, expectSameAnswer), {
      ...RUN_OPTIONS,
      numRuns: RUN_OPTIONS.numRuns + CHATS.length,
      examples: CHATS.map((chat) => [chat, undefined]),
    });
  },
);

test.each(['odds on longhorn loot', 'score for rodeo roundup'])(
  'the altered figures change the Platinum answer to "%s"',
  (question) => {
    expect(answerChat(alterHiddenFigures(SILVER), question).text).not.toBe(
      answerChat(indexedRecords, question).text,
    );
  },
);

test('the user data that findRequiredUserData leaves out does not change the answer', () => {
  assertForEveryAnswer((expectedAnswer, { chat, gameId, access }) => {
    const records = restrictRecords(indexedRecords, access);
    const request = buildAskRequest(chat, { gameId });
    const { needsTickets, needsFavorites } = findRequiredUserData(request, records);
    const tickets = needsTickets ? request.tickets : [];
    const favoriteGameIds = needsFavorites ? request.favoriteGameIds : [];

    expect(answerQuestion({ ...request, tickets, favoriteGameIds }, records)).toEqual(
      expectedAnswer,
    );
  });
});
