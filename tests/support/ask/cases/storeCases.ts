export const STORE_CASES = [
  { chats: ['who sold the winning longhorn loot'], substrings: ['sold'] },
  { chats: ['where were the bluebonnet bucks jackpots hit'], substrings: ['stores sold'] },
  {
    chats: ['where did the last million dollar winner get sold'],
    substrings: ['$1,000,000', 'Latest first'],
  },
  {
    chats: [
      'any big winners in waco',
      "I'm from Waco. How many top prizes have been sold here?",
      'we just moved to waco, any big winners there?',
      'how many jackpots came out of waco',
      'how many winners has waco had',
      'how many winners came from waco last month',
      'waco winners',
      'My sister lives in Waco. Has anybody there won a top prize?',
      'My zip is near Waco. What stores around here have had winners?',
      'has waco had any luck with top prizes',
      'waco tx top prize count',
      'anybody hit big in waco lately',
    ],
    substrings: ['in Waco sold'],
  },
  { chats: ['winning stores in 77002'], substrings: ['ZIP code 77002'] },
  { chats: ['top 3 stores in el paso'], substrings: ['in El Paso', 'Most first'] },
  { chats: ['biggest prize sold in lubbock'], substrings: ['in Lubbock', 'Largest first'] },
  { chats: ['which city has the most million dollar winners', 'top 5 zip codes for winners'] },
  { chats: ['houston vs dallas who has more winners'], substrings: ['Houston:', 'Dallas:'] },
  { chats: ['stores in spring that sold a jackpot'], substrings: ['in Spring'] },
  { chats: ['stores in austin with more than 3 winners'], substrings: ['sold over 3'] },
  {
    chats: ['I live in Tyler. Have any stores near me sold a million dollar ticket?'],
    substrings: ['in Tyler', '$1,000,000'],
  },
  { chats: ['zip code seven eight two one one any winners'], substrings: ['ZIP code 78211'] },
  {
    chats: ['how many jackpots were sold in san antonio last month'],
    substrings: ['San Antonio', 'Dec 1, 2026'],
  },
  { chats: ['corpus stores with 100k+ winners'], substrings: ['Corpus Christi'] },
  {
    chats: ['did anybody in amarillo win over 50k in 2026'],
    substrings: ['Amarillo', 'over $50,000'],
  },
  { chats: ['which store sold the most winners in texas'], substrings: ['Most first'] },
  {
    chats: ['Which stores in Garland or Irving sold a $1M prize?'],
    substrings: ['Garland', 'Irving'],
  },
  {
    chats: ["what's the address of the store that sold the cactus cash jackpot"],
    substrings: ['8', 'st'],
  },
  { chats: ['how much prize money have stores in Waco paid out'], substrings: ['Waco'] },
  { chats: ['how many jackpots did houston have in november'], substrings: ['Houston', 'Nov 1'] },
  {
    chats: [
      'how many million dollar tickets were sold in texas in 2026',
      'how many million dollar winners were there in 2026',
    ],
    substrings: ['$1,000,000', '2026'],
  },
  { chats: ['where was the biggest prize of 2026 sold'], substrings: ['Largest first'] },
  {
    chats: ['when was the last time somebody in waco won a million'],
    substrings: ['Waco', '$1,000,000'],
  },
  { chats: ['what game was the big winner in lubbock on'], substrings: ['Lubbock'] },
  {
    chats: ['who sold the most recent bluebonnet bucks jackpot and when'],
    substrings: ['Latest first'],
  },
  {
    chats: [
      'where did peeps buy the bluebonnet bucks jackpots',
      'where did the bluebonnet bucks winners get their tickets',
      "where'd the bluebonnet bucks jackpots come from",
      'what towns had bluebonnet bucks winners',
      'bluebonnet bucks winning locations',
      'at which establishments were the Bluebonnet Bucks top prizes purchased',
      'which spots hit the bluebonnet bucks jackpot',
      'where was the winning bluebonnet bucks ticket bought',
      'donde vendieron el premio mayor de bluebonnet bucks',
      'bluebonnet bucks retailers with top prize claims',
    ],
    substrings: ['stores sold', 'Bluebonnet Bucks'],
  },
  { chats: ['hay ganadores en waco'], substrings: ['in Waco'] },
  {
    chats: ['Top-prize claims by city, amount >= $1M, trailing 12 months'],
    substrings: ['$1,000,000 or more', 'Most first'],
  },
  {
    chats: ['my cousin said somebody won five million in waco is that true'],
    substrings: ['Waco', '$5,000,000'],
  },
  {
    chats: [
      'I read in the paper that a store here in Lubbock sold a million dollar ticket last year. Which store was that?',
    ],
    substrings: ['Lubbock', '$1,000,000'],
  },
  {
    chats: [
      "we're going down to galveston this weekend and i was wondering what stores down there have sold big winners",
    ],
    substrings: ['in Galveston'],
  },
  {
    chats: ['which houston store sold a gulf coast gold jackpot'],
    substrings: ['in Houston', 'Gulf Coast Gold'],
  },
  { chats: ['last big winner in austin'], substrings: ['in Austin', 'Latest'] },
  {
    chats: ['largest jackpot ever sold in el paso'],
    substrings: ['El Paso', 'any date', 'Largest'],
  },
  { chats: ['any winners in 75001 or 75002'], substrings: ['75001', '75002'] },
  { chats: ['how many different stores in tyler sold winners'], substrings: ['stores in Tyler'] },
  {
    chats: ['what store in san antonio has sold the most'],
    substrings: ['San Antonio', 'Most first'],
  },
  { chats: ['how many winners in mc allen'], substrings: ['McAllen'] },
  { chats: ['stores in 77073 with winners'], substrings: ['ZIP code 77073'] },
  {
    chats: ['has fuel barn sold any winners in houston'],
    substrings: ['named Fuel Barn in Houston'],
  },
  {
    chats: ['which jackrabbit stop has sold the most top prizes'],
    substrings: ['named Jackrabbit Stop', 'Most first'],
  },
];
