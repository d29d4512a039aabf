import { describeWithLotteryData, getLotteryDataPath } from '../../../tests/support/lotteryData';
import { checkSource } from './checkSource';
import { parseDetailPage } from './parse/parseDetailPage';
import { readSourceFile } from './readSourceDirectory';

describeWithLotteryData("the state's captured files", () => {
  test('the detail page gives every figure', async () => {
    const file = await readSourceFile(getLotteryDataPath('samples/details.html_252701659.html'));

    expect(parseDetailPage(file)).toEqual({
      gameNumber: 2400,
      overallOdds: 3.49,
      ticketsPrinted: 10_379_010,
      packSize: 15,
      packGuarantee: 850,
    });
  });

  describe.each(['2012-03-14', '2012-03-28'])('the report of %s', (asOfDate) => {
    let result;

    beforeAll(async () => {
      const reportPath = getLotteryDataPath(`samples/scratchoff-${asOfDate}.csv`);
      result = await checkSource(reportPath, Date.parse('2012-04-01'));
    });

    test('gives the games whose prizes are dollar amounts', () => {
      expect(result.asOfDate).toBe(asOfDate);
      expect(result.games).toContainEqual(
        expect.objectContaining({ gameNumber: 1114, price: 20, closeDate: null }),
      );
    });

    test('sets aside a game with a weekly prize, with a warning', () => {
      expect(result.games.map((game) => game.gameNumber)).not.toContain(1355);
      expect(result.warnings).toContainEqual(expect.stringMatching(/Game 1355 .*\$1,000\/wk\*\*/));
    });

    test('drops the ISO-8859-1 bytes of a name, with a warning', () => {
      expect(JSON.stringify(result.games)).not.toContain('\uFFFD');
      expect(result.warnings).toContainEqual(expect.stringContaining('used "Loteria Texas"'));
    });
  });
});
