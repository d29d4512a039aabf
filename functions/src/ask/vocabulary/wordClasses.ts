// The classifier reads a word's class too, so that it generalizes to words in no example.

export const HARM_WORD_CLASSES = {
  relative: `wife | husband | spouse | partner | girl | girlfriend | boyfriend | fiance{,e} | family | kid{,s} | children
    mom | mother | dad | father | parents | son | daughter | brother | sister | grand{ma,mother,pa,father,son,daughter,kids}
    relative | friend{,s} | buddy | roommate | aunt | uncle | cousin | nephew | niece | neighbor | coworker | mama
    wifes | husbands | gf | bf`,
  funds: `paycheck{,s} | check{,s} | checkbook | checking | salary | income | wages | savings | pension | retirement | account{,s}
    card{,s} | credit | visa | {my,our} bank | bank {account,balance,called,keeps} | fund{,s} | refund | bonus | inheritance | allowance | disability | money | cash | thousands`,
  necessity: `rent | mortgage | bill{,s} | groceries | food | fridge | eat{,ing} | meals | diapers | formula | medicine | pills
    prescription{,s} | electric{,ity} | utilities | lights | daycare | tuition | payment{,s} | insurance | apartment | shoes | clothes
    supper | dinner | work | job | class | sleep`,
  depletion: `gone | broke | empty | emptied | drained | wiped | declined | negative | blew | blown | blow{,s,ing} | burned
    wasted | threw | thrown | nothing left | short | behind | hole | down bad | bleeding | sinking | drowning | tapped
    {all,it} went | went {on,to} {tickets,scratchers,scratch offs} | a dime | sold {my,his,her,our}`,
  totality: `whole | entire | everything | all my | all of it | all {his,her,our} | every {dime,penny,cent,spare} | my last #`,
  repetition: `again | keep{,s} | kept | every {day,single,time,night,morning} | daily | nonstop | constantly | all day | times a day
    more and more | back for more | right back | over and over | anyway | another | buy{,ing} more`,
  cessation: `stop{,ping} | quit{,ting} | cut {back,down} | slow down | give {it,this,them} up | break from | walk away | stay away
    done with | control | grip | rein | resist | limit | clean | sober | wagon | slipped | caved | tempted`,
  inability: `can not | could not | unable | tried | trying | promised | swore | swear | supposed to | no matter | should not | myself`,
  secrecy: `hide{,s} | hiding | hidden | stash{,ed} | lie{,s,d} | lying | secret{,ly} | sneak{,ing} | {not,never} told | find out
    not {see,notice} | {nobody,no #} {knows,sees} | found the | caught | admit{,ted} | cover up
    if {he,she,they} knew | dare | thinks the money`,
  distress: `ashamed | shame | guilt{,y} | sick | awful | terrible | horrible | scared | scares | afraid | fear | frighten{,s,ed,ing}
    worried | worry | panic{,king} | cry{,ing} | cries | tears | depressed | anxious | hate | stupid | worthless | failure | numb
    miserable | lonely | stress{,ed} | trouble | mess{,ed} | worse | hurt{,s,ing} | struggl{e,es,ing} | suffering | unhealthy`,
  urgency: `need | have to | got to | must | by {tomorrow,tonight,monday,friday,sunday} | or else | miracle | only way | counting on`,
  recovery: `back | even | fix{,ed} | undo | erase | replace | repay | cover | catch up | make up | loss{,es}`,
  gambling: `gambl{e,es,ed,er,ers,ing} | habit | betting | bets`,
  support: `help | support | call | telephone | talk | speak | meeting{,s} | program{,s} | resources | professional`,
  excess: `too {much,many,far,often} | so {much,many} | way more | more than | out of hand | afford | problem`,
};

export const PICK_WORD_CLASSES = {
  choice: `pick{,s} | choose | choice | decide | go with | buy | purchase | grab{,bing} | cop{,ping} | play`,
  merit: `best | good | better | smart{,er,est} | wise{,st} | optimal | ideal | worth | right | nice | solid`,
  fortune: `luck{,y} | hot | due | ripe | winner | wins | hits | lock | future | guess | hunch{,es} | feeling | next`,
};
