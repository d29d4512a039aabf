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
`;
