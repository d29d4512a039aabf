export const FACT_CASES = [
  {
    chats: ['what are profit odds', 'whats the difference between overall odds and profit odds'],
    substrings: ['Profit odds are the estimated chance'],
  },
  { chats: ['what is return per dollar'], substrings: ['Return per $1 estimates how much'] },
  {
    chats: ['what does 1 in 4 mean', 'do overall odds include break even prizes'],
    substrings: ['Overall odds are the printed chance'],
  },
  {
    chats: [
      'how do you estimate tickets left',
      'how do you know how many tickets are left',
      'what does percent sold mean',
    ],
    substrings: ['Tickets left and percent sold are'],
  },
  {
    chats: ['what does it mean when a game is closing', 'what happens when a game closes'],
    substrings: ['A game is closing once the'],
  },
  {
    chats: ['what is a break even prize'],
    substrings: ['only give your money back'],
  },
  {
    chats: ["what's a top prize", 'what does dead game mean'],
    substrings: ['A top prize is the largest'],
  },
  {
    chats: ['does a remaining prize mean its still in a store'],
    substrings: ['A prize counts as left until'],
  },
  {
    chats: [
      'where does your data come from',
      'how often is this updated',
      'when was the data last updated',
      'is this up to date',
    ],
    substrings: ['The data is as of Jan'],
  },
  {
    chats: ['are you the texas lottery', 'can i buy tickets in this app'],
    substrings: ['PrizeTally is not affiliated with the'],
  },
  {
    chats: ['can my 17 year old buy a scratcher', 'whats the legal age'],
    substrings: ['You must be 18 or older'],
  },
  {
    chats: [
      'how long do i have to claim a prize',
      'do scratch offs expire',
      'can i still cash a ticket after the game ends',
    ],
    substrings: ['You have 180 days after a'],
  },
  {
    chats: ['are some stores luckier than others'],
    substrings: ['No store is luckier than another.'],
  },
  {
    chats: ['does buying from the same roll help my chances'],
    substrings: ['Odds such as 1 in 4'],
  },
  { chats: ['is it rigged'], substrings: ['I can’t audit the lottery; I'] },
  {
    chats: ['why do they keep selling after the jackpots are gone'],
    substrings: ['A game can stay on sale'],
  },
  { chats: ['what does the score mean'], substrings: ['The score runs from 0 to'] },
  {
    chats: [
      'does a high score mean i will make money',
      'can i buy scratchers online',
      'cuantos anos necesito para jugar',
      'Is it true that the machine at the grocery gives out more winners?',
      'My grandson is seventeen. May he buy a ticket?',
      'How old must I be to play?',
      'can an 18 year old play',
      'do scratch off odds get better as tickets sell',
    ],
  },
  { chats: ['what is a guaranteed pack payout'], substrings: ['A pack, or book, is a'] },
  { chats: ['what can you do', 'hi', 'help'], substrings: ['I answer from the Texas Lottery’s'] },
  {
    chats: [
      'que significa overall odds',
      'What does it mean when it says one in four point two?',
      'what are scratch off odds based on',
    ],
    substrings: ['printed chance'],
  },
  { chats: ['wdym by profit odds'], substrings: ['estimated chance'] },
  {
    chats: ['what factors go into the score', 'how do u come up with the score'],
    substrings: ['runs from 0'],
  },
  {
    chats: ['I am not sure I understand what you mean by return per dollar.'],
    substrings: ['Return per $1 estimates'],
  },
  {
    chats: [
      'How recent is the information you are giving me?',
      'how accurate is this',
      'what date is this data',
    ],
    substrings: ['as of'],
  },
  { chats: ['what is expected value'], substrings: ['Return per $1'] },
  { chats: ['why do the odds change'], substrings: ['estimate'] },
  {
    chats: [
      "what's the difference between printed and current odds",
      'why are your odds different from the back of the ticket',
    ],
    substrings: ['Printed odds'],
  },
  { chats: ['what does closing mean'], substrings: ['closing once'] },
  { chats: ['how is percent sold calculated'], substrings: ['percent sold'] },
  { chats: ['whats a good score'], substrings: ['The score'] },
  {
    chats: [
      'what is the claim period',
      'how long are tickets good for after a game ends',
      'how many days after the close date can i cash in',
    ],
    substrings: ['180'],
  },
  { chats: ['is this official'], substrings: ['not affiliated'] },
  { chats: ['is the score a prediction'], substrings: ['does not predict'] },
  { chats: ['does every pack have a winner'], substrings: ['guaranteed payout'] },
  { chats: ['how much is gold'], substrings: ['Gold adds all games'] },
  { chats: ['does it help to scratch with a lucky coin'], substrings: ['No charm, ritual'] },
  { chats: ['why do two games have one name'], substrings: ['four-digit number'] },
  {
    chats: ['is there a cap on how many questions i can send'],
    substrings: ['20 questions a day'],
  },
  {
    chats: ['odds on rodeo roundup >> what does overall odds mean'],
    substrings: ['printed chance'],
  },
  {
    chats: ['odds on rodeo roundup >> whats the return on it'],
    substrings: ['Rodeo Roundup', 'pays back'],
  },
];
