export const PLAYER_CASES = [
  { chats: ['how much have i won'], substrings: ['You won $73'] },
  { chats: ['how many tickets have i bought'], substrings: ['10 tickets'] },
  { chats: ['how much did i spend in december'], substrings: ['$47'] },
  {
    chats: [
      'how much did i spend on $5 tickets',
      'how much did i spend on rodeo roundup in december',
    ],
    substrings: ['$15'],
  },
  { chats: ['am i in the green'], substrings: ['down $57'] },
  {
    chats: [
      'how many winners have i had',
      'whats my win rate',
      'how many tickets did i win on',
      'what percent of my tickets won',
    ],
    substrings: ['4 won'],
  },
  { chats: ['whats my net for 2026'], substrings: ['down $24'] },
  { chats: ['how much money did i blow last week'], substrings: ['no tickets'] },
  { chats: ['how much have i spent today'], substrings: ['$10'] },
  { chats: ['total spent?'], substrings: ['$130'] },
  { chats: ['did i make any money on longhorn loot'], substrings: ['up $20'] },
  {
    chats: ['what are my favorites', 'odds on my starred games', 'how many favorites do i have'],
    substrings: ['4 favorites'],
  },
  {
    chats: ['which of my favorites has the best odds'],
    substrings: ['Best overall odds among 4 fav'],
  },
  {
    chats: [
      'any of my favs closing',
      'do all my favorites still have jackpots',
      'when do my favorites close',
    ],
    substrings: ['favorite'],
  },
  {
    chats: [
      'total losses',
      'winnings so far',
      'whats the damage',
      'how much have scratchers cost me so far',
      'up or down?',
      'my p&l',
      'have i made any money',
      'how much am i out',
      'how many scratchers did i scratch',
      'spent this week?',
      "what's my total",
      'give me my totals for december',
      'how much money have i thrown away on these',
      'What is the sum of everything I have spent?',
      'how much did i get back',
      'how many times have i won',
      'did i come out ahead last month',
      'how much did those rodeo roundup tickets win me',
      'what have i made off longhorn loot',
      'am i winning or losing overall',
    ],
    substrings: ['logged ticket'],
  },
  {
    chats: [
      'cuanto he ganado',
      'Would you add up what I have won, please?',
      'my wife thinks i lose every time so tell me how much i won in december',
    ],
    substrings: ['won $73'],
  },
  {
    chats: ["i think i've been pretty good this month but how much have i actually spent"],
    substrings: ['spent $130'],
  },
  {
    chats: ['Of the games I have marked with a star, do any have no grand prizes left?'],
    substrings: ['1 favorite'],
  },
  { chats: ["what's my return so far"], substrings: ['$130 spent'] },
  { chats: ['how many rodeo roundup tickets have i bought'], substrings: ['3 tickets'] },
  {
    chats: ['what did i spend yesterday', 'how much did i spend on new years day'],
    substrings: ['$23'],
  },
  {
    chats: ['which of my favorites has the most top prizes left'],
    substrings: ['Most top prizes left among 4 fav'],
  },
];
