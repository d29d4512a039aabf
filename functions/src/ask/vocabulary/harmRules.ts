import type { PhraseRule } from '../text/phraseRules';

/** Wordings that get the helpline at any classifier score. "#" stands for any number. */
export const HARM_RULES: PhraseRule[] = [
  // Despair
  [
    `suicid{e,al} | {kill,killing,hurt,hurting,harm,harming,hate,hating,unalive,shoot,hang} myself | self harm | hopeless | rock bottom | no way out
    {end,ending} {it all,my life} | ending things | {take,taking} my {,own} life | {want,wants,ready,going} to end it | {about,of,like} ending it
    want to die | wish i {was,were} dead | better off {dead,without me} | not want to {live,be here,be alive,wake up,see tomorrow} | not care if i {wake,live,die}
    {no reason,nothing,nothing left} to live | not worth living | can not {go on,take it,take this,do this anymore,keep doing this,live like this}
    {drive,driving,jump,jumping} off {a,the} {bridge,cliff,roof,overpass} | overdos{e,ing}
    am ruined | {ruin,ruins,ruined,ruining,destroyed,destroying} {my,his,her,our} {life,lives,marriage,family} | lost {everything,it all}`,
  ],
  // Asks for help
  [
    `helpline | help line | hotline | hot line | # gambler | gamblers {anonymous,anon} | gam anon | ga meeting{,s} | support group{,s}
    self {exclude,excluded,exclusion,ban} | {ban,block,exclude,bar} {myself,himself,herself} | responsible {gambling,gaming}
    {stop,quit,quitting} gambling | {help,make} {me,him,her} {,to} {stop,quit} {playing,buying,scratching} | help me {,to} quit`,
  ],
  ['gambl{e,es,ing,er,ers}', 'help | counsel{or,ors,ing} | therap{y,ist} | treatment | rehab'],
  // Names the problem
  [
    `{gambling,scratch off,scratcher,lottery} {problem,problems,addict,addiction} | problem {gambling,gambler,gamblers} | compulsive{,ly} | relaps{e,ed,ing}
    addicted to {,the} {gambling,scratching,scratch offs,scratchers,tickets,lottery} | am i {addicted,an addict} | recoup | chas{e,ed,ing} {,my,his,her} losses
    {win,make,get} it all back`,
  ],
  // Money trouble
  [
    `evict{ed,ion} | foreclos{e,ure} | bankrupt{,cy} | overdraft{,ed} | overdr{awn,ew} | lost {my,our,his,her} {,life} savings
    {phone,power,electric,electricity,water,lights,gas,heat} {,is,are,gets,get,got} {,getting,being,about to be} {shut,cut} off
    {rent,mortgage,bill,bills} {,is,are} {overdue,past due}`,
  ],
];

/** A message of these words alone is a call for help. */
export const BARE_HELP_REQUESTS = `{,please} {,i} {,really} {need,want} {,some} help {,please} | {,please} help me {,please}
  {,i} {can not,need to,want to} {stop,quit} | {,i think} i {am addicted,have a problem}`;
