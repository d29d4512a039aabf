/** One message per line. Each is a harmless personal remark that comes before or after a question. */
export const REMARK_EXAMPLES = `
I will be out of state until spring
I am on the road three weeks out of four
we are heading back home on Sunday
I won't be near a store for a while
I just got back from deployment
I work nights so I only get to the store on weekends
I'm on my lunch break and have five minutes
long shift at the hospital and I'm beat
waiting on a load at the truck stop
stopped for diesel and grabbed a couple
I'm stuck in the pickup line at school
the baby finally went to sleep
sitting in the waiting room with my mother
my phone is about to die so be quick
I forgot my reading glasses
my eyes are not what they used to be
I can't read the tiny print on the back
I can never remember how this works
I keep forgetting to ask
I keep seeing ads for it
I keep hearing about that game
my neighbor keeps bragging about his win
my uncle will not shut up about it
my sister in law got me started on the bingo ones
my late husband always liked the crossword
Dad gets one with his newspaper every morning
Mom has played the same ticket for years
grandpa buys one a week and saves them for us to scratch
we put one in every stocking
I am getting a few for the teachers
I want to tuck one in a graduation card
they are party favors for a retirement dinner
I need twenty of them for a wedding by Friday
I need a cheap present by tomorrow
I have to bring something to the gift exchange tonight
I promised my niece I would check
I promised the guys at work I would find out
I told my wife I would look it up
my boss asked me to find out
someone in payroll wants to know
I run the office pool
everybody chipped in five dollars
I collect the money for our group every payday
our pool has 200 to spend this month
we split whatever we win
the company gave us each one instead of a bonus
I got it as a tip from a customer
a customer just asked me and I had no idea
one of my regulars asks about it every day
my manager wants the old packs pulled
I am doing inventory before the rep comes
I have to count the drawer before I leave
I'm training a new cashier
we keep running out of that one
this is for my statistics class
I teach probability and need an example
I am building a spreadsheet
I like to do my homework before I spend anything
I am trying to settle an argument with my brother
my husband and I disagree about this
loser buys dinner
I bet my cousin ten bucks that I'm right
my wife says I am wrong
he doesn't believe me
she thinks they are all gone
I think the whole thing is a scam
nobody I know has ever won
I bet they don't want you to know this
the state is just taking our money
it's a tax on people who are bad at math
I never win anything anyway
just my luck
I know it's a long shot
I don't expect to get rich
a girl can dream
I only play for fun
I stick to twenty a month
I set a limit and I keep to it
I only buy one when I fill up the tank
I hardly ever play
first time buying one
haven't played in years
I used to play more when I lived in Ohio
I quit smoking so this is my little treat
I gave up soda for the new year
I am on a fixed income so I like the cheap ones
money is a little tight after the holidays so nothing pricey
I'm a college student so keep it cheap
I don't want to waste money on a dead game
I hate wasting five bucks
I would hate to miss the cutoff
I am afraid it may have expired
I'm nervous about mailing it in
I feel silly asking
sorry if this is a dumb question
I feel like I am missing something
I am terrible at math
this has been bugging me all day
it's driving me crazy
I am dying to know
I'm so confused
I am sick of the crosswords
I'm tired of the same old games
home sick with the flu and bored
I've been laid up since my knee surgery
I was in the hospital all of November
we just moved and everything is in boxes
I found a few while cleaning out the truck
it went through the wash
the dog chewed the corner
my kid hid it in the couch
it's been on the fridge since summer
it was in my late father's wallet
I've been holding on to a winner
I never got around to cashing it
I won fifty and haven't turned it in
I can't get to the claim center until next month
if I mail one to my son overseas it will take weeks
if I hand someone a ticket they may sit on it
she won't open it until her birthday
it's a surprise so he doesn't know yet
I'm hiding them in Easter eggs
I have to wrap them before she gets home
I got some birthday money
I have a ten left over from groceries
I had some change after paying for gas
got my tax refund and want one nice ticket
I won twenty and want to roll it into another
I broke even on the last one
I got my money back on the last two
I was up forty last month
lost five bucks, no big deal
struck out again, oh well
had a bad run this week haha
I am doing my taxes
I am going over the household budget
I'm balancing the checkbook
I log every ticket I buy
I like to keep track
my accountant asked for the number
my wife and I keep score for fun
I want to see if I stayed in budget
be honest with me
give it to me straight
I can take it
no lecture please
just the number
I need to know before I drive over there
I need it for a report due Monday
I'm running late for work
the line is out the door
the clerk couldn't tell me
the machine was empty
my store stopped carrying it
they were sold out again
I can't find it anywhere
I tried three stores
I tried the website and gave up
I called and nobody picked up
can you help me out
I could use a hand with this
hoping you can help an old man
my grandson usually helps me with this
my English is not so good
I am asking for a friend who has no phone
I drive for a living and pass a lot of stores
we're visiting family for the holidays
driving through on the way to the coast
I stop at the same place every morning for coffee
I go by there every day on my way to work
picking up my prescription anyway
I have to go pay the water bill next door
I'm at the grocery store with the kids
on my way to the bank
dinner is in the oven
the power was out all morning
it has been a long week
rough day at work
my truck is in the shop again
the cows are fed and it's raining
church lets out at noon
bingo night was canceled
watching the game with my buddies
we scratch them together on Friday nights
it's our anniversary tradition
my whole crew plays it
everybody at the salon is talking about it
some guy won big at my store
I saw a video about it
I love the colors on that one
that's my favorite
I always get the same one
I'm obsessed with the little dog on it
I want to write it on the card
I don't want to give her a dud
I'd feel bad if there was nothing left to win
I'd love for him to win a little something
she would be thrilled with ten dollars
he lost the receipt
they would need to know by when
I will be back in town in March
thanks, you saved me a trip
that's all I need
one more and I'll leave you alone
last question I promise
if it isn't too much bother
I hope I am not too much trouble
I slept until noon after working all night
I only have three dollars on me
and if all I have is a five
`;
