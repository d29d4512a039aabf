/** One message per line. Each asks for a figure or a past sale, in words that pick requests use too. */
export const WINNER_QUESTION_EXAMPLES = `
which stores in Abilene sold a winner
did any store in Temple sell a jackpot
any shop around Lufkin sell a big winner this year
what store sold the million dollar ticket
which gas station had the last big winner
name the places in Denton that had a top prize
Conroe stores with a 50k or bigger winner
stores with a winner of 250k or better
has my town had a jackpot and at what store
which retailer has had more than one jackpot
what city has had the most big winners
where did the last big one hit
where was the winning ticket bought
who sold the winner on rodeo roundup
any big hits in Killeen lately
any million dollar winners in my zip
has the corner store on Main ever sold a winner
which truck stops have had winners
winning stores near Victoria
give me the stores that sold a half million or more
which store here has the biggest win on record
was there a jackpot sold in Midland in the past year
anybody hit big in Sherman
which five dollar ticket wins most often
which game wins the least
which ten pays off most frequently
which twenty hits the most often
which ticket loses most often
which one is easiest to win something on
which is the hardest to win
which $3 ticket gives the best chance of a profit
which game has the best shot at its top prize
best shot at 500 on a five
best chance at a million
which ticket is likeliest to pay more than it costs
where do I have the best chance of doubling my money, by the numbers
which gives the most back per dollar
which has the better odds, the bingo or the crossword
which has more jackpots, this one or that one
which is cheaper
which of the two pays more at the top
which one ends sooner
which one is newer
is it five dollars or ten
is that a twenty or a thirty
is it still running or did it end
is the jackpot a million or half that
what is the top prize worth
what are the remaining prizes worth
what does it pay if you hit the jackpot
what do you get if you win the big one
what is the ceiling on a win
how big a win is possible on that ticket
what can you win on it
what is the best prize on that game
what's the best I can do on a two dollar ticket
what is the second best prize
what are my choices for three dollars
what options do I have at ten bucks
what is there to choose from at a dollar
what fives are out right now
twenty dollar scratchers available today
what do you have in the fifty range
give me the crossword games
name the holiday tickets
tell me which ones have a million dollar prize
which games still have a big one out there
which tickets still have the jackpot in play
which game lost a jackpot yesterday
which games had a top prize hit this week
did a big one get hit today
which game closes next
what is the next game to end
which is next on the list
and the next one
when is the next drawing
how big is the next powerball
when is our next delivery coming
when does the next new game come out
which store has it in stock
who has a fresh roll of it
does the store on my street carry it right now
where can I find that game for sale
what number is the roll on at my store
is the ticket in my hand a winner
I scratched a star, did I win
can you check my ticket for me
which game has been best for me
which game have I won the most on
what was my best win
add up what I've paid
what have I paid for tickets altogether
total up my spending on scratchers
how much money have I put into tickets
what did I lay out on tickets in November
what have my tickets cost me
tell me what I spent on scratch offs last month
my losses on the lottery this year please
what's my loss on the twenties
I'd like to see what I spent on tickets
all my wins minus all my spending
have I gotten back more than I put in
what's one of those going to run me
what is that ticket going to set me back
what will the crossword cost me
between those two which hits more often
what is the possibility to win something
how do I make cornbread
how do I make gumbo
what does that one go for
what is the win rate on it
which fifty has the best payback
does it have any jackpots or no
which closes first, the bingo or the crossword
which ticket has the best chance of coming out ahead
where does it rank on your scale
do you have to be 18 for scratchers
give me last night's winning numbers
does the market on Elm have the bingo right now
what choices are there at five dollars
`;
