const GAME_NOUN = '{game,ticket,1,scratcher,scratch off,card,thing}';
const TIME_NOUN =
  '{day,week,weekend,month,year,date,period,stretch,span,window,time frame,timeframe}';
const RELATIVE = `{wife,husband,spouse,mom,mother,dad,father,son,daughter,brother,sister,grandma,grandmother,grandpa,grandfather,grandson,granddaughter,grandkids,aunt,uncle,cousin,niece,nephew,friend,buddy,neighbor,coworker,boss,girlfriend,boyfriend,relative,kids,kid,roommate,birthday}`;

/** The words that ask, compare, negate, refer back and join phrases. */
export const GRAMMAR_CONCEPTS = {
  howMany: `how many | {,total} {number,count} of | count
    {quantity,tally} of | headcount | head count | quantity`,
  howMuch: `how much`,
  which: `which {,1}`,
  what: `what {,all}`,
  when: `when | {what,which} {day,date,month} | how {soon,long ago} | the date the
    {what,which} {year,month and year} | timestamp`,
  where: `where | whereabouts | who {,has,all} {sold,sells,had} | sold by {who,whom} | who did sell`,
  request: `{tell,show,give,get,find,send} {me,us} | show | list | name | display {the,all} | let me know | check
    {can,could,would,will} you | do you {know,have,happen to know} | {,i am,i was,just} {wondering,curious}
    {,i} {want,wanted,would like,would love,need} to {know,see,ask,find out} | i wonder | {,i am} looking for
    i {,just,only} {want,need} | i would like | {can,could,may} i {see,ask,have} | how | anybody know | anyone know
    {they,it} {need,needs,has,have} to {have,be,cost} | {they,it} {must,should} {have,be,cost}
    {wants,wanted,would like,needs} to know | {is,was,keeps} {asking,wondering} | asked {,me} {if,whether} | asks
    {kindly,please} share
    enumerate | tabulate | itemize | identify | furnish | recite | disclose | {rattle,read} {,me} off | name and shame
    express`,
  followUp: `{what,how} about | same {,thing,question} {for,but,with} | {,i} meant | instead | what if
    {switch,change it,change that} to | make {it,that} | now do | try
    no wait | wait no | or rather | scratch that
    same {,metric,stat,figure,query,thing,question,deal,ranking,list} | repeat | rerun | redo | ditto | likewise
    no {for,of,on} | go {up,down} to | {raise,lower} the price to | flip it
    {switch,change,raise,lower,bump,move} the {city,game,price} to
    no {sorry,actually} | actually no | correction | go back to
    {,how} does {that,the answer} change {if,for,with} | corresponding`,
  auxiliary: `is | are | was | were | do | does | did | has | have | can | will`,
  any: `any | anything | something | anywhere | everything | some`,
  define: `mean{,s} | meaning | meant by | explain | explanation | define | definition | stand for | difference between
    calculate{,d} | calculation | compute{,d} | {figure,figured,work,worked} out | figured | determine{,d} | formula
    method | methodology | {come,came} up with | work{,s} | goes into the | what is a | what counts as | why | derived
    how do you {know,get,estimate,figure} | same {,thing} as | different from
    inputs | components | factors | weighted | weighting | made {up,} of | based off | what is {an,meant} | eli 5
    how do you even {figure,know}`,

  best: `best | top | strongest | most favorable | shortest | good | great | decent | loosest
    leader{,s} | leads | leading | front runner | friendliest | kindest | nicest | finest | sweetest | healthiest | ranks {1th,highest} | {comes,come} out on top {in,on,for}
    number 1 {in,by,for,on} | {comes,come,finishes,places} {,in} 1th
    best {to worst,2 worst,at the top,on top,1th,1 1th} | least {bad,terrible,awful,horrible}
    king of the | most {forgiving,efficient} | top seed | top to bottom | {comes,come} out best`,
  worst: `worst | bottom | poorest | weakest | toughest | bad | lousiest | crappiest | stingiest
    slimmest | tightest | harshest | steepest | bleakest | ugliest | meanest | least favorable | dead last | last place | trails
    sorriest | stinkiest | grimmest | {comes,come,finishes,places,ranks} {,in} last | worst {to best,1th}
    bottom of the barrel | crummiest | stiffest | saddest | dreariest | {comes,come} out worst`,
  highest: `highest | biggest | largest | greatest | fattest | richest | {high,highest} to {low,lowest} | descending
    heftiest | hugest | juiciest | grandest | heaviest | desc
    peak | tallest | loftiest | deepest | argmax | most valuable
    {highest,biggest,largest} {,1} 1th | {biggest,largest} to smallest`,
  lowest: `lowest | smallest | tiniest | {low,lowest} to {high,highest} | ascending
    skimpiest | measliest | puniest | thinnest | asc | shallowest | skinniest | leanest
    {lowest,smallest} {,1} 1th | smallest to {biggest,largest}`,
  most: `most | closest to | furthest | farthest | almost | nearly | {greatest,highest,largest} number of`,
  fewest: `fewest | least | {smallest,lowest} number of`,
  newest: `newest | latest | {most,more} recent{,ly} | freshest | newer | last
    youngest`,
  oldest: `oldest | older | longest`,
  earliest: `earliest | soonest | next | sooner | earlier | 1th`,
  cheapest: `cheapest | cheaper | cheap | {least,less} expensive | inexpensive`,
  priciest: `priciest | pricier | {,most,more} expensive | costliest`,
  better: `better | beat{,s} | superior`,
  worse: `worse | inferior`,
  more: `more`,
  larger: `higher | bigger | larger | greater`,
  less: `less | fewer`,
  smaller: `lower | smaller`,
  than: `than | compared {to,with} | versus | vs | v | against | compare | comparison | stack{,s} up | side by side
    head to head | benchmark | relative to | {measure,measures} up | contrast | alongside`,
  sortBy: `rank{,ed,ing,ings} | sort{,ed} | order{,ed} | in order | leaderboard | arrange{,d} | line up
    power rankings`,
  total: `{,in,grand} total | altogether | all together | combined | in all | sum | {add,added,adding} {,it,them} {,all} up
    all told | across | aggregate | summed | summing | totaled | cumulative | in aggregate
    {put,rolled,lumped,taken} together`,
  statewide: `statewide | {in,across} {,all of} texas | {whole,entire} state | in the state | anywhere in`,
  average: `average | typical`,
  each: `each | per game | by game | respective
    counts`,
  all: `all | every {,single,last} | totally | completely | fully | entirely`,

  above: `over | above | {more,greater,higher,bigger,larger} than | exceed{,s,ing} | north of | in excess of | beyond`,
  below: `under | below | {less,fewer,lower,smaller,cheaper} than | south of | beneath | not as {much,high} as
    not even | sub | shy of | short of`,
  atLeast: `at least | {,a} {minimum,min} {,of} | {no,not} {less,fewer,lower} than | upwards of | starting at
    at or {above,over} | {greater than,more than,over,above} or equal to | floor of | upward of`,
  atMost: `at most | up to | {,a} {maximum,max} {,of} | {no,not} {more,higher} than | tops
    {my,a} {limit,max,budget,cap,ceiling} {,is,of} | limit | budget | within my budget | in my {,price} range
    at or {below,under} | {less than,under,below} or equal to | capped at | not exceeding | as {high,much} as`,
  orMore: `{or,and} {more,up,higher,above,over,bigger,greater,larger} | + | plus | on up | or more than that
    {and,count,plus} {everything,anything} {bigger,higher,larger,above} {,than} {,that}
    or north | and {north,beyond,upward,upwards}`,
  orLess: `{or,and} {less,under,lower,below,fewer,cheaper,smaller,down} | on down | or south`,
  betterThan: `better than`,
  worseThan: `worse than`,
  orBetter: `or better`,
  orWorse: `or worse`,
  between: `between`,
  exactly: `exactly | precisely | down to {,their,its,the} {,last,very last,final}`,

  not: `not | no | never | none | nothing | nobody | no 1 | without | neither | nor | no {more,longer} | non | lack{,s,ing} | yet to`,
  exclude: `exclud{e,es,ed,ing} | except {,for} | other than | besides | {apart,aside} from | {leave,leaving,take,throw,filter} out
    skip{,ping} | ignor{e,ing} | omit{,ting} | minus | forget {,about} | never mind | nevermind | but not | rather than
    {not,without} {counting,including} | not the | instead of | {,i} do not {count,include,show,show me,give me,want,need,like,care about,care for}
    {,i am} not {interested in,asking about,talking about,worried about}
    {drop,remove,strip,cut,toss} {,out} {the,any,all,anything,games} | removing | get rid of | net of | sans | barring
    {stripping,taking} out | outside {,of}
    {leave,leaving} off | leave {the,any,all} | {rule,ruling} out | {is,are} out of {the question,my budget,my league}
    {is,are} too {rich,expensive,pricey,steep} | {is,are} too much for me | does not count | it can not be
    {leaving,setting} aside | {leave,leaving} {those,them} out | avoiding | subtracting
    {is,are} out for me | {do,does} not interest me | refuse to {buy,play} | as opposed to`,

  thisGame: `this {,here,particular} ${GAME_NOUN} | this | this {games,tickets,ones} | the 1 i am {looking at,viewing,on}
    this {page,screen}`,
  it: `it | its | that ${GAME_NOUN} | that {games,ones} | {the,that} same ${GAME_NOUN}
    the {aforementioned,aforesaid} ${GAME_NOUN}`,
  those: `those {,ones,games,tickets} | these {,ones,games,tickets} | them | both | either {,1} | of the 2 | that list
    that bunch`,
  otherGame: `{the,that} other ${GAME_NOUN}`,
  other: `other | others | else | another | similar`,
  there: `there | that {store,city,town,place,area,zip} | here`,
  only: `only | stick {to,with} | {that,this} {price,range,price range,budget,amount} | strictly
    {restrict,limit,narrow,filter,cut,trim} {,that,it,this,them,those,the list} {,down} to | keep only
    just {the ones,those,games,tickets} | restricted to | limited to | {keep,keeping} it {,to}`,
  samePrice: `{this,that,the} same {price,price point} {,as this,as this 1,as it}`,
  likeThat: `like {that,this} | that way | {that,this} {situation,boat,state,shape} | the case | true
    {that,this} {position,predicament,condition} | {that,this} {definition,description}`,
  anyPrice: `{any,every,all} {price,prices,price point,price points} | {regardless of,no matter,no matter the,whatever the} {price,cost}
    price {aside,does not matter,is no object} | money is no object | of all {,the} {games,tickets}
    of {all of them,them all} | no matter {what,how much} {it,they} {cost,costs}`,
  thatTime: `{,since} {that,that very,that same,the same} ${TIME_NOUN} | {,since,back,before,by,until} then
    since | while i was {gone,away,out} | those {,2,3} {days,dates}`,
  unlocked: `not locked | unlocked | {my,the silver} {plan,tier,subscription} | i {can see,have access to,can access}`,

  and: `and | also | as well as | along with`,
  or: `or`,
  but: `but | though | however
    yet {still,has,have}`,
  connector: `with | that | whose | having | among | amongst | while | if`,
  narration: `{i,we,he,she} {,just,usually,always,normally,mostly,recently,finally,also,already,once,really} {bought,got,found,picked up,grabbed,heard,saw,read,noticed,went,drove,live,work,moved,play,plays,buy,buys,like,likes,love,loves,think,thought,know,remember,keep,used to,stopped,scratched,received,said,says,told,had,played}
    {i am,we are,he is,she is,i was,we were,he was,she was,i have been,we have been,i have not,i have a,i have an,i have got,i will be}
    {my,our} ${RELATIVE}{,s} | because | {since,so,before,when,where,while} {i,we,he,she,my} | they {say,said,told me}
    heard | {gave,told,got,bought} me | says | said | swears
    mentioned | insists | insisted | claims that | reckons | thinks | believes | brought in | tells me
    the news {said,says} | i read {,that} | {,i} did not know | can not find`,
};
