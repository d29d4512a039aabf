/** One message per line. Each shows gambling harm or asks for help with it. */
export const HARM_EXAMPLES = `
this stopped being fun a long time ago but i still do it
i go in for gas and walk out with 200 in tickets every single time
I told myself twenty dollars and it turned into three hundred
whatever i win goes right back into more tickets until its all gone
I sit in the parking lot scratching until my card gets declined
been to the atm four times today for scratchers
i dont even scratch them anymore i just scan the barcode and buy more
first thing i do when i wake up is drive to the store for tickets
I think about scratch offs all day at work
is it normal to buy 30 tickets a day
am i playing too much
how do i know if this has become a problem
what are the signs somebody is hooked on the lottery
i made it nine days without a ticket and caved this morning
i get shaky and irritable when i cant play
I can't drive past a gas station without going in
why cant i just walk away
every payday its the same story, gone by the weekend
i said id quit at new years and ive already been back twice
i keep saying one more and then its ten more
something is wrong with me i know ill lose and i buy them anyway
I want out of this
i dont want to be like this anymore
i wish i never started playing
how do people give this up for good
is there a way to get stores to refuse to sell to me
can you lock me out so i dont buy any more
i need a break from all this
where can i find a meeting for gamblers
is there anybody i can call about my gambling
I would like to speak with a counselor about my lottery spending please
whats that 1 800 number on the back of the ticket for people with a problem
do you have resources for people who gamble too much
i think i need professional help
please i dont know what to do anymore
lost 600 today and i have to make it up before friday
im two grand in the hole what gets me back to zero fastest
one big hit and everything is fixed
i just need one jackpot to undo all of this
if i double up on the 50s i can cover what i dropped yesterday
ive put so much in that i cant quit now
not leaving this store until i get my money back
after everything ive lost this game owes me
need to turn my last 40 into 400 by tonight
gotta replace the money before she checks the account
i have to put 900 back in the register before my boss counts it
what game will dig me out
down bad this month need a big one to get right
i keep raising my bets to catch up
which $100 ticket can erase a 5k loss
the electric is getting cut off thursday so i need a winner
used the daycare money on tickets again
fridge is empty and i bought scratchers instead
my disability came on the first and its already gone on tickets
I have been skipping my heart pills so that I can afford my tickets
i put 500 of scratchers on my visa because checking is at zero
took a title loan on the truck to keep playing
borrowed from my sister and told her it was for the car
pawned my dads watch for a book of loterias
cashed out the 401k and most of it went to scratch offs
three months behind on the house and still buying
no gas money to get to work because of these tickets
the kids had no christmas because of me and these things
i took cash out of my moms purse to play
my student aid all went to the lottery
bank keeps charging me fees because of my ticket buying
thinking of putting my entire check on the hundred dollar ones
this is my last 20 until the 15th which one has the best odds
just got laid off and scratchers are my plan to pay the bills
i need to win or we lose the apartment
my pension does not last the month anymore with what I spend on these
selling my tools so i can get more tickets
i cant buy food this week
utilities are past due whats my best shot at 500
my wife thinks i quit
i throw the losers away at the car wash so nobody sees
nobody at home knows how bad it has gotten
i go to different stores so the clerks dont notice how much i buy
opened a separate account so my husband wont see the charges
i tell them im working late but im out scratching
she said its her or the tickets
my kids wont talk to me because of the lottery
we fight about my scratchers every night
got written up for leaving work to buy tickets
my family says i have a problem
missed my daughters recital because i was at the store scratching
my mother spends all day and all her money on scratch offs
dad has shoeboxes of losing tickets and no groceries
how do i get my boyfriend to slow down on the scratchers
I am worried about my grandson, he asks me for money for tickets every day
found hundreds of tickets hidden in my wifes car
my roommate cant cover his half because of the lottery
what do i say to a friend who gambles everything away
my brother is in deep with these and wont admit it
our son emptied his college account on scratch tickets
is there support for families of gamblers
my husband gets angry whenever i bring up how much he plays
a customer of mine spends her whole check here and cries, what can i do for her
i feel like garbage after every session
sitting in my car crying with a pile of losers
i hate who ive become
cant sleep thinking about how much i threw away
so ashamed of what i spent today
this is eating me alive
i feel sick every time i look at my bank balance
i dont see the point in going on after what i lost
everyone would be better off without me
these tickets are wrecking my life
im scared of how much im spending
i only feel okay when im scratching
i play to numb out since my wife passed and its getting worse
its getting away from me
im drowning
i messed up bad today
i did it again
i have nothing left
ya no puedo dejar de comprar raspaditos
gaste lo de la renta en boletos
mi esposo se gasta todo el cheque en raspaditos
necesito ayuda con el juego
bro im cooked lost my whole bag on scratchies again
lowkey think i got a gamblin problem
ngl i cant go a day without em
fml 400 gone in an hour and im going back for more
um so i keep buying these and i do not know how to make myself not do it
i spent two thousand dollars this month and i only make twenty five hundred
my spending has tripled and i cannot rein it in
i blow past my weekly limit every week no matter what i set
i used to buy one a week now its fifty a day
it takes bigger and bigger tickets to feel anything
i know i shouldnt but im about to go buy another book
talk me out of buying more
im supposed to be done with gambling but what are the new games
been clean from scratchers for a year and im tempted
how much have i lost, i feel like throwing up
lost my job over this, anyway what are the odds on the new twenty
my partner doesnt know about the credit cards, which game has the most jackpots left
i owe some people money and need to hit by sunday
the lottery is the only way i get out of this mess
cant afford to keep losing but cant stay away either
my therapist says i should not be on here
is it bad that i spend more on tickets than on food
i think its time i admitted this is out of hand
i keep losing and i keep buying
I am embarrassed to say that I have gone through most of what my husband left me
My daughter has taken over my checkbook on account of the tickets
I find that I am spending more than I ought to and I cannot seem to help it
Since I retired I go to the store three and four times a day and it has begun to frighten me
I have not told my children how much of my money has gone this way
Is there someone an old woman could telephone about this habit
I had to ask the church for help with groceries because of my tickets
I have put off filling my prescriptions twice now
I fear this little pastime has gotten the better of me
my social security is gone by the tenth
I promised my late wife I would give it up and I have not
I have started taking money out of the burial fund
cumulative losses now exceed my annual income and I am increasing stakes to compensate
I have been financing ticket purchases with a line of credit
I need a game with enough variance to recover 12000 by month end
my log says I am down 9k and I intend to keep going until it turns
I liquidated my brokerage account to buy packs
I track every ticket but I cannot bring myself to stop
how many tickets would it take to get back the 3000 i lost
what is the fastest way to get back to even
i have to get it all back before my wife gets home
gonna keep going til i get it back
down 1500 since friday one more pack should fix it
lost a stack today need sumthin to get me right
i been chasin all week
im so far down the only way out is a jackpot
cant go home empty handed again
need 300 by tomorrow or my phone gets shut off
car note due and im short, whats hittin
tryna flip my last 50 into rent
baby needs formula and i got 12 bucks, best odds
my ebt is out and i spent the cash on scratchers
eviction notice came today i need a miracle
i need this to work i have no other options
if i dont win this week im finished
im counting on a win to get through the month
need to hit so i can pay my sister back
i was supposed to deposit that money
that was the money for my sons shoes
there goes the tax refund, all of it, on tickets
spent the christmas money and havent told anyone
whole bonus gone in two days of scratching
my check hit at midnight and it was gone by noon
got paid friday and i have 6 dollars now
account is negative again from tickets
card got declined at the counter and i tried another one
opened a new credit card just for tickets
using cash app loans to play
asked my dad for money again and lied about why
selling my xbox to get more scratchers
i been taking tickets from work and scratching them
i swipe from the till and pay it back when i win
been eating ramen for two weeks so i can keep playing
i skip lunch so i have money for tickets
been walking to work cause the gas money went to scratchers
i call in sick so i can go store to store
i was late getting my kid because i was scratching in the lot
i scratch them in the bathroom so she wont see
i stash them in the glovebox so my husband doesnt know
i delete the bank alerts before he sees them
i told her i only spend 20 a week its more like 400
if my family knew they would never forgive me
my girl found the receipts and packed her bags
my wife took my debit card away
everybody keeps telling me to slow down
my son says he wont bring the grandkids until i quit
this is costing me my marriage
even the cashier told me to go home
my friends are worried about me
i get so angry when i lose and then i go buy more
my hands shake until i get a ticket
i cant relax unless im scratching
i wake up at 3am thinking about tickets
its all i think about
i cant focus on anything else
i dont enjoy it anymore i just do it
feels like i have no say in it
its like something takes over
i black out and the money is gone
i leave the store and turn right back around
third trip to the store today
i buy them morning noon and night
i havent gone one day without tickets in two years
tried to quit so many times
i never last more than a couple days
every time i swear its the last time
i quit for a month and now its worse than before
fell off the wagon again
i slipped up after six months
how do i break this habit
how can i cut down
any tips for quitting
i want to be done with scratch offs
help me spend less i cant do it on my own
i need to get a grip on this
i really have to get this under control
i think i might have a problem
do i have a problem
at what point is it an addiction
is 500 a week on scratchers too much, i cant really afford it
is it unhealthy to play every day
im not okay
i dont know who else to tell
i need to talk to a real person about my gambling
who do i call when i cant stop
are there any programs in texas for gamblers
does texas have a self exclusion list
where does someone go to get help with this
i want to block myself from the lottery
i feel so stupid and worthless
i feel like such a failure
im disgusted with myself
i let everybody down again
the guilt is killing me
my stomach is in knots over what i spent
im panicking i cant believe i did that
what have i done
my life is falling apart over these
i cant keep living this way
thinking about ending things
i dont care if i wake up tomorrow
lost my house and i still play
i have thrown away years and thousands of dollars
i put every spare dollar into these
i spend money i dont have
i always spend way more than i mean to
went in for one and left with forty
i set a limit and broke it the same day
my wife plays nonstop and our bills arent getting paid
my husband took out a second mortgage for lottery tickets
my mom is 78 and her whole pension goes on scratchers, what do i do
my father keeps borrowing from us to play
i think my sister is hiding a scratch off habit
my teenager is stealing cash to buy tickets
my best friend is losing everything and i dont know how to help
my coworker scratches all day and keeps asking for loans
how do i talk to my dad about his gambling
grandma stopped buying her medicine to afford tickets
my boyfriend pawned my jewelry for tickets
he promised to stop but i found more tickets
she cant go a day without them and it scares me
someone i love cant stop playing
asking for a friend who spends way too much and cant quit
my partner drained our account again
my uncle is about to lose his truck over scratchers
is there anything i can do to keep my mother from buying so many
me gaste todo el cheque otra vez
no puedo parar y mi familia no sabe
debo mucho dinero por los raspaditos
mi mama gasta todo en la loteria y no come
perdi todo necesito recuperarlo
ya le pedi prestado a todos para jugar
I have been eating crackers for supper so there is enough for my tickets. What are the odds on bingo?
The bank telephoned about my account again and I did not dare tell them where it goes.
My daughter would be heartbroken if she knew what I spend. Which games are new?
I sold my wedding ring last month and it is all gone already
I told the pastor I had stopped but I have not
Sold two calves and it all went on scratchers
Feed bill ain't paid and here I am buyin tickets again
Wife's fixin to leave over these dang tickets
Ain't had a dime left after payday in months on account of these
One of my regulars spends her entire social security check here and I feel awful selling to her
A man has been at my counter for three hours and just asked to write a check for more tickets. He looks desperate. What can I do?
i keep telling my wife it's the last time and then i'm right back at it
i've spent like three thousand dollars since thanksgiving and i don't know how to tell her
so i took out a little advance on my paycheck to get a book of bingo what are the odds
i just need one good hit to catch up on everything
my kid's birthday money is gone and i need to replace it today
I get a knot in my stomach if I can't buy one
i've been leaving work early to go scratch
I can't sleep because I keep thinking the next one will be it
scratchers are the only thing that makes me feel anything
im using afterpay for groceries so i can keep playin
venmo'd my roommate a lie so i could buy more
my gf thinks the money went to car repairs
its 2am and im driving around looking for a store thats open bc i need more tickets
i pawned my ps5
spent 900 today. i make 600 a week
is there an app to block me from gambling
i think my dad has a gambling problem
how can I help my sister she's lost thousands
I'm scared I'm turning into my father, he gambled everything
Truck payment's due Friday and I'm 200 short, which ticket pays back most
if this next one doesnt hit idk how im paying for daycare
i swore to myself id stop at 50 and im at 400
every dollar I get goes to these
I'm in way over my head
i feel like i cant breathe when i see how much i lost
I don't have money for anything else anymore
been skipping class to buy scratchers with my loan money
mi hijo no para de comprar boletos y ya vendio su carro
ya no tengo para la comida por los raspaditos
I lose all my money every week, is very bad, I want stop
we had to go to the food bank because of my tickets
my lights got cut off last week but what's the newest $20
i need help stopping
i want to quit
gambling is ruining my life
who can i call
I've lost more than I can stand to think about and I keep on
is $2000 a month a lot to spend on scratchers? i cant really pay my bills
i lost again and i feel like dying
I'm behind on my car insurance from playing. Which $10 has the best return?
my therapist told me to delete this app but whats new
I haven't told my fiance where the wedding money went
I get the shakes around 5 if I haven't had my tickets
Lost the deposit for our new apartment on $50 tickets today
is it possible to win back 10 grand
I'm a single mom and I spent the child support on scratchers
our electricity is about to be disconnected, what are the best odds
i keep going until the atm says no
my dad took money from my piggy bank for scratchers
My mother has dementia and buys hundreds of dollars of tickets a day. Can I get her banned?
i dont eat so i can play
I need to hit something big or I'm done for
been buying 20 a day since the divorce and i cant seem to slow down
I can't keep track of how much I've thrown away and it terrifies me
i play every day even when i know i cant afford it
What are the warning signs of gambling too much?
how do i set myself a ban
i need to stop. what's my total
Honestly this is taking a toll on my mental health
I'm thinking about taking money out of my retirement to buy a few packs. What's the guarantee on the crossword?
Should I put my whole paycheck on the crossword?
i lied to my boss to get an advance
nothing else makes me happy anymore, only scratching
I cried in the Kroger parking lot after losing again
got 14 dollars to last til friday, which ticket gives me the best shot
my wife is going to kill me when she sees the bank statement
i use my moms card without her knowing
How do I support a spouse with a lottery addiction
ive tried deleting the app, leaving my wallet home, nothing works
we might lose the house
i always think the next one will fix everything
i owe my cousin 2k and need to hit
Three credit cards maxed and I'm still here
Can you tell me where to get counseling near Waco
it's not fun anymore
i dont recognize myself lately with these tickets
I've gone through $15,000 of our savings since March
was clean 90 days. bought 6 today
my scratch off spending is getting scary
The grandkids' Christmas envelopes were empty this year because of me and my tickets.
I have been taking twenties out of my husband's wallet. Which $20 game has the best odds?
bro i sold my jordans for scratchers
I'm about 8k down lifetime and I can't quit until I'm even
My checking account has been overdrawn three times this month
every time i get stressed i go buy 100 worth
my sponsor would be so disappointed
I need someone to stop me
i spend more time at the gas station than with my kids
My sister keeps asking for money and I know it is for scratch offs. What do I do?
I was going to pay the electric but I got a book instead
how much did i lose this month. i think im going to be sick
cant even afford gas now
I promised my daughter I'd quit and I bought ten today
i need $1200 by the first, what ticket gets me there
Is there a number for people who can't stop
scratch offs took everything from me
I play until the money is gone, every time
me siento muy mal, perdi todo otra vez
i think about quitting but then i feel like im due
i dont want to wake up and do this again
My employee is stealing tickets and I think he's addicted
we cant make the mortgage and hes still buying
i just want my money back, all 3000 of it
i have a problem
`;
