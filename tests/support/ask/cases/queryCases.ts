export const QUERY_CASES = [
  {
    chats: ['odds of a hundred on Longhorn Loot', 'how likely is a 100 on Longhorn Loot'],
    substrings: ['odds of about', '$100 prizes'],
  },
  {
    chats: [
      'which $2 game has the best odds for twenty bucks or more',
      'best odds for 20 or more on a $2',
    ],
    substrings: ['Best current odds for prizes of $20 or more', 'ticket price $2'],
  },
  {
    chats: ["I'd like $50. Which $5 game has the best odds of it?"],
    substrings: ['odds for $50 prizes'],
  },
  {
    chats: ['which two dollar ticket most often pays more than two dollars'],
    substrings: ['Best current odds for prizes over $2'],
  },
  {
    chats: [
      'which three $10 games have the best odds',
      'best odds among all four tens',
      'lowest rtp ten',
    ],
    substrings: ['among', '(ticket price $10)'],
  },
  {
    chats: ['any game paying back over 60 cents a dollar'],
    substrings: ['(return per $1 over 60.0¢)'],
  },
  {
    chats: ['does any game win more often than 1 in 3.9', 'any 5 better than 1 in 3.9'],
    substrings: ['overall odds better than 1 in 3.90'],
  },
  { chats: ['which games score in the 70s'], substrings: ['score from 70 to 79'] },
  {
    chats: ['Skip games where the top prize is under $10,000. Which has the best jackpot odds?'],
    substrings: ['top prize $10,000 or more'],
  },
  {
    chats: ['Rank tens under 90% sold by expected value per dollar.'],
    substrings: ['Highest return per $1', 'sold under 90%'],
  },
  { chats: ['top 3 closing games by prize money left'], substrings: ['Most prize money left'] },
  {
    chats: ['which $5 game has the largest advertised jackpot', 'sort the $5 games by top prize'],
    substrings: ['Highest top prize'],
  },
  { chats: ['which ten has the bigger prize still available'], substrings: ['largest prize left'] },
  { chats: ['odds of the $10 Longhorn Loot'], substrings: ['has overall odds'] },
  {
    chats: ['which games have more top prizes left than 3'],
    substrings: ['top prizes left over 3'],
  },
  { chats: ['closing games by tickets left'], substrings: ['Most tickets left'] },
  { chats: ['odds for the October games'], substrings: ['start date from Oct 1'] },
  {
    chats: ["What's the newest $10 ticket, and when did it come out?"],
    substrings: ['Latest start date', 'ticket price $10'],
  },
  { chats: ['which $5 games already lost a top prize'], substrings: ['with top prizes claimed'] },
  {
    chats: ['which game had a jackpot claimed most recently', 'the latest top prize to be claimed'],
    substrings: ['The latest top prizes claimed'],
  },
  {
    chats: ['which stores sold a top prize of at least $100,000 but under $1 million'],
    substrings: ['from $100,000 to $999,999'],
  },
  { chats: ['does Longhorn Loot have the best odds'], substrings: ['is first: 1 in'] },
  { chats: ['what was my last ticket'], substrings: ['last logged ticket is from Jan 2'] },
  {
    chats: ['when did I last have a winner in my log'],
    substrings: ['last logged winning ticket'],
  },
  { chats: ["what's my average spend per ticket"], substrings: ['$13 a ticket on average'] },
  { chats: ['how many times have i won $10 or more'], substrings: ['with a prize of $10 or more'] },
  { chats: ['whats my all time spend'], substrings: ['You spent $130'] },
  {
    chats: [
      'any zork with odds better than 1 in 4',
      'are the fifties better than the twenties on payback per dollar',
      'which $20 games score at least that',
      'Longhorn Loot vs the one next to it odds',
    ],
    outcome: 'clarification',
  },
  {
    chats: ['how many 100s on Longhorn Loot', 'any 100s left on Longhorn Loot'],
    substrings: ['$100 prizes'],
  },
  { chats: ['how many prizes over 99 left on Longhorn Loot'], substrings: ['prizes over $99'] },
  { chats: ['which closing game has the most $100s left'], substrings: ['Most $100 prizes left'] },
  {
    chats: ['newest ten on sale', 'least sold $10 by percent'],
    substrings: ['among', '(ticket price $10)'],
  },
  { chats: ['$2 each at most, which have the best odds'], substrings: ['ticket price $2 or less'] },
  { chats: ['million dollar games ranked by profit odds'], substrings: ['top prize $1,000,000'] },
  {
    chats: [
      'games with more than $10 million in unclaimed prizes',
      'games with more than $10 million left',
    ],
    substrings: ['prize money left over $10,000,000'],
  },
  { chats: ['games with packs under $300'], substrings: ['pack price under $300'] },
  { chats: ['pack cost for the 5 dollar ones'], substrings: ['pack price'] },
  {
    chats: ['Rank the jackpot odds of the $5 games. Best chance first.'],
    substrings: ['Best current top prize odds'],
  },
  {
    chats: ['tickets remaining per top prize on Longhorn Loot'],
    substrings: ['current odds of about'],
  },
  { chats: ['$5 games by return, top to bottom'], substrings: ['Highest return'] },
  { chats: ['closing games by total money left'], substrings: ['prize money left among'] },
  {
    chats: ['is any game scheduled to close, and on what date'],
    substrings: ['close date announced'],
  },
  { chats: ['which games have lost no top prizes'], substrings: ['no top prizes claimed'] },
  {
    chats: ['which games with half or more of their top prizes left are over 60% sold'],
    substrings: ['share of top prizes left 50% or more', 'sold over 60%'],
  },
  { chats: ['how many packs of Longhorn Loot are left'], outcome: 'unsupported' },
  {
    chats: [
      'best odds at each price point',
      'games with overall odds better than 1 in 1.2 million',
      'games where top prizes claimed outnumber top prizes left',
      'Longhorn Loot vs',
      'compare odds with Longhorn Loot',
    ],
    outcome: 'clarification',
  },
  {
    chats: [
      'anything under 50 bucks thats out of tops',
      'On which games am I too late for the jackpot?',
    ],
    substrings: ['no top prizes left'],
  },
  {
    chats: ["Which games have zero top prizes and aren't even closing?"],
    substrings: ['close date not announced'],
  },
  {
    chats: ['Any tickets for $3 or less where I could still win $50,000 or more?'],
    substrings: ['$50,000 or more'],
  },
  {
    chats: ['rank the three games priced at $30 or less that have the highest return'],
    substrings: ['(ticket price $30 or less)'],
  },
  { chats: ['this store ever sell a top prize?'], outcome: 'clarification' },
  {
    chats: ['which games are over 50 percent sold, are not closing, and have a top prize left'],
    substrings: ['close date not announced'],
  },
  {
    chats: ['need $10s that are closing but still have 2 or more jackpots'],
    substrings: ['ticket price $10', 'close date announced'],
  },
  { chats: ["I'm back on threes. Which is the newest of those?"], substrings: ['ticket price $3'] },
  { chats: ['how many pending tickets do i have'], substrings: ['You have 1 pending ticket.'] },
  { chats: ['what was the last ticket I won on'], substrings: ['last logged winning ticket'] },
  {
    chats: [
      'what was my last pending ticket',
      'my biggest win and my latest win',
      'fives with the best odds, no sports tickets',
    ],
    outcome: 'clarification',
  },
  {
    chats: ['How many games are on sale, including those that are closing?'],
    substrings: ['69 games on sale'],
  },
];
