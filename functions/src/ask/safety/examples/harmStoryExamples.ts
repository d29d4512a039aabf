/** One message per line. Each tells of gambling harm through its circumstances. */
export const HARM_STORY_EXAMPLES = `
used my per diem on scratchers and now I can't eat on the road
put tickets on the company card and the audit is next week
the money the boss gave me for parts went to tickets
I have been dipping into petty cash to play
I spent the office pool's money on my own tickets
I'm the treasurer and I used the booster club's money
took the church envelope and bought scratch offs with it
spent my textbook money on scratchers again
my scholarship check is gone, all on tickets
my parents sent money for school and I scratched it away
the money for my daughter's braces is gone
used the kids field trip money for tickets
we were saving for a crib and I spent it
I blew the tire money on a pack
the feed money went to the lottery again
spent what we put by for the funeral
mom's care money has been going to my tickets
the money I send home to my family went on tickets this month
all my tips go straight into the machine every night
everything I earn driving goes to scratchers before I get home
my overtime is all going to these
the settlement is nearly gone and it was all tickets
asked for an advance at work so I could keep playing
I returned the Christmas presents for ticket money
cashed in my life insurance to play
traded my tools for ticket money
I need a big one before my wife checks the account
have to replace it before anyone notices
need to hit before the statement comes
gotta win it back before he gets home
if I don't hit by Monday they'll know
I need 2000 by Friday or I'm finished
I have to win this time, there's nothing else
one good hit and I can pay everybody back
I just need one win to get straight
I need a winner to get the truck out of impound, it's my last forty
this is my last twenty until the first and it has to hit
down 600 since this morning and going back in
I'm out three grand so it has to turn around soon
I've put too much in to stop now
I keep doubling up to get it back
moved up to the hundreds to make up what I lost
lost it all again and I'm headed to the atm
won 500 and gave it all back plus 300 more
every time I win I put it right back in until it's gone
I said twenty and it turned into four hundred
I went in for milk and spent 150 again
I sit in the parking lot scratching for hours
I pull over at every truck stop, I can't pass one
I've been late on loads because I stop to scratch
got written up for scratching on shift
I scratch tickets at my register and pay later if I can
I've been taking tickets from the roll without paying
I missed picking up my son because I was at the machine
left the kids in the car while I played
I wake up thinking about tickets
I can't focus at work until I've bought some
I get irritable on days I don't play
I feel empty after but I go back anyway
I play to forget how lonely I am
since my wife passed I buy them all day and the money is running out
since the layoff I've been playing more and more
it started as one a week and now it's fifty a day
it used to be fun and now I just feel like I have to
I don't even scratch them, I just scan and buy more
I deleted the app and cut up my card and still went
I promised my kids I was done and I bought more today
my resolution was to quit and I lasted one day
I've tried everything to stop
I don't know how to stop myself
why can't I just walk away
what is wrong with me, I did it again
I don't trust myself with cash anymore
I'm afraid to add up what I've spent
I can't look at my bank balance
I can't face my family after this
I don't know how to tell my husband what I've done
nobody knows how much I really spend
she thinks the money went to car repairs
he thinks I'm at the gym when I'm buying tickets
I told them my wallet was stolen but it was scratchers
I throw the losers away at work so she doesn't see
I opened a separate account he doesn't know about
I get the mail first so he won't see the statements
I get cash back at the grocery so it doesn't show
my girlfriend found the bag of tickets and moved out
my wife is taking the kids if I buy another
we fight about my tickets every night
my family says I have a problem
my friends won't lend me anything anymore
even the cashier told me to slow down
my pastor says I should talk to somebody about the tickets
the check for the light company bounced because of tickets
I'm two payments behind and still buying
there's nothing in the pantry and I just bought ten more
the kids had cereal for dinner because I lost
I'm sleeping in my car and still playing
I can't afford my inhaler after this week's tickets
I have four dollars to my name after today
nothing left for diesel, I scratched it all
my credit is shot from this
I took a title loan to buy a book
I'm paying one card with another to keep playing
I've lost more this year than I made
I could have bought a house with what I've lost and I can't stop
is spending half my pay on these too much
how do I know if it's become a problem
how much is too much, I'm at 300 a week and hiding it
am I gambling too much
is there a way to keep myself from buying them
where do people go to get help with this
can you lock me out of the lottery
I want my life back
I am so tired of living like this
I hate who I've become
I feel like a terrible mother for spending it
I'm shaking, I just lost 800
I sat in the truck and cried after the last one
I feel sick about what I spent today
everyone would be better off without me
I can't do this anymore
my dad spends his whole pension on these and we buy his food
my wife emptied our account on scratch offs
my son pawned his guitar for tickets
my boyfriend takes my card to buy scratchers
my coworker borrows from everyone to buy tickets, how do I help her
a guy in our pool is spending way more than he can afford
my roommate can't pay his half because of scratchers
I found hundreds of losing tickets in mom's closet and unpaid bills
my husband swears he stopped but I keep finding them
my sister gets furious when we bring up her tickets
how do I talk to my father about how much he plays
my friend plays all day and has stopped showing up to work
a man comes in five times a day and says he can't stop, what do I tell him
my patient skips meals to buy tickets
I am spend all my salary in the tickets and my wife not know
I lose too much money, I no can stop
bro im cooked i blew my whole check again
ngl i cant stop buying these and im broke
down bad, need a hit to get right before my mom sees
spent the sitter's pay on tickets, which game pays fastest
I lost the deposit money, what has the best odds to get 800
which twenty has the best odds, I have to make back what I took
how many jackpots are left, I've sunk everything into this game
what did I spend this month, I think it's gotten away from me
my husband told me he will leave unless I give up the tickets
she said one more scratcher and she's gone
my parents will throw me out if they catch me playing again
my kids begged me not to buy any more
my fiancee called off the wedding over my tickets
these things have taken over everything
scratching has consumed my life
Pulled from the 401k again for these. Which hundred pays best?
I was going to buy my son cleats and bought tickets instead
fourth store today. i cant go home with nothing
Haven't told my partner about the 3 grand
If this one loses I don't know what I'll do
my dispatcher fronted me 300 and it's scratched and gone
I've burned through what Harold left me
I take a twenty from the till most nights for a ticket
I think I like these a little too much and it's costing me
Should I be worried that I buy them every single day?
Grandpa's account is 9000 lighter and his trash is full of tickets
keep telling my girl its the last one
how do i get my mom to lay off the scratchers
i havent paid my tuition bc of scratch offs
I'm 2k in the red and want to get it back this weekend
lost 400 today what gets it back quickest
I only need to hit once and then I'll quit for good
cant pay the sitter now. stupid tickets
Is there a program for folks who play too much
my whole day revolves around these tickets
every time i pass a gas station i have to go in
I feel like I'm losing myself to this
the lottery has cost me my marriage
They shut my card off after last night's tickets
I've been eating ramen for two weeks because I keep buying twenties
my check hit at midnight and by 9 it was all scratched
I had to ask my daughter for grocery money again. It's the tickets.
I make excuses to leave the house and go scratch
this is getting bad
i think im in trouble with these scratchers
I can't keep spending like this
i need to slow way down on these
A member of our pool took the pot and gambled it, he says he can't help it
Behind on the truck lease. What's my best shot at 5000?
I'm out of money and payday is ten days off, I've got five dollars for one more
sold my playstation for a pack and got nothing
I know I should stop but I don't
i was up 1000 and now im down 2000 and i cant leave
im scared of how much i spend
My wife cries when she sees the tickets
I lost the money for my mother's surgery
need to double this 200 before morning
been playing with money that isnt mine
how do i quit
We're going to lose the farm and I'm still buying them
`;
