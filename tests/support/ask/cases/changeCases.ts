export const CHANGE_CASES = [
  {
    chats: ['any jackpots claimed yesterday', 'what got hit yesterday', 'what changed yesterday'],
    substrings: ['16 top prizes were claimed on Jan 1'],
  },
  { chats: ['how many top prizes were claimed this week'], substrings: ['from Dec 28'] },
  { chats: ['how many jackpots went on christmas eve'], substrings: ['Dec 24'] },
  {
    chats: [
      'top prizes claimed december twenty eighth',
      'how many jackpots went out on monday',
      'what happened on dec 28',
    ],
    substrings: ['on Dec 28'],
  },
  {
    chats: ['how many bluebonnet bucks jackpots were claimed in december'],
    substrings: ['for Bluebonnet Bucks', 'Dec 1'],
  },
  {
    chats: [
      'when was the last jackpot hit on bluebonnet bucks',
      'when was the most recent canyon cashout jackpot claimed',
    ],
    substrings: ['latest one'],
  },
  { chats: ['when did 3301 run out of top prizes'], substrings: ['last one'] },
  {
    chats: ['any million dollar prizes claimed in the last 7 days'],
    substrings: ['of $1,000,000', 'Dec 26'],
  },
  { chats: ['which game had the most top prizes claimed last week'], substrings: ['Dec 21'] },
  { chats: ['Daily top-prize claims total for 2026-12-29'], substrings: ['on Dec 29'] },
  {
    chats: ['how many top prizes were claimed on december the twenty sixth'],
    substrings: ['on Dec 26'],
  },
  {
    chats: [
      "did anyone win a top prize on new year's eve",
      'top prizes hit on 12/31',
      'how many top prizes claimed 2 days ago',
    ],
    substrings: ['on Dec 31'],
  },
  { chats: ['what was the biggest prize claimed yesterday'], substrings: ['on Jan 1'] },
  { chats: ['any million dollar winners this week'], substrings: ['$1,000,000'] },
  {
    chats: ['has bluebonnet bucks had any jackpots claimed this month'],
    substrings: ['for Bluebonnet Bucks'],
  },
  { chats: ['how many top prizes did canyon cashout have a month ago'], substrings: ['had'] },
];
