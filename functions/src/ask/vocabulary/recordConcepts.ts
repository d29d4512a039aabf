/** The records other than games: stores, daily changes, and the user's favorites and tickets. */
export const RECORD_CONCEPTS = {
  store: `store | retailer | shop | location | place | spot | {gas,filling,service} station | station
    {convenience,grocery,corner,liquor} store | seller | vendor | outlet | business | address
    establishment | merchant
    outfit | dealer | supermarket | grocer | point of sale | venue | whose counter | c store`,
  stores: `stores | retailers | shops | locations | places | spots | {gas,filling,service} stations | stations
    {convenience,grocery,corner,liquor} stores | sellers | vendors | outlets | businesses
    establishments | merchants | markets | by {retailer,store} | stops | marts | bodegas
    outfits | dealers | supermarkets | grocers | the lucky stores
    addresses | counters | storefronts | venues | anyplace | c stores`,
  city: `{which,what} {,texas} {city,cities,town,towns} | cities | towns | by city | {city,town} with
    {which,what} municipality`,
  zipCode: `{which,what} {zip,zipcode} {,code,codes} | zip codes | zips | by zip {,code}`,
  nearMe: `{near,around,by,close to,closest to,nearest to,next to} {me,us,here,my house,my home,my place,my location,where i live,where i am,home}
    nearby | near by | close by | nearest | closest | local{,ly} | my {area,town,city,neighborhood,zip,zip code,side of town,part of town,county,hood}
    my {,usual,regular,local,corner} {store,gas station} | round here | these parts | neck of the woods | down the {street,road}
    {out,down,up,over} my way | my {part,end,corner} of {town,texas,the state}
    {near,around,round,close to,next to} {my,our} | our {area,town,little town,city,neighborhood,side of town}
    miles {of,from} {me,us,here,my,our} | by my {work,job,office,school} | where i live
    this {store,gas station,shop,location}`,
  change: `change{,s,d} | happened | snapshot | activity | news | recap | did i miss | delta | movement
    budge{,d} | day over day {,drop,change} | {decrease,decline,drop} in`,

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
    my {last,latest} | of mine were
    {the,ticket} log | my {tracker,records,ledger} | my {ticket,win} {count,total,totals,activity,percentage}
    i {,have} {wrote,written} down | have i tried | win loss record | i started logging | my track record
    did i last {log,buy,play}`,
  ownSpending: `{i,we} {,have,had} {,actually,really,already} {spent,dropped,blown,blew,paid,put in,wasted,sunk,shelled out}
    {did,do,am,have} {i,we} {,been} {spend,spending,drop,blow,pay,put in,put into,waste} | my {,total} {spending,spend} | total {spent,spend}
    spent | {cost,costing} me {,in tickets} so far | my damage | the damage | out of pocket | i {,have} put into
    {did,have} i {invest,invested,throw away,thrown away,burn,burned,go through,gone through,lay out}
    my {ticket,scratcher,scratch off,lottery,lotto} {spending,spend,expenses,costs}
    how much i {spend,dropped} | of my money {has gone,went} | outlay | my ticket purchases
    {i,i have,have i,did i} {wager,wagered,staked,laid out,expended,payed,shell out,fork out,forked out,fork over,forked over} | buy ins
    how much i drop`,
  ownWinnings: `{i,we} {,have} {,actually,ever,really} {won,made,gotten back,got back} | did {i,we} {,actually,ever} {win,make,get back}
    my {,total} {winnings,wins,prizes,winners} | total won | did i last win
    winnings | have i {hit,cashed,pulled,gotten,taken home} | i {,have} {cashed,took home,brought in,collected}
    {tickets,scratchers} {win,won,made,earn,earned} me
    paid me | have i raked in | i have winned | my {,grand} total won | my win total | {i,i have,have i,did i} {pocket,pocketed,banked}
    winners i {,have} got | my smallest {win,prize} | what i win`,
  ownBestWin: `my {biggest,best,largest,highest,top} {,single,logged} {win,prize,winner,hit,payout}
    {biggest,best,largest,highest} {win,prize,winner,hit,payout} i {,have} {,ever} {had,got,gotten,hit,logged}
    most i {,have} {,ever} {hit,won,cashed} {,for}`,
  ownNet: `{i,we} {,have} {,actually,really} lost | did {i,we} {lose,break even,come out ahead,profit,do}
    {am i,are we,i am,was i} {,actually} {up,down,ahead,behind,even,winning,losing,profitable,positive,negative,in the red,in the green,in the black,in the hole,breaking even,making money}
    my {,total,overall} {net,losses,loss,profit,balance,return,roi,bottom line} | net | how {am i,have i been,have i} {doing,done}
    where do i stand
    losses | {up or down,ahead or behind,won or lost,profit or loss,profit and loss} | p and l | pnl | how {much,far} am i {out,in}
    have i {made,turned} {a profit,any money,money} | have i {broken even,come out ahead} | my {tally,score card,standing}
    am i winning or losing | p l | am i {ahead or behind,up or down,in the red or the black}
    how far {up,down,ahead,behind} am i | am i {above,under} water | {gain or loss,red or green,stuck or ahead}
    {wins,winnings} minus {cost,costs,spend,spending} | how did i {come out,make out,fare}
    my running total | am i in the {plus,minus,positive,negative} | how deep in the hole am i
    did i {make,win} or lose {,money}`,
};
