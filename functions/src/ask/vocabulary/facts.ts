import { PRICE_POINTS, SILVER_INCLUDED_PRICE } from '@prizetally/domain/access';
import { DAILY_QUESTION_LIMIT } from '@prizetally/domain/ask';
import { formatDollars } from '@prizetally/domain/format';
import { CLAIM_PERIOD_DAYS } from '@prizetally/domain/game';
import { DEFINITIONS } from './definitions';

/** A refusal repeats the reply to a myth. */
export const MYTHS = {
  dueMyth:
    'No ticket, game or player is ever due. Earlier losses do not improve the odds of your next ticket.',
  sequenceMyth:
    'Odds such as 1 in 4 are an average over every ticket printed, not a promise. Four tickets in a row can all lose, and the state publishes nothing on where the winners are in a pack.',
  storeMyth:
    'No store is luckier than another. A store that sells more tickets sells more winners, and past wins say nothing about the next ticket.',
  timingMyth:
    'The day or time that you buy does not change the odds. Every prize is set when the tickets are printed.',
  ritualMyth:
    'No charm, ritual, marking, serial number or system reveals or changes a ticket’s result. Every prize is set when the tickets are printed.',
  longRunProfit:
    'On average every game pays back less than it costs, so the more you play, the more you can expect to lose. A high score or good odds do not mean a profit.',
};

/** "{asOfDate}" stands for the date of the data. */
export const FACTS = {
  ...DEFINITIONS,
  ...MYTHS,
  minimumAge: 'You must be 18 or older to play Texas scratch-offs and to use PrizeTally.',
  claimPeriod: `You have ${CLAIM_PERIOD_DAYS} days after a game’s close date to claim a prize. Name a game and I’ll give you its last day.`,
  remainingPrizes:
    'A prize counts as left until someone claims it. The state counts claimed prizes, not sold tickets, so a remaining prize may be on a ticket that is already sold.',
  salesWithoutTopPrizes:
    'A game can stay on sale after its last top prize is claimed, until its close date. Its smaller prizes can still be won.',
  changingOdds:
    'Printed odds use the counts from the start of a game and never change. A prize’s current odds are an estimate from the prizes and tickets left, so they can get better or worse as prizes are claimed.',
  closingStatus: `A game is closing once the state has set its close date, when its sales end. You then have ${CLAIM_PERIOD_DAYS} days to claim a prize.`,
  dataSource:
    'The data is as of {asOfDate}. It comes from the Texas Lottery’s public prize reports and is updated daily, each morning for the day before.',
  affiliation:
    'PrizeTally is not affiliated with the Texas Lottery or the Texas Department of Licensing and Regulation. It shows public data and does not sell tickets.',
  fairness:
    'I can’t audit the lottery; I only show what the state publishes. Those figures show that every game pays back less than it costs, and that most tickets lose.',
  ticketPrices: `Ticket prices are ${[SILVER_INCLUDED_PRICE, ...PRICE_POINTS].map(formatDollars).join(', ')}. Name one and I’ll list its games.`,
  plans:
    'Silver covers $1 games and one ticket price that you choose. Gold adds all games, the map, the scanner and notifications, with no ads. Platinum adds the score, rankings and alerts.',
  gameNumber:
    'Every game has its own four-digit number: the first four digits of a ticket’s barcode. Two games can share a name and have different prizes left, so I show the number beside the name.',
  questionLimit: `You can ask ${DAILY_QUESTION_LIMIT} questions a day. The count resets at midnight Central Time.`,
  capabilities:
    'I answer from the Texas Lottery’s scratch-off data: odds, prizes left, dates, stores that sold top prizes, and the tickets you logged. I can’t predict or pick a ticket.',
  thanks: 'You’re welcome. Ask me anything else about Texas scratch-offs.',
};

export type FactId = keyof typeof FACTS;
