/** Rewrites the notation of formulas, database queries and text messages as words. */
export const NOTATION_STEPS: [pattern: RegExp, replacement: string][] = [
  // "≥" → ">="
  [/≥|=>/g, '>='],
  [/≤/g, '<='],
  [/!=|<>/g, ' other than '],
  // "price = 10" → "price = $10"
  [/(?<=\b(?:price|cost) ?[<>=]=? ?)(?=\d)/gi, '$$'],
  // "$5 + closing + new" joins conditions, unlike "$500 + prizes".
  [
    /(?<=[a-z]{3}(?<!dollars|bucks|grand|mil|million)) \+ | \+ (?=[$\d]|.* \+ )|(?<= \+ .*) \+ /gi,
    ' and ',
  ],
  // "return/dollar" → "return per dollar"
  [/(?<=[a-z]) ?\/ ?(?=(?:dollar|buck|\$1|pack|book|roll)\b)/gi, ' per '],
  // "80/100" → "80"
  [/(?<=(?<![$/\d])[1-9]\d)(?<![1235]0)\/100\b/g, ''],
  // "fifty $" → "fifty dollars"
  [/(?<=\b(?:one|two|three|five|ten|twenty|thirty|fifty|hundred)) ?\$(?! ?\d)/gi, ' dollars '],
  // "P($50)" → "odds of winning $50"
  [/\bp\(([^)]*)\)/gi, 'odds of winning $1'],
  // "MAX(score)" → "highest score"
  [/\bmax\(([^)]*)\)/gi, 'highest $1'],
  [/\bmin\(([^)]*)\)/gi, 'lowest $1'],
  // "by score, limit 3" → "by score, top 3"
  [/(?<=\bby .*)\blimit (?=\d\d?\W*$)/gi, 'top '],
  // "odds of 4 to 1" → "odds of 1 in 4", as players mean it
  [
    /(?<=(?:odds (?:of |are )?|(?:better|worse) than ))(\d[\d.,]*)[ -]to[ -](?:1|one)\b(?![.,]\d| in | mil)/gi,
    '1 in $1',
  ],
  // "date it sold out" → "when it sold out"
  [/^date(?= .*\b(?:went|reached|ran|sold|lost)\b)/i, 'when'],
  // "past 30d" → "past 30 days"
  [/(?<=\b(?:last|past|next) \d+)d\b/gi, ' days'],
  // "$5 *$10" → "$5, I meant $10"
  [/(?<=\w) \*(?=[$\w][^*]*$)/g, ', i meant '],
  // "thirties, er, fifties" → "thirties, er fifties"
  [/(?<=, (?:er|oops|sorry)),/gi, ''],
  // "$3 a ticket, tops" → "$3 or less a ticket"
  [
    /(?<=\$\d+|dollars|bucks) ((?:a|per) ticket|each|apiece|a pop),? (?:tops|max|at most)(?=[.,?!]|$)/gi,
    ' or less $1',
  ],
  // "4 a $3 ticket" → "for a $3 ticket"
  [/(?<=[a-z] )4(?= a \$)/gi, 'for'],
  // "ex-Loteria" → "excluding Loteria"
  [/\bex-(?=[A-Z$\d])/g, 'excluding '],
];
