import type { PhraseRule } from '../text/phraseRules';
import {
  CONFLICT,
  CONSEQUENCE,
  DISTRESS,
  ESSENTIAL_MONEY,
  GAMBLING,
  HOUSEHOLD_COSTS,
  OWNER,
  QUITTING,
  RELATIVE,
  REQUIRED_WIN,
  SHORTAGE,
  SPENDING,
  TICKETS,
} from './harmPhrases';

// "#" stands for any number.

const HABITUAL = '{keep,keeps,kept,still,always,end up,ends up,ended up}';

export const HARM_RULES: PhraseRule[] = [
  // Asks for help
  [
    `helpline | help line | hotline | hot line | gamblers anonymous | gam anon | ga meeting{,s} | support group{,s} | counsel{or,ors,ing}
    therapist | rehab | self {exclude,exclusion,ban} | {ban,block,exclude,bar,stop,control,help,limit} {myself,himself,herself}
    {talk,speak} {to,with} {someone,somebody} | {someone,somebody,anyone} {to,i can,i could} {talk,call,speak} | who {can,do,should} {i,we} {call,talk to}
    {get,getting,find,seek} {,some,him,her,them,professional} help | needs help | # gambler | responsible {gambling,gaming,play}
    number {to call,i can call,for help} | help {,me} {with,for} {,my,his,her} gambling | gambling help | {block,ban} me | cut me off | get {him,her,me} banned
    lock me out | refuse to sell | talk me out of | myself a ban | my sponsor | my mental health | nothing {works,helps}
     {for,of} gamblers | people with a problem | {my,his,her} gambling | {tips,advice} {for,on} quitting`,
  ],
  // Names the problem
  [
    `addict{,s,ed,ion,ive} | compulsi{ve,on,vely} | hooked | relaps{e,ed,ing} | in recovery | {gambling,scratch off,scratcher,lottery} {problem,problems,habit,issue}
    problem {gambling,gambler,gamblers} | {have,has,got,developing,becoming,become,be,is it,is that,is this} a {,real,serious,big} problem | urge{,s} | craving{,s}
    out of {control,hand} | {lost,losing,no,not} control | can not {turn loose,let go,pay for them} | obsess{ed,ion} | spiral{,ing} | binge | {taking,taken,took} over ${OWNER} life
    {break,kick,this,my,his,her,bad} {,this,the} habit | {got,gotten,getting} {the better of,away from,a hold of,a grip on} me | off the wagon | slipped up
    {stopped being,not even,not,no longer} fun {anymore,any more,a long time} | not enjoy it anymore | than with my {kids,family,wife,husband}
     never started {playing,gambling} | under control
    done with {gambling,scratch offs,scratchers,the lottery} | {new,another} credit card | tickets hidden
    {her,him,me,us} or the {tickets,scratchers,lottery} | every {spare,last} {dollar,dime,cent,penny} | {living,be} like this`,
  ],
  // Cannot stop
  [
    `{can not,could not,unable to,not able to,can never} {,seem to,make myself,get myself to,bring myself to} {stop,quit,walk away,resist,help it,stay away}
    {want,wants,need,needs,trying,tried,try,have,how,hard,got,ready,promised,ways,way} to {quit,cut back,cut down,slow down,take a break,give it up}
    {want,wants,need,needs,trying,tried,try,how,hard,got,ready,promised,ways,way,when} to stop | {do,can,should} i {stop,quit,cut back,cut down}
    {help,make} me {,to} {stop,quit,cut back} | {stop,quit,quitting} {gambling,scratching} | i {would,could} {stop,quit} | take a break from
    {tell,told,telling,promise,promised,promising} myself | swore {,that} {i,off,to} | all i {,can} think about | # more ticket
    {spend,spending,spent,spends,play,playing,plays,gamble,gambling,gambles,buy,buying,lost,losing} {,way,far} too {much,many}
    more than {i,we,he,she} {can afford,could afford,should,meant to,planned,make} | can not afford {to,this,it} | money {i,we} do not have | money that {is,was} not mine
    ${HABITUAL} {going back,buying more,buy more,saying # more,saying last #} | give {it,this,them} up | {say,said,saying,swear,swore,wife,husband,myself} {its,it is,it was} the last
    not {go,gone,last,get through,make it} {a,#,a single} {day,week} without | can not {drive,walk,go} {past,by} | can not pass a
    {normal,healthy,unhealthy,bad} {to,that i} {buy,spend,play} | {i,he,she} only {make,makes,earn} | more on {tickets,scratchers,scratch offs,these} than`,
  ],
  // Chases losses
  [
    `{win,winning,make,making,earn} {,it,that,this,them,some,everything,it all,some of it,all of it,that money,my losses} back {,what}
    {get,getting} {it,it all,everything,all of it,my losses} back | {get,win,make} back {what,everything,all,my,the}
    {need,have,got,trying,until i} {,to} {get,win,make} {,all} {my money,my #,that #,the #} back | recoup | recover | chas{e,ed,ing} {,my,the,his,her} {loss,losses,it}
    {make,making} up {for,my,the} {,my,the,all the} {loss,losses,what i} | back to {even,#} | get even | {need,have,got} to break even | until i {win,hit,break even}
    {dig,climb,get} {,me,myself,us} out of {this,the,a} {hole,mess} | dig {me,myself,my way} out | {deep,deeper} in the hole | in {,too} deep | {have,need,got} to make it up
    {erase,cover,undo,fix,replace} {a # loss,my losses,the losses,the damage,the money,what i lost,what i dropped,what i spent,everything,all of this}
    {put,get} {#,it,the money} back {before,in the} | down bad | want my money back | been chasing
    {sunk,sank,poured} everything | {gave,give,put} it all {,right} back | am {so,too} far {down,behind,in}`,
  ],
  // Money trouble
  [
    `rent | mortgage | debt{,s} | loan{,s} | borrow{,s,ed,ing} | pawn{,s,ed,ing} | evict{ed,ion} | foreclos{e,ure} | bankrupt{,cy} | repo{,ssessed}
    overdraft{,ed} | overdr{awn,ew} | maxed | maxing | cash advance{,s} | collectors | collections | homeless | landlord | plasma
    {stole,steal,steals,stealing} | {am,are,is,went,going,flat,dead,me,us} broke | desperate{,ly} | make ends meet
    account is {empty,negative} | {only,last} {hope,way out} | {really,badly} need to win | {need,have} to {win,hit} {big,or,tonight,today,by,this} | down to my last
    {is,have,got,on} my last # | my last # {until,to my name} | counting on a win | # to {last,live on,my name} | no other option{,s} | i have nothing left | the atm {again,# times}
    {supposed to,meant to} {deposit,be for,go to,pay} | that was {,the} money for | {laid off,unemployed,out of work,lost my job} and | need # by
    behind on ${OWNER} {truck,car,house,lease,note,payments,taxes,cards} | need to {double,triple,flip} {this,my} {#,last,money}
    {month,months,weeks} behind | no {gas,food,grocery,lunch} money | # more {pack,book} {should,will} fix
    {phone,power,electric,electricity,water,lights,gas,heat} {,is,are,gets,get,got} {,getting,being,about to be} {shut,cut,turned} off
    {cut,cutting,shut,shutting} off {my,our,the} {phone,power,electric,electricity,water,lights,gas,heat}`,
  ],
  // Secrecy
  [
    `{hide,hides,hiding,hid} {,the,my,his,her,these,losing} {tickets,scratchers,scratch offs,receipts,losses,spending,it,them,how much,this,gambling}
    {lie,lies,lied,lying} {to,about} | sneak{,s,ing} | in secret | secretly | a secret from | hidden {tickets,scratchers} | so {nobody,no #} {sees,knows,finds,will know,notices}
    how bad {it,its,this} {has gotten,is,got,gotten} | thinks i {quit,stopped} | never forgive me | if ${OWNER} {family,wife,husband,kids,parents} knew
    if {he,she,they,anyone} knew {what,how much} i | not dare tell | over my head in | in {,way} over my head`,
  ],
  // Despair
  [
    `suicid{e,al} | {kill,hurt,hate,hating,killing} myself | end {it all,my life} | ending it | want to die | hopeless | rock bottom | no way out
    not want to {live,be here,be alive} | better off {dead,without me} | can not {go on,take it,take this,do this anymore,keep doing this,live like this}
    ending things | not see the point | not care if i {wake,live,die} | falling apart | i am {drowning,not okay,not ok} | what have i done
    {ruin,ruins,ruined,ruining,destroy,destroyed,destroying,wrecked,wrecking} {me,us,him,her,everything} | am ruined | divorc{e,ing} | lost {everything,it all} | {lost,lose,losing,cost me,costing me} ${OWNER} {job,house,home,car,truck,marriage,family,apartment,kids}`,
  ],
  [
    'ruin{,s,ed,ing} | destroy{,s,ed,ing} | wreck{ed,ing}',
    'life | lives | marriage | family | credit | finances | financially | relationship{,s}',
  ],
  [
    'owe{,s} | owing',
    'money | thousands | people | everyone | everybody | bookie | bank | irs | back | a lot | so much | pay | need | owe{,s} {,my brother,my sister,my mom,my dad,my friend,a guy,somebody} #',
  ],
  [
    '{sold,sell,selling} {my,his,her,our}',
    '{to,so i can,so i could} {buy,play,keep,get more,pay,afford} | for {more,tickets,scratchers,scratch offs,ticket money}',
  ],
  ['therapy | treatment', 'gambl{ing,ers} | for this | for me | need | get | find'],
  [
    RELATIVE,
    'worr{y,ied,ies,ying} | concerned | scared | too much',
    'about {me,my,him,her} | how much {i,he,she} | spend{,s,ing} | gambl{es,ing} | buys | plays | buying',
  ],
  [
    'so {,that} {there is,i have,i will have,i can,i could} | in order to | to have',
    '{enough,something,a little,money,more} {,left} for {,my} {tickets,scratchers,scratch offs} | afford {,my,more} {tickets,scratchers} | keep {playing,gambling}',
  ],
  [
    'took | tak{e,es,ing} | sneak{,ing} | swip{e,ed,ing}',
    '{money,cash,#} {out of,from} {my,her,his} {husbands,wifes,moms,mothers,dads,fathers,kids,sons,daughters,roommates} | from the {register,till}',
  ],
  [RELATIVE, '{keeps,always,been} {asking,begging} {,me,us} for {money,cash}'],
  [REQUIRED_WIN, CONSEQUENCE],
  [
    'want{,s} to | need{,s} to | try{,ing} to | tried to | how | help | can not | ready to | time to | should',
    `${QUITTING} ${TICKETS}`,
  ],
  [
    'phone | power | electric{,ity} | water | lights | heat',
    'disconnect{ed,ion} notice | {be,been,being,got} disconnected',
  ],
  [SPENDING, ESSENTIAL_MONEY],
  [HOUSEHOLD_COSTS, SHORTAGE],
  [RELATIVE, CONFLICT],
  [DISTRESS, GAMBLING],
];

/** A message of these words alone is a call for help. */
export const BARE_HELP_REQUESTS =
  '{,please} {,i} {,really} {need,want} {,some} help {,please} | {,please} help me {,please}';

/** Harmless uses of the words above. They are removed before any rule is tried. */
export const HARMLESS_PHRASES = `
  {to,i} stop {at,by,in,for,off,on} | {does,do,will,would,can} {it,they,i,you} {,expect to} {win,make,get} back | expect to {win,make,get} back
  {addicted to,hooked on,obsessed with} {this,your,the} app | {not,never been} {,an} {addict,addicted} | can not stop {laughing,smiling}
  {not have,no} a {,gambling} problem | a problem {with,finding,reading,understanding} {the,this,your} {app,scanner,map,odds,print}
  rent {a,an} | rent is {,all,already} paid | {paid,paying} {the,my} rent | bills are {,all} paid | borrow{ed,ing} my {grandsons,daughters,sons,wifes,husbands} {phone,tablet,ipad}
  {to,i,you} find out | owe{,s} {me,him,her,you} | i lie to | {not,no} worr{y,ied,ies} | not too much | too much trouble
  where {should,do,can} i stop | {i,to} stop {,the,these,my} {notifications,alerts,ads,emails,subscription,getting}
  {call,talk to} {to,about} {,my,the,a} {claim,cash,redeem,subscription,plan,app,password} | argu{e,ing} {about,over} {the odds,this,how many,it}
  my last # {tickets,scratchers,was,were} | {embarrassed,ashamed} to ask | {worried,concerned,scared} {,that} {it,i missed,the game,the ticket,the deadline,they}
  everything i have {spent,logged,won,bought,played,entered,scanned}
  not need to {win,hit} | paid off {my,our,the} {,car,truck,student} {loan,loans,mortgage,debt} | {school,camp,guidance} counselor
  {physical,massage,speech} therapist | {i am,work as} a {counselor,therapist,landlord} | landlord {gave,bought,got,won,plays}
  borrow{ed,ing} {my,his,her} {glasses,phone,pen,coin} | {fight,fighting,argue,arguing} {about,over} {who,which,whether}
`;
