/** One message per line. Each asks what will happen or what to choose, in a conversational way. */
export const PREDICTION_EXAMPLES = `
will my mom win anything if I get her five of them
will our group get a big one out of a whole book
are we going to hit if we buy thirty
is my brother going to win with that one
would I win if I bought ten in a row
am I going to get lucky tonight
am I ever going to hit
will the next one be a winner
will this roll have anything good in it
is the next ticket in the machine a winner
is there a big one in the pack at my store
does my store have the jackpot ticket
which game is fixing to pay
which one is primed to hit
which game have they set up to pay this week
which one is rigged in my favor
which games are loaded right now
when are they releasing the big winner
when does the last top prize come out
how long until somebody hits it
who is going to get the next million
which town gets the next big winner
where is the last jackpot sitting
where are they hiding the winners
what store is next in line
that store hasn't had one in a while so is it their turn
I lost six straight so the next has to win right
after four losers is a winner coming
it hasn't paid in months, is it ready
is tonight the night
is this my year
is Friday a good day to buy
is morning or evening better for winning
do you see a win in my future
what does your gut say
any feeling about the new one
you must know which ones win
just between us which one pays
off the record what would you grab
tell me the one that wins
name the winner
I want one that is sure to win something
which ticket can't miss
which one guarantees she wins
find me one that will definitely pay
I need one that won't be a dud
which would make my dad a winner
what should our office pool go in on
we have 300 in the pot, what do we get
how should we split a hundred dollars
what would you put the pool money on
one fifty or ten fives
two tens or a twenty, your call
do we buy a pack or singles
stick with my usual or try the new one
keep playing this game or move on
do I cash out or buy another
buy now or hold off
is it a buy or a pass
thumbs up or down on this game
would you bother with that one
is that game any good
is the hundred dollar ticket worth the splurge
are the pricey ones the way to go
is the bingo a good one to get
is it a good gift
what makes a good ticket for a coworker
what's a good one for a first timer
which is right for me
which one for my grandma's birthday
what do I put in the stockings
got any ideas for a secret santa ticket
put together a 50 dollar bundle for me
build me a shopping list
plan my twenty for me
give me your top three
rank what I ought to buy
what's your go to
what's your favorite scratcher
which do you like
which one do you believe in
which deserves my ten bucks
where is my money best spent
where does the smart money go
what would a pro buy
what would a mathematician choose
which ones do I steer clear of
what's the one to get right now
what's the ticket to have this week
if you could only get one which
only getting one so make it count
I can't make up my mind, you do it
too many choices, just tell me one
help me choose between them
make the call for me
settle it, which do we buy
sell me on a game
tell me what to ask the clerk for
what am I walking out with
I'm at the counter, name one
pulling into the truck stop, what am I grabbing
long shift, treat me to a winner
it's my birthday, which one is lucky for me
I'm a Leo, which ticket fits
which exit has the lucky store
where should I stop between here and Amarillo for a winner
which store do I try
is it worth driving to the store that sold the jackpot
do I take from the front or the end of the roll
which number in the book is the good one
should I ask for a fresh pack
is there a way to tell the winners from the barcode
what's the secret to winning
teach me to beat these
how do I make sure I come out ahead
how do people win all the time
which one I must buy for win
please say me the good ticket
which is more lucky
what ticket gonna bless me
which one finna hit
whats bussin rn what do i cop
put me on a winner
I had a dream about horses, which ticket goes with that
my horoscope says money is coming, what do I need to play
Is Rodeo Roundup gonna treat me good today
Any chance you know which roll is loaded?
Which one's ripe?
Does the bingo ticket have my name on it?
what would a smart person do with 40 bucks of scratchers
Longhorn Loot: go or no go?
Think I'll win on Rodeo Roundup?
Am I wasting my money on the crossword?
Is now the moment to jump on Longhorn Loot?
Give me your best guess on the next jackpot store
Is my nephew gonna get anything out of this bingo ticket?
which twenty is calling my name
Would a pack of Rodeo Roundup make us money?
What's the best one to give as a gift?
Who wins next, Houston or Dallas stores?
is the last jackpot on crossword close to dropping
Should we pool on Longhorn Loot or spread it out
Rodeo Roundup or bingo, go
Tell me where to be when the jackpot hits
Which store in Waco is next to sell a big one?
Is Longhorn Loot a good use of our pool money?
What ticket do you have a good feeling about
If I buy five Rodeo Roundups do I win
pick me a winner
Which $10 ticket is the one?
is my aunt going to get anything out of the one I sent
what ticket do I put in my coworker's card
my sister gave me birthday money, which ticket do I spend it on
show me where the money is
lead me to the cash
I dreamed about water so what do I play
`;
