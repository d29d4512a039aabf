/** Wordings that the parser misreads or cannot read, and that the figure classifier corrects. */
export const FIGURE_CASES = [
  {
    chats: ['Mom wants a Longhorn Loot. How much cash do I need for one?'],
    substrings: ['Longhorn Loot (#3024) costs $10'],
  },
  {
    chats: ['One in how many remaining Longhorn Loot tickets holds the top prize?'],
    substrings: ['Longhorn Loot (#3024) has current odds'],
  },
  {
    chats: ['which shop had the book with the Longhorn Loot grand prize in it'],
    substrings: ['stores sold', 'for Longhorn Loot'],
  },
  {
    chats: ['how much money have I fed Longhorn Loot', 'what game do I play the most'],
    outcome: 'clarification',
  },
];
