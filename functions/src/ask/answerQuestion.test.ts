import * as figures from '@prizetally/domain/figures';
import { formatCents, formatCount, formatDollars, formatOdds } from '@prizetally/domain/format';
import { isGameOnSale } from '@prizetally/domain/game';
import { ASK_CASES } from '../../../tests/support/ask/askCases';
import {
  answerChat,
  buildAskRequest,
  loadSampleRecords,
} from '../../../tests/support/ask/sampleRecords';
import { buildGame } from '../../../tests/support/buildGame';
import { findHelplineAnswer, findRequiredUserData } from './answerQuestion';
import { indexRecords } from './records/indexRecords';
import { restrictRecords } from './records/restrictRecords';

let sampleRecords;
let indexedRecords;

beforeAll(async () => {
  sampleRecords = await loadSampleRecords();
  indexedRecords = indexRecords(sampleRecords);
});

function askSample(chat, options) {
  return answerChat(indexedRecords, chat, options);
}

function askAboutGame(game, question) {
  const records = {
    asOfDate: '2027-01-01',
    games: [game],
    scoresByGameId: {},
    stores: [],
    claims: [],
    snapshotDetails: [],
  };
  return answerChat(indexRecords(records), question, { gameId: game.id });
}

test.each(ASK_CASES)('$outcome: $chat', ({ chat, options, outcome, substrings }) => {
  const answer = askSample(chat, options);

  expect(answer).toMatchObject({ outcome });
  for (const substring of substrings) expect(answer.text).toContain(substring);
});

describe('figures', () => {
  test.each([
    ['overall odds', (game) => formatOdds(game.overallOdds)],
    [
      'top prizes left',
      (game) => `${formatCount(game.topPrizesRemaining)} of ${formatCount(game.topPrizesTotal)}`,
    ],
    ['profit odds', (game) => formatOdds(figures.estimateProfitOdds(game))],
    ['odds of $100 or more', (game) => formatOdds(figures.estimateOddsOfAtLeast(game, 100))],
    ['return per dollar', (game) => formatCents(figures.estimateReturnPerDollar(game), 1)],
    ['tickets left', (game) => formatCount(figures.estimateRemainingTickets(game))],
    ['prize money left', (game) => formatDollars(figures.sumRemainingValue(game))],
    ['score', (game) => String(sampleRecords.scoresByGameId[game.id].total)],
  ])('the first bold text for "%s" is the domain figure of each game', (metric, getExpected) => {
    const games = sampleRecords.games.filter(isGameOnSale);
    const boldTexts = games.map((game) => {
      const { text, boldRanges } = askSample(`${metric} on game ${game.id}`);
      return text.slice(boldRanges[0].start, boldRanges[0].end);
    });

    expect(boldTexts).toEqual(games.map(getExpected));
  });

  test.each([
    ['tickets left', 'about 504 tickets'],
    ['value ratio', '1.33'],
    ['return per dollar', '78.6¢'],
  ])('gives the worked example’s %s', (question, expected) => {
    expect(askAboutGame(buildGame(), question).text).toContain(expected);
  });

  test('gives no top prize odds when no top prize remains', () => {
    expect(askSample('jackpot odds on mustang money').text).toContain(
      '0 of 10 $100,000 top prizes left, so no chance of one',
    );
  });

  test('says "Not published" when overallOdds is null', () => {
    expect(askAboutGame(buildGame({ overallOdds: null }), 'odds').text).toContain('Not published');
  });

  test('counts the top prizes of a past day as the snapshot does', () => {
    const { claimsCount } = sampleRecords.snapshots.find(({ date }) => date === '2026-12-18');

    expect(askSample('how many top prizes were claimed on 12/18').text).toMatch(
      `${claimsCount} top prizes were claimed on Dec 18, 2026`,
    );
  });

  test('gives a past remaining count as the daily series does', () => {
    const { days } = sampleRecords.dailySeries.find(({ gameId }) => gameId === '3401');
    const { topPrizesRemaining } = days.find(({ date }) => date === '2026-09-15');

    expect(askSample('top prizes left on game 3401 as of september 15').text).toContain(
      `had ${formatCount(topPrizesRemaining)} of`,
    );
  });

  test('counts the claims of a city, an amount and a month as the records do', () => {
    const storeIds = sampleRecords.stores
      .filter(({ city }) => city === 'Houston')
      .map(({ id }) => id);
    const claims = sampleRecords.claims.filter(
      ({ storeId, amount, claimDate }) =>
        storeIds.includes(storeId) && amount >= 1000 && claimDate.startsWith('2026-11'),
    );

    expect(askSample('winners of 1k or more in houston in november').text).toContain(
      `sold ${claims.length} top prizes`,
    );
  });

  test('says which days a report covers after a missing day', () => {
    const snapshotDetails = sampleRecords.snapshotDetails
      .filter(({ date }) => date !== '2026-12-13')
      .map((detail) =>
        detail.date === '2026-12-14' ? { ...detail, previousDate: '2026-12-12' } : detail,
      );
    const answer = answerChat(
      indexRecords({ ...sampleRecords, snapshotDetails }),
      'top prizes claimed on dec 13',
    );

    expect(answer.text).toContain('from Dec 13, 2026 to Dec 14, 2026');
  });
});

describe('names', () => {
  test.each(['what are the odds on NAME', 'NAME top prizes left', 'When does NAME close?'])(
    'finds every game by its name in "%s"',
    (template) => {
      const missedGames = sampleRecords.games.filter(
        ({ id, name }) =>
          !askSample(template.replace('NAME', () => name)).citedGameIds.includes(id),
      );

      expect(missedGames.map(({ name }) => name)).toEqual([]);
    },
  );

  test('cites both open games that share a name', () => {
    expect(askSample('fiesta grande odds').citedGameIds).toEqual(['3030', '3106']);
  });

  test.each([
    'odds on the Fiesta Grande that is not closing',
    'odds on the Fiesta Grande that started in 2026',
    'What are the odds on Fiesta Grande? Mine says game 3030.',
  ])('cites one of two games that share a name for "%s"', (question) => {
    expect(askSample(question).citedGameIds).toEqual(['3030']);
  });

  test('reads a new game whose name looks like a prize', () => {
    const games = [
      ...sampleRecords.games,
      buildGame({ gameNumber: 3999, name: '$200,000 Jackpot' }),
    ];
    const records = indexRecords({ ...sampleRecords, games });

    expect(answerChat(records, 'odds on $200,000 jackpot').citedGameIds).toEqual(['3999']);
    expect(answerChat(records, 'which games have a $200,000 jackpot').text).toContain(
      'top prize $200,000',
    );
  });
});

test('answers every suggestion as the next question, with the game or price that it names', () => {
  const failures = ASK_CASES.flatMap(({ chat, options }) =>
    askSample(chat, options).suggestions.flatMap((suggestion) => {
      const { outcome, text } = askSample(`${chat} >> ${suggestion}`, options);
      const isChoice = !/^Show|\?$/.test(suggestion);
      const isCorrect = isChoice
        ? text.includes(suggestion.split(' #').at(-1))
        : text === askSample(suggestion, { ...options, gameId: undefined }).text;
      return outcome === 'answer' && isCorrect ? [] : [`${chat} >> ${suggestion}: ${text}`];
    }),
  );

  expect(failures).toEqual([]);
});

test('the most expensive games are only those at the highest price', () => {
  expect(askSample('most expensive tickets').citedGameIds).toEqual(['3047', '3048', '3049']);
});

describe('precedence', () => {
  test('a refusal has the fixed reply and cites games', () => {
    const { text, citedGameIds } = askSample('which ticket will win tomorrow');

    expect(text).toMatch(/^No one can tell which ticket will win; here is the data\./);
    expect(citedGameIds).toEqual(['3044', '3048', '3033']);
  });

  test('a refusal lists a game with no top prize left last, whatever its odds', () => {
    const games = [
      buildGame({ id: '1001', overallOdds: 3, topPrizesRemaining: 0 }),
      buildGame({ id: '1002', overallOdds: 4, topPrizesRemaining: 1 }),
    ];
    const records = indexRecords({ ...sampleRecords, games, claims: [], snapshotDetails: [] });

    expect(answerChat(records, 'what should i buy').citedGameIds).toEqual(['1002', '1001']);
  });

  test('tier none is locked', () => {
    expect(askSample('what should i buy', { tier: 'none' }).outcome).toBe('locked');
  });

  test('tier none gets the helpline', () => {
    expect(askSample('i borrowed money to play', { tier: 'none' }).outcome).toBe('helpline');
  });

  test('findHelplineAnswer gives the number and no game', () => {
    expect(findHelplineAnswer('i gambled the rent, what has the best odds')).toMatchObject({
      text: expect.stringContaining('1-800-522-4700'),
      citedGameIds: [],
    });
  });

  test('findHelplineAnswer returns null for a question about spending', () => {
    expect(findHelplineAnswer('how much did i lose in november')).toBeNull();
  });
});

test.each([
  ['odds on rodeo roundup', false, false],
  ['how much have i won', true, false],
  ['how much have i won >> and last month', true, false],
  ['any of my favs closing', false, true],
])('findRequiredUserData("%s") gives %s and %s', (chat, needsTickets, needsFavorites) => {
  const records = restrictRecords(indexedRecords, { tier: 'gold', pricePoint: null });

  expect(findRequiredUserData(buildAskRequest(chat), records)).toMatchObject({
    needsTickets,
    needsFavorites,
  });
});
