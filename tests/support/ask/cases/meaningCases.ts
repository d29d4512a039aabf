export const MEANING_CASES = [
  {
    chats: [
      'games above $20 and below $5',
      'which $5 game dominates on return',
      'which games close before graduation',
      'how much does rodeo roundup weigh',
      'games with a return of 70',
      'games cheaper than longhorn loot with better odds',
    ],
    outcome: 'clarification',
  },
  { chats: ['tickets with more then 3 jackpots left'], substrings: ['top prizes left over 3'] },
  {
    chats: [
      'tickets with know jackpots left',
      'which games have used up their jackpots',
      'games whose top prize can no longer be won',
    ],
    substrings: ['no top prizes left'],
  },
  { chats: ['which games have not had a jackpot winner'], substrings: ['no top prizes claimed'] },
  {
    chats: [
      'which twenty pays back the most',
      'best return on a 20',
      'which $20 game leads in return',
      'which $20 game has the lowest house edge',
      'best rate of return for twentydollar games',
    ],
    substrings: ['Highest return per $1', '(ticket price $20)'],
  },
  {
    chats: ['$5 game with the longest printed odds', 'which $5 game comes in last for odds'],
    substrings: ['Worst overall odds', '(ticket price $5)'],
  },
  { chats: ['best odds among $5 games and $10 games'], substrings: ['(ticket price $5 or $10)'] },
  { chats: ['best odds on everything but the $1 games'], substrings: ['(ticket price not $1)'] },
  {
    chats: ['which game with at least 3 jackpots has the best odds'],
    substrings: ['Best overall odds', '(top prizes left 3 or more)'],
  },
  {
    chats: [
      'which game with jackpots left has the highest score',
      'highest score jackpots still left',
    ],
    substrings: ['Highest score', '(with top prizes left)'],
  },
  {
    chats: ['which game launched in december has the best odds'],
    substrings: ['start date from Dec 1, 2026 to Dec 31, 2026'],
  },
  {
    chats: ['games with over 2 but under 6 jackpots left'],
    substrings: ['(top prizes left over 2; top prizes left under 6)'],
  },
  {
    chats: ['games score over 60 return over 65'],
    substrings: ['(score over 60; return per $1 over 65.0¢)'],
  },
  {
    chats: ['games with odds under 4.5 and 2+ top prizes'],
    substrings: ['1 in 4.50; top prizes left 2 or more'],
  },
  {
    chats: ['without break-even prizes, which $5 game has the best odds'],
    substrings: ['Best odds of a profit'],
  },
  {
    chats: [
      'what is the most rodeo roundup pays',
      'how much does rodeo roundup pay',
      'what does rodeo roundup max out at',
    ],
    substrings: ['has a top prize of'],
  },
  {
    chats: ['sum of the prizes left on rodeo roundup', 'how much cash is still in rodeo roundup'],
    substrings: ['in prize money left'],
  },
  {
    chats: ['when did rodeo roundup come otu', 'when was rodeo roundup unveiled'],
    substrings: ['started on'],
  },
  { chats: ['top prizes claimed 18 Dec 2026'], substrings: ['on Dec 18, 2026'] },
  { chats: ['what is the most i have won on one ticket'], substrings: ['Your biggest win'] },
];
