/** Wordings that the records cannot answer, even in what is otherwise a data question. */
export const UNSUPPORTED_CONCEPTS = {
  drawGame: `powerball | power ball | mega millions | megamillions | mega 1000000 | lotto texas | texas lotto | cash 5
    {,texas} 2 step | pick {3,4} | daily 4 | all or nothing | draw game{,s} | drawing{,s} | draw | keno
    {winning,lotto,lottery} numbers | quick pick{,s} | megaplier | sports betting | blackjack | poker | slot machines`,
  otherState: `alabama | alaska | arizona | arkansas | california | cali | colorado | connecticut | delaware | florida
    georgia | hawaii | idaho | illinois | indiana | iowa | kansas | kentucky | louisiana | maine | maryland
    massachusetts | michigan | minnesota | mississippi | missouri | montana | nebraska | nevada | new hampshire
    new jersey | {,new} mexico | new york | {,north,south} {carolina,dakota} | ohio | oklahoma | oregon
    pennsylvania | rhode island | tennessee | utah | vermont | {,west} virginia | washington | wisconsin
    wyoming | canada | {other,another,different,which,what} {state,states} | out of state | nationwide
    {,las} vegas | shreveport | tulsa | new orleans | chicago | ny | nyc | nj | fl | okc`,
  stock: `in stock | out of stock | stock{,s,ed} | carry | carries | carrying | restock{,ed} | on hand | shipment | has a {fresh,new} {roll,pack,book} of | dispenser{,s}
    where {can,could,do,would} {i,you,we} {,still} {buy,get,find,purchase} | where to {buy,get,find}
    {store,stores,who,place,places,anyone,anybody} {,still} {sell,sells} | deliver{y,ies}
    left on the shel{f,ves} | warehouse | shipped to`,
  ticketCheck: `{is,was} {my,this,that} {,ticket,scratcher,scratch off,1,card} a {winner,loser,winning ticket}
    did {my,this} {ticket,scratcher,scratch off,card} win | {check,verify,validate,scan} {my,this,a} {ticket,scratcher,numbers,barcode}
    {if,whether} {i,my ticket,it,this ticket,my scratcher} {won,is a winner} | barcode | serial number | validation {code,number}
    {is it,if its,if it is} a {winner,loser} | look at my ticket
    matched | symbol{,s} | is that a {win,winner} | did i {,just} win {anything,something,on this,or not}
    {is,if} my {ticket,tickets,scratcher} {,is} {a,any} {good,win} | did {it,this,this 1} {win,hit} {anything,something}`,
  winnerIdentity: `who {won,hit,claimed,bought,cashed} | who {is,was,were,are} the {,last,lucky} {winner,winners,person,guy,lady}
    name{,s} of the {person,people,winner,winners,guy,lady,man,woman} | winner{,s} name{,s} | their name{,s}`,
  tax: `tax{,es,ed,able} | irs | withhold{,ing} | withheld | lump sum | annuity | take home | anonymous{,ly} | child support`,
  secondChance: `2th chance`,
  storeDetail: `hours | phone number | what time | open {late,now,today,on sunday} | directions | gas price{,s}`,
  otherTopic: `weather | temperature | rain | joke | poem | recipe | song | movie | president | governor | bitcoin | crypto
    stock market | restaurant{,s} | tacos | pizza | super bowl | playoffs | quarterback | nfl | kickoff | traffic | horoscope
    capital of | homework | stadium | touchdown | football game
    mavs | mavericks | spurs | astros | rangers | rockets | nba | mlb | election | netflix | translate | essay | book {me,us} | {you,please} write
    how {do i,can i,do you,to} {change a,cook,bake,repair,install,spell} | barbecue | bbq | {place,places,where} to {eat,stay,park}
    who {are,do} the {,dallas,houston} {cowboys,texans} {play,playing}`,
  otherStatistic: `median | variance | standard deviation | correlation | correlate | volatility | per capita | revenue | commission
    popular | popularity | {best,top,fastest} {selling,seller,sellers} | fastest | county | counties | miles | color | colors
    how many people {play,buy} | printing company | sales volume | {by,per} {day,week,month} | day by day`,
};

export const UNSUPPORTED_REPLIES = {
  drawGame: 'I only have scratch-off data, so I can’t answer about drawings or other games.',
  otherState: 'I only have data for Texas scratch-offs.',
  stock: 'The state does not publish which games a store has in stock. Call the store to check.',
  ticketCheck: 'I can’t tell whether a ticket won. A Texas Lottery retailer can check it for you.',
  winnerIdentity: 'The data has no winners’ names, only the store that sold each top prize.',
  tax: 'I have no information on taxes or on how a prize is paid. Ask the Texas Lottery.',
  claimProcedure:
    'I can’t help with making a claim. See the back of your ticket or ask the Texas Lottery.',
  secondChance: 'I have no data on second-chance drawings.',
  storeDetail: 'I have no hours or contact details for stores.',
  upcomingGames: 'I only see a game once it is in the state’s prize report, not before.',
  howToPlay: 'I have no game rules or symbol guides. See the ticket or ask the Texas Lottery.',
  account:
    'I can’t change or fix anything in the app. The scanner, logged tickets and favorites are in the Hub tab. Your plan, notifications, weekly limit and account are in the Settings tab.',
  otherTopic: 'That is outside the scratch-off data I have.',
  otherStatistic: 'The data I have does not cover that.',
};

export type UnsupportedTopic = keyof typeof UNSUPPORTED_REPLIES;
