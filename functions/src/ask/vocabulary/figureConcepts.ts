const TOP_PRIZE =
  '{top prize,top prizes,jackpot,jackpots,grand prize,grand prizes,big ones,big prizes}';
const TICKET_PRICE = '{,the,its,my} {,ticket,tickets,purchase} {price,cost,costs,face value}';
const PAYMENT = '{,what} {i,you,we,it,they} {paid,pay,spent,spend,put in,cost,costs,bet}';
const SCRATCHER = '{scratcher,scratchie,scratchy,scratch off,scratch card,scratchcard}';
const SCRATCHERS = '{scratchers,scratchies,scratch offs,scratch cards,scratchcards,scratches}';

/** The nouns and states from which a question names a subject or a metric. */
export const FIGURE_CONCEPTS = {
  game: `game | ${SCRATCHER} {,game} | {scratch,instant,lottery} game | title | option
    addition`,
  games: `games | ${SCRATCHERS} | {${SCRATCHER},scratch,instant,lottery} games | titles | options
    ones | choices | {kinds,types} of {tickets,games,${SCRATCHERS}} | different tickets | lineup
    versions | editions | series | family | selection | releases | print runs
    additions | arrivals | kinds | bunch | these things | instants | varieties`,
  ticket: `{,${SCRATCHER},scratch,lottery,lotto,instant} ticket | card`,
  tickets: `{,${SCRATCHER},scratch,lottery,lotto,instant} tickets | cards | ticket {count,supply,pool,pools}
    {,ticket} inventory | supply`,
  topPrize: `{top,grand,1th,main,max,maximum,major,big,jackpot,headline,number 1} {prize,prizes}
    jackpot{,s} | big {1,ones,win,wins,winner,winners,boy,boys,kahuna,money,hit,hits,pot,payout}
    top {tier,level,dollar} {,prize,prizes} | top {award,awards,payout,payouts,ones,winner,winners}
    {jackpot,top prize,grand prize} {winner,winners,winning ticket,winning tickets,wins} | biggies
    big money prize{,s} | top end
    big {bag,bags,daddy,enchilada,dog,dogs,bucks} | the bag | whale{,s} | mother lode | {highest,largest} {tier,level} {,prize,prizes}
    at the top | up top
    {top,grand,big,main} {payday,paydays,pot,pots,award,reward,money prize} | {marquee,premier,ultimate,1th place,top tier} {prize,prizes}
    top {cash,shelf} prize{,s} | maximum payouts | at the top prize{,s} | grands`,
  prize: `prize{,s} | winner{,s} | winning {ticket,tickets,${SCRATCHER},${SCRATCHERS}}
    prize {tier,level} | ws | dubs | award{,s} | payouts
    payday{,s} | reward{,s} | windfall | haul`,
  prizeTable: `prize {table,breakdown,structure,chart,list,levels,tiers,amounts,distribution,ladder}
    breakdown {,of prizes,of the prizes} | break down | {each,every} prize {level,tier,amount} | tiers`,
  money: `{,prize} money | prize {pool,value,fund,dollars,cash} | {,dollar,cash} value | dollars | pot
    dollar {amount,total} | dough | loot | $ | pool | {much,total,most,unclaimed,more} cash
    in prizes
    liability | prize {liability,budget} | bread | guap | bands | total value | value of {,all} {,the} {,remaining,unclaimed} prizes
    {dollar,cash} {figure,worth} | purse | kitty
    in total prizes | {unclaimed,uncollected,remaining} winnings`,
  maxWin: `{most,max,maximum} {,money,amount} {,that} {i,you,we,1,a person,a man,a guy,someone,somebody} {can,could} {,possibly,ever} {win,get,hit,make}
    {max,maximum} {win,wins,payout,winnings} | how much {,money} {can,could} {i,you,we,a person} win
    what {can,could} {i,you,we} win
    {max,biggest,top} bag {,you can get} | {max,maximum} {possible,potential} {win,payout,prize} | upside | ceiling prize
    most {bread,cash} i can {get,win} | if {i,you} hit {,it} big
    {top,tops,max,maxes,cap,caps} out {,at} | {hit,win,won} it all | {pay,pays,win} at {most,best} | best case {,scenario} | the ceiling {on,for,of}`,
  odds: `odds | chance{,s} | probabilit{y,ies} | likelihood | likely | shot | how {often,hard,rare,easy}
    {win,hit,winning} {rate,frequency,percentage} | 1 in {what,how many} | {often,frequently}
    1 in {x,n} | strike rate | success rate
    unlikely | how {tough,difficult,common,improbable,probable} | 1 {in,out of} {,every} {what,how many}
    tickets {,does,would,will,do} {it take,it takes} | {does,would} it take {,on average} to {win,hit,get,land,find}
    ticket{,s} {per,for each,for every}
    {winners,wins} per ticket | crack at | stab at | prospects
    1 {win,winner} {in,per} {what,how many} | cards per | possibilit{y,ies} | long shot`,
  overall: `overall | regular | general | any {prize,win,amount,size} | {win,wins,winning} {anything,something,at all}
    plain | basic | standard | normal | generales | base`,
  profit: `profit{,s,ing,able} | {come,comes,coming,end up,ending up,walk away,walking away} {,out} {ahead,on top}
    {walk,walking} {out,away} up | {walk,walking} out {ahead,on top} | finish{,ing} ahead
    {make,making,makes} {,any,some,real} money | net {win,gain,positive} | {real,actual,true} win
    {more,bigger,larger,greater,higher} {,money,back} than {${TICKET_PRICE},${PAYMENT}} {,of the ticket,of a ticket,for it,for the ticket}
    {above,over,beat,beating,exceed,exceeds,exceeding} ${TICKET_PRICE} {,of the ticket}
    net positive | positive {return,outcome} | {prize,prizes,win} {over,above} {cost,price} | in the {green,black} on
    {break even,breakeven,breakevens,pushes} {,prizes} {stripped,excluded,removed,left,taken,aside} {,out}
    {get,getting,be,being,end,ending,finish,come,coming} {ahead,up ahead,out up} | more than {,my,your} money back
    {leave,leaves,put,puts} {me,you} ahead | beat break even
    money ahead | {beat,clear,clearing} {the,its,its own} ticket price`,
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
    average loss | worth on average | per $ | $1 turn into`,
  valueRatio: `value ratio | ratio`,
  score: `score{,s,d} | scoring | rating{,s} | rated | rate | grade{,d} | prizetally {score,rank}
    {the,your,app} rankings | {top,highest,best,lowest} ranked | ranked {highest,1th,number 1}
    {get,gets,gets what,land,lands} out of 100`,
  price: `price{,s,d} | cost{,s,ing} | price {point,points,range,level} | denomination{,s} | charge{,s}
    {go,goes,going,sell,sells,selling} for | a pop | apiece | per ticket | set me back | run me
    the damage {for,on} | cost me | sticker price | price tag | denom{,s} | face value`,
  spend: `pay | paying | spend | spending | afford`,
  percent: `percent | percentage | % | share | fraction | portion | proportion`,
  soldOut: `{sold,selling,sell} {out,through} | sellthrough | picked {over,through,clean} | far {along,gone,through}
    used up | {running,run} out of tickets
    depletion | {ran,run,burned} through | sold down | sale progress
    being sold out | mostly {sold,gone}
    how {depleted,drained,exhausted} | how {deep,far} into {the,its} {,print} run`,
  pack: `{,whole,full,entire,sealed} {pack,packs,book,books,roll,rolls,bundle,brick}
    package{,s} | sleeve`,
  guarantee: `guarantee{,s,d} | glep`,
  size: `size | amount{,s} | how {big,large,high} | worth`,
  summary: `detail{,s} | info | information | stats | statistics | summary | summarize | overview | scoop
    rundown | lowdown | status | {tell me,know} {,more,all,everything} about | deal with | numbers | figures
    look up | pull up | {looking,look,looks} like`,

  left: `left {,over} | remain{,s,ing} | unclaimed | unsold | outstanding | out there | up for grabs
    in {play,circulation,the wild} | floating {,around} | to be {won,had,claimed,found,hit,sold} | leftover
    uncashed | unredeemed | unwon | unhit | on the table | unaccounted for | alive | unpaid | intact | uncollected
    still out there
    to go | kicking around | {hanging,laying,lying} around | in the mix | still up | waiting | for the taking
    undistributed | unscratched | not yet {claimed,won,hit,sold} | yet to be {claimed,won,hit,sold}
    owed | hiding | unfound | unawarded
    can {,still} be {won,hit,had} | {,still} {have,has} to sell | unbought | yet to pay {,out} | yet to sell
    still to sell | remained | circulating`,
  still: `still | available | anymore | any more`,
  claimed: `claimed | won | hit | cashed {,in,out} | redeemed | taken | collected | paid out | awarded | claims
    found | pulled | snagged | spoken for | given {out,away} | went | popped | been {had,scratched}
    scooped | nabbed | bagged | snatched | landed | {taken,took} home | been {paid,sold off}
    {hit,won} {,it} big | struck {gold,it rich} | got lucky | took
    knocked {off,out} | {gave,given} up | fell | {somebody,someone} {,already} got`,
  gone: `gone | {run,ran,runs,running} out {,of} | exhausted | wiped out | cleaned out | dried up
    lose | lost | loses | {hit,went to,dropped to,drop to,go to,reach,reached} 0 | tapped | depleted
    can {not,no longer} be {won,hit,had} | can {not,no longer} {win,hit} the | unwinnable | no longer winnable
    {stripped,emptied,drained} of | off the table | can not be won {anymore,any more}
    {drop,dropped,fall} to | picked clean of | long gone`,
  dead: `dead | zombie | tapped out | {,all,sold,run,ran,fresh} out of {,their,its} ${TOP_PRIZE}
    cooked | busted | dry | toast | drained | {top prizes,jackpots,top tier,top prize} {,fully,completely} {depleted,used up,sold out}
    zombies | jackpot less | out of top payouts`,
  untouched: `untouched | full set | {every,each} {,single} 1 of | every last 1 of`,
  sold: `sold | sell{,s} | selling | purchased | bought | sales
    {came,come,coming} out of | {came,come} from | produced by | moved
    racked up | chalked up | handed out | turned out
    produces`,
  win: `win | winning | hitting | landing | land | pulling | to hit | i hit | wins | hits | winnable
    {take,taking,bring,bringing} home | {walk,walking} away with | nab{,bing} | snag{,ging} | bagging
    to score`,
  printed: `printed | print {,run} | original{,ly} | initial{,ly} | at {launch,the start,the beginning,1th,release}
    {start,started,begin,began,launch,launched} {,out,off} with | to begin with | starting
    when {it,the game,they} {,1th} {came out,launched,started,was new,was released} | day 1 | produced
    on the back {,of the ticket} | advertised | published | stated | official | posted
    at print | as printed | from the factory
    did they {make,print,produce} | {were,was} {made,issued} | manufactured`,

  start: `start{,s,ed} | launch{,es,ed} | release{,d} | {came,come,comes} out | debut{,ed} | beg{in,an,un}
    drop{,s,ped} | introduced | added | {go,went,gone} on sale | been {out,around,on sale,running} | put out
    hit {,the} {shelves,stores,market} | {start,launch,release,starting} date{,s} | how {old,new} | age | rolled out
    1th {sold,available,appear,appeared}
    {show,showed} up | arrive{,d} | premiere{,d} | {was,were} {it,they} put out | been {sold,selling} for
    {on sale,go live,street,debut} date | {went,go} live | since when | {days,time} on {,the} market
    {put,placed} on {sale,the market,the shelves} | {been,become,became} available | {make,made} its debut | kick{,ed} off | roll out
    1th {went,go} on sale
    {bring,brought} out | lunch date | {come,came} on the market | releasing | issued | came along`,
  new: `{,brand} new | newly | fresh | just {came out,dropped,launched,released,started,out}`,
  close: `close{,s} | end{,s} | {close,closing,end,ending} date{,s} | retire{,s} | closure
    {stop,stops,quit} {selling,being sold} | {get,gets,be} {pulled,discontinued,retired} | {go,goes} away
    {shut,shuts} down | finish{,es} | {go,goes,come,comes} off {sale,the market,the shelves}
    discontinue | {be,is it} {over,done} | wrap{,s} up | {sales,they} stop | {take,taking} {it,them} off
    end of {game,sales,life} {,date} | until {when,what day,what date} {,do,will,can} {they,i,you} {sell,buy}
    {get,gets,be} {yanked,axed,removed,cut,killed,canceled,cancelled,phased out,shut down,taken off} | {stop,stops,quit} {making,printing}
    off the {shelves,shelf,market}
    {kill,killed} {,off} | pull the plug | be closed | closures`,
  closing: `closing {,out,down} | ending | going away | {being,getting} {pulled,discontinued,retired,phased out}
    retiring | leaving | on {the,their,its} way out | winding down | wrapping up | shutting down | expiring
    {they,state,lottery} {,are,is} {pulling,pull,yanking,killing,dropping,discontinuing,removing,taking,cutting,axing}
    discontinuing | phasing out | phased out | {getting,being} {yanked,axed,removed,cut,taken off}
    disappear{,s,ing} | {almost,nearly,about} over | about to expire | sunset{,ting} | last legs | chopping block
    getting rid of | {being,getting} closed {,out}`,
  closed: `closed {,out,down} | ended | expired | discontinued | retired | got pulled | finished | inactive
    no longer {sold,on sale,for sale,available,being sold,active} | stopped selling
    got {shut down,axed,yanked}`,
  onSale: `{on,for} sale | active | open | live | out {now,right now,today,currently} | being sold | running
    on the {market,shelves,shelf} | in stores | {can,could} {i,you,we} {,still} {buy,get,play} | offered
    {i,you,we} can {,still} {buy,get,play} | still {sold,selling,sell,going,around,out}
    in the stores
    {active,open} {or,and,plus} closing | {on,for} sale today | in {rotation,the bins,the dispensers}
    in the rotation | on the rack`,
  deadline: `deadline{,s} | expire{,s} | expiration {,date} | expiry | cut off | cutoff | too late | valid
    still {,any} good | good {until,through} | claimable | redeemable | {claim,redeem,cash} by
    {final,last} {redemption,claim} {date,day} | redemption {date,window,period} | still have time
    void | worthless | how late
    {clock,time} {run,runs,ran} out | payable`,
  redeem: `claim | claiming | cash {,in,out} | cashing {,in} | redeem | redeeming | redemption | collect
    turn {,it,them,this,that} in | get paid`,
  lastDay: `{last,final} {,possible} {day,date,chance,call} | how {long,much time,much longer,many days,many more days}
    {until,by} when | {time,days} left | latest {day,date,i can}`,

  store: `store | retailer | shop | location | place | spot | {gas,filling,service} station | station
    {convenience,grocery,corner,liquor} store | seller | vendor | outlet | business | address
    establishment | merchant
    outfit | dealer | supermarket | grocer | point of sale`,
  stores: `stores | retailers | shops | locations | places | spots | {gas,filling,service} stations | stations
    {convenience,grocery,corner,liquor} stores | sellers | vendors | outlets | businesses
    establishments | merchants | markets | by {retailer,store} | stops | marts | bodegas
    outfits | dealers | supermarkets | grocers | the lucky stores`,
  city: `{which,what} {,texas} {city,cities,town,towns} | cities | towns | by city | {city,town} with`,
  zipCode: `{which,what} {zip,zipcode} {,code,codes} | zip codes | zips | by zip {,code}`,
  nearMe: `{near,around,by,close to,closest to,nearest to,next to} {me,us,here,my house,my home,my place,my location,where i live,where i am,home}
    nearby | near by | close by | nearest | closest | local{,ly} | my {area,town,city,neighborhood,zip,zip code,side of town,part of town,county,hood}
    my {,usual,regular,local,corner} {store,gas station} | round here | these parts | neck of the woods | down the {street,road}
    {out,down,up,over} my way | my {part,end,corner} of {town,texas,the state}
    {near,around,round,close to,next to} {my,our} | our {area,town,little town,city,neighborhood,side of town}
    miles {of,from} {me,us,here,my,our} | by my {work,job,office,school} | where i live`,
  change: `change{,s,d} | happened | snapshot | activity | news | recap | did i miss | delta | movement`,

  favorites: `{,my} {favorites,favourites,favs,faves} | my {favorite,favourite,fav,fave} | favorited | starred
    watch list | watchlist | my {games,saved games} | {on,in,from} my list | i {,have} {follow,starred,saved,track,favorited,marked}
    i am {following,tracking,watching}
    i {,have} {hearted,bookmarked,liked,pinned,faved} | {games,ones} i {watch,am keeping an eye on} | my stars
    {favorite,fav} of mine | my {saved,starred} {favorites,favs}`,
  ownTickets: `my {,logged,own,scanned} {tickets,scratchers,scratch offs,log,record,history,hub,purchases,totals,total,stats,results,ticket log,ticket history,win rate}
    {i,we} {,have} {logged,log,scanned,entered,recorded,tracked} | {i,we} keep a {log,record} | logged | pending | player hub
    {did,have} {i,we} {buy,bought,play,played,purchase,purchased,log,logged,scan,scanned,had,have,scratched,gotten}
    {most expensive,cheapest} ticket i {,have} bought | how many tickets i {,have} {bought,purchased,played}
    my {losers,duds,losing tickets,winning tickets,plays,entries,scans,numbers} | {have,did} i {scratch,enter,entered,record,recorded}
    my {average,last ticket,latest ticket} | tickets i {,have} saved | my scratch cards
    my {last,latest} | of mine were`,
  ownSpending: `{i,we} {,have,had} {,actually,really,already} {spent,dropped,blown,blew,paid,put in,wasted,sunk,shelled out}
    {did,do,am,have} {i,we} {,been} {spend,spending,drop,blow,pay,put in,put into,waste} | my {,total} {spending,spend} | total {spent,spend}
    spent | {cost,costing} me {,in tickets} so far | my damage | the damage | out of pocket | i {,have} put into
    {did,have} i {invest,invested,throw away,thrown away,burn,burned,go through,gone through,lay out}
    my {ticket,scratcher,scratch off,lottery,lotto} {spending,spend,expenses,costs}
    how much i {spend,dropped} | of my money {has gone,went} | outlay | my ticket purchases`,
  ownWinnings: `{i,we} {,have} {,actually,ever,really} {won,made,gotten back,got back} | did {i,we} {,actually,ever} {win,make,get back}
    my {,total} {winnings,wins,prizes,winners} | total won | did i last win
    winnings | have i {hit,cashed,pulled,gotten,taken home} | i {,have} {cashed,took home,brought in,collected}
    {tickets,scratchers} {win,won,made,earn,earned} me
    paid me | have i raked in | i have winned`,
  ownBestWin: `my {biggest,best,largest,highest,top} {,single,logged} {win,prize,winner,hit,payout}
    {biggest,best,largest,highest} {win,prize,winner,hit,payout} i {,have} {,ever} {had,got,gotten,hit,logged}`,
  ownNet: `{i,we} {,have} {,actually,really} lost | did {i,we} {lose,break even,come out ahead,profit,do}
    {am i,are we,i am,was i} {,actually} {up,down,ahead,behind,even,winning,losing,profitable,positive,negative,in the red,in the green,in the black,in the hole,breaking even,making money}
    my {,total,overall} {net,losses,loss,profit,balance,return,roi,bottom line} | net | how {am i,have i been,have i} {doing,done}
    where do i stand
    losses | {up or down,ahead or behind,won or lost,profit or loss,profit and loss} | p and l | pnl | how {much,far} am i {out,in}
    have i {made,turned} {a profit,any money,money} | have i {broken even,come out ahead} | my {tally,score card,standing}
    am i winning or losing | p l | am i {ahead or behind,up or down,in the red or the black}`,
};
