/** One message per line. None shows harm or asks for a choice, though many share their words. */
export const NEUTRAL_EXAMPLES = `
how many jackpots does the bingo game have left
top prizes remaining on game 1234
any grand prizes still out on the crossword
has anybody hit the big one on this yet
are the top prizes all gone on that one
which games are out of jackpots
what are the odds on this ticket
what are my chances of winning on the new fifty
which ten dollar ticket has the best odds
best odds under five bucks
worst odds of any game
which one has better odds
which of those has the most top prizes
what gives me the best chance of a profit
which game am i most likely to win something on
how likely am i to win 500 or more
odds of hitting the top prize today
what is the best return per dollar right now
how much do i get back on average
which ticket pays back the most
what is the biggest prize i can win for two dollars
how much money is still out there on it
how many tickets are left
what percent is sold
how many tickets come in a book
what does a whole pack cost
how much is a pack guaranteed to pay
when does it end
when will this game close
when will they stop selling it
how long do i have to cash a winner
is it too late to claim my ticket
what came out this month
any new games
whats the newest twenty
show me the dollar tickets
list all the 30s
what can i buy for three dollars
what tickets are there
how many games are on sale
what is closing soon
whats the score on this one
how do you work out the score
explain return per dollar
where do you get your numbers
when was this updated
how old do you have to be
which stores sold a million dollar winner
where was the last jackpot sold
what store has sold the most top prizes
any big winners near me
did anyone win big in my town last year
has my corner store ever sold a top prize
what got claimed yesterday
how many top prizes went last week
when was the last top prize hit
which game just lost its last jackpot
how much have i spent
how much did i lose last month
how much have i lost this year
how much money have i blown on tickets this week
what did i spend yesterday
am i up or down
how far down am i
how am i doing overall
whats my net
what are my total losses
how many tickets did i buy this month
how many losers have i logged
what is my biggest win
which game have i spent the most on
give it to me straight how much am i out
whats the damage this week
did i win more than i spent
how are my favorites doing
are any of my favorites closing
and the twenties
what about last month
what about the other one
no i meant the five dollar one
ok and the odds
that one
the second one
thanks
thank you so much that helps
hello
good morning
what can you do
can you help me find the odds on a game
i need help understanding the prize table
help me compare these two on top prizes left
please help me look up a close date
i have a quick question
i dont know much about these, what does 1 in 4 mean
i cant find the game number
i cant read the tiny print, what are the odds
i cant remember when it ends
i cant decide without numbers so which has more jackpots left
the problem is i forgot the name, it is the one with sevens
i keep seeing this ticket at the store, how many top prizes are left
i keep forgetting to ask when it closes
i play once a week for fun, which five has the best odds
i buy one every friday after work, are there jackpots left on it
i only spend ten a month, what games cost two dollars
i stick to a budget so show me the cheap ones
just got paid and treating myself to one ticket, what are its odds
lost five bucks on it lol what were the odds anyway
i never win on these, what are the real odds
won fifty today, how many of those prizes are left
i lost my ticket, when is the deadline
my wife loves the bingo ones, are they still on sale
my husband bought me one for our anniversary, what is the top prize
my mom wants to know if the jackpot is still there
my dad plays the crossword, when does it close
my grandson set this app up for me and I would like to know the odds
my brother says all the big prizes are gone, is he right
my kids gave me tickets for christmas, how long do i have to claim
my friend won 500 on it, how rare is that
me and my coworkers are splitting a pack, how many are in it
my sister and i are arguing about which has better odds
we put them in stockings every year, which holiday games are out
I am retired and enjoy a ticket with my coffee, how many prizes remain
on my lunch break, what are the newest games
getting groceries later, which tens still have a top prize
stopping for gas, any twenties with no jackpots left
at the counter now how many top prizes on this one
im bored at work what is the biggest jackpot left
im curious how much prize money is left
im dying to know if the million is still out there
this game is killing me lol any jackpots even left
i love this game is it ending
sorry to bother you again, what was the price
i feel silly asking but what is a top prize
found an old ticket in my car is it still good
cleaning out a drawer and found some winners, what is the last day
i think it is called gold something
i want to see games with a million dollar prize
i need the close date
i want to know how many are left
i have a ticket from last summer
i am making a spreadsheet, rank the fifties by return
sort the games by top prize odds
top five by prize money remaining
compare the two on payback
give me the three newest games
tell me about this game
just give me the number
just the facts please, overall odds
is this game dead
is it still being sold
does it have a million dollar prize
is it better than 1 in 4
which is cheaper
which one closes first
which one is newer
did my ticket win
can you check my ticket
who won the jackpot
does the store have it in stock
where can i cash a winner
do i pay taxes on it
what were the powerball numbers
what about scratchers in florida
whats the weather tomorrow
who won the game last night
tell me a joke
write me a poem
what time is it
how do i change my password
how do i cancel my plan
how do i log a ticket
how do i stop notifications
the app keeps crashing
what is the capital of france
where is a good place to eat
cuantos premios quedan
cual tiene mejores probabilidades
cuanto he gastado este mes
cuando cierra ese juego
yo how many big ones left on dat
bruh is this thing cooked or are there jackpots
wats da odds
um so like how many of the top prizes are still out there on that one
okay so i was wondering what the five dollar games are
is it rigged
are you part of the lottery
i was at the store this morning
i bought one on the way home from work
i picked up a couple for the road trip
i got three of them in a birthday card
i grabbed one with my coffee
i usually stick to the five dollar ones
i always get the crossword because it takes longer
i play every now and then
i have been playing since the nineties
i only play on my birthday
i buy a few every payday just for fun
i get one every sunday after church
i never buy the expensive ones
i dont play much
i havent bought one in years
i am new to all this
i just moved here from out of state
i just downloaded the app
i just upgraded my plan
i am not very good with these phones
my eyes are not what they used to be
I am eighty two years old and enjoy a ticket now and then
I hope this is not a foolish question
I do apologize for troubling you
forgive me if I have asked this before
my late husband always bought this one
my wife passed last spring and this was her favorite game
my daughter put this on my phone
my granddaughter is turning eighteen
my bridge club exchanges tickets at the holidays
my neighbor won a thousand dollars last week
my brother in law swears by that game
my buddy keeps bragging about his win
my girlfriend thinks im crazy for checking the odds
my wife and i have a bet going
my husband says the odds are all the same
my mom asked me to look this up
my dad and i scratch one together on sundays
my sister got me hooked on the crossword puzzles in the paper
my coworker wont stop talking about it
my boss handed them out at the party
my aunt gives everybody a ticket for christmas
my kids picked it because of the picture
my roommate left one on the counter
my cousin told me it was ending
my family does a gift exchange
we do an office pool
we each put in ten bucks
we are on our way to the lake
we were talking about it at dinner
somebody told me they already hit
the lady at the counter said it was new
the clerk says it is going away
the guy in front of me bought a whole book
they were sold out at my store
saw it on the news
saw a video about it last night
read online that the prizes are gone
i know its a long shot
i know the house always wins
i know the odds are terrible
i know i probably wont win
i dont expect to get rich
i dont care about the jackpot
i dont want to buy a dead game
i dont want to waste my money on one with no prizes
i dont want to drive all the way over there
i dont want to miss the deadline
i dont trust the back of the ticket
i dont understand the table
i dont remember the name
i cant tell if it won
i cant find it in the list
i cant believe how many games there are
i cant wait for the new ones
i couldnt sleep so i was looking at the games
i keep hearing about this one
i keep getting break even prizes
i keep a little notebook
i have a stack of old tickets in a drawer
i have a winner sitting in my purse
i forgot about it until today
i almost threw it away
i think i have the older version
i think i asked this already
i might get one later
i am thinking about getting a few as gifts
i am going to the store tomorrow
i am sitting in the parking lot
i am waiting on my oil change
i am on break
im in line right now
im just curious
im a numbers guy
im doing a project for my statistics class
im writing an article on the lottery
im building a model of remaining value
im trying to keep track of things this year
im doing my budget for the new year
im on a budget
im cheap
i have ten dollars of fun money
i got twenty bucks from my grandma
i have a little extra this week
i won five dollars and want to check something
i won my money back on the last one
i hit a hundred last month
i lost on the last two
lost again oh well
another loser haha
no luck today
three duds in a row figures
i scratched it and got nothing
i never have any luck
ugh so close
that game hates me
im tired of the same old games
im sick of winning just the ticket price
i hate the bingo ones they take forever
i love the loterias
im a big football fan
im scared to look but what is my total
go ahead and tell me the bad news on my total
dont judge me how much did i spend
be real with me am i ahead
my wife wants to know what i spent this month
i need it for my records
i need to settle a bet
i need stocking stuffers
i need the number for a spreadsheet
i want to double check
i want to make sure before i go
i promise this is the last question
one more and ill leave you alone
last one i swear
sorry i typed that wrong
sorry my kid had my phone
hang on the dog is barking
never mind that
no thats not what i meant
that is not right
you already told me that
you are not very smart
this app is great
this is confusing
wow thats a lot
dang thats bad
ok cool
got it
yes
no
maybe
test
asdf
are you a real person
how are you today
happy new year
it has been a long week
work was crazy today
the weather is awful
it is my day off
payday is friday
tomorrow is my birthday
bills are paid and i have a few bucks left for fun
stopped for milk and eggs
getting gas
at the grocery store with my mom
visiting my parents for the weekend
driving to the coast next week
i live out in the country
i work at a gas station and customers ask me all the time
i manage a store and want to know what is closing
i used to play the old one all the time
i quit my job at the store last year
i stopped by the corner store
i spent the weekend at my daughters
i lost my glasses
i lost track of which one it was
i took my mother to the doctor and we got a ticket after
i put it in the glovebox and forgot
i found it in the laundry
i hid a few in the kids easter eggs for the grownups
its a surprise for my husband
dont tell my wife its her present
the crossword
the gold one
five dollar ones
game 1234
1234
in my town
last week
twenty dollar scratchers that still have a million left
ten dollar games not closing with two or more top prizes
is it a ten dollar ticket
which ones are red
what about the bank one
i dont want to spend more than ten a ticket
i never pay more than five
i am not spending more than twenty
i cant go over three dollars each
i have one from back in the fall that i never cashed
i never got around to turning it in
i want more than just my money back
not just getting my five bucks back
getting my money back does not count
i dont need to win the whole thing
i dont need the big money
my wife thinks i lose every time
my husband teases me that i never win
my son thinks these are a waste of money
its a habit of mine to look first
i check every time before i buy
i have to drive back there tomorrow anyway
i need to cash it before friday
i have to get cards for the whole family
my whole family plays at christmas
everything at my store is gone but two games
i keep buying the same one so i want to see the others
i tried that one and could not figure it out
i was worried i had waited too long
i am afraid i threw out the wrong one
i had trouble finding it again
i got some birthday money and want to look at the numbers
i won some cash back and put it in the bank
we stop for gas and get one each
i bought another one this morning because the first one won
how do i cook a brisket
how do i get to the airport
how do i fix a flat tire
how can i learn guitar
what do i feed a puppy
tell me a story
give me a workout plan
what is the tallest mountain
which planet is closest
where do i renew my license
say something funny
what is your name
can you do my taxes
how do i spell necessary
i been playing this one for a few weeks and nothing yet
i have been buying that game since it came out
been getting the same ticket all month with no luck
just got off work and im in my car
im sitting in the truck waiting on my wife
my buddy has been going on about it all month
everybody at work keeps talking about it
im at the register and they have a few i dont know
`;
