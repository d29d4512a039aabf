import { CLAIM_PERIOD_DAYS } from '@prizetally/domain/game';
import { MAX_SCORE, MAX_SCORE_PARTS, MAX_SCORE_WITHOUT_TOP_PRIZES } from '@prizetally/domain/score';
import type { MetricId } from '../metrics/metricTable';

/** Wordings that ask what a term means, in a message that names no game. */
export const DEFINITION_CUES = `mean{,s,ing} | explain{,ed,ing} | define | definition | describe | clarify | interpret{,ing}
  understand{,ing} | confus{ed,es,ing} | puzzl{ed,es,ing} | unclear | unfamiliar | not {get,follow,familiar} | lost on
  never heard | new to {me,this} | {no idea,no clue,not sure,not know} what | make{,s} {,no,any} sense
  {walk,talk,take} {me,us} through | break {,it,that} down | spell {,it} out | teach me | dumb it down
  {plain,simple} {english,words,terms,language} | laymans | jargon | term | phrase | concept | label
  what {,exactly} {is,are} {that,those,this,these,they} | what {on earth,in the world,the heck,the hell} | what exactly
  {point,purpose,use} of | idea behind | {used,good} for | {all,supposed to} {about,be} | deal with | up with
  {tell,tells,telling} {me,you,us} {when,anything} | {does,do} {it,that,they} {tell,show} | telling {me,us}
  measur{e,es,ing} | represent{,s} | indicate{,s} | signif{y,ies} | refer{,s} to | {i,you,to} read
  differ{,s,ence} | different {from,than} | based on | come{,s} from | how you {get,got} | arrive at | math behind | go{,es} into
  what {makes,affects,drives,moves,decides,raises,lowers}`;

/** Wordings that ask how a figure is obtained. */
export const METHOD_CUES = `how {can,could,do,does,would} {you,anyone,the app,this app} {,even,possibly,really} {tell,know,estimate,guess,decide}`;

/** Each definition, and the metrics that it explains. */
export const DEFINITIONS: [metricIds: MetricId[], text: string][] = [
  [
    ['overallOdds'],
    'Overall odds are the printed chance that a ticket wins any prize, break-even prizes included. 1 in 4 means that one ticket in four wins on average, across the whole game.',
  ],
  [
    ['profitOdds'],
    'Profit odds are the estimated chance of winning more than the ticket price. They leave out break-even prizes: tickets left, divided by the prizes left that are larger than the price.',
  ],
  [
    ['topPrizeOdds', 'printedTopPrizeOdds', 'prizeOdds', 'printedPrizeOdds'],
    'A prize’s current odds are an estimate: tickets left, divided by how many of that prize remain. Its printed odds use the counts from the start of the game.',
  ],
  [
    ['returnPerDollar'],
    'Return per $1 estimates how much comes back on average for each dollar spent: the prize money left, divided by the tickets left and by the ticket price. Under $1 means a loss.',
  ],
  [
    ['valueRatio'],
    'The value ratio is the prize money per ticket now, divided by the prize money per ticket at the start. Above 1, the remaining tickets hold more than the original ones did. It does not mean a profit.',
  ],
  [
    ['score'],
    `The score runs from 0 to ${MAX_SCORE}: up to ${MAX_SCORE_PARTS.topPrizes} points for the share of top prizes left, ${MAX_SCORE_PARTS.value} for the prize value left per ticket, and ${MAX_SCORE_PARTS.freshness} for how new the game is. With no top prize left it is capped at ${MAX_SCORE_WITHOUT_TOP_PRIZES}. It does not predict a win or a profit.`,
  ],
  [
    ['ticketsRemaining', 'ticketsSold', 'ticketsPrinted', 'percentSold', 'percentRemaining'],
    'Tickets left and percent sold are estimates, because the state counts claimed prizes, not sold tickets. Tickets left are the remaining prizes times the overall odds; percent sold is the share of all prizes claimed.',
  ],
  [
    ['remainingValue', 'claimedValue', 'originalValue'],
    'Prize money left is the total value of every prize in a game that has not been claimed yet.',
  ],
  [
    [
      'topPrizeAmount',
      'largestRemainingPrize',
      'topPrizesRemaining',
      'topPrizesClaimed',
      'topPrizesTotal',
      'percentTopPrizesRemaining',
      'percentTopPrizesClaimed',
    ],
    'A top prize is the largest prize in a game. It counts as left until someone claims it, so it may be on a ticket that is already sold. A game can stay on sale with no top prize left.',
  ],
  [
    ['prizeLevels', 'prizesRemaining', 'prizesClaimed', 'prizesTotal', 'smallestPrize'],
    'A prize level is one prize amount in a game. For each level, the state reports how many prizes were printed and how many have been claimed.',
  ],
  [
    ['packSize', 'packCost', 'packGuarantee'],
    'A pack, or book, is a full set of tickets of one game. Its guaranteed payout is the minimum that its prizes add up to, which is less than the pack costs.',
  ],
  [
    ['closeDate', 'claimDeadline'],
    `Sales end on a game’s close date. The last day to claim a prize is ${CLAIM_PERIOD_DAYS} days later.`,
  ],
  [['startDate'], 'The start date is the day that the state put a game on sale.'],
  [['price'], 'The price is what one ticket costs.'],
];
