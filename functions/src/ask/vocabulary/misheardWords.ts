const COMPARATIVES =
  'more less fewer better worse higher lower bigger smaller larger greater cheaper older newer other rather later earlier longer'.split(
    ' ',
  );
const WORDS_AFTER_WHERE = 'was were did is are can do does has have'.split(' ');
const TOP_PRIZE_WORDS = ['top', 'jackpot', 'jackpots', 'grand'];

/** Returns one entry per context word. "_" in both templates stands for that word. */
function expandContexts(
  words: readonly string[],
  standardTemplate: string,
  misheardTemplate: string,
): Record<string, string> {
  return Object.fromEntries(
    words.map((word) => [standardTemplate.replace('_', word), misheardTemplate.replace('_', word)]),
  );
}

/**
 * Standard wording, and the real words that dictation or autocorrect puts in its place. The
 * spelling corrector never changes a real word, so a neighboring word decides here.
 */
export const MISHEARD_WORDS: Record<string, string> = {
  ...expandContexts(COMPARATIVES, '_ than', '_ {then,den,thn}'),
  ...expandContexts(WORDS_AFTER_WHERE, 'where _', '{wear,ware} _'),
  ...expandContexts(['with', 'have', 'has', 'got'], '_ no', '_ know'),
  ...expandContexts(['overall', 'chance', 'return'], 'best _', '{bets,beast,bast} _'),
  ...expandContexts(
    ['the', 'a', 'which', 'any', 'many', 'for'],
    '_ two dollar',
    '_ {to,too} dollar',
  ),
  ...expandContexts(TOP_PRIZE_WORDS, 'at least four _', 'at least {for,fore} _'),
  ...expandContexts(TOP_PRIZE_WORDS, 'at least two _', 'at least {to,too} _'),
  ...expandContexts(TOP_PRIZE_WORDS, 'only one _', '{only,just,exactly} won _'),
  ...expandContexts(['biggest', 'largest', 'main', 'unclaimed'], '_ prize', '_ price'),
  ...expandContexts(['dollar', 'unclaimed', 'remaining', 'many'], '_ prizes', '_ prices'),
  ...expandContexts(['when', 'much', 'what', 'many'], '_ does', '_ dose'),
  ...expandContexts(['last', 'this', 'next', 'past'], '_ week', '_ weak'),
  ...expandContexts(['games', 'tickets', 'ones'], 'two dollar _', '{to,too} dollar _'),
  'one dollar': 'won dollar',
  'three dollar': '{tree,free} dollar',
  'ten dollar': '{tin,tan} dollar',
  'i buy': 'i {by,bye}',
  'prize money': 'price money | prise money',
  'much prize money': 'much prize monday',
  'ticket price': 'ticket prise',
  'its price': 'its prise',
  'pac man': 'pack man',
  'hundred x': 'hundred ex',
  tickets: 'rickets | thickets | pickets',
  losers: 'loosers',
  'the odds': 'the {adds,ads,odes,olds}',
  'best odds': 'best {adds,ads,odes,olds} | {bets,beast,bast} odds',
  'worst odds': 'worst {adds,ads,odes,olds}',
  'overall odds': 'overall {adds,ads,odes,olds} | over all odds | overalls odds',
  'how many': 'who many | how {mane,mangy}',
  'top prize': 'tip prize | top {pride,prizer}',
  'top prizes': '{tip,too} prizes',
  ...expandContexts(TOP_PRIZE_WORDS, 'all their _', 'all there _'),
  premier: 'premiere',
  'can win': 'can when',
  'have i won': 'have i one',
  versus: 'verses',
  right: 'rite',
  sale: 'sail',
  sold: 'soled',
  close: 'clothes',
  closing: 'clothing',
  claimed: 'clamed | calmed',
  claim: 'clam',
  rating: 'ratting',
  worst: 'wurst',
  scratcher: 'stretcher',
  scratchers: 'stretchers',
};
