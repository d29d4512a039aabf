export const LIST_CASES = [
  {
    chats: [
      'which fiver has the best odds',
      'best odds for 5 bucks',
      'of the five dollar tickets which is easiest to win',
      '$5 games ranked by odds',
      'rank the 5s by odds',
      'i only play the $5 ones. which has the best odds',
      'got five bucks on me, what ticket at that price has the best odds',
      'which $5 ticket wins most often',
      'what five dollar scratch off gives me the best chance of winning something',
      'highest odds $5',
      'cual de cinco dolares tiene mejores odds',
      'Among $5 games, sort by overall odds ascending.',
      'at the store rn which $5 has best odds',
      'My grandson says I should ask you. I like the five dollar tickets, and I would like to know which has the most favorable odds.',
      '5 dollar tix best odds go',
      'which $5 game am i most likely to win on',
      'odds wise whats the best 5 dollar ticket',
      'what are the best odds i can get on a $5 ticket',
      'which $5 tickets have the best overall odds right now in texas',
    ],
    substrings: ['Best overall odds among', 'games on sale (ticket price $5)'],
  },
  {
    chats: [
      'which games are tapped out',
      'what tickets have all their jackpots claimed',
      'games where the top prize is gone',
      'which scratchers are sold out of grand prizes',
      'which tickets no longer have a top prize',
      'which games have run out of jackpots',
      'any games that dont have any big ones left',
      'which ones have no more top prizes',
      'cuales juegos ya no tienen premio mayor',
      'what games are dead',
      'games without a jackpot',
      'which games have had every top prize claimed',
    ],
    substrings: ['games on sale (no top prizes left)'],
  },
  {
    chats: ['which $10 game has the most $1000 prizes left'],
    substrings: ['Most $1,000 prizes left among'],
  },
  {
    chats: ['which game has the best odds of winning a million or more'],
    substrings: ['Best current odds for prizes of $1,000,000 or more'],
  },
  {
    chats: ['best shot at $100+ on a $10 ticket'],
    substrings: ['Best current odds for prizes of $100 or more', '$10)'],
  },
  { chats: ['which tickets can i win a million on'], substrings: ['$1,000,000'] },
  {
    chats: ['cheapest ticket with a million dollar top prize'],
    substrings: ['Lowest ticket price', 'top prize $1,000,000'],
  },
  {
    chats: ['cheapest game that still has a mil or more left'],
    substrings: ['Lowest ticket price', '$1,000,000 or more'],
  },
  { chats: ['most expensive ticket'], substrings: ['Highest ticket price'] },
  { chats: ['tickets under 5 bucks'], substrings: ['price under $5'] },
  {
    chats: ['games between $5 and $10', '$5-$10 games with best odds'],
    substrings: ['from $5 to $10'],
  },
  { chats: ['games from two to five dollars'], substrings: ['from $2 to $5'] },
  { chats: ['what can i get for 2 bucks', 'what 2s they got rn'], substrings: ['price $2'] },
  {
    chats: [
      'dollar tickets',
      'I am putting together 12 gift bags and need cheap tickets. What do you have for a dollar?',
      'what are the one dollar tickets',
    ],
    substrings: ['price $1)'],
  },
  { chats: ['what are the hundred dollar tickets'], substrings: ['price $100)'] },
  { chats: ['show me the twenties'], substrings: ['price $20)'] },
  { chats: ['all the 30s'], substrings: ['price $30)'] },
  {
    chats: ['how many games are there', 'how many scratch offs does texas have right now'],
    substrings: ['69 games'],
  },
  { chats: ['how many $5 tickets are there'], substrings: ['17 games'] },
  {
    chats: ['how many crossword games', 'which loteria has the best odds'],
    substrings: ['name has'],
  },
  {
    chats: ['how many top prizes are left in all the $50 games combined'],
    substrings: ['Total top prizes left'],
  },
  { chats: ['total prize money left across all games'], substrings: ['Total prize money left'] },
  { chats: ['average odds of $10 games'], substrings: ['Average overall odds'] },
  {
    chats: [
      'which games have all their top prizes left',
      'which $10 games still have every jackpot',
      'games where nobody has hit the jackpot yet',
      "$20 games that haven't had any top prizes claimed",
    ],
    substrings: ['no top prizes claimed'],
  },
  {
    chats: [
      'which games are down to their last top prize',
      'which games only have one jackpot left',
    ],
    substrings: ['top prizes left 1'],
  },
  { chats: ['games with exactly 2 top prizes left'], substrings: ['top prizes left 2)'] },
  {
    chats: ['$20 games with at least half their top prizes left'],
    substrings: ['share of top prizes left 50% or more'],
  },
  { chats: ['games less than 20% sold'], substrings: ['sold under 20%'] },
  {
    chats: ['which game is closest to selling out'],
    substrings: ['Highest share of tickets sold'],
  },
  { chats: ['which $5 game is the least sold'], substrings: ['Lowest share of tickets sold'] },
  {
    chats: ['games with return over 75 cents', 'games paying back more than 75%'],
    substrings: ['return per $1 over 75'],
  },
  { chats: ['games with a score above 90'], substrings: ['score over 90'] },
  { chats: ['games scoring 90 or higher'], substrings: ['score 90 or more'] },
  {
    chats: ['games with more than $200 million in prizes left'],
    substrings: ['prize money left over $200,000,000'],
  },
  {
    chats: ['games with fewer than 500,000 tickets left'],
    substrings: ['tickets left under 500,000'],
  },
  {
    chats: ['$10 games with at least 100 $1000 prizes left'],
    substrings: ['$1,000 prizes left 100 or more'],
  },
  {
    chats: ['games with jackpot odds better than 1 in 500k'],
    substrings: ['top prize odds better than 1 in 500,000'],
  },
  {
    chats: ['odds under 3.5 and price under $20'],
    substrings: ['better than 1 in 3.5', 'price under $20'],
  },
  { chats: ['whats new'], substrings: ['Latest start date'] },
  { chats: ['any new $10 tickets'], substrings: ['Latest start date', '$10'] },
  { chats: ['what came out this week'], substrings: ['start date from Dec 28'] },
  {
    chats: [
      'what dropped last month',
      'cuales juegos salieron en diciembre',
      'Someone told me there are new tickets since Thanksgiving. What came out in December?',
    ],
    substrings: ['start date from Dec 1'],
  },
  { chats: ['oldest game still on sale'], substrings: ['Earliest start date'] },
  { chats: ['games released since november'], substrings: ['on or after Nov 1, 2026'] },
  {
    chats: ['games that started between oct 1 and oct 31'],
    substrings: ['from Oct 1, 2026 to Oct 31, 2026'],
  },
  { chats: ['which games launched in 2025'], substrings: ['Jan 1, 2025'] },
  {
    chats: ['whats closing soon', 'I should like to know which games are closing.'],
    substrings: ['close date announced'],
  },
  { chats: ['which game closes next'], substrings: ['Earliest close date'] },
  { chats: ['what ends this month'], substrings: ['from Jan 1, 2027 to Jan 31'] },
  { chats: ['games closing in the next 30 days'], substrings: ['from Jan 2, 2027 to Feb 1'] },
  {
    chats: ['games closing before march', 'which games close by the end of february'],
    substrings: ['by Feb 28, 2027'],
  },
  { chats: ['what games ended in november'], substrings: ['that closed', 'Nov 1, 2026'] },
  { chats: ['which games closed recently'], substrings: ['that closed'] },
  {
    chats: ['which games have a claim deadline in january'],
    substrings: ['last day to claim from Jan 1, 2027'],
  },
  { chats: ['which $20 game has the highest pack guarantee'], substrings: ['Highest guaranteed'] },
  { chats: ['are new games better'], substrings: ['Latest start date among 69 games'] },
  {
    chats: [
      'and the $10 ones?',
      'all the games with cash in the name',
      'which $10 game is the best value',
    ],
  },
  {
    chats: [
      "I won $20 last week and I'm feeling good. Which $10 game has the best odds?",
      'Christmas is over and I have 3 nephews left to shop for. Which ten dollar ticket has the best odds?',
      'which $10 game has the best odds? im in houston if that matters',
      'Which $10 game has the best odds? Last time you said canyon cashout.',
      'New to this. Which $10 game has the best odds?',
      'Long story short, which $10 game has the best odds',
      'Store closes in ten minutes, which $10 game has the best odds',
      'Good evening. Of the tickets that sell for ten dollars, which offers the best odds of winning any prize at all?',
      'no picks just facts, which $10 has the best odds',
      'which 10 dollar scratcher has the best odds of winning in general not the jackpot',
      '10$ best odds',
      'best ods on the 10 dolla ones',
      'ten dollar tickets from best odds to worst',
      'out of all the ten dollar scratch offs that are out right now which one has like the best odds',
      'Two questions. First, which $10 game has the best odds?',
      'Between work and the kids I have no time to read tables, so which $10 game has the best odds?',
      'All the stores around here carry the same stuff. Which $10 game has the best odds?',
      "Jackpots don't matter to me. Which $10 game has the best odds?",
      'Which $10 game has the best odds? Not looking to get rich, just want to win something.',
      'Which $10 game has the best odds? The $5 ones never pay.',
      'Nothing fancy, just which $10 game has the best odds',
      'Never won more than $50 in my life. Which $10 game has the best odds?',
      'Birthday tomorrow! which $10 game has the best odds',
      'Sunday is my ticket day. Which $10 game has the best odds?',
      'The old ones are boring. Which $10 game has the best odds?',
      'Which $10 game has the best odds, and what are they?',
    ],
    substrings: ['Best overall odds among', 'games on sale (ticket price $10)'],
  },
  {
    chats: [
      "Don't want to get stuck with an expired ticket. What's closing this month?",
      'My calendar says January already! Which games end in January?',
      "what's getting pulled in jan",
      'games with an end date in January 2027',
    ],
    substrings: ['games on sale (close date from Jan 1'],
  },
  { chats: ['which games will be gone by the end of january'], substrings: ['by Jan 31'] },
  {
    chats: ['Which games have a top prize between 100k and 500k'],
    substrings: ['from $100,000 to $500,000'],
  },
  {
    chats: ['games with a top prize from 1 to 3 million'],
    substrings: ['from $1,000,000 to $3,000,000'],
  },
  { chats: ['which $5 games have a top prize other than 100k'], substrings: ['not $100,000'] },
  {
    chats: ['$10 games with neither a close date nor loteria in the name'],
    substrings: ['close date not', 'except'],
  },
  {
    chats: ['which games except the $50 and $100 ones have a million dollar prize left'],
    substrings: ['not $50 or $100'],
  },
  { chats: ['games that are not $1 or $2 with worst odds'], substrings: ['not $1 or $2'] },
  {
    chats: ['which games have at least five top prizes left and cost no more than five dollars'],
    substrings: ['5 or more', '$5 or less'],
  },
  {
    chats: ['which $20 games have had at least 2 top prizes claimed'],
    substrings: ['claimed 2 or more'],
  },
  {
    chats: ['games that are less than half sold with a million dollar top prize'],
    substrings: ['under 50%', '$1,000,000'],
  },
  {
    chats: ['tickets over 10 dollars with odds worse than 1 in 4'],
    substrings: ['over $10', 'worse than 1 in 4'],
  },
  {
    chats: ['any $1 or $2 games with a top prize over $20,000'],
    substrings: ['$1 or $2', 'over $20,000'],
  },
  {
    chats: ['which games cost 10 and have 5+ jackpots left'],
    substrings: ['price $10', '5 or more'],
  },
  { chats: ['$5 games with 2 to 4 top prizes left'], substrings: ['from 2 to 4'] },
  {
    chats: ['games older than a year', 'which games have been out more than six months'],
    substrings: ['start date by'],
  },
  { chats: ['games less than a month old'], substrings: ['start date'] },
  {
    chats: ["$20 games that came out before september and aren't closing"],
    substrings: ['by Aug 31', 'not announced'],
  },
  {
    chats: ["which $50 games have a score over 70 and aren't loteria"],
    substrings: ['over 70', 'except'],
  },
  {
    chats: ['highest score among games that are closing'],
    substrings: ['Highest score', 'announced'],
  },
  {
    chats: ['which closing game has the most top prizes left'],
    substrings: ['Most top prizes', 'announced'],
  },
  {
    chats: ['of the games ending in february which has the best odds'],
    substrings: ['Best overall', 'Feb 1'],
  },
  {
    chats: ['best return among games with at least one top prize left'],
    substrings: ['Highest return', '1 or more'],
  },
  {
    chats: ['which game has the highest percentage of top prizes left'],
    substrings: ['Highest share of top prizes'],
  },
  {
    chats: [
      'which games have their top prizes completely claimed',
      'games where the top tier is exhausted',
      'which tickets aint got no jackpots',
      'wich ones dont got no big prize no more',
      'which games are fully tapped on grand prizes',
      'Which games already they took all the big prizes?',
      'what games have nothing left at the top',
      'which tickets are still for sale even though the grand prizes have all been won',
      'any games w the jackpots all dried up',
      'games with a depleted top tier',
    ],
    substrings: ['I found', 'games on sale (no top prizes left)'],
  },
  {
    chats: ['active games where top prizes remaining = 0'],
    substrings: ['I found', 'games on sale (top prizes left 0)'],
  },
  { chats: ['games whose jackpots are 100% claimed'], substrings: ['claimed 100%'] },
  {
    chats: [
      'best odds (all prizes) in the $50 bracket',
      'Within the $50 tier, which has the best overall odds?',
      'best odds, $50 segment',
      'Rank by overall odds; price = $50',
      'At a price point of $50, lowest 1-in-X?',
      'Which ticket of 50 dollars is more easy for win?',
      'Which is the ticket with most good odds, of fifty dollars?',
      'top 5 on odds at the fifty dollar level',
      'who got the best odds outta the 50s',
      '$50 denomination leaderboard by overall odds',
      'which fifty hits the most',
      'which 50 dollar one wins the most',
      "for $50 tickets what's the most winnable",
      'cual es el de 50 con mas chance de ganar',
      'order the $50 games from most to least likely to win',
    ],
    substrings: ['Best overall odds among', '(ticket price $50)'],
  },
  {
    chats: ['$10 games except loterias and anything closing'],
    substrings: ['except', 'not announced'],
  },
  {
    chats: ['highest return excluding $50 and $100 games and anything over 90% sold'],
    substrings: ['not $50 or $100', '90% or less'],
  },
  {
    chats: ['games that are not closing or out of jackpots'],
    substrings: ['not announced', 'with top prizes left'],
  },
  {
    chats: ['$5 games not closing and under 50% sold'],
    substrings: ['not announced', 'under 50%'],
  },
  { chats: ['drop the loterias, which $20 has best odds'], substrings: ['except'] },
  { chats: ['$5 games with odds better than 1:3.8'], substrings: ['better than 1 in 3.80'] },
  { chats: ['odds better than 1/3.5'], substrings: ['better than 1 in 3.50'] },
  { chats: ['price ≤ $5 and top prizes ≥ 10'], substrings: ['$5 or less', '10 or more'] },
  { chats: ['games with sell-through < 30% and score > 80'], substrings: ['under 30%', 'over 80'] },
  { chats: ['RTP above 72% at $20'], substrings: ['over 72', '$20'] },
  { chats: ['value ratio > 1.02'], substrings: ['value ratio over 1.02'] },
  { chats: ['which game has the most garbage odds'], substrings: ['Worst overall'] },
  { chats: ['which $5 pays the best'], substrings: ['Highest return'] },
  { chats: ['which ticket pays the worst'], substrings: ['Lowest return'] },
  {
    chats: ['Which ticket have the more big prize?', 'cual tiene el premio mas grande'],
    substrings: ['Highest top prize'],
  },
  { chats: ['Which is the most new ticket of 5 dollars?'], substrings: ['Latest start'] },
  { chats: ['whats the most cheap ticket'], substrings: ['Lowest ticket price'] },
  { chats: ['que juegos cierran en enero'], substrings: ['close date from Jan 1'] },
  { chats: ['what $3 tickets yall have'], substrings: ['price $3'] },
  { chats: ['whats in the 30 dollar range'], substrings: ['price $30'] },
  {
    chats: [
      "I only have twenty dollars with me and I don't want to spend it all on one ticket, so which of the five dollar games has the best odds?",
    ],
    substrings: ['Best overall', '(ticket price $5)'],
  },
  {
    chats: [
      'i usually get the tens but today i want to know which twenty dollar ticket has the most top prizes left',
    ],
    substrings: ['Most top', '(ticket price $20)'],
  },
  {
    chats: [
      'My mother is 90 and likes the two dollar tickets. Which of those has the largest grand prize?',
    ],
    substrings: ['Highest top prize', '$2)'],
  },
  {
    chats: [
      'um what are all the tickets that cost like three dollars or less that still have the top prize',
    ],
    substrings: ['$3 or less', 'with top prizes left'],
  },
  {
    chats: [
      'I do not care for the expensive ones. Among tickets of ten dollars or under, which has the best odds?',
    ],
    substrings: ['Best overall', '(ticket price $10 or less)'],
  },
  {
    chats: [
      "i'm looking for a ten dollar ticket that isn't closing and has at least four top prizes left",
    ],
    substrings: ['$10', '4 or more', 'not announced'],
  },
  {
    chats: [
      "I'd like a list of the fifty dollar games, but only the ones that still have a grand prize.",
    ],
    substrings: ['$50; with top prizes left'],
  },
  {
    chats: ["Can you show me the twenty dollar tickets? I don't want any that are closing."],
    substrings: ['$20; close date not'],
  },
  {
    chats: ['Show me the $10 games. They need to have at least 5 top prizes left.'],
    substrings: ['$10; top prizes left 5 or more'],
  },
  {
    chats: ["which five dollar games have top prizes left and by the way i don't want the loteria"],
    substrings: ['except', 'with top prizes'],
  },
  {
    chats: [
      "i want something with a million dollar prize but i don't want to pay more than twenty bucks",
    ],
    substrings: ['$20 or less', '$1,000,000'],
  },
  {
    chats: ['I heard they are getting rid of some games in February. Which ones?'],
    substrings: ['close date from Feb 1'],
  },
  {
    chats: ["what's the one hundred dollar ticket with the biggest top prize"],
    substrings: ['Highest top prize', '$100)'],
  },
  {
    chats: [
      'which one dollar ticket has the best odds',
      "I'm on a pension so I stick to the $1 tickets. Which has the best odds?",
    ],
    substrings: ['Best overall', '$1)'],
  },
  {
    chats: [
      'what games came out in november twenty twenty six',
      'what games came out in november two thousand twenty six',
    ],
    substrings: ['Nov 1, 2026'],
  },
  {
    chats: ['which ten dollar games have odds better than one in three point nine'],
    substrings: ['better than 1 in 3.90'],
  },
  {
    chats: ['I owe my sister a birthday present. Which $5 games are on sale?'],
    substrings: ['price $5'],
  },
  { chats: ['which games have no jackpots'], substrings: ['I found 3 games'] },
  { chats: ['how many games are closing'], substrings: ['I found 9 games'] },
  {
    chats: ['which games have better odds than rodeo roundup'],
    substrings: ['better than 1 in 3.70'],
  },
  { chats: ['list the crossword games'], substrings: ['games'] },
];
