// Unlike a filler word, each of these can still be part of a name, and no typo is corrected to it.

export const PERSON_NOUNS = `
  wife husband spouse partner mom mother mama dad father daddy parents son daughter brother sister
  grand{ma,mother,pa,father,son,daughter,kids,parents} granny aunt uncle cousin niece nephew family
  friend friends buddy neighbor coworker coworkers colleague boss manager
  girlfriend boyfriend fiance fiancee relative roommate customer customers client clerk cashier
  teacher barber mailman driver team crew group office beginner newbie newcomer stranger woman
`;

/** Stress or an opinion, which selects no games. */
export const ATTITUDE_WORDS = `
  absolute utter sheer outright downright flat straight hands undisputed clear definite definitive
  honest genuine mere measly lousy stupid dumb silly ridiculous pathetic useless worthless pointless
  blasted darned damned bloody crappy annoying pesky wretched sneaky shady supposed alleged
  precious fine handy mathematical statistical numerical numeric objective realistic accurate correct
  proper theoretical eventual ordinary individual brief
  effective pure perfect composite comparative confirmed verified documented disclosed personal realized
`;

/** Verbs that only link a game to its condition or figure. */
const LINKING_VERBS = `
  qualif{y,ies,ied} fit{,s,ting} meet{,s,ing} match{,es,ing} satisf{y,ies} appl{y,ies} fulfill{,s}
  suit{,s} falls belong{,s} possess{,es} retain{,s} maintain{,s} keeps kept
  advertis{e,es,ing} promis{e,es,ing} tout{,s} posts display{s,ed} publish{,es} quote{,s,d}
  manag{e,es,ed} tend{,s} appear{,s} continue{,s} prove{,s} turn{,s,ed} receiv{e,es,ed} earn{,s,ed}
  achiev{e,es,ed} enjoy{,s} rocking packing slated stated considered deemed regarded hand produce{,s}
  bring{,s} present{,ed} deliver{,ing} provid{ed,ing} grant{,s} report{,ing} shows stay{,s} linger{,s,ing}
  retaining staying stayed standing afford{s,ing} dangle{,s} sport{,ing} flaunt{,s} command{,s} prints lands
  compris{e,es} consist{,s} accounted attached assigned trade{,s} trading reached required leaves wears
`;

/** Words about the conversation itself. */
const CONVERSATION_WORDS = `
  asked inquir{e,ed,ing,y} enquir{e,ed,ing} request{,ed,ing} mention{,ing} telling told saying talk{,ing}
  wondered wanting needing needed hoping hope wish trying checking seeing hear learn{,ing}
  research{,ing} understand clarify identify indicate specify locate search{,ing} dig grab pull
  settle argument debate curiosity favor reference context purpose{,s} sake example instance fact
  idea clue sense reason matter{,s} care{,s} interested remember forgot forget appreciate assist
  spreadsheet notes article project regard respect speaking perspective standpoint measure{,d}
  criteria criterion requirement{,s} description result{,s} judging judged counts addition{,s}
  warn enlighten educate fill catch walk remind update share recap review outline enumerate read text
  schedule statement chart table scoreboard lookup itemized grouped compared comparing together
`;

/** Nouns that only hold a figure or a set of games: "the $10 board", "the 50% mark". */
const CONTAINER_NOUNS = `
  board shelf slot ladder layer rows mark threshold roster volume population balance allotment
  pile stack stash heap mountain crop trio pair entries issue{,s} item{,s} tab event{,s} bill
`;

/** Neutral except before a noun: "team games" are a kind of game. */
export const NEUTRAL_WORDS = [
  PERSON_NOUNS,
  LINKING_VERBS,
  CONVERSATION_WORDS,
  CONTAINER_NOUNS,
].join(' ');

/** Words in "-ly" that state a time, a rate or a degree, or that are no adverbs. */
export const RESTRICTIVE_LY_WORDS = `
  barely hardly scarcely rarely partly partially mostly largely slightly lightly heavily poorly badly
  previously formerly early hourly daily nightly weekly monthly quarterly yearly annually seasonally
  slowly rapidly steadily sharply equally evenly similarly inversely alphabetically chronologically
  unlikely commonly regularly widely nationally digitally costly holly jolly jelly lily butterfly
  dragonfly firefly fly monopoly sparkly bubbly chilly grizzly rally ugly friendly
`;
