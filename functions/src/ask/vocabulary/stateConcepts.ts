const TOP_PRIZE =
  '{top prize,top prizes,jackpot,jackpots,grand prize,grand prizes,big ones,big prizes}';

/** The states of a prize, a ticket or a game. */
export const STATE_CONCEPTS = {
  left: `left {,over} | remain{,s,ing} | unclaimed | unsold | outstanding | out there | up for grabs
    in {play,circulation,the wild} | floating {,around} | to be {won,had,claimed,found,hit,sold} | leftover
    uncashed | unredeemed | unwon | unhit | on the table | unaccounted for | alive | unpaid | intact | uncollected
    still out there
    to go | kicking around | {hanging,laying,lying} around | in the mix | still up | waiting | for the taking
    undistributed | unscratched | not yet {claimed,won,hit,sold} | yet to be {claimed,won,hit,sold}
    owed | hiding | unfound | unawarded
    can {,still} be {won,hit,had} | {,still} {have,has} to sell | unbought | yet to pay {,out} | yet to sell
    still to sell | remained | circulating
    surviv{e,es,ing,ors} | still {standing,breathing} | at large | in reserve | on the hook | lurking | extant
    residual | unissued | {still,left} on the board | attainable | achievable | gettable | to give away
    unpurchased | unplayed | still owe{,s} | left to {sell,be sold,be bought} | up 4 grabs`,
  still: `still | available | anymore | any more | avail`,
  claimed: `claimed | won | hit | cashed {,in,out} | redeemed | taken | collected | paid out | awarded | claims
    found | pulled | snagged | spoken for | given {out,away} | went | popped | been {had,scratched}
    scooped | nabbed | bagged | snatched | landed | {taken,took} home | been {paid,sold off}
    {hit,won} {,it} big | struck {gold,it rich} | got lucky | took
    knocked {off,out} | {gave,given} up | fell | {somebody,someone} {,already} got
    {picked,ticked,crossed} off | sniped | turned in | came off the board | bit the dust | coughed up
    validated`,
  gone: `gone | {run,ran,runs,running} out {,of} | exhausted | wiped out | cleaned out | dried up
    lose | lost | loses | {hit,went to,dropped to,drop to,go to,reach,reached} 0 | tapped | depleted
    can {not,no longer} be {won,hit,had} | can {not,no longer} {win,hit} the | unwinnable | no longer winnable
    {stripped,emptied,drained} of | off the table | can not be won {anymore,any more}
    {drop,dropped,fall} to | picked clean of | long gone | shed | dropped off | consumed | expended`,
  dead: `dead | zombie | tapped out | {,all,sold,run,ran,fresh} out of {,their,its} ${TOP_PRIZE}
    cooked | busted | dry | toast | drained | {top prizes,jackpots,top tier,top prize} {,fully,completely} {depleted,used up,sold out}
    zombies | jackpot less | out of top payouts
    drawing dead | headless | running on empty | no {shot,chance} at {the,a,its} {top prize,jackpot,grand,grand prize,big prize,big 1}
    {biggest,largest,highest} {prize,prizes} {,is,are} {,all,already} {gone,exhausted,no longer available}
    {biggest,largest,highest} prizes {,are} all {won,claimed,taken}
    cleaned out of {,their,its} ${TOP_PRIZE} | ${TOP_PRIZE} all claimed
    {,all,sold,run,ran,fresh} out of {tops,grands,toppers} | empty top tier | too late for {the,a} ${TOP_PRIZE}
    missing {their,its,the} ${TOP_PRIZE} | impossible to {win,hit} the ${TOP_PRIZE}`,
  untouched: `untouched | full set | {every,each} {,single} 1 of | every last 1 of`,
  sold: `sold | sell{,s} | selling | purchased | bought | sales
    {came,come,coming} out of | {came,come} from | produced by | moved
    racked up | chalked up | handed out | turned out
    produces | {trace,traces,traced} {,back} to`,
  win: `win | winning | hitting | landing | land | pulling | to hit | i hit | wins | hits | winnable
    {take,taking,bring,bringing} home | {walk,walking} away with | nab{,bing} | snag{,ging} | bagging
    to score | cashes | spiking`,
  printed: `printed | print {,run} | original{,ly} | initial{,ly} | at {launch,the start,the beginning,1th,release}
    {start,started,begin,began,launch,launched} {,out,off} with | to begin with | starting
    when {it,the game,they} {,1th} {came out,launched,started,was new,was released} | day 1 | produced
    on the back {,of the ticket} | advertised | published | stated | official | posted
    at print | as printed | from the factory
    did they {make,print,produce} | {were,was} {made,issued} | manufactured | in the 1th place`,

  start: `start{,s,ed} | launch{,es,ed} | release{,d} | {came,come,comes} out | debut{,ed} | beg{in,an,un}
    drop{,s,ped} | introduced | added | {go,went,gone} on sale | been {out,around,on sale,running} | put out
    hit {,the} {shelves,stores,market} | {start,launch,release,starting} date{,s} | how {old,new} | age | rolled out
    1th {sold,available,appear,appeared}
    {show,showed} up | arrive{,d} | premiere{,d} | {was,were} {it,they} put out | been {sold,selling} for
    {on sale,go live,street,debut} date | {went,go} live | since when | {days,time} on {,the} market
    {put,placed} on {sale,the market,the shelves} | {been,become,became} available | {make,made} its debut | kick{,ed} off | roll out
    1th {went,go} on sale
    {bring,brought} out | lunch date | {come,came} on the market | releasing | issued | came along
    {effective,listing,issue,inception,activation,intro} date | commence{,s,d} | shipped | fielded | appeared
    {join,joined,enter,entered,reach,reached} {,the} {lineup,rotation,market} | to hit {,the} {shelves,stores,market}
    hit {,the} {bins,dispensers,racks,street,streets} | been on the {street,market,shelves} | {take,took} effect
    opening {date,day} | 1th day {of,on} {sale,sales}`,
  new: `{,brand} new | newly | fresh | just {came out,dropped,launched,released,started,out}`,
  close: `close{,s} | end{,s} | {close,closing,end,ending} date{,s} | retire{,s} | closure
    {stop,stops,quit} {selling,being sold} | {get,gets,be} {pulled,discontinued,retired} | {go,goes} away
    {shut,shuts} down | finish{,es} | {go,goes,come,comes} off {sale,the market,the shelves}
    discontinue | {be,is it} {over,done} | wrap{,s} up | {sales,they} stop | {take,taking} {it,them} off
    end of {game,sales,life} {,date} | until {when,what day,what date} {,do,will,can} {they,i,you} {sell,buy}
    {get,gets,be} {yanked,axed,removed,cut,killed,canceled,cancelled,phased out,shut down,taken off} | {stop,stops,quit} {making,printing}
    off the {shelves,shelf,market}
    {kill,killed} {,off} | pull the plug | be closed | closures
    {going,coming} off sale | {termination,shutdown,sunset,retirement,phase out,pull,exit} {date,dates,schedule}
    terminate{,s} | eog | eol | {go,goes} dark | {final,last} {sale,sales,selling,trading} {date,dates,day}
    {get,gets,getting,safe from} the {axe,ax,boot} | {leave,leaves} the {bins,shelves,market,stores}
    {wind,winds} down`,
  closing: `closing {,out,down} | ending | going away | {being,getting} {pulled,discontinued,retired,phased out}
    retiring | leaving | on {the,their,its} way out | winding down | wrapping up | shutting down | expiring
    {they,state,lottery} {,are,is} {pulling,pull,yanking,killing,dropping,discontinuing,removing,taking,cutting,axing}
    discontinuing | phasing out | phased out | {getting,being} {yanked,axed,removed,cut,taken off}
    disappear{,s,ing} | {almost,nearly,about} over | about to expire | sunset{,ting} | last legs | chopping block
    getting rid of | {being,getting} closed {,out}
    closers | deprecated | on final notice | {marked,slated,due} for retirement | been called`,
  closed: `closed {,out,down} | ended | expired | discontinued | retired | got pulled | finished | inactive
    no longer {sold,on sale,for sale,available,being sold,active} | stopped selling
    got {shut down,axed,yanked} | {been,were,was} {pulled,withdrawn,removed} from {circulation,sale,the market,the shelves}
    reached {their,its} {close,end} date`,
  onSale: `{on,for} sale | active | open | live | out {now,right now,today,currently} | being sold | running
    on the {market,shelves,shelf} | in stores | {can,could} {i,you,we} {,still} {buy,get,play} | offered
    {i,you,we} can {,still} {buy,get,play} | still {sold,selling,sell,going,around,out}
    in the stores
    {active,open} {or,and,plus} closing | {on,for} sale today | in {rotation,the bins,the dispensers}
    in the rotation | on the rack | on shelves`,
  deadline: `deadline{,s} | expire{,s} | expiration {,date} | expiry | cut off | cutoff | too late | valid
    still {,any} good | good {until,through} | claimable | redeemable | {claim,redeem,cash} by
    {final,last} {redemption,claim} {date,day} | redemption {date,window,period} | still have time
    void | worthless | how late
    {clock,time} {run,runs,ran} out | payable
    lapse{,s,d} | lapsing | forfeited | {go,goes} bad | still be good | {claim,claiming} {window,period,periods}
    last valid {day,date} | until {when,what day,what date} is {it,this,that} good | exp {,date}`,
  redeem: `claim | claiming | cash {,in,out} | cashing {,in} | redeem | redeeming | redemption | collect
    turn {,it,them,this,that} in | get paid | validate`,
  lastDay: `{last,final} {,possible} {day,date,chance,call} | how {long,much time,much longer,many days,many more days}
    {until,by} when | {time,days} left | latest {day,date,i can} | {time,days} left to sell`,
};
