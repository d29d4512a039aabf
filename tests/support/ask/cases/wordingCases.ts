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
];
