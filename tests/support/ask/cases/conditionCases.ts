export const CONDITION_CASES = [
  {
    chats: [
      'how many tops does Longhorn Loot have left',
      'Longhorn Loot GPs remaining',
      'how many max wins are left on Longhorn Loot',
    ],
    substrings: ['3 of 10 $250,000 top prizes left'],
  },
  {
    chats: ['which 50s still got tops', '$50 games where a grand prize can still be won'],
    substrings: ['ticket price $50; with top prizes left'],
  },
  { chats: ['best odds, $10 tops'], substrings: ['ticket price $10 or less'] },
  {
    chats: [
      'which games are cleaned out of tops',
      'games where the big prizes are all used up',
      'games where somebody already got every one of the big prizes',
    ],
    substrings: ['Mustang Money', 'Diamond Derrick'],
  },
  { chats: ['which games are past 75% sold'], substrings: ['sold over 75%'] },
  {
    chats: ['odds 100+ on Longhorn Loot', 'chance to win $100 or more than that on Longhorn Loot'],
    substrings: ['$100 or more'],
  },
  {
    chats: ['I won $500 on Longhorn Loot. How many prizes of that amount are left?'],
    substrings: ['$500 prizes left'],
  },
  {
    chats: ['Which $20 game with a million dollar top prize has the best odds of hitting it?'],
    substrings: ['top prize odds'],
  },
  {
    chats: ['Which $20 game that still has a top prize has the fewest tickets left?'],
    substrings: ['Fewest tickets left', 'with top prizes left'],
  },
  {
    chats: [
      'Leave the $100 games out of this. What game has the best odds?',
      'Hundred dollar tickets are out of the question. What game has the best odds?',
    ],
    substrings: ['ticket price not $100'],
  },
  {
    chats: [
      'Anything over five dollars is too rich for me. What has the best odds?',
      'Five dollars is my ceiling for one ticket. What has the best odds?',
    ],
    substrings: ['ticket price $5 or less'],
  },
  {
    chats: [
      "which game has the best odds if crossword games don't count",
      'best odds if I exclude closing games and all the crosswords',
    ],
    substrings: ['except “crossword'],
  },
  {
    chats: ["$3 games >> isn't one of those closing?"],
    substrings: ['1 game', 'Domino Dollars'],
  },
  {
    chats: ['how many games are closing >> how many of those cost less than $10?'],
    substrings: ['5 games', 'close date announced; ticket price under $10'],
  },
  {
    chats: ['are there really more than 100 games', 'is it true that a dozen games are on sale'],
    substrings: ['69 games'],
  },
  {
    chats: [
      'Compare the two.',
      'which of those two has better odds',
      'Is the return on Longhorn Loot higher than on the one I was looking at?',
    ],
    outcome: 'clarification',
    substrings: ['Which game do you mean?'],
  },
  {
    chats: [
      'any big winners sold close to my work?',
      'has a store in our town sold a top prize?',
      'which stores within five miles of me sold a top prize?',
    ],
    outcome: 'clarification',
    substrings: ['Which city or ZIP code'],
  },
  {
    chats: [
      'Not counting the top prize, how many prizes of $1,000 or more remain in Longhorn Loot?',
    ],
    outcome: 'clarification',
  },
  {
    chats: [
      'Can you tell me if my Longhorn Loot ticket won?',
      "Which $10 game has the best odds? I'm asking about New Mexico.",
      'I heard of one called Walrus Windmill Wonder. What are its odds?',
    ],
    outcome: 'unsupported',
  },
  {
    chats: ['the $10 game with the highest sorry the lowest return'],
    substrings: ['Lowest return'],
  },
  { chats: ['games that are 60-70% sold'], substrings: ['from 60% to 70%'] },
  { chats: ['games with a jackpot of 1/2 million or more'], substrings: ['$500,000 or more'] },
  {
    chats: ['games with between 2 and 3 million dollars of prize money left'],
    substrings: ['from $2,000,000 to $3,000,000'],
  },
  {
    chats: ['by what date must a Domino Dollars prize be collected?'],
    substrings: ['Aug 16, 2027'],
  },
  { chats: ['how many jackpots did Longhorn Loot have left on Easter'], outcome: 'clarification' },
  { chats: ['games with odds worse than 1/4'], substrings: ['worse than 1 in 4'] },
  { chats: ['Longhorn Loot 10G prizes left'], substrings: ['$10,000 prizes'] },
  { chats: ['how many Longhorn Loot are still unsold'], substrings: ['tickets left'] },
  {
    chats: ['how much did my last five tickets win'],
    outcome: 'clarification',
  },
  { chats: ['$100 ticket with the least total cash left in it'], substrings: ['among 3 games'] },
  {
    chats: ['cuantos premios de diez mil quedan en Longhorn Loot'],
    substrings: ['$10,000 prizes'],
  },
  {
    chats: ['how many $100s does it still have'],
    options: { gameId: '3024' },
    substrings: ['$100 prizes left'],
  },
  { chats: ["who sold game 3024's top prizes"], substrings: ['for Longhorn Loot'] },
  {
    chats: ['They are out of Longhorn Loot. Which $10 game has the best odds apart from it?'],
    substrings: ['except “longhorn loot”'],
  },
  {
    chats: ['Our rule is no closing games. Best odds at $20?'],
    substrings: ['close date not announced'],
  },
  {
    chats: ['I would be glad with $100. What are the odds of that much or more on Longhorn Loot?'],
    substrings: ['$100 or more'],
  },
  { chats: ['on my 30 min break, show me the $3 tickets'], substrings: ['4 games'] },
  {
    chats: ['which $50 game is hauling the most unclaimed prize money'],
    substrings: ['Most prize money left'],
  },
  { chats: ['worst odds of the $10s'], substrings: ['Worst overall odds', 'ticket price $10'] },
  { chats: ['list $3 games >> which ones closing'], substrings: ['1 game', 'Domino Dollars'] },
  {
    chats: ['I got a Longhorn Loot and a Dallas Dazzle. Which game has more top prizes left?'],
    substrings: ['Longhorn Loot (#3024) has', 'Dallas Dazzle (#3027) has'],
  },
  {
    chats: ['do any closing games lack a remaining top prize?'],
    substrings: ['1 game', 'no top prizes left'],
  },
  {
    chats: ['best odds of any game but it has to still have a jackpot'],
    substrings: ['with top prizes left'],
  },
  { chats: ["what is Tic Tac Taco's score"], substrings: ['Tic Tac Taco (#3003) has a score'] },
  {
    chats: [
      'List the other games at that price.',
      'Which $10 game has the best odds? Last time you said canyon cashout.',
      'I like Longhorn Loot. Which of the two has more top prizes left?',
      'twenty buck cards with four or more to go',
    ],
    outcome: 'clarification',
  },
  {
    chats: [
      "how many games haven't had any top prize claimed",
      'how many games still have all there top prizes',
    ],
    substrings: ['no top prizes claimed'],
  },
  { chats: ['3024 vs 3027 % sold'], substrings: ['Longhorn Loot', 'Dallas Dazzle'] },
  { chats: ["$5 games that aren't even 40% sold"], substrings: ['sold under 40%'] },
  {
    chats: ['which closing game is leaving the most prize money on the table'],
    substrings: ['close date announced'],
  },
];
