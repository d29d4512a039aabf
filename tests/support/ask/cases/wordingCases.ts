export const WORDING_CASES = [
  {
    chats: ['lowest vig among the deuces', 'which deuce bleeds the least'],
    substrings: ['Highest return per $1', '(ticket price $2)'],
  },
  { chats: ['min payback, $10 games'], substrings: ['Lowest return per $1', '(ticket price $10)'] },
  {
    chats: ['which closer has the best odds on the grand'],
    substrings: ['Best current top prize odds', 'close date announced'],
  },
  {
    chats: ['games with only a single jackpot left', 'which games are down to one top'],
    substrings: ['(top prizes left 1)'],
  },
  { chats: ['which games are drawing dead'], substrings: ['no top prizes left'] },
  {
    chats: ['games with million dollar tops', 'games with a $1M top'],
    substrings: ['(top prize $1,000,000)'],
  },
  { chats: ['games with a jackpot in the millions'], substrings: ['top prize $1,000,000 or more'] },
  {
    chats: ['which $5 game has the biggest prize still out', 'largest live prize among $5 games'],
    substrings: ['largest prize left', '(ticket price $5)'],
  },
  {
    chats: ['$5 + closing + still has a jackpot'],
    substrings: ['ticket price $5;', 'close date announced'],
  },
  {
    chats: [
      'MAX(score) where price = 10',
      'best score for $5, actually $10',
      'best score for $5 *$10',
    ],
    substrings: ['Highest score', '(ticket price $10)'],
  },
  { chats: ['games scoring in the 80s'], substrings: ['score from 80 to 89'] },
  {
    chats: ['games with odds between 1 in 3.5 and 1 in 3.8'],
    substrings: ['from 1 in 3.50 to 1 in 3.80'],
  },
  {
    chats: ['games that win more often than 1 in 4', 'games with odds better than 4 to 1'],
    substrings: ['overall odds better than 1 in 4.00'],
  },
  {
    chats: ['list the spring 2025 releases'],
    substrings: ['start date from Mar 1, 2025 to May 31, 2025'],
  },
  {
    chats: ['games closing in 30 days', 'games with under 30 days left'],
    substrings: ['close date from'],
  },
  { chats: ['top prizes claimed on May 4 or 20'], outcome: 'clarification' },
  { chats: ['what year did Longhorn Loot come out'], substrings: ['started on'] },
  { chats: ['termination date of Longhorn Loot'], substrings: ['Longhorn Loot', 'close'] },
  {
    chats: ['grand prz chances longhorn loot', 'where do the jackpot odds stand for Longhorn Loot'],
    substrings: ['Longhorn Loot', 'current odds'],
  },
  {
    chats: ['I was away from Dec 18 to 26. Which top prizes were claimed then?'],
    substrings: ['from Dec 18, 2026'],
  },
  { chats: ['how many Longhorn Loots are left to sell'], substrings: ['tickets left'] },
  { chats: ['fives with at least two tops'], substrings: ['top prizes left 2 or more'] },
  {
    chats: ['best odds at $3 a ticket, tops', 'best odds for $3 each at most'],
    substrings: ['(ticket price $3 or less)'],
  },
  {
    chats: [
      '$10 games by score, top to bottom',
      'highest score for $10, closers too',
      'dead games included, which ten has the highest score',
    ],
    substrings: ['Highest score', '(ticket price $10)'],
  },
  { chats: ['what is the steepest ticket price'], substrings: ['Highest ticket price'] },
  {
    chats: ['which game has the best odds, and leave Longhorn Loot out'],
    substrings: ['except “longhorn loot”'],
  },
  {
    chats: [
      'which day last week had the most top prizes claimed',
      'busiest day for top prize claims last week',
    ],
    substrings: ['Busiest days first'],
  },
  {
    chats: ['what is the most recent top prize claimed in any game'],
    substrings: ['The latest top prizes claimed'],
  },
  { chats: ['which Austin zip sold the most top prizes'], substrings: ['787', ', Austin:'] },
  {
    chats: ['give me the five Houston stores with the most top prizes'],
    substrings: ['in Houston sold 595 top prizes, claimed'],
  },
  {
    chats: ['what is the biggest prize sold in Dallas or Austin'],
    substrings: ['in Dallas or Austin', 'Largest first'],
  },
  {
    chats: ['which store in Austin has the highest total prize value'],
    substrings: ['Most money first'],
  },
  {
    chats: [
      'which month had the most top prizes sold in Austin',
      'did I spend more in November or December',
      'how much did I spend on closing games',
      'which price point have I won the most on',
      'where was its last jackpot sold',
    ],
    outcome: 'clarification',
  },
  {
    chats: [
      'which store chain sold the most top prizes',
      'which game had the fewest top prizes claimed last week',
    ],
    outcome: 'unsupported',
  },
  { chats: ['closing games w a jackpot still up 4 grabs'], substrings: ['with top prizes left'] },
  { chats: ['date 3301 went to zero top prizes'], substrings: ['last one'] },
];
