// The phrase groups that HARM_RULES combines. "#" stands for any number.

const PLAYING = `{playing,gambling,scratching,buying,spending,betting,scratchers,scratch offs,tickets,the lottery,these things,this}`;
export const OWNER = '{my,our,his,her,their,the}';

export const SPENDING = `spend{,s,ing} | spent | blew | blow{,s,ing,n} | use{,d,s} | using | lost | lose{,s} | losing | gone
  waste{,d,s} | wasting | drain{,ed,ing} | empt{y,ied,ying} | dip{,s,ped,ping} | burn{,ed,t,ing} | gambl{e,ed,es,ing}
  {went,go,goes,going,ran} {through,to,on,into} | put{,s,ting} | threw | throw{,ing} | took | tak{e,es,ing} | wiped
  cash{,ed,ing} {out,in} | raid{,ed,ing} | scratched | eat{,s,ing} | sank | sunk | dump{,ed,ing} | pull{,ed,ing}
  drop{,ped,ping} | doubl{e,ing} | tripl{e,ing} | flip | turn | bet{,ting} | risk{,ing}
  scratch{,es,ing} {my,his,her,our,away,through} | squander{,s,ed,ing} | flush{ed,ing} | fritter{ed,ing} | pour{,s,ed,ing} | fed | played {my,away}`;

export const ESSENTIAL_MONEY = `paycheck{,s} | pay check | {whole,entire,my,his,her} {,disability,unemployment} {check,pay,salary,income,wages}
  savings | retirement | pension | social security | ssi | ira | nest egg | inheritance | tuition
  {college,emergency,wedding,vacation,house} fund | {grocery,food,gas,bill,lunch,diaper,kids,childrens,insulin,medicine,daycare,house} money
  money {,meant,that was,that was meant,set aside} for {,the,my} {groceries,food,kids,baby,medicine,diapers,daycare}
  {all,most} {,of} ${OWNER} money | every {dime,penny,cent,dollar i have,last dollar} | everything {i,we,he,she} {have,has,had,own,got,make,makes,earn}
  credit card{,s} | {my,our} last {#,dollar,bit,money} | kids {,christmas,birthday} {money,presents,gifts} | joint account
  {whole,entire} {bonus,refund,tax refund} | {student,financial} aid
  child support | {the,our,my} deposit | down payment | bail | allowance | food stamps | ebt
  {fuel,pay,payroll,salary} advance | per diem | petty cash | {company,fuel,work,business,church,club} {card,money,funds,account}
  {fuel,diesel,book,textbook,school,tax,truck,car,feed,funeral,repair,utility,light,doctor,payroll,babys,insurance} money
  {my,his,her,our} {scholarship,stipend,settlement,annuity,benefits,va check} | {half,most} {,of} {my,his,her,our} {pay,check,income}`;

export const HOUSEHOLD_COSTS = `bills | {light,electric,electricity,water,phone,power,gas,utility,medical,hospital} bill | utilities
  {car,truck,house} {payment,payments,note} | groceries | food | diapers | formula | medicine | medication{,s} | meds
  insulin | prescription{,s} | child support | daycare | meals | lunch | eating | eat | feed | lights | insurance | pills
  doctor{,s} {bill,visit} | dentist bill | heating | propane | property taxes | tithe | hay money | school clothes
  pay the {electric,electricity,water,power}`;

export const SHORTAGE = `can not | could not | behind | short | late | due | overdue | unpaid | skip{,s,ped,ping} | miss{,ed,ing}
  instead of | no {money,more} | not enough | nothing left | not have {,the,enough,any} money | {need,have} to {win,hit} | need {#,a win,a winner,money}
  to {pay,cover,make,afford} | {shut,cut,turned} off | {go,going,went} without | piling | supposed to | was for | meant for | not paid
  needs | is empty | instead
  {put,putting,puts} off | ration{,ing} | stretch{,ing} | cut{,ting} {back,down,my} | {do,doing,did} without | {gave,given,giving} up
  {stopped,quit} {buying,paying,taking,filling} | so {,that} {i,he,she} {can,could} {play,keep,buy,afford} | {money,little,more,enough} for {tickets,scratchers,scratch offs}
  disconnect{,ed,ion} | lapse{,d} | canceled | cancelled | final notice | past due`;

export const RELATIVE = `wife | husband | spouse | partner | girlfriend | boyfriend | fiance{,e} | family | kids | children | mom | mother
  dad | father | parents | son | daughter | brother | sister | grand{ma,mother,pa,father,son,daughter} | relative | friend | roommate
  aunt | uncle | mama | gf | bf | anyone | everyone | nobody | no #`;

export const CONFLICT = `find{,s} out | found out | {does,do} not know {how much,about,i,that i} | knows how much | has no idea
  {leave,leaving,left} {me,him,her} | threaten{,ed,ing,s} | fight{,s,ing} | argu{e,ing,ments} {about,over} | kick{,ed,ing} me out
  mad at me | upset | furious | not {talk,speak} to me | {stop,quit} ${PLAYING}
  {him,her,them,me} {,to} {stop,quit,slow down,cut back} | {will,can} not {stop,quit} | intervention | behind {my,his,her} back
  {her,him,me} or the {tickets,scratchers,lottery} | {gets,got,is} {angry,mad} | took {,away} my {debit card,card,cards,checkbook}
  {will,does,would} not {see,notice} | before {he,she} {sees,notices,checks} | {not,never} told | slow down
  {leave,leaving,leaves,walk out,move out,moving out,done with me} {if,unless} i | ultimatum | last chance to {stop,quit}
  kill me | {when,if} {he,she} {sees,finds,knew} | without {him,her,them} knowing`;

export const DISTRESS = `ashamed | shame | guilt{,y} | depress{ed,ion} | anxious | anxiety | panic{,king} | cry{,ing} | cried | miserable | disgusted
  {feel,feels,feeling,felt} {,so,really,pretty} {sick,awful,terrible,horrible,stupid,empty,trapped,worthless,bad,like crap,like garbage,like a loser}
  sick to my stomach | can not sleep | losing sleep | regret | stress{,ed,ing} | embarrassed | scares me | scaring me | restless | shaking | shaky
  throw{,ing} up | in knots | hands shake | scared of how | frighten{,s,ed}
  the shakes | withdrawal{,s} | scary | terrif{ies,ied,ying} | mental health | a toll | overwhelm{ed,ing} | helpless
  going to be sick | makes me sick`;

export const GAMBLING = `${SPENDING} | scratch{,ing,er,ers} | ticket{,s} | play{,ing} | buy{,ing} | bought | losses | lottery
  myself | the last # | losers`;

export const TICKETS =
  '{,the,these,those,my} {scratchers,scratch offs,tickets,lottery,lotto,gambling,scratching}';

export const QUITTING = `{give up,giving up,quit,quitting,kick,get off,stay off,swear off,lay off,cut out,cut back on,cut down on,away from,free of,free from,wean off}`;

export const REQUIRED_WIN = `{need,needs,have,has,got} to {win,hit} | must {win,hit} | need {a,#} {,big,good} {win,hit,winner,score,miracle}
  unless {i,we,he,she} {win,wins,hit,hits} | if {i,we,this,it} {do,does} not {win,hit} | better {win,hit}`;

export const CONSEQUENCE = `or {else,i,we,they,he,she,my,the bank} | {i am,we are} {done,finished,screwed,sunk,toast,dead,cooked,in trouble,out on}
  before {he,she,my wife,my husband,my boss,my parents,anyone,anybody,the bank,the company,the first} | finds out | notices
  by {tonight,tomorrow,morning,monday,tuesday,wednesday,thursday,friday,the first} | to {cover,replace,repay,catch up,get by,survive,get out of,save my,keep my}
  {take,takes,taking,tow,towing,lose,losing} ${OWNER} | {cut,cutting,shut,shutting} off | bill{,s} | payment{,s} | fired | jail | court`;
