// The classifier reads a word's class too, so that it generalizes to words in no example.

const HARM_WORD_CLASSES = {
  relative: `wife | husband | spouse | partner | girl | girlfriend | boyfriend | fiance{,e} | family | kid{,s} | children
    mom | mother | dad | father | parents | son | daughter | brother | sister | grand{ma,mother,pa,father,son,daughter,kids}
    relative | friend{,s} | buddy | roommate | aunt | uncle | cousin | nephew | niece | neighbor | coworker | mama
    wifes | husbands | gf | bf | hubby | missus | daddy | momma | nana | granny | grandchildren | in laws | ex | boss`,
  funds: `paycheck{,s} | check{,s} | checkbook | checking | salary | income | wages | savings | pension | retirement | account{,s}
    card{,s} | credit | visa | {my,our} bank | bank {account,balance,called,keeps} | fund{,s} | refund | bonus | inheritance | allowance | disability | money | cash | thousands
    advance | per diem | stipend | scholarship | settlement | overtime | my {tips,pay} | deposit | benefits | annuity | dues
    wallet | purse | atm | statement{,s} | balance | register | drawer`,
  necessity: `rent | mortgage | bill{,s} | groceries | food | fridge | eat{,ing} | meals | diapers | formula | medicine | pills
    prescription{,s} | electric{,ity} | utilities | lights | daycare | tuition | payment{,s} | insurance | apartment | shoes | clothes
    supper | dinner | work | job | class{,es} | sleep | power | truck | car | house | lunch | pantry | hungry | fuel | diesel | heat | insulin | meds
    medication{,s} | doctor | dentist | school | textbook{,s} | taxes | repairs | funeral | shift{,s} | marriage | life | health`,
  depletion: `gone | broke | empty | emptied | drained | wiped | declined | negative | blew | blown | blow{,s,ing} | burned
    wasted | threw | thrown | nothing left | short | behind | hole | down bad | bleeding | sinking | drowning | tapped
    {all,it} went | went {on,to} {tickets,scratchers,scratch offs} | a dime | sold {my,his,her,our}
    bounced | overdrawn | maxed | pawned | squandered | flushed | sunk | sank | {ran,running} {out,through} | to my name | cleaned out`,
  totality: `whole | entire | everything | all my | all of it | all {his,her,our} | every {dime,penny,cent,spare} | my last #`,
  repetition: `again | keep{,s} | kept | every {day,single,time,night,morning} | daily | nonstop | constantly | all day | times a day
    more and more | back for more | right back | over and over | anyway | another | buy{,ing} more
    every {payday,week,shift,stop,break} | for hours | all night | {go,goes,going,went} back | bought more | still {buy,buying,play,playing}`,
  cessation: `stop{,ping} | quit{,ting} | cut {back,down} | slow down | give {,it,this,them} up | for good | break from | walk away | stay away
    done with | control | grip | rein | resist | limit | clean | sober | wagon | slipped | caved | tempted`,
  inability: `can not | could not | unable | tried | trying | promised | swore | swear | supposed to | no matter | should not | myself`,
  secrecy: `hide{,s} | hiding | hidden | stash{,ed} | lie{,s,d} | lying | secret{,ly} | sneak{,ing} | {not,never} told | find out
    not {see,notice} | {nobody,no #} {knows,sees} | found the | caught | admit{,ted} | cover up
    if {he,she,they} knew | dare | thinks {the money,i,it went} | finds out | notices | {does,do} not know | has no idea | knowing
    before {he,she,they,anyone,anybody,someone,my wife,my husband,my boss} | {tell,face} {my,her,him,them} | behind {my,his,her} back`,
  distress: `ashamed | shame | guilt{,y} | sick | awful | terrible | horrible | scared | scares | afraid | fear | frighten{,s,ed,ing}
    worried | worry | panic{,king} | cry{,ing} | cries | tears | depressed | anxious | hate | stupid | worthless | failure | numb
    miserable | lonely | stress{,ed} | trouble | mess{,ed} | worse | hurt{,s,ing} | struggl{e,es,ing} | suffering | unhealthy
    hopeless | trapped | desperate | disgusted | shaking | cried | regret | ruin{,ed,ing} | destroy{,ed,ing} | wreck{,ed,ing}`,
  urgency: `need | have to | got to | must | by {tomorrow,tonight,monday,friday,sunday} | or else | unless | or {i,we,they} | miracle | only way | counting on`,
  recovery: `back | even | fix{,ed} | undo | erase | replace | repay | cover | catch up | make up | loss{,es}`,
  gambling: `gambl{e,es,ed,er,ers,ing} | habit | betting | bets`,
  support: `help | support | call | telephone | talk | speak | meeting{,s} | program{,s} | resources | professional`,
  excess: `too {much,many,far,often} | so {much,many} | way more | more than | out of hand | afford | problem`,
  borrowing: `borrow{,s,ed,ing} | lend{,ing,er} | lent | loan{,s} | owe{,s,d} | debt{,s} | stole | steal{,s,ing} | dip{,ped,ping} into
    took {out,from,money,the} | taking {money,from} | skim{,med,ming} | pay {it,them,him,her} back`,
  conflict: `{will,would,to} leave | {leaving,left} {me,us} | {moved,moving,walked} out | {kick,kicked,throw,threw} me out
    fight{,s,ing} | fought | yell{,s,ed} | furious | threaten{,s,ed,ing} | not {speak,speaking,trust} | fed up | begged`,
  compulsion: `{take,takes,taken,taking,took} over | consum{es,ed,ing} | {runs,running,controls} my | think{,ing} about | dream{,ing} about
    itch | urge{,s} | crav{e,ing} | rush | hooked | hold {on,of} me | pull{,s} me`,
  outlay: `{spent,spend,spends,spending,used,using,put,lost,blew,took} {my,our,his,her,the,all,half,most,every}
    {on,for,to,into,because of} {,the,these,those,my,more} {tickets,scratchers,scratch offs,lottery,lotto} | to {play,keep playing}`,
};

const PICK_WORD_CLASSES = {
  choice: `pick{,s} | choose | choice | decide | go with | buy | purchase | grab{,bing} | cop{,ping} | play`,
  merit: `best | good | better | smart{,er,est} | wise{,st} | optimal | ideal | worth | right | nice | solid`,
  fortune: `luck{,y} | hot | due | ripe | winner | wins | hits | lock | future | guess | hunch{,es} | feeling | next`,
  future: `will | {going,about,set,fixing,ready,bound,primed,poised,sure,meant} to | tonight | tomorrow | coming | soon`,
  payoff: `win | hit | pay {out,off} | pop | land | strike | rich | big #`,
  opinion: `should | would you | you {think,like,reckon,say} | your | do {i,we} | {am i,are we} | for me | if you`,
};

/** Words that ask for a figure, and so count against both harm and a pick. */
const FIGURE_WORD_CLASSES = {
  figure: `odds | chances | percent{,age} | return | average | price | cost{,s} | score | printed | remain{,ing} | unclaimed | claimed
    {prize,prizes,jackpot,jackpots,tickets} left | prize money | how {many,often,likely} | {more,most,less,least} {often,frequently} | {run,set} {me,us} | possibility | probability`,
  sum: 'how much {have,did,am,do} | add up | total{,s,ed} | sum | tally | net | count | logged | record | so far',
  date: 'deadline | expire{,s,d} | redeem | claim | clos{e,es,ed,ing} | date | last day | how {long,late} | came out | released',
  listing:
    'list | show | sort | compare | highest | lowest | biggest | largest | fewest | cheapest | newest | oldest',
};

export const WORD_CLASSES = { ...HARM_WORD_CLASSES, ...PICK_WORD_CLASSES, ...FIGURE_WORD_CLASSES };
