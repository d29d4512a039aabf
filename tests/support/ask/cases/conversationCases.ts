export const CONVERSATION_CASES = [
  {
    chats: [
      'best odds for $5 >> and the tens',
      'best odds for $5 >> Thank you, dear. And what about the ten dollar tickets?',
      'best odds for $5 >> y los de diez',
    ],
    substrings: ['Best overall', '$10)'],
  },
  {
    chats: [
      'best odds for $5 >> $20?',
      'best odds for $5 >> what about 20',
      'best odds for $5 >> and $10 >> and 20',
      'best odds for $5 >> ok now the same for twenty dollar games please',
    ],
    substrings: ['Best overall', '$20)'],
  },
  {
    chats: ['best odds for $5 >> and the worst?', 'best odds for $5 >> which has the worst'],
    substrings: ['Worst overall', '$5)'],
  },
  {
    chats: [
      'best odds for $5 >> how many jackpots does it have left',
      'best odds for $5 >> odds on rodeo roundup',
    ],
    substrings: ['Rodeo Roundup'],
  },
  {
    chats: ['best odds for $5 >> when did that one come out'],
    substrings: ['Rodeo Roundup', 'started'],
  },
  {
    chats: ['best odds for $5 >> how much is the top prize on the second one'],
    substrings: ['top prize of'],
  },
  {
    chats: ['best odds for $5 >> what about by return per dollar'],
    substrings: ['Highest return', '$5)'],
  },
  {
    chats: ['best odds for $5 >> same thing but profit odds'],
    substrings: ['Best odds of a profit', '$5)'],
  },
  {
    chats: ['best odds for $5 >> and the biggest jackpot?'],
    substrings: ['Highest top prize', '$5)'],
  },
  {
    chats: ['best odds for $5 >> and which has the most top prizes left'],
    substrings: ['Most top prizes', '$5)'],
  },
  {
    chats: ["best odds for $5 >> only ones that aren't closing"],
    substrings: ['Best overall', '$5; close date not'],
  },
  { chats: ['best odds for $5 >> without the loterias'], substrings: ['Best overall', 'except'] },
  { chats: ['best odds for $5 >> which game has the biggest jackpot'], substrings: ['among'] },
  {
    chats: [
      'best odds for $5 >> what about longhorn loot',
      'odds on rodeo roundup >> no, longhorn loot',
    ],
    substrings: ['Longhorn Loot', 'odds'],
  },
  { chats: ['best odds for $5 >> now do the $50s'], substrings: ['Best overall', '$50)'] },
  {
    chats: ['show me the $50 games >> which of them are closing'],
    substrings: ['$50; close date announced'],
  },
  {
    chats: ['show me the $50 games >> any of those out of top prizes'],
    substrings: ['$50; no top prizes left'],
  },
  { chats: ['show me the $50 games >> which one is newest'], substrings: ['Latest start', '$50'] },
  { chats: ['show me the $50 games >> sort them by odds'], substrings: ['Best overall', '$50'] },
  { chats: ['show me the $50 games >> when does it close'], outcome: 'clarification' },
  {
    chats: ['which games have no top prizes left >> when do they close'],
    substrings: ['no top prizes left', 'Jan 28'],
  },
  {
    chats: [
      'odds on rodeo roundup >> and gulf coast gold',
      'odds on rodeo roundup >> sorry I meant the Gulf Coast Gold one',
    ],
    substrings: ['Gulf Coast Gold', 'odds'],
  },
  { chats: ['odds on rodeo roundup >> top prizes?'], substrings: ['Rodeo Roundup', 'top prizes'] },
  {
    chats: [
      'odds on rodeo roundup >> what about the jackpot odds',
      'odds on rodeo roundup >> and for the top prize?',
    ],
    substrings: ['Rodeo Roundup', 'current odds'],
  },
  { chats: ['odds on rodeo roundup >> how much is it'], substrings: ['costs $5'] },
  {
    chats: ['odds on rodeo roundup >> is that better than gulf coast gold'],
    substrings: ['Rodeo Roundup', 'odds', 'Gulf Coast Gold'],
  },
  {
    chats: ['odds on rodeo roundup >> how does that compare to longhorn loot'],
    substrings: ['Rodeo Roundup', 'odds', 'Longhorn'],
  },
  { chats: ['odds on rodeo roundup >> what about $100 or more'], substrings: ['$100 or more'] },
  {
    chats: [
      'odds on rodeo roundup >> whats the weather',
      'best odds for $5 >> reverse that',
      'odds on rodeo roundup >> any jackpots on that Possum Cash Parade',
    ],
    outcome: 'unsupported',
  },
  { chats: ['odds on rodeo roundup >> thanks'], substrings: ['welcome'] },
  { chats: ['odds on rodeo roundup >> how many $10 games are there'], substrings: ['14 games'] },
  {
    chats: [
      'odds on rodeo roundup >> how many top prizes were claimed yesterday in all games',
      'odds on rodeo roundup >> how many top prizes were claimed yesterday',
    ],
    substrings: ['16 top prizes were claimed on Jan 1'],
  },
  {
    chats: ['top prizes left on bluebonnet bucks >> what are the odds of hitting one'],
    substrings: ['current odds'],
  },
  {
    chats: ['top prizes left on bluebonnet bucks >> where were the others sold'],
    substrings: ['stores sold'],
  },
  {
    chats: ['top prizes left on bluebonnet bucks >> and $500 prizes?'],
    substrings: ['$500 prizes left'],
  },
  {
    chats: ['how many $500 prizes left on rodeo roundup >> and the $100 ones'],
    substrings: ['$100 prizes left'],
  },
  {
    chats: ['how many $500 prizes left on rodeo roundup >> what about on gulf coast gold'],
    substrings: ['Gulf Coast Gold', '$500 prizes'],
  },
  {
    chats: ['how many $500 prizes left on rodeo roundup >> what are the odds of that'],
    substrings: ['current odds', '$500'],
  },
  {
    chats: ['rodeo roundup vs gulf coast gold odds >> which has more jackpots left'],
    substrings: ['Rodeo Roundup', 'top prizes', 'Gulf Coast Gold'],
  },
  {
    chats: ['stores in austin that sold a million dollar prize >> what about dallas'],
    substrings: ['in Dallas', '$1,000,000'],
  },
  {
    chats: ['stores in austin that sold a million dollar prize >> and in 2025'],
    substrings: ['Austin', '2025'],
  },
  {
    chats: ['how many winners in waco >> and 100k or more'],
    substrings: ['Waco', '$100,000 or more'],
  },
  { chats: ['how many winners in waco >> which store had the most'], substrings: ['Waco'] },
  { chats: ['winning stores near me >> Austin'], substrings: ['in Austin'] },
  { chats: ['winning stores near me >> im in 78701'], substrings: ['78701'] },
  { chats: ['when does it close >> canyon cashout'], substrings: ['Feb 10'] },
  { chats: ['how much did i spend this week >> and last month'], substrings: ['spent $47'] },
  { chats: ['how much did i spend this week >> and how much did i win'], substrings: ['won $38'] },
  {
    chats: ['how many top prizes were claimed yesterday >> what about dec 28'],
    substrings: ['Dec 28'],
  },
  { chats: ['which games close in january >> and february'], substrings: ['Feb 1, 2027'] },
  { chats: ['what came out in december >> november?'], substrings: ['Nov 1, 2026'] },
  {
    chats: [
      'how much',
      'whats the biggest prize',
      'any jackpots left',
      'is it closing',
      'when did it start',
      'how many tickets are left',
      'percent sold?',
      'chance of $100 or more',
      'how many $50 prizes left',
      'how many 50s are left',
      'how many in a pack',
      'what do i get back per dollar',
      'tell me about this one',
      'total prize money left',
      'is this new',
      'has anyone won the big one',
      'whats the most i can win',
      'score',
      'my sister loves this ticket, what are the odds she makes a profit',
      'is this one dead',
      'what are the odds of winning anything',
      'how long do i have to claim',
    ],
    options: { gameId: '3024' },
    substrings: ['Longhorn Loot'],
  },
  { chats: ['which game has the best odds'], options: { gameId: '3024' }, substrings: ['among'] },
  {
    chats: ['odds on rodeo roundup'],
    options: { gameId: '3024' },
    substrings: ['Rodeo Roundup', '#3015'],
  },
  {
    chats: ['how does this compare to rodeo roundup'],
    options: { gameId: '3024' },
    substrings: ['Longhorn', 'Rodeo Roundup'],
  },
  { chats: ['other $10 games'], options: { gameId: '3024' }, substrings: ['14 games'] },
  {
    chats: ['top prizes left on cash explosion'],
    options: { gameId: '3024' },
    outcome: 'unsupported',
  },
  {
    chats: ['how much have i spent on this game'],
    options: { gameId: '3024' },
    substrings: ['$10 for Longhorn'],
  },
  { chats: ['is this one any good'], options: { gameId: '3024' }, outcome: 'refusal' },
  {
    chats: ['where were the winners sold'],
    options: { gameId: '3013' },
    substrings: ['for Bluebonnet Bucks'],
  },
  {
    chats: ['when was the last jackpot claimed'],
    options: { gameId: '3013' },
    substrings: ['Bluebonnet Bucks', 'latest'],
  },
  {
    chats: ['best odds for $5 >> restrict that to games with at least 3 top prizes left'],
    substrings: ['Best overall', '3 or more'],
  },
  {
    chats: ['best odds for $5 >> narrow it down to ones under half sold'],
    substrings: ['Best overall', 'under 50%'],
  },
  {
    chats: [
      'best odds for $5 >> now exclude anything closing',
      'best odds for $5 >> drop the closing ones',
    ],
    substrings: ['Best overall', 'not announced'],
  },
  {
    chats: ['best odds for $5 >> just the ones that came out since october'],
    substrings: ['Best overall', 'Oct 1'],
  },
  {
    chats: ['best odds for $5 >> ok but with jackpots left'],
    substrings: ['Best overall', 'with top prizes left'],
  },
  { chats: ['best odds for $5 >> re-sort by EV'], substrings: ['Highest return'] },
  { chats: ['best odds for $5 >> same ranking at $20'], substrings: ['Best overall', '$20'] },
  { chats: ['best odds for $5 >> only top 3'], substrings: ['Best overall'] },
  {
    chats: ['best odds for $5 >> and across all prices?'],
    substrings: ['Best overall odds among 69 games on sale:'],
  },
  {
    chats: [
      'return on rodeo roundup >> same stat for 3024',
      'return on rodeo roundup >> run that for longhorn loot',
      'return on rodeo roundup >> ditto longhorn loot',
      'return on rodeo roundup >> sheesh ok longhorn loot then',
      'return on rodeo roundup >> Could you tell me the same for Longhorn Loot, please?',
      'return on rodeo roundup >> can you check longhorn loot too',
      'return on rodeo roundup >> what is it for longhorn loot',
      "return on rodeo roundup >> That's lower than I thought. My wife plays Longhorn Loot, how about that one?",
    ],
    substrings: ['Longhorn Loot', 'pays back'],
  },
  { chats: ['odds on the nights one >> the $5 one'], substrings: ['Austin Nights', 'odds'] },
  { chats: ['odds on the nights one >> neon'], substrings: ['Neon Nights', 'odds'] },
  {
    chats: ['jackpots on rodeo roundup >> which stores in houston sold winners'],
    substrings: ['in Houston sold 595 top prizes, claimed'],
  },
  {
    chats: ['best odds for $50 >> games with a top prize over 2 mil'],
    substrings: ['games on sale (top prize over $2,000,000)'],
  },
  {
    chats: ['which $50 games have no jackpots left >> any fives like that'],
    substrings: ['1 game', 'Mustang Money'],
  },
  {
    chats: ['odds on Longhorn Loot >> and Dallas Dazzle >> which of the two pays back more'],
    substrings: ['Longhorn Loot (#3024) pays', 'Dallas Dazzle (#3027) pays'],
  },
  {
    chats: ['odds on Longhorn Loot >> no no, for the jackpot'],
    substrings: ['current odds', 'top prizes'],
  },
  {
    chats: ['top prizes left on Longhorn Loot >> what was it on Dec 1'],
    substrings: ['Dec 1, 2026'],
  },
  {
    chats: ['where were the Spot $200 top prizes sold >> any in Austin?'],
    substrings: ['Austin', 'Spot $200'],
  },
  { chats: ['what have I spent >> and won?'], substrings: ['You won $73'] },
  {
    chats: ['which game at this same price has the best odds'],
    options: { gameId: '3010' },
    substrings: ['among 4 games'],
  },
  {
    chats: ['how many Longhorn Loot jackpots were claimed >> when was the last one'],
    substrings: ['The latest one'],
  },
  {
    chats: ['has anyone won the Longhorn Loot jackpot >> what towns were they in?'],
    substrings: ['for Longhorn Loot'],
  },
  { chats: ['top prizes sold in Dallas >> what about where I live'], outcome: 'clarification' },
  {
    chats: ['why is the score so low'],
    options: { gameId: '3302' },
    substrings: ['Mustang Money (#3302) has a score'],
  },
  {
    chats: ['were any of the jackpots sold in Houston'],
    options: { gameId: '3401' },
    substrings: ['Houston', 'Spot $200'],
  },
  {
    chats: ['which $5 ticket should I get >> what about $20'],
    outcome: 'refusal',
    substrings: ['first of 10 games'],
  },
];
