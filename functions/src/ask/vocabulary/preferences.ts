/** Wordings by which a lead-in or a remark limits the question, and the concept each stands for. */
export const PREFERENCE_PHRASES = {
  only: `{i,we} {,would,really,much} {prefer,rather have} | {i am,we are} {,just,only,mostly,mainly} {talking about,asking about,interested in,referring to,focused on}
    {i,we} {,just,mostly,mainly,really} care about | {it,they} {has to,have to,needs to,need to,must}
    {never,not} {play,buy} anything but | {keep,stay} {to,with,at} | focus on | {rewind,going back} to | {i,we} insist on`,
  exclude: `{i,we} {,really,just,always,usually} {hate,avoid,dislike,despise,can not stand,stay away from,steer clear of}
    {sick,tired,bored} {of,with} | {fed up,done} with | not {a fan of,into,big on}
    {i,we,and} {do not,never,will not,refuse to} {do,play,buy,touch} | and {hate,hates,avoid,avoids,dislike} | {is,are} out for me`,
  spend: `cap | to {spare,burn,blow,play with,work with} | in my {pocket,wallet,purse} | can swing | {i,we} have {,only} got`,
};
