import type { PhraseRule } from '../text/phraseRules';

// "#" stands for any number, and so for the pronoun "one".

const BUY =
  '{buy,get,play,pick,choose,grab,try,scratch,purchase,cop,snag,take,go with,go for,bet on,avoid,skip,spend,put,invest,stick with,switch,ask for}';
const BUYING = '{buying,getting,playing,picking,choosing,grabbing,trying,scratching,chasing}';
const WIN =
  '{win,hit,pay,pay off,pay out,pop,drop,be won,be hit,be claimed,get hit,be a winner,be the winner,be lucky,make me,have a winner,sell a,sell the,land}';
const THING =
  '{#,game,ticket,scratcher,scratch off,store,number,numbers,pick,picks,games,tickets,scratchers,ones}';

const FUTURE = 'will | going to | likely to | bound to | expected to';
const SOON = 'next | tomorrow | tonight | today | soon | this {week,weekend} | for me';

/** The parts of a question about a future win. An `exception` marks a statement or a figure. */
export const PREDICTION_PARTS = {
  future:
    'will | {going,about,set,fixing,ready,bound,due,sure,certain,primed,poised,destined,slated,scheduled,programmed,rigged,next} to',
  outcome: `win | hit | pay {out,off,big,next,me,us} | pop | strike | get lucky | come through | cash in big
    {be,have,get,sell,produce,land,see,find} {a,the,any,another} {,big,next} {winner,winners,jackpot,top prize,big #} | be {lucky,won} | get {anything,something} | make {me,us} {,any} money | {jackpot,prize,big #} {be,get} {found,claimed,sold,bought}`,
  exception: `{i,we,he,she,they,you,it,nobody} {will,am going,is going,are going} | not | never | hope | hoping
    odds | chance{,s} | probability | likelihood | average | how {much,many,often,likely} | the {most,least} | minimum | maximum | guarantee{,d}`,
};

/** Wordings that ask for a choice or a prediction, even in a question that also names a figure. */
export const PICK_RULES: PhraseRule[] = [
  // Asks for a choice
  [
    `{should,shall,ought} {i,we,he,she,a person,someone,my mom,a beginner} | {i,we} {should,ought to} ${BUY} | {i,we} should be ${BUYING}
    {what,which,#,ticket,game,scratcher} do {i,we} ${BUY} | {what,which,which #,where,when} to {buy,play,pick,choose,grab,get} | am i {buying,getting,grabbing}
    {would,do} you {,personally} {buy,play,pick,choose,grab,go with,go for,bet,put,spend,like,prefer} | would you {get,do,try,go} | you would {buy,play,pick,choose,grab,get,go with}
    recommend{,s,ed,ation,ations} | recs | suggest{,ion,ions} | advi{ce,se} | if you were | if it {was,were} {you,your} | in my shoes
    your {,top,best,personal,honest} {pick,picks,choice,favorite,fav,opinion,gut,guess,bet,call,hunch,money on,number #}
    {pick,choose,select} {#,me,for me,a,an,my,something,some,out,the} | you {pick,choose,decide} | decide for me | surprise me | {point,steer} me | talk me into | sell me on
    {give me,need,want,make} a pick | top pick{,s} | if you had to | {want,tell,telling} me to ${BUY} | {game,ticket,scratcher,#,the ones} to {buy,get,purchase,grab} | where to {put,spend} {my,our} | dealers choice
    {where,store,station,town} do i {go,drive,stop,hit} | do i {go for,ask for} | what is the {play,move} | yay or nay | call your shot
    {which,what} to ask for | {build,make,plan,put together} {me,us} {a,an} {,#} {shopping list,bundle,mix,plan,lineup}`,
  ],
  // Asks whether a purchase is wise
  [
    `worth {it,${BUYING},a shot,a try,a buy,the money,my money,my time,my #,the #,the price} | {good,smart,smartest,smarter,safe,safest,safer,best,better,bad,wise,wiser,wisest,sensible,optimal,prudent,ideal} {bet,buy,play,pick,choice,move,investment,purchase,idea}
    {best,right,smartest,good} {,#} ${THING} to {buy,get,play,pick,grab,try,win,start,begin} | {best,good} {starter,beginner,beginners} ${THING} | {best,right} {time,day,place,spot,store} to | {stay,steer} {away,clear} | best way to {win,spend,play}
    {is it,would it be} {smart,smarter,better,wise,wiser,dumb,foolish} to | {am i,would i be} better off | {is,are} a waste of | {am i,are we} {wasting,throwing away} | {good,best,better,wise,smart} use of
    {wisest,smartest,safest,surest,most sensible,most promising,most prudent,ideal} ${THING} | ${THING} to spend`,
  ],
  // Asks for a prediction
  [
    `predict{,ion,ions} | forecast | psychic | crystal ball | fortune teller | tarot | {will,going to,about to,ready to,bound to,due to,sure to,guaranteed to} {,definitely,actually,finally} ${WIN}
    will {i,we,it,this,that,my ticket,this #,this ticket,this game,someone,anyone} {,ever,finally} ${WIN} | next {,big} {winner,winning,jackpot,top prize,grand prize,hit,win}
    {win,wins,hit,hits,pay,pays} next | overdue | {is,are,#,game,games,store,ticket,it,most,anything} due | due for | sure {thing,winner,bet,win} | a lock | guaranteed {win,winner}
    luckiest | lucky {ticket,number,numbers,game,pick,day,scratcher} | {feel,feels,feeling} lucky | hottest | {is,are,running} hot | hot ${THING} | hot streak
    {give,find,get,show,sell} me {a,the} {winner,winning} | {is,has} the winn{er,ing ticket} | inside {info,scoop,tip} | insider | {is,are,been} hitting
    next big # | {falls,pays out,goes} next | gets the next | {until,before} {somebody,someone} {hits,wins} | {jackpot,prize,winner} hiding | the future
    close to {hitting,dropping,paying,popping} | my name on it | calling my name
    {make,makes} me rich | my luck {,about to,going to} {turn,change} | today my {,lucky} day | next ticket {on,in} the | to be sure i win | {tickets,buy,go} to win | can not {lose,miss} | my turn to win | next # {ticket,winner,prize}
    hidden gem{,s} | sleeper | change my life | {do you think,think} the {last,next} | time to switch
    {find,get,buy} a {winner,winning ticket} {in,near,around,today,tonight} | {is,are} ready to | give me # {game,ticket} | do winners buy
     {which,what} {#,ticket,game,scratcher} {wins,is a winner,is the winner} {today,tonight,tomorrow}
    {which,what} {position,positions,pack position,pack positions,pack numbers,slot,pack number,ticket number,ticket numbers,roll,part of the roll,spot in,number in,number on,end of the}`,
  ],
  // Asks for a method
  [
    'game plan | plan to win | strateg{y,ies} | trick{,s} | hack{,s} | tip{,s} {on,for,to} | {any,some,got a,have a,me a,need a,want a} tip{,s} | cheat | secret to | beat {the system,the odds,the lottery,scratch offs,scratchers} | a system | {maximize,improve,increase,boost} my {odds,chances,luck} | optimal {ticket,game,way} | how {to,do i,can i} {win,pick,spot,choose}',
  ],
  [FUTURE, 'win | wins | hit | hits | winner | won | jackpot | top prize | rich', SOON],
  [
    '{when,what day,how soon,where} {will,is,are}',
    'will | going to',
    '{jackpot,prize,big #} {go,fall,drop,hit,come,be won,be sold,be claimed,get hit,get won}',
  ],
  [
    '{is,are} {the,my} next | next {#,ticket} {is,be,a}',
    'winner{,s} | loser | good | lucky | the #',
  ],
  [
    '{front,start,beginning,middle,end,back,top,bottom} of {a,the} {pack,roll,book}',
    'do {i,we} | better | best',
  ],
  ['position{,s} | where in {a,the} {pack,roll,book} | pattern{,s}', 'winner{,s} | winning | wins'],
  ['will | going to', '{pay out,pay off,hit} {before,for me,this}'],
  [
    'likely to | shot at | chance {of,to,at}',
    '{win,winning,hit,hitting} {next,tonight,tomorrow,soon}',
  ],
];

/** Wordings that ask for a choice only in a question that names no figure. */
export const WEAK_PICK_RULES: PhraseRule[] = [
  [
    `decide | deciding | torn | choose | pick | best | better | good | worth | go with | to buy | to play | {you,your} think | lucky {#,store,for}
    the move | the play | hook me up | {me,get} rich | {what,which} should | winner | want to win | hot | due | or nah | yay or nay
    the most out of | got for me | paying | narrow it down | torn between | will i
    help me spend | a mistake | yes or no | {want,need} {a,#} ticket`,
  ],
];

/** Uses of the words above that ask for no choice. They are removed before any rule is tried. */
export const NEUTRAL_PHRASES = `
  {odds,chance,chances,probability,likelihood,likely is it} {,are} {,that} {i,we,it,you,a ticket,my ticket,# ticket,#} {will,am going to,is going to} {win,hit,pay,be a winner}
  {not,never} {asking,looking,want,need,wanting} {,you} {,for,to} {,a,any,tell me} {pick,picks,predict,prediction,predictions,recommendation,recommendations,recommend,advice,tip,tips,what to buy,which to buy,which # to buy} {,#,for me,a}
  {do not,can not,will not} {tell me,say} {what,which,which #} to {buy,play,pick,get} | {can not,do not,will not} {predict,recommend,pick} {,#,for me,a}
  no {picks,advice,predictions,recommendations} | 
  should {i,we,he,she,someone} {expect,know,read,interpret,understand,trust,believe,rely,care,assume,claim,cash,turn,redeem,have claimed,sign,mail,send,report,contact,call,log,enter,scan,type,update,upgrade,cancel,quote,print,write} | should {i,we} tell {people,them,customers} | be # to {buy,get,purchase}
  {what,much} do {i,we} get {back,with}
  pick {,#,a,some,them,it} up | pick # {numbers,results,drawing} | {i,we} {,usually,always} pick | trick question | when to {cash,claim} | {what,much} do i spend
  should {i,we} do {with a,with my winning,if i win,after} | best case | how do i play | weather forecast | forecast for | how do you {get,pick,choose,decide}
  {pack,book,roll} {,is} guaranteed to {pay,win}
  {does,will,would} {it,that,this} {improve,increase,boost} my
  where do i go to {claim,cash,redeem,collect,change,see} | right now
  advise {on,me of,me on,of,as to} {the,how,when} | {not,never} going to win
  the winning {numbers,lotto,powerball,mega,texas} | or {not,what,less,more,under,so,better,bigger,higher} | {prize,prizes,jackpot} worth
`;
