import type { PhraseRule } from '../text/phraseRules';

const BUY = '{buy,get,play,pick,choose,grab,try,scratch,go with,avoid}';

/** Wordings that lower the classifier score that a refusal needs. "#" stands for any number. */
export const PICK_RULES: PhraseRule[] = [
  // Asks for a choice
  [
    `ought {i,we} to | {should,shall} {i,we} ${BUY} | {i,we} {should,ought to} ${BUY} | {what,which,#,ticket,game} do {i,we} {buy,pick,grab} | am i {buying,grabbing}
    {would,do} you {,personally} {buy,play,pick,choose,grab,go with} | if it {was,were} {you,your} | if you {were me,had to}
    your {,top,best,personal,honest} {pick,picks,choice,favorite,opinion,gut,guess,bet,call,hunch} | {point,steer,surprise,decide for,pick for,choose for} me
    {good,smart,smartest,smarter,safe,safest,best,better,bad,wise,wisest} {bet,buy,play,pick,choice,move,purchase} | what is the {play,move}
    {game,ticket,scratcher,the #} to {buy,get,grab} | worth {it,buying,playing,a shot,a try} | strateg{y,ies} | any {tips,tricks}
    recommend{,ation,ations} | suggest{,ion,ions} | {what,which,which #,where,when} to {buy,play,pick,choose,grab} | {a,top,todays} pick
    {maximize,improve,increase,boost} my {odds,chances} | which is better
    {should,shall} {i,we} {take,rip,run,chase,cop,switch,stick,put} | {make,call} the {decision,call,choice,pick} | best spent | i {,just} want a winner | my lucky {game,ticket,scratcher,number}`,
  ],
  // Asks for a prediction
  [
    `{will,going to,about to,ready to,bound to,due to,sure to} {,definitely,finally} {win,hit,pay off,pop,be won,be a winner,be lucky}
    will {i,we,it,this #,this ticket,this game,someone,somebody,anyone} {,ever,finally} {win,hit,pay off} | {win,wins,hit,hits} next
    next {,big} {winner,winning,jackpot,top prize,grand prize} | {give,find,get} me {a,the} {winner,winning} | {is,has} the winn{er,ing ticket}
    sure {thing,winner,bet,win} | guaranteed {win,winner} | my name on it | luckiest | hottest | hot {game,games,ticket,tickets,scratchers,store}
    predict{,ions} | forecast | foresee | project the | will {it,this,that} {profit,pay,be a winner} | going to happen | hiding in
    pays the next | must be {close,due} | will {#,it} {surface,turn up,show up,drop,fall} | have to {drop,hit,pop,pay} | next {game,ticket,store,#} {to,#} {hit,win,pay,pop}`,
  ],
  ['{which,what} {pack,packs,book,books,roll,rolls}', 'winner{,s} | winning'],
  ['will', 'winner | {be,get} {won,claimed,found}'],
];
