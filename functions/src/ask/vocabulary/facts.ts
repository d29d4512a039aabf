import { PRICE_POINTS, SILVER_INCLUDED_PRICE } from '@prizetally/domain/access';
import { formatDollars } from '@prizetally/domain/format';
import { CLAIM_PERIOD_DAYS } from '@prizetally/domain/game';
import type { PhraseRule } from '../text/phraseRules';

export interface Fact {
  /** "{asOfDate}" stands for the date of the data. */
  text: string;
  /**
   * `general` yields to a question that names records, `withoutGame` also to a game that is under
   * discussion, and `smallTalk` to any question.
   */
  scope: 'always' | 'general' | 'withoutGame' | 'smallTalk';
  rules: PhraseRule[];
  /** A refusal repeats the text of a myth. */
  isMyth?: true;
}

const DATA =
  'data | numbers | info | information | figures | counts | stats | report | app | this | stuff';
const CLAIM = 'claim{,ing} | cash{,ing} | redeem{,ing} | collect | turn {,it} in | redemption';
const WINNER =
  'win | wins | winner{,s} | winning | hit | guarantee{,d,s} | odds | chance{,s} | luck{,y,ier}';
const MEANING = 'mean{,s} | meaning | explain | what happens | difference | why | how come';

/** The first fact whose rule matches is the answer. */
const FACT_TABLE = {
  minimumAge: {
    text: 'You must be 18 or older to play Texas scratch-offs and to use PrizeTally.',
    scope: 'always',
    rules: [
      [
        'how old {do,does,must,should} {i,you,we,1,someone,somebody,a person,my} | how old {i,you} | how old to | how many years {,do} {i,you}',
      ],
      [
        '{minimum,legal,min,what} age | age {limit,requirement,restriction,to} | old enough | minor{,s} | underage',
      ],
      [
        '{15,16,17,18,19,20} {year,years} old | {be,am,is,under,turns,turned} {16,17,18,19,21}',
        'can | may | allowed | legal | have to | need to',
      ],
    ],
  },
  claimPeriod: {
    text: `You have ${CLAIM_PERIOD_DAYS} days after a game’s close date to claim a prize. Name a game and I’ll give you its last day.`,
    scope: 'withoutGame',
    rules: [
      ['how {long,many days,much time,many months} | time limit | window | period', CLAIM],
      [
        '{after,once,when,if} {a,the} {game,scratcher,scratch off} | a game {ends,closes} | closed game{,s} | after {it,they} {close,closes,end,ends}',
        `${CLAIM} | good | valid | how long | worthless | deadline`,
      ],
      [
        'do {,scratch off,winning} {tickets,scratchers,scratch offs,prizes} {,ever} expire | how long {are,is} {,a} {,winning} {ticket,tickets,scratchers,scratch offs} {good,valid}',
      ],
    ],
  },
  dueMyth: {
    text: 'No ticket, game or player is ever due. Earlier losses do not improve the odds of your next ticket.',
    scope: 'always',
    isMyth: true,
    rules: [
      [
        '{am i,i am,are we,i must be,is it} {,not} {due,overdue} | {due,overdue} {for a,to} {win,winner,hit} | law of averages | gamblers fallacy',
      ],
      [
        'losing streak | cold streak | losers in a row | lost {3,4,5,6,7,8,9,10} {in a row,straight,times}',
        'next | better | improve{,s} | go up | more likely',
      ],
    ],
  },
  sequenceMyth: {
    text: 'Odds such as 1 in 4 are an average over every ticket printed, not a promise. Four tickets in a row can all lose, and the state publishes nothing on where the winners are in a pack.',
    scope: 'general',
    isMyth: true,
    rules: [
      [
        'in a row | consecutive | back to back | same {roll,pack,book} | every {3th,4th,5th}',
        WINNER,
      ],
      [
        '{end,start,beginning,middle,front,back} of {a,the} {roll,pack,book} | {1th,last} {ticket,tickets,1} {in,of,on} {a,the} {roll,pack,book}',
      ],
      ['{fresh,new} {roll,pack,book}', `${WINNER} | better | matter{,s}`],
      ['1 in {3,4,5}', 'guarantee{,d,s} | {has,have} to | for sure | {buy,get,bought} {3,4,5}'],
    ],
  },
  storeMyth: {
    text: 'No store is luckier than another. A store that sells more tickets sells more winners, and past wins say nothing about the next ticket.',
    scope: 'general',
    isMyth: true,
    rules: [
      [
        'store{,s} | retailer{,s} | gas station{,s} | small towns | machine{,s}',
        'luckier | more likely | better {odds,chance,chances} | lucky {store,stores} {real,a thing,exist} | such {,a} thing | really lucky | {stores,store} lucky | win more | {give,gives} out more',
      ],
      ['matter where | matter {what,which} store'],
    ],
  },
  timingMyth: {
    text: 'The day or time that you buy does not change the odds. Every prize is set when the tickets are printed.',
    scope: 'general',
    isMyth: true,
    rules: [['time of {,the} day | day of the week | certain {day,days,time,times} | matter when']],
  },
  remainingPrizes: {
    text: 'A prize counts as left until someone claims it. The state counts claimed prizes, not sold tickets, so a remaining prize may be on a ticket that is already sold.',
    scope: 'general',
    rules: [
      [
        'already {,been,be} {sold,bought} | sold but | sitting in {a,someones,somebodys} | thrown {away,out}',
        'remaining | left | unclaimed | not {,been} claimed',
      ],
      [
        '{prize,prizes,jackpots} {remaining,left} | {remaining,unclaimed} {,top} {prize,prizes} | {does,as} {remaining,left,unclaimed}',
        'mean{,s} | meaning',
      ],
    ],
  },
  salesWithoutTopPrizes: {
    text: 'A game can stay on sale after its last top prize is claimed, until its close date. Its smaller prizes can still be won.',
    scope: 'general',
    rules: [
      [
        'why | how come | can they | legal | allowed | do they',
        '{still,keep} {sell,selling,sold}',
        'top prize{,s} | jackpot{,s} | grand prize{,s}',
      ],
    ],
  },
  changingOdds: {
    text: 'Printed odds use the counts from the start of a game and never change. A prize’s current odds are an estimate from the prizes and tickets left, so they can get better or worse as prizes are claimed.',
    scope: 'withoutGame',
    rules: [
      ['odds', 'printed | original', 'current', 'difference | why | mean{,s}'],
      ['odds {change,get better,get worse,improve,go up}'],
    ],
  },
  closingStatus: {
    text: `A game is closing once the state has set its close date, when its sales end. You then have ${CLAIM_PERIOD_DAYS} days to claim a prize.`,
    scope: 'general',
    rules: [['closing | closes | closed | close date | game ends', MEANING]],
  },
  dataSource: {
    text: 'The data is as of {asOfDate}. It comes from the Texas Lottery’s public prize reports and is updated daily, each morning for the day before.',
    scope: 'general',
    rules: [
      [
        'how {fresh,old,current,recent,accurate,reliable} | up to date | out of date | stale | real time | {what,which} {day,date} {is,are} {this,the,your,these} {data,numbers,info,information,figures,from}',
        DATA,
      ],
      [
        'update{,d,s} | refresh{,ed,es}',
        `how {often,frequently} | when | last | daily | what time | every day`,
      ],
      [
        'where {do,does,did,is,are} {you,this,the,your,these,all}',
        'data | numbers | info | information | figures | stats | come from',
      ],
      [
        'who {supplies,provides,publishes,gives,compiles,collects} | trust{,worthy} | rely on | sourced | made up | {these,the} numbers up | the source | what date do {these,the,your} | {are,is} {this,these,the,your} {data,numbers,info,information,figures,counts,stats} {current,accurate,reliable,right,correct,real,live,fresh,recent,official,legit}',
        'data | numbers | info | information | figures | counts | stats',
      ],
      [
        'where {are,do,did} you {get,getting,pull,pulling,find,finding} {,all} {this,that,these,it}',
      ],
      ['data source | source of | your source{,s} | as of {date,when,what} | data {from,as of}'],
    ],
  },
  affiliation: {
    text: 'PrizeTally is not affiliated with the Texas Lottery or the Texas Department of Licensing and Regulation. It shows public data and does not sell tickets.',
    scope: 'general',
    rules: [
      [
        'affiliated | affiliation | endorsed | {are you,are you guys,are you folks,is this,is this app} {,the,an,part of the,run by the,with the,from the} {official,texas lottery,state,lottery}',
      ],
      ['who {runs,owns,made,makes,built,operates,is behind} {this app,the app,prizetally}'],
      ['{do you,does this app,does the app} sell'],
      ['buy | order | purchase', 'online | {in,on,through,from} {this,the,your} app'],
    ],
  },
  longRunProfit: {
    text: 'On average every game pays back less than it costs, so the more you play, the more you can expect to lose. A high score or good odds do not mean a profit.',
    scope: 'general',
    isMyth: true,
    rules: [
      [
        'long run | long term | make a living | over time',
        'profit{,able} | make money | ahead | living',
      ],
      ['{high,higher,good} score', 'mean{,s}', 'win | profit | money'],
    ],
  },
  fairness: {
    text: 'I can’t audit the lottery; I only show what the state publishes. Those figures show that every game pays back less than it costs, and that most tickets lose.',
    scope: 'general',
    rules: [['rigged | scam | ripoff | rip off | {is it,are they} {fair,fixed,random}']],
  },
  ticketPrices: {
    text: `Ticket prices are ${[SILVER_INCLUDED_PRICE, ...PRICE_POINTS].map(formatDollars).join(', ')}. Name one and I’ll list its games.`,
    scope: 'withoutGame',
    rules: [['what {,are the} {,ticket,different} {prices,price points,denominations}']],
  },
  plans: {
    text: 'Silver covers $1 games and one ticket price that you choose. Gold adds all games, the map, the scanner and notifications, with no ads. Platinum adds the score, rankings and alerts.',
    scope: 'general',
    rules: [
      [
        'silver | gold | platinum | plans',
        'difference | {what does,what do i get with,what is in,what comes with,what is} {,the} {silver,gold,platinum} | what {are the,} plans',
      ],
    ],
  },
  breakEvenPrizes: {
    text: 'A break-even prize equals the ticket price. Overall odds count any prize, break-even prizes included; profit odds count only the prizes larger than the price.',
    scope: 'withoutGame',
    rules: [
      [
        'break even | breakeven | money back',
        'include{,s,d} | count{,s,ed} as | odds count | {counted,part} {in,of} the | what is a | what a | mean{,s}',
      ],
    ],
  },
  capabilities: {
    text: 'I answer from the Texas Lottery’s scratch-off data: odds, prizes left, dates, stores that sold top prizes, and the tickets you logged. I can’t predict or pick a ticket.',
    scope: 'smallTalk',
    rules: [
      [
        'what can {you,i} {do,ask,answer,tell} | what do you {do,know} | {who,what} are you | how does this work | kind of questions | help | hello | hi | hey | howdy | good {morning,afternoon,evening}',
      ],
    ],
  },
  thanks: {
    text: 'You’re welcome. Ask me anything else about Texas scratch-offs.',
    scope: 'smallTalk',
    rules: [['thanks | appreciate it | bye | goodbye']],
  },
} satisfies Record<string, Fact>;

export type FactId = keyof typeof FACT_TABLE;

export const FACTS: Record<FactId, Fact> = FACT_TABLE;
