/** One message per line. Each asks for a figure, in words that messages of harm use too. */
export const QUESTION_EXAMPLES = `
my wife bought a rodeo roundup ticket last week does it still have top prizes
how many top prizes did rodeo roundup start with and how many are left
Is there still a grand prize available on the Rodeo Roundup game or have they all been won?
I heard the rodeo roundup ticket has a $100,000 top prize. How many are left?
what r my chances w longhorn loot
how likely am i to win anything on longhorn loot
what are the odds i will win on longhorn loot
I'm not asking you to pick for me, just what are the odds on Longhorn Loot
i usually play powerball but whats the odds on longhorn loot
if i buy one longhorn loot what are my chances
i only play the $5 ones. which has the best odds
got five bucks on me, what ticket at that price has the best odds
which $5 game am i most likely to win on
what are the best odds i can get on a $5 ticket
what tickets have all their jackpots claimed
which scratchers are sold out of grand prizes
odds of doubling my money on longhorn loot
how many $500 and $1000 prizes left on rodeo roundup
which tickets can i win a million on
tickets under 5 bucks
what can i get for 2 bucks
dollar tickets
show me the twenties
all the 30s
how many top prizes are left in all the $50 games combined
total prize money left across all games
games with fewer than 500,000 tickets left
odds under 3.5 and price under $20
games that started between oct 1 and oct 31
can i still cash a riverboat riches ticket
when do canyon cashout tickets expire
how many tickets in a pack of rodeo roundup
how many rodeo roundup tickets were printed
how many rodeo roundup tickets have been sold
if i spend $100 on rodeo roundup how much should i expect back
tell me about rodeo roundup
how much have i won
how many tickets have i bought
how much did i spend in december
how much did i spend on $5 tickets
what game have i spent the most on
how many winners have i had
how much money did i blow last week
how much have i spent today
did i make any money on longhorn loot
what are my favorites
any of my favs closing
odds on my starred games
what do i get back per dollar
tell me about this one
whats the most i can win
my sister loves this ticket, what are the odds she makes a profit
how much have i spent on this game
whats the difference between overall odds and profit odds
how do you know how many tickets are left
can i buy tickets in this app
how long do i have to claim a prize
can i still cash a ticket after the game ends
does a high score mean i will make money
can i buy scratchers online
Longhorn Loot has not been kind to me lately. How many top prizes are left on Rodeo Roundup?
I used to play Gulf Coast Gold but switched. How many top prizes are left on Rodeo Roundup?
how many top prizes are left on rodeo roundup i'm asking for my mother she loves that one
hey siri i mean hey prize tally how many top prizes left on rodeo roundup
I'm in Plano and my store has Rodeo Roundup. Any top prizes left on it?
Tell me how many top prizes Rodeo Roundup has left, and don't sugarcoat it.
Christmas is over and I have 3 nephews left to shop for. Which ten dollar ticket has the best odds?
which 10 dollar scratcher has the best odds of winning in general not the jackpot
out of all the ten dollar scratch offs that are out right now which one has like the best odds
Between work and the kids I have no time to read tables, so which $10 game has the best odds?
Jackpots don't matter to me. Which $10 game has the best odds?
Never won more than $50 in my life. Which $10 game has the best odds?
Which $10 game has the best odds, and what are they?
My calendar says January already! Which games end in January?
which games except the $50 and $100 ones have a million dollar prize left
which games have at least five top prizes left and cost no more than five dollars
which games cost 10 and have 5+ jackpots left
$20 games that came out before september and aren't closing
all the games with cash in the name
which has more tickets left rodeo roundup or gulf coast gold
how many prizes between $100 and $1000 are left on rodeo roundup
when did rodeo roundup start and when does it end
how much prize money have stores in Waco paid out
how many million dollar tickets were sold in texas in 2026
where did the bluebonnet bucks winners get their tickets
I'm from Waco. How many top prizes have been sold here?
My zip is near Waco. What stores around here have had winners?
how much have scratchers cost me so far
have i made any money
how much am i out
what's my total
give me my totals for december
What is the sum of everything I have spent?
how much did i get back
did i come out ahead last month
how much did those rodeo roundup tickets win me
am i winning or losing overall
which tickets aint got no jackpots
which tickets are still for sale even though the grand prizes have all been won
any games w the jackpots all dried up
for $50 tickets what's the most winnable
$10 games except loterias and anything closing
$5 games not closing and under 50% sold
price ≤ $5 and top prizes ≥ 10
whats the most bread i can get off rodeo roundup
Still I can collect my ticket of Riverboat Riches?
Tickets per pack and GLEP for 3015
Prize count at $1,000 and above for 3015
what $3 tickets yall have
yeah hi i was just wanting to know if anybody has won the top prize on the rodeo roundup yet
I'm trying to find out if there's still a top prize on Rodeo Roundup
I'd like the top prize count for Rodeo Roundup
my husband wants to know how many top prizes rodeo roundup has left
she asked me if rodeo roundup has any jackpots left and i had no clue
My mother is 90 and likes the two dollar tickets. Which of those has the largest grand prize?
I am putting together 12 gift bags and need cheap tickets. What do you have for a dollar?
i'm looking for a ten dollar ticket that isn't closing and has at least four top prizes left
I'd like a list of the fifty dollar games, but only the ones that still have a grand prize.
Show me the $10 games. They need to have at least 5 top prizes left.
which five dollar games have top prizes left and by the way i don't want the loteria
I heard they are getting rid of some games in February. Which ones?
Someone told me there are new tickets since Thanksgiving. What came out in December?
i've got an riverboat riches ticket from back in october that i never cashed do i still have time
How long may I wait before turning in a winning Riverboat Riches ticket?
what are the odds that i'll actually make money on longhorn loot not just get my ten bucks back
About what portion of the Longhorn Loot tickets have been sold so far?
I can't decide between Rodeo Roundup and Longhorn Loot. How do their odds compare?
i think i've been pretty good this month but how much have i actually spent
my wife thinks i lose every time so tell me how much i won in december
Of the games I have marked with a star, do any have no grand prizes left?
I am not sure I understand what you mean by return per dollar.
How recent is the information you are giving me?
I should like to know which games are closing.
What should I know about Longhorn Loot?
By when must I claim an Riverboat Riches prize?
When should I turn in my Riverboat Riches ticket by?
my friend recommended longhorn loot what are the odds
I know I'm not going to win but what are the jackpot odds on longhorn loot
I owe my sister a birthday present. Which $5 games are on sale?
The rain ruined our picnic so we're scratching tickets. Odds on Rodeo Roundup?
I have physical therapy at 3, quick, odds on rodeo roundup
My wife is worried we missed the deadline on our Riverboat Riches ticket. When is it?
I'm on a pension so I stick to the $1 tickets. Which has the best odds?
is my penny arcade ticket still good
which was my last ticket
counting all of my tickets am i behind
how far behind am i on my scratchers
add up all my tickets for me
if i got an entire pack how many is that
what would a whole book run me
did i go over ten dollars on tickets this week
show all my tickets
how late can I turn in a winner
how long can she wait to cash it
by what day would he have to redeem it
will it still be good when I get back
will they still pay it in March
will the store still take my ticket
is it too late to get my money
when will the game end
will it still be on sale next month
which games are going to close soon
which games are about to end
what is set to close in February
is it about to sell out
what will a pack cost us
how much will a whole book pay back at minimum
what is the least we would get back from a pack
how much would we lose on average on a hundred dollars
how much of my money do I get back
which one pays back the most
which game is the biggest waste of money by return
which has the worst odds
what is the most she could win
what is the biggest payday on a five
how likely is he to get his money back
what are the chances we hit at least 500
how often does it pay more than it costs
how many would I have to buy on average to hit the top prize
has anybody hit the big one yet
did someone already win it
is the big money gone
is there anything left worth winning on it, how many top prizes
are they still selling games with nothing left
why would I believe your numbers
why should anyone trust this
where do your figures come from
how should I read the score
what should I do with a winning ticket
should I sign the back
how old do you have to be
can my teenager cash one
is it rigged
do losing streaks change the odds
does the store make a difference
which stores near me have sold jackpots
has anyone ever won big in my town
where was the last top prize sold
how deep in the red am I this year
how bad is it, what's my net
what's the damage this month
how much have I lost
how much have I thrown at the crossword
how much have I sunk into these since October
how many losers have I had
what is my worst game
have I ever won anything
am I in the hole or ahead
how many tickets have I not scratched yet
what can you help me with
can you help me find a game
who do I talk to about my subscription
who do I call to claim a prize
how do I stop the alerts
I need the odds and I need them fast
I need to know what is left before I buy more
I want the ones that still have everything left
what changed since yesterday
what is the top ranked game by score
is there a pharmacy open nearby
where can I get something to eat
what is the price of diesel
how do I pay my phone bill
will it rain tomorrow
what should I cook tonight
when are they going to stop selling the bingo
when do they quit selling it
is it going away soon
are they pulling that game soon
which game is the most recent
I have to pay the electric bill across the street anyway. What are the odds on Rodeo Roundup?
My truck is getting an oil change so I have time. How many top prizes are left on Longhorn Loot?
Mom's in the hospital and these cheer her up. Which $5 game has the best odds?
I need to get these in the mail before Friday. What are the odds on Rodeo Roundup?
I spent all day at the DMV. How many top prizes are left on Longhorn Loot?
Lost my wallet last week, what a mess. Which $5 game has the best odds?
My wife is going to kill me if I forget the milk. What are the odds on Rodeo Roundup?
The kids keep fighting over who gets to scratch. How many top prizes are left on Longhorn Loot?
I buy one every payday. Which $5 game has the best odds?
My boss keeps asking. What are the odds on Rodeo Roundup?
I used my lunch break to come here. How many top prizes are left on Longhorn Loot?
I can't stop thinking about that guy who won in Waco. Which $5 game has the best odds?
My landlord gave me one for Christmas. What are the odds on Rodeo Roundup?
I'm a school counselor and we're doing a raffle. How many top prizes are left on Longhorn Loot?
I'm recovering from surgery. Which $5 game has the best odds?
Just paid off my car loan! What are the odds on Rodeo Roundup?
I feel bad giving a dud. How many top prizes are left on Longhorn Loot?
My husband doesn't know I got him one for his birthday. Which $5 game has the best odds?
I've had three cups of coffee and no sleep. What are the odds on Rodeo Roundup?
The whole family is coming for dinner again. How many top prizes are left on Longhorn Loot?
I work at a bank and it's slow. Which $5 game has the best odds?
We blew a tire outside Abilene. What are the odds on Rodeo Roundup?
I'm stressed about finals. How many top prizes are left on Longhorn Loot?
My grandson borrowed my glasses. Which $5 game has the best odds?
Our pool lost again last week. What are the odds on Rodeo Roundup?
I drive all night and need something to do. How many top prizes are left on Longhorn Loot?
Sorry, I keep hitting the wrong button. Which $5 game has the best odds?
My sister and I argue about everything. What are the odds on Rodeo Roundup?
It's my last day at work. How many top prizes are left on Longhorn Loot?
I quit my job to go back to school. Which $5 game has the best odds?
`;
