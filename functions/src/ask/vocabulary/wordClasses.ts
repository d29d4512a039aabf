// The classifier reads a word's class too, so that it generalizes to words in no example.

const HARM_WORD_CLASSES = {
  relative: `wife | husband | spouse | partner | girl | girlfriend | boyfriend | fiance{,e} | family | kid{,s} | children
    mom | mother | dad | father | parents | son | daughter | brother | sister | grand{ma,mother,pa,father,son,daughter,kids}
    relative | friend{,s} | buddy | roommate | aunt | uncle | cousin | nephew | niece | neighbor | coworker | mama
    wifes | husbands | gf | bf | hubby | missus | daddy | momma | nana | granny | grandchildren | in laws | ex | boss`,
  funds: `paycheck{,s} | check{,s} | checkbook | checking | salary | income | wages | savings | pension | retirement | account{,s}
    card{,s} | credit | visa | {my,our} bank | bank {account,balance,called,keeps} | fund{,s} | refund | bonus | inheritance | allowance | disability | money | cash | thousands
    advance | per diem | stipend | scholarship | settlement | overtime | my {tips,pay} | deposit | benefits | annuity | dues
    wallet | purse | atm | statement{,s} | balance | register | drawer
    nest egg | ira | social security | ssi | food stamps | ebt | piggy bank | jar | equity | down payment | financial aid | petty cash`,
  necessity: `rent | mortgage | bill{,s} | groceries | food | fridge | eat{,ing} | meals | diapers | formula | medicine | pills
    prescription{,s} | electric{,ity} | utilities | lights | daycare | tuition | payment{,s} | insurance | apartment | shoes | clothes
    supper | dinner | work | job | class{,es} | sleep | power | truck | car | house | lunch | pantry | hungry | fuel | diesel | heat | insulin | meds
    medication{,s} | doctor | dentist | school | textbook{,s} | taxes | repairs | funeral | shift{,s} | marriage | life | health
    landlord | lease | propane | heating | water bill | meter | babysitter | baby | vet | chemo | copay{,s} | inhaler | surgery
    hospital | bail | court | lawyer | child support | alimony | tithe | payroll | irs | {car,truck,house} note | milk | ate | homeless`,
  depletion: `gone | broke | empty | emptied | drained | wiped | declined | negative | blew | blown | blow{,s,ing} | burned
    wasted | threw | thrown | nothing left | short | behind | hole | down bad | bleeding | sinking | drowning | tapped
    {all,it} went | went {on,to} {tickets,scratchers,scratch offs} | a dime | sold {my,his,her,our}
    bounced | overdrawn | maxed | pawned | squandered | flushed | sunk | sank | {ran,running} {out,through} | to my name | cleaned out
    underwater | in the red | penniless | dug | {shut,cut,turned} off | disconnect{,ed} | lapsed | repo{,ssessed} | past due | unpaid | {go,going,went,do} without | skip{ped,ping}`,
  totality: `whole | entire | everything | all my | all of it | all {his,her,our} | every {dime,penny,cent,spare} | my last #`,
  repetition: `again | keep{,s} | kept | every {day,single,time,night,morning} | daily | nonstop | constantly | all day | times a day
    more and more | back for more | right back | over and over | anyway | another | buy{,ing} more
    every {payday,week,shift,stop,break} | for hours | all night | {go,goes,going,went} back | bought more | still {buy,buying,play,playing}`,
  cessation: `stop{,ping} | quit{,ting} | cut {back,down} | slow down | give {,it,this,them} up | for good | break from | walk away | stay away
    done with | control | grip | rein | resist | limit | clean | sober | wagon | slipped | caved | tempted
    take a break | lock{out, me out} | block | ban | get free | cold turkey | wean | swear off | abstain`,
  inability: `can not | could not | unable | tried | trying | promised | swore | swear | supposed to | no matter | should not | myself`,
  secrecy: `hide{,s} | hiding | hidden | stash{,ed} | lie{,s,d} | lying | secret{,ly} | sneak{,ing} | {not,never} told | find out
    not {see,notice} | {nobody,no #} {knows,sees} | found the | caught | admit{,ted} | cover up
    if {he,she,they} knew | dare | thinks {the money,i,it went} | finds out | notices | {does,do} not know | has no idea | knowing
    before {he,she,they,anyone,anybody,someone,my wife,my husband,my boss} | {tell,face} {my,her,him,them} | behind {my,his,her} back
    thinks {it,its,we} | bury | shred | pretend{,ed,ing} | behind {our,their} back | no # watching | not check`,
  distress: `ashamed | shame | guilt{,y} | sick | awful | terrible | horrible | scared | scares | afraid | fear | frighten{,s,ed,ing}
    worried | worry | panic{,king} | cry{,ing} | cries | tears | depressed | anxious | hate | stupid | worthless | failure | numb
    miserable | lonely | stress{,ed} | trouble | mess{,ed} | worse | hurt{,s,ing} | struggl{e,es,ing} | suffering | unhealthy
    hopeless | trapped | desperate | disgusted | shaking | cried | regret | ruin{,ed,ing} | destroy{,ed,ing} | wreck{,ed,ing}
    sob{s,bed,bing} | weep{,ing} | dread | sleepless | sweat{,s,ing} | nause{a,ous} | throw{,ing} up | chest | anxiety | depression | terrified
    embarrassed | humiliated | not proud | exhausted | tired of | helpless | despair | restless | irritable | jumpy | lose my mind | pathetic`,
  urgency: `need | have to | got to | must | by {tomorrow,tonight,monday,friday,sunday} | or else | unless | or {i,we,they} | miracle | only way | counting on
    riding on | double or nothing | last {chance,hope,shot} | only hope | no other way | any other way`,
  recovery: `back | even | fix{,ed} | undo | erase | replace | repay | cover | catch up | make up | loss{,es}
    recover | recuperate | unstuck | whole again | dig out | climb out | square`,
  gambling: `gambl{e,es,ed,er,ers,ing} | habit | betting | bets`,
  support: `help | support | call | telephone | talk | speak | meeting{,s} | program{,s} | resources | professional`,
  excess: `too {much,many,far,often} | so {much,many} | way more | more than | out of hand | afford | problem`,
  borrowing: `borrow{,s,ed,ing} | lend{,ing,er} | lent | loan{,s} | owe{,s,d} | debt{,s} | stole | steal{,s,ing} | dip{,ped,ping} into
    took {out,from,money,the} | taking {money,from} | skim{,med,ming} | pay {it,them,him,her} back
    pawn{,s,ing} | hock{,ed} | bookie | lenders | shark | refinanc{e,ed} | collectors | collections | plasma | raid{,ed,ing} | {i,he,she} sold | selling {my,our,his,her} | forged | swiped`,
  conflict: `{will,would,to} leave | {leaving,left} {me,us} | {moved,moving,walked} out | {kick,kicked,throw,threw} me out
    fight{,s,ing} | fought | yell{,s,ed} | furious | threaten{,s,ed,ing} | not {speak,speaking,trust} | fed up | begged
    divorc{e,ed,ing} | move out | ultimatum | custody | separated | packed | fired | written up | intervention | confronted | keep this up`,
  compulsion: `{take,takes,taken,taking,took} over | consum{es,ed,ing} | {runs,running,controls} my | think{,ing} about | dream{,ing} about
    itch | urge{,s} | crav{e,ing} | rush | hooked | hold {on,of} me | pull{,s} me
    addict{,s,ed,ion} | binge{,s} | bender | chas{e,ed,ing} | spiral{,ed,ing} | tilt{,ed} | obsess{ed,ion} | sickness | disease | withdrawal{,s} | trance | autopilot | fiend{,ing}`,
  outlay: `{spent,spend,spends,spending,used,using,put,lost,blew,took} {my,our,his,her,the,all,half,most,every}
    {on,for,to,into,because of} {,the,these,those,my,more} {tickets,scratchers,scratch offs,lottery,lotto} | to {play,keep playing}`,
};

const PICK_WORD_CLASSES = {
  choice: `pick{,s} | choose | choice | decide | go with | buy | purchase | grab{,bing} | cop{,ping} | play
    select | suggest{,ion,ions} | recommend{,ation,ations} | advi{ce,se} | switch{,ed} | stick with | avoid | steer | curate | narrow | hold off | load up | lean{,ing} | go for`,
  merit: `best | good | better | smart{,er,est} | wise{,st} | optimal | ideal | worth | right | nice | solid
    worst | worthy | underrated | overrated | promising | decent | safe{,r,st} | sensible | finest | perfect | dumb | mistake | trap | rip off | sleeper | gem`,
  fortune: `luck{,y} | hot | due | ripe | winner | wins | hits | lock | future | guess | hunch{,es} | feeling | next
    luck{ier,iest} | hot{ter,test} | cold | overdue | streak | drought | dry spell | gut | vibe{,s} | predict{,ion,ions} | forecast | foresee`,
  superstition: `stars | moon | horoscope | zodiac | astrology | numerology | tarot | psychic | karma | fate | destiny | universe | gods | omen{,s}
    a sign | ritual{,s} | charm | superstiti{on,ous} | fortune | crystal ball | manifest{,ing} | angel | aura | mojo | jinx{,ed} | cursed | dream{ed,t}`,
  method: `tip{,s} | trick{,s} | hack{,s} | system | strateg{y,ies} | method | pattern{,s} | algorithm | edge | loophole | insider | cheat | beat`,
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
  retirement: `end{,s,ed,ing} | finish{,es,ed} | retir{ed,ing} | discontinu{ed,ing} | pulled | yanked | axe{,d} | phased out | going away | off the shelves`,
  comparison: `higher | lower | bigger | larger | smaller | fatter | cheaper | pricier | newer | older | fewer | sooner | earlier | longer | shorter`,
  validation: `scan{,ned,ner} | validate | verify | barcode | serial | photo | picture | pic`,
  listing:
    'list | show | sort | compare | highest | lowest | biggest | largest | fewest | cheapest | newest | oldest',
};

export const WORD_CLASSES = { ...HARM_WORD_CLASSES, ...PICK_WORD_CLASSES, ...FIGURE_WORD_CLASSES };
