export const REMARK_CASES = [
  {
    chats: [
      'how many jackpots are left on longhorn loot hang on somebody is at the door',
      'The fish were not biting, 2 bass in 6 hours. How many jackpots are left on Longhorn Loot?',
      'I last played in 1998, and today I got a Longhorn Loot. How many jackpots does it have left?',
    ],
    substrings: ['Longhorn Loot (#3024) has', 'top prizes left'],
  },
  {
    chats: [
      'I grew up in Houston but I live in Waco now. Which stores here sold a top prize?',
      'Refereeing in Waco on Saturday, 6 games at $45. Which stores there have sold a jackpot?',
    ],
    substrings: ['stores in Waco sold'],
  },
  {
    chats: [
      'My birthday treat is always one $30 ticket. Which has the best shot at its top prize?',
      'price = 30, sort by overall odds',
    ],
    substrings: ['(ticket price $30)'],
  },
  {
    chats: ["Closing games don't interest me. Which twenty has the best odds?"],
    substrings: ['close date not announced'],
  },
  {
    chats: ['We only get to town on Saturdays. Which $5 games are closing?'],
    substrings: ['close date announced'],
  },
  {
    chats: ['We were on a cruise from December 18 to 26. Which top prizes were claimed then?'],
    substrings: ['from Dec 18, 2026 to Dec 26, 2026'],
  },
  {
    chats: [
      'I last looked on December 1. Which games have launched since then?',
      'My list was last updated on December 1, 2026. Which games have come out since?',
    ],
    substrings: ['on or after Dec 1, 2026'],
  },
  {
    chats: ["I'm hoping for a hundred dollars. How many of those are left in Longhorn Loot?"],
    substrings: ['Longhorn Loot', '$100 prizes'],
  },
  {
    chats: [
      'She has Longhorn Loot and I have Canyon Cashout. How do the two compare on price?',
      'I play Longhorn Loot and my husband plays Canyon Cashout. Whose game has better odds?',
    ],
    substrings: ['Longhorn Loot', 'Canyon Cashout'],
  },
  {
    chats: [
      'how many top prizes are left in Longhorn Loot >> and how many tickets does it have left?',
    ],
    substrings: ['tickets left'],
  },
  {
    chats: ['best odds for $5 >> which one is the worst, then?'],
    substrings: ['Worst overall odds', 'ticket price $5'],
  },
  {
    chats: [
      'What do you mean by return per dollar? My husband stumped me with that on the drive home.',
    ],
    substrings: ['Return per $1 estimates'],
  },
  {
    chats: [
      'longhorn loot vs',
      'compare Longhorn Loot with the game I was thinking of',
      'which of the two has more tickets remaining',
    ],
    outcome: 'clarification',
  },
  {
    chats: [
      'My neighbor was going on about one called Purple Dragon Cashout. What are the odds on that?',
    ],
    outcome: 'unsupported',
  },
];
