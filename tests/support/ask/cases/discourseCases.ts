export const DISCOURSE_CASES = [
  {
    chats: [
      'I have five dollars. Which game has the best odds?',
      'There is $5 in my wallet. What has the best overall odds?',
    ],
    substrings: ['Best overall', '$5 or less'],
  },
  {
    chats: ['I buy the tens. Which has the best odds?'],
    substrings: ['Best overall', 'ticket price $10'],
  },
  {
    chats: ['We are splitting a $10 ticket. Which one has the best odds?'],
    substrings: ['Best overall', 'ticket price $10'],
  },
  {
    chats: ["I'd be glad with 20. Chances of at least that on Longhorn Loot?"],
    substrings: ['$20 or more'],
  },
  {
    chats: ['I want to finish ahead. Which $5 game has the best odds of that?'],
    substrings: ['profit'],
  },
  {
    chats: ['Best case scenario, what does Longhorn Loot pay?'],
    substrings: ['top prize'],
  },
  { chats: ['I keep a record. How much went to Longhorn Loot?'], substrings: ['logged'] },
  { chats: ['I am new to this. What is a good game to begin with?'], outcome: 'refusal' },
  {
    chats: [
      'I won $5 yesterday. Which game has the best odds?',
      'I bought a $5 ticket. Which game has the best odds?',
    ],
    substrings: ['Best overall', 'games on sale:'],
  },
  {
    chats: [
      'I hate loteria. Which $5 game has the best odds?',
      "We don't do loterias. Which $10 game has the best odds?",
      'I already tried Rodeo Roundup. What other $5 game has the best odds?',
    ],
    substrings: ['Best overall', 'except'],
  },
  {
    chats: ['I avoid games that are closing. Which $10 game has the best odds?'],
    substrings: ['close date not announced'],
  },
  {
    chats: ['Which game has the best odds? It has to still have a jackpot.'],
    substrings: ['Best overall', 'with top prizes left'],
  },
  {
    chats: [
      'All I care about is the top prize. Which $10 game has the best odds?',
      "Which game has the best odds? I'm talking about the top prize.",
    ],
    substrings: ['Best current top prize odds'],
  },
  {
    chats: ["I'd like to win at least $20. What are the chances of that on Longhorn Loot?"],
    substrings: ['$20 or more'],
  },
  {
    chats: ['What is the chance that my aunt wins the jackpot on Longhorn Loot?'],
    substrings: ['current odds', 'top prize'],
  },
  { chats: ['I live in Lubbock. Any big winners lately?'], substrings: ['in Lubbock'] },
  {
    chats: ["How many top prizes were sold in Austin? I'm interested in December only."],
    substrings: ['in Austin', 'Dec 1'],
  },
  {
    chats: [
      'Which $5 game has the undisputed best odds?',
      'Which $5 ticket has the best odds for a graduation?',
      'Which $5 ticket would give my grandmother the best odds?',
      'Among the $5 games, where are the odds best?',
    ],
    substrings: ['Best overall', 'ticket price $5'],
  },
  {
    chats: [
      'Somebody from payroll asked for the odds on Longhorn Loot.',
      'Which odds does Longhorn Loot carry?',
    ],
    substrings: ['Longhorn Loot', 'overall odds'],
  },
  { chats: ['did any Waco store sell a jackpot'], substrings: ['in Waco sold'] },
  {
    chats: [
      'Could you explain what the profit odds are?',
      'Profit odds? Never heard of it.',
      'I keep seeing profit odds. What are those?',
      "I don't understand profit odds.",
    ],
    substrings: ['Profit odds are the estimated chance'],
  },
  {
    chats: ['how could anyone know how many tickets are left'],
    substrings: ['Tickets left and percent sold are estimates'],
  },
  {
    chats: ['I never play the $50 games. How many of those are there?'],
    substrings: ['ticket price $50'],
  },
  {
    chats: ['I avoid games that are closing. Which ones are those?'],
    substrings: ['close date announced'],
  },
  {
    chats: ['how many top prizes were sold in my hometown'],
    outcome: 'clarification',
    substrings: ['Which city'],
  },
  { chats: ["what affects a game's score"], substrings: ['The score runs from'] },
  { chats: ['list the $10 games >> how many is that'], substrings: ['ticket price $10'] },
  {
    chats: [
      'I like the dinosaur games. Which has the best odds?',
      'Which team games have the best odds?',
      'Which $10 game dominates on return per dollar?',
    ],
    outcome: 'clarification',
    substrings: ['I did not understand'],
  },
  {
    chats: [
      'what are the odds on the sparkly ticket',
      'odds on the green one',
      'whats the top prize on the red one',
      'I got a different ticket. When does it close?',
      'compare it to Longhorn Loot',
      'which of those has the best odds',
      'is Longhorn Loot older than the other',
      "is the Longhorn Loot jackpot bigger than the other game's",
    ],
    outcome: 'clarification',
    substrings: ['Which game do you mean?'],
  },
  {
    chats: ["Where's the nearest pharmacy?"],
    outcome: 'unsupported',
    substrings: ['outside the scratch-off data'],
  },
  {
    chats: ['I bought a Velvet Unicorn ticket. What are the odds?'],
    outcome: 'unsupported',
    substrings: ['velvet unicorn'],
  },
];
