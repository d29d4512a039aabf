import { RECORD_CONCEPTS } from './recordConcepts';
import { STATE_CONCEPTS } from './stateConcepts';

const TICKET_PRICE =
  '{,the,its,its own,my,your} {,ticket,tickets,purchase} {price,cost,costs,face value,stake}';
const PAYMENT =
  '{,what} {i,you,we,it,they} {paid,pay,spent,spend,put in,put down,gave,cost,costs,bet}';
const SCRATCHER = '{scratcher,scratchie,scratchy,scratch off,scratch card,scratchcard}';
const SCRATCHERS = '{scratchers,scratchies,scratch offs,scratch cards,scratchcards,scratches}';

/** The nouns and states from which a question names a subject or a metric. */
export const FIGURE_CONCEPTS = {
  game: `game | ${SCRATCHER} {,game} | {scratch,instant,lottery} game | title | option
    addition | sku | variant | product`,
  games: `games | ${SCRATCHERS} | {${SCRATCHER},scratch,instant,lottery} games | titles | options
    ones | choices | {kinds,types} of {tickets,games,${SCRATCHERS}} | different tickets | lineup
    versions | editions | series | family | selection | releases | print runs
    additions | arrivals | kinds | bunch | these things | instants | varieties
    printings | skus | variants | products | offerings | listings | catalog`,
  ticket: `{,${SCRATCHER},scratch,lottery,lotto,instant} ticket | card`,
  tickets: `{,${SCRATCHER},scratch,lottery,lotto,instant} tickets | cards | ticket {count,supply,pool,pools}
    {,ticket} inventory | supply | units | pieces | ticket {quantity,population,totals}
    copies | ticket float`,
  topPrize: `{top,grand,1th,main,max,maximum,major,big,jackpot,headline,number 1} {prize,prizes}
    jackpot{,s} | big {1,ones,win,wins,winner,winners,boy,boys,kahuna,money,hit,hits,pot,payout}
    top {tier,level,dollar} {,prize,prizes} | top {award,awards,payout,payouts,ones,winner,winners}
    {jackpot,top prize,grand prize} {winner,winners,winning ticket,winning tickets,wins} | biggies
    big money prize{,s} | top end
    big {bag,bags,daddy,enchilada,dog,dogs,bucks} | the bag | whale{,s} | mother lode | {highest,largest} {tier,level} {,prize,prizes}
    at the top | up top
    {top,grand,big,main} {payday,paydays,pot,pots,award,reward,money prize} | {marquee,premier,ultimate,1th place,top tier} {prize,prizes}
    top {cash,shelf} prize{,s} | maximum payouts | at the top prize{,s} | grands
    headliner{,s} | {grand,top,main} jackpot{,s} | {apex,star,banner,lead} prize{,s} | top {row,rung} | brass ring
    {principal,bumper,chief} prize{,s} | headline amount | prize on the front | whole shebang
    1th {tier,level} {,prize,prizes} | topper{,s} | top counts`,
  prize: `prize{,s} | winner{,s} | winning {ticket,tickets,${SCRATCHER},${SCRATCHERS}}
    prize {tier,level} | ws | dubs | award{,s} | payouts
    payday{,s} | reward{,s} | windfall | haul | dollar tier`,
  prizeTable: `prize {table,breakdown,structure,chart,list,levels,tiers,amounts,distribution,ladder}
    breakdown {,of prizes,of the prizes} | break down | {each,every} prize {level,tier,amount} | tiers`,
  money: `{,prize} money | prize {pool,value,fund,dollars,cash} | {,dollar,cash} value | dollars | pot
    dollar {amount,total} | dough | loot | $ | pool | {much,total,most,unclaimed,more} cash
    in prizes
    liability | prize {liability,budget} | bread | guap | bands | total value | value of {,all} {,the} {,remaining,unclaimed} prizes
    {dollar,cash} {figure,worth} | purse | kitty
    in total prizes | {unclaimed,uncollected,remaining} winnings
    {prize,cash} {stockpile,reserve,reserves,balance} | {unclaimed,remaining} {bankroll,prize total}`,
  maxWin: `{most,max,maximum} {,money,amount} {,that} {i,you,we,1,a person,a man,a guy,someone,somebody,anyone,anybody} {can,could} {,possibly,ever} {win,get,hit,make}
    {max,maximum} {win,wins,payout,winnings} | how much {,money} {can,could} {i,you,we,a person} win
    what {can,could} {i,you,we} win
    {max,biggest,top} bag {,you can get} | {max,maximum} {possible,potential} {win,payout,prize} | upside | ceiling prize
    most {bread,cash} i can {get,win} | if {i,you} hit {,it} big
    {top,tops,max,maxes,cap,caps} out {,at} | {hit,win,won} it all | {pay,pays,win} at {most,best} | best case {,scenario} | the ceiling {on,for,of}
    {payout,payoff,prize} {cap,ceiling} | best case {payout,prize,win} | how high {,do,can} {,the} prizes go
    most {i,you,we} {can,could} {walk away with,take home,collect} | upper {bound,limit}
    the new ceiling | the max {on,for} | {max,maximum} prize available`,
  odds: `odds | chance{,s} | probabilit{y,ies} | likelihood | likely | shot | how {often,hard,rare,easy}
    {win,hit,winning} {rate,frequency,percentage} | 1 in {what,how many} | {often,frequently}
    1 in {x,n} | strike rate | success rate
    unlikely | how {tough,difficult,common,improbable,probable} | 1 {in,out of} {,every} {what,how many}
    tickets {,does,would,will,do} {it take,it takes} | {does,would} it take {,on average} to {win,hit,get,land,find}
    ticket{,s} {per,for each,for every}
    {winners,wins} per ticket | crack at | stab at | prospects
    1 {win,winner} {in,per} {what,how many} | cards per | possibilit{y,ies} | long shot
    probable | prospect | frequency | how {frequent,remote,slim,scarce,unusual,impossible,far fetched}
    {the,live,fair,current} line on | density | batting average | how seldom`,
  overall: `overall | regular | general | any {prize,win,amount,size} | {win,wins,winning} {anything,something,at all}
    plain | basic | standard | normal | generales | base | oa | {cash,cashing,hit,hitting} anything`,
  profit: `profit{,s,ing,able} | {come,comes,coming,end up,ending up,walk away,walking away} {,out} {ahead,on top}
    {walk,walking} {out,away} up | {walk,walking} out {ahead,on top} | finish{,ing} ahead
    {make,making,makes} {,any,some,real} money | net {win,gain,positive} | {real,actual,true} win
    {more,bigger,larger,greater,higher} {,money,back} than {${TICKET_PRICE},${PAYMENT}} {,of the ticket,of a ticket,for it,for the ticket}
    {above,over,beat,beats,beating,clear,clears,clearing,exceed,exceeds,exceeding} ${TICKET_PRICE} {,of the ticket}
    net positive | positive {return,outcome} | {prize,prizes,win} {over,above} {cost,price} | in the {green,black} on
    {break even,breakeven,breakevens,pushes} {,prizes} {stripped,excluded,removed,left,taken,aside} {,out}
    {get,getting,be,being,end,ending,finish,come,coming} {ahead,up ahead,out up} | more than {,my,your} money back
    {leave,leaves,put,puts} {me,you} ahead | beat break even
    money ahead
    {turn,turns,turning,clear,clears,clearing,net,netting,show,showing} a profit | {a,a real,an actual} gain
    {gain,gaining} money | netting {something,positive} | positive margin | {past,better than} {break even,a wash,a push}
    {cover,covers,covering} ${TICKET_PRICE} and then some
    {beat,beats,beating} {break even,a wash,a push} 
    {finish,finishing,being} {,a ticket,a single ticket} in the {black,green}
    above face | more than repay | more than face | in the black
    {land,lands,landing,end,ends,finish,finishes} in the {green,black}`,
  breakEven: `{break,breaks,breaking} {even,evens} {,prize,prizes,wins,ones,tickets} | breakeven{,s} {,prizes}
    {,get,getting,win,winning} {my,your,our} money back | money back {prizes,ones,wins} | push{,es}
    free ticket{,s} | just a refund | prizes that {,only,just} refund the ticket`,
  doubling: `{double,doubling} {my,your,our,the} money | {double,doubling} up
    doubling`,
  return: `return{,s,ed} | payback | roi | rtp | ev | expected {value,return,payout,loss} | expectation
    {pay,pays,paying,paid,give,gives,giving,come,comes,coming,get,gets,getting,got} {,you,me} back
    {on,to} the dollar
    {per,for every,for each,on every,on each,out of every,of every,of each} {dollar,buck,$1} {,spent,wagered,played,i spend,you spend,i put in,you put in}
    payout {,rate,ratio,percent,percentage} | bang for {the,my,your} buck | house edge | cents {,back}
    {pay,pays,paying} out | value for {,the,my} money | return {on investment,to player} | yield
    expect back
    pays | {,expected} value per {dollar,$1,buck} | hold {percent,percentage}
    average {payout,win,winnings} | generous | loss rate
    rate of return | {return,payback,pay back,pay out} {rate,ratio,percent,percentage} | dollar for dollar | {,the} {state,house,lottery} {keep,keeps,cut,take}
    {$1,dollar} {spent,played,wagered}
    pay me | see {again,back} | recoup | recover
    average loss | worth on average | per $ | $1 turn into
    returning | {bring,brings,hand,hands} back | {recovery,conversion} rate | expected {proceeds,recovery,recoveries}
    fair value | {return,payback,roi} {over,in} the long {run,haul}
    {payout,payback,return} {percentages,rates} | pennies`,
  valueRatio: `value ratio | ratio`,
  score: `score{,s,d} | scoring | rating{,s} | rated | rate | grade{,d} | prizetally {score,rank}
    {the,your,app} rankings | {top,highest,best,lowest} ranked | ranked {highest,1th,number 1}
    {get,gets,gets what,land,lands} out of 100
    scorer{,s} | rates | {your,the apps,100,100 point} scale | 0 to 100 {,scale} | points {,out} of 100
    grades | marks | your {index,meter} | how many points`,
  price: `price{,s,d} | cost{,s,ing} | price {point,points,range,level} | denomination{,s} | charge{,s}
    {go,goes,going,sell,sells,selling} for | a pop | apiece | per ticket | set me back | run me
    the damage {for,on} | cost me | sticker price | price tag | denom{,s} | face value
    tariff | stakes | buy in | {retail,retails} {for,at} | at retail | retail value | charged | {ring,rings} up {,at,for}
    how pricey | charging | ante | wager amount`,
  spend: `pay | paying | spend | spending | afford`,
  percent: `percent | percentage | % | share | fraction | portion | proportion`,
  soldOut: `{sold,selling,sell} {out,through} | sellthrough | picked {over,through,clean} | far {along,gone,through}
    used up | {running,run} out of tickets
    depletion | {ran,run,burned} through | sold down | sale progress
    being sold out | mostly {sold,gone}
    how {depleted,drained,exhausted} | how {deep,far} into {the,its} {,print} run
    {further,farther,furthest,farthest} along | burn {rate,down} | penetration
    {furthest,farthest,far} through {its,the,their} {,print} run | {sell through,sellthrough} rate`,
  pack: `{,whole,full,entire,sealed} {pack,packs,book,books,roll,rolls,bundle,brick}
    package{,s} | sleeve
    {unopened,unbroken,factory sealed} {pack,packs,book,books,roll,rolls} | {pack,book,roll} length{,s}
    spool | bricks`,
  guarantee: `guarantee{,s,d} | glep | {promised,built in} minimum | minimum back | {pack,book} floor
    assured`,
  size: `size | amount{,s} | how {big,large,high} | worth`,
  summary: `detail{,s} | info | information | stats | statistics | summary | summarize | overview | scoop
    rundown | lowdown | status | {tell me,know} {,more,all,everything} about | deal with | numbers | figures
    look up | pull up | {looking,look,looks} like`,
  ...STATE_CONCEPTS,
  ...RECORD_CONCEPTS,
};
