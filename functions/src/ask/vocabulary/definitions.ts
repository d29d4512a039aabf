import { MAX_SCORE, MAX_SCORE_PARTS, MAX_SCORE_WITHOUT_TOP_PRIZES } from '@prizetally/domain/score';

export const DEFINITIONS = {
  overallOdds:
    'Overall odds are the printed chance that a ticket wins any prize, break-even prizes included. 1 in 4 means that one ticket in four wins on average, across the whole game. A lower number is better.',
  profitOdds:
    'Profit odds are the estimated chance of winning more than the ticket price: tickets left, divided by the prizes left that are larger than the price. They leave out break-even prizes, which only give your money back. Overall odds include any prize.',
  topPrizeOdds:
    'A prize’s current odds are an estimate: tickets left, divided by how many of that prize remain. Its printed odds use the counts from the start of the game.',
  returnPerDollar:
    'Return per $1 estimates how much comes back on average for each dollar spent: the prize money left, divided by the tickets left and by the ticket price. Under $1 means a loss.',
  valueRatio:
    'The value ratio is the prize money per ticket now, divided by the prize money per ticket at the start. Above 1, the remaining tickets hold more than the original ones did. It does not mean a profit.',
  score: `The score runs from 0 to ${MAX_SCORE}: up to ${MAX_SCORE_PARTS.topPrizes} points for the share of top prizes left, ${MAX_SCORE_PARTS.value} for the prize value left per ticket, and ${MAX_SCORE_PARTS.freshness} for how new the game is. With no top prize left it is capped at ${MAX_SCORE_WITHOUT_TOP_PRIZES}. It does not predict a win or a profit.`,
  ticketsRemaining:
    'Tickets left and percent sold are estimates, because the state counts claimed prizes, not sold tickets. Tickets left are the remaining prizes times the overall odds; percent sold is the share of all prizes claimed.',
  remainingValue:
    'Prize money left is the total value of every prize in a game that has not been claimed yet.',
  topPrizeAmount:
    'A top prize is the largest prize in a game. It counts as left until someone claims it, so it may be on a ticket that is already sold. A game can stay on sale with no top prize left.',
  prizeLevels:
    'A prize level is one prize amount in a game. For each level, the state reports how many prizes were printed and how many have been claimed.',
  packSize:
    'A pack, or book, is a full set of tickets of one game. Its guaranteed payout is the minimum that its prizes add up to, which is less than the pack costs.',
};
