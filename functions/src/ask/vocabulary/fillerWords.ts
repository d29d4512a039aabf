/** Words that never change an answer. */
export const FILLER_WORDS = `
  a an the of on in at to for from by about as into onto off out up down so then just per via within
  i me my mine we us our you your he him his she her they their theirs who whom myself itself
  am be been being had could would should shall may might must get gets got getting gotten go goes going
  make makes made making take takes give gives giving put see look looks looking know say tell ask asking
  want wants wanted need needs like think guess suppose let lets happen happens seem seems come comes came
  buy buying buys play plays playing played offer offers offering use using keep hold holds holding
  exist exists existing sit sits sitting stand stands run runs doing done find finding help shows showing shown
  feature features featuring include includes including included counting considering contain contains
  called named titled listed reported recorded announced scheduled set planned marked known based according
  please thanks kindly hello hi hey heya hiya howdy yo sup ok okay k kk oh ah um umm uh er hmm well alright aight
  yes yeah yep yup nah nope sure cool nice awesome wow oops sorry pardon excuse dear sir maam madam
  lol lmao haha omg btw tbh ngl fr frfr imo fyi smh bro bruh dude man fam bud buddy pal homie dawg boss
  friend folks guys honey hon sweetie partner lowkey deadass damn dang darn heck hell freaking dam shoot wait
  now currently current presently present nowadays today tonight already yet ever again soon shortly anytime
  actually really truly honestly basically literally simply roughly approximately approx around exact
  estimated estimate estimates ballpark rough maybe perhaps possibly possible probably even quite very pretty too
  quick quickly real actual specific specifically particular certain different various separate distinct unique
  single whole entire full complete little bit lot lots much many few several such own kind sorta kinda type
  anyway anyways anyhow question questions answer thing things stuff way time times point moment here
  anyone anybody someone somebody people person player players everyone whether whatever
  texas tx state lottery lotto app data database report reports records record system file prizetally
  scratch instant theme themes themed style branded brand version edition number date dates day figure code zip zipcode
  area city town metro region downtown near during throughout through until since after before inside
  wise terms regarding concerning respectively versus officially technically usually generally typically normally
  finally ago back away along ahead old sale market
  de del el la los las un una unos le les lo se al o con son hay han ha si pues bueno tengo ver
  bruv cuh sis bestie gang mane chief prolly def obv nvm asap yooo yoo heyy
  precise wonder remind confirm verify provide inform recall believe reckon
  dearest darling sweetheart appreciated grateful obliged gentleman favorable wonderful lovely
  boast boasts yields provides delivers presents lists scratching tracked covered
  bracket tier level range category class segment group universe field metric stat column row cell sheet entry
  screen query output fetch filter adjusted adjusting implied qualifying applicable calendar basis
  nominal raw equal equals e ie eg g given legit highkey bet ight fasho ong advise
  yonder plumb hoss pardner darlin mighty sho dadgum doggone gosh golly shucks yessir sonny
  thereabouts hereabouts indeed rather somewhat mind trouble bother cheers regards
  sincerely customer customers regulars guy gal fella feller whichever
  upcoming coming fucking fuckin effing freakin goddamn purchase purchasing
  inclusive upon apps retail unit gross notional whatsoever solely band rung division numbered persons
  ooh aw aww huh whoa geez jeez yikes ugh welp alrighty ish rq outlier outliers
`;

/** Games that a list covers unless the question excludes them. */
const DEFAULT_GAMES =
  '{closers,{closing,dead} {games,ones},1 that is closing,ones that are closing}';

/** Idioms that never change an answer, though their words alone would. */
export const FILLER_PHRASES = `
  right now | at the moment | as of {now,right now,today} | so far | up to date | at all | these days | at this {point,time}
  good {morning,afternoon,evening,day} | happy new year | merry christmas | thanks {so,very} much | thanks in advance
  by {any,} chance | by the way | if {you,it is} {can,could,would,please,possible} | if possible | if so
  if you do not mind | if it is not too much trouble | if its not too much trouble | would you mind | or not | or no | or what
  or something | or anything | or so | or nah | more or less | give or take | sort of | kind of | on average | 1th of all
  out of {,the} | out of curiosity | no {way,cap,lie,joke,rush,offense,worries,idea} | not sure
  {1,1 more,last,another,next,quick} {question,thing}
  {,the} texas lottery | {state of,all of,all over} texas | {going by,based on,given,from,with} what is {left,unclaimed}
  {not,without} {break,breaking} the bank | god bless | bless you | have a {good,great,nice,blessed} {day,1,night} | got it | all right
  good to know | sounds good | you know | {1,a} more time | you all | in the {name,title} | in {its,their} name{,s} | by name
  i do not know | according to | {latest,most recent,newest} {data,report,numbers,figures,update} | as it stands | as well
  question mark | period | comma | real quick | for real | be honest | my bad | hold on | that is {all,it} | for {me,us}
  {ay,aye,yo,hey} what is {good,up} | ay | aye | joint
  i e | on god | at {current,these} {counts,levels} | adjusted for {,the} {remaining,current} {inventory,tickets,prizes}
  than {,all} the {others,rest} | i guess | or whatever | and stuff | with a star
  {be,so} {good,kind} {enough,as} to | no {hurry,doubt} | much obliged | if you {please,will}
  word is | is {it,that,this} {,really} {true,real,right,correct,so} {,that} | is {he,she} {right,wrong} | true or false
  on the news | not even 1 time | {2,3,4,5,6,10,20} of us | facebook | tiktok | reddit | youtube | instagram
  of the bunch | lucky {folks,people,person} | sent from my iphone | in line | {ended,ending} up | alone
  the names of | the word | for my stats class
  if you {have,got,know} {that,it,the} {,info,information,data,handy} | if you know | q | if that {helps,matters}
  to {its,their} name | {,in the,over the} long {run,term,haul} | on the {,whole} {board,wall,menu} | market wide
  due to | road trip | high roller | {that,this,my} kind of luck | once you | hanging on | to choose from | mail carrier
  winter texan{,s} | for my {,stats,math} homework
  ${DEFAULT_GAMES} {included,too} | {include,including} {,the} ${DEFAULT_GAMES} | count {,the} ${DEFAULT_GAMES} too
  {starting,beginning} with the | did i miss out
`;

/** The term after one of these replaces the term before it: "$5, actually $10". */
export const CORRECTION_FILLERS = ['sorry', 'oops', 'actually', 'er'];

/** A word after one of these stands where a name or a location would. */
export const NAME_PREPOSITIONS =
  'on in for of about at near around from than vs versus called named';
export const LOCATION_PREPOSITIONS =
  'in near around at from about outside to through of by and or vs';
export const ARTICLES = 'a an the el la los las';

/** A clause that opens with one of these, after any INTERJECTIONS, tells a story. */
export const NARRATION_OPENERS = `
  i we my our he she they it its there you your someone somebody people everyone everybody nobody folks
  got won lost hit bought found picked grabbed saw spent played scratched went had been was
  going heading headed driving standing sitting stopping visiting getting buying thinking trying
  hoping planning feeling feels seems looks love used never always usually want need about
`;
export const INTERJECTIONS = `
  so and but well ok okay hey hi hello yo oh um uh lol just also now then anyway bro dude man honestly
  yesterday today thanks please finally still like
`;
