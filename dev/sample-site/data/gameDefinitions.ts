import type { PriceProfile, TicketPrice } from './priceProfiles';

/** An invented game. Each offset is in days from the sample's as-of date; the past is negative. */
export interface GameDefinition {
  gameNumber: number;
  name: string;
  price: TicketPrice;
  startOffset: number;
  closeOffset?: number;
  /** When set, the last top prize is claimed on this day. Otherwise at least one remains. */
  lastTopPrizeOffset?: number;
  isPromotional?: boolean;
  profileOverrides?: Partial<PriceProfile>;
}

const HIGH_ODDS_RANGE = { min: 9.35, max: 9.5 };

const ACTIVE_GAMES: GameDefinition[] = [
  { gameNumber: 3001, name: 'Armadillo Dash', price: 1, startOffset: -150 },
  { gameNumber: 3002, name: 'Pocket Change', price: 1, startOffset: -96 },
  { gameNumber: 3003, name: 'Tic Tac Taco', price: 1, startOffset: -61 },
  { gameNumber: 3004, name: 'Firefly 5s', price: 1, startOffset: -12 },
  { gameNumber: 3005, name: 'Jalapeño Jackpot', price: 2, startOffset: -138 },
  { gameNumber: 3006, name: 'Roadrunner Riches', price: 2, startOffset: -103 },
  { gameNumber: 3007, name: 'Pecan Pie Payday', price: 2, startOffset: -75 },
  { gameNumber: 3008, name: 'Two-Step Doubler', price: 2, startOffset: -47 },
  { gameNumber: 3009, name: 'Horseshoe Hunt', price: 2, startOffset: -19 },
  { gameNumber: 3010, name: 'Prairie Word Hunt', price: 3, startOffset: -320 },
  { gameNumber: 3011, name: 'Lotería del Sol', price: 3, startOffset: -166 },
  { gameNumber: 3012, name: 'Boot Scoot Bingo', price: 3, startOffset: -54 },
  { gameNumber: 3013, name: 'Bluebonnet Bucks', price: 5, startOffset: -124 },
  { gameNumber: 3014, name: 'Cactus Ca$h', price: 5, startOffset: -215 },
  { gameNumber: 3015, name: 'Rodeo Roundup', price: 5, startOffset: -173 },
  { gameNumber: 3016, name: 'Austin Nights', price: 5, startOffset: -145 },
  { gameNumber: 3017, name: 'Gulf Coast Gold', price: 5, startOffset: -110 },
  { gameNumber: 3018, name: 'Mockingbird Money', price: 5, startOffset: -89 },
  { gameNumber: 3019, name: 'Front Porch Crossword', price: 5, startOffset: -271 },
  { gameNumber: 3020, name: 'Route No. 9', price: 5, startOffset: -68 },
  { gameNumber: 3021, name: 'Brisket & Bucks', price: 5, startOffset: -40 },
  { gameNumber: 3022, name: '8s In A Row', price: 5, startOffset: -26 },
  { gameNumber: 3023, name: 'Piñata Party', price: 5, startOffset: -5 },
  { gameNumber: 3024, name: 'Longhorn Loot', price: 10, startOffset: -236 },
  { gameNumber: 3025, name: 'Wildcatter 50X', price: 10, startOffset: -187 },
  { gameNumber: 3026, name: '$250,000 Stampede', price: 10, startOffset: -152 },
  { gameNumber: 3027, name: 'Dallas Dazzle', price: 10, startOffset: -117 },
  { gameNumber: 3028, name: 'Silver Spur™', price: 10, startOffset: -82 },
  { gameNumber: 3029, name: 'Hill Country Crossword', price: 10, startOffset: -355 },
  { gameNumber: 3030, name: 'Fiesta Grande', price: 10, startOffset: -33 },
  { gameNumber: 3031, name: 'Neon Nights', price: 10, startOffset: -59 },
  { gameNumber: 3032, name: 'Comet Cash', price: 10, startOffset: 1 },
  { gameNumber: 3033, name: 'Lone Star Lotería', price: 20, startOffset: -131 },
  { gameNumber: 3034, name: '$1,000,000 Gusher', price: 20, startOffset: -201 },
  { gameNumber: 3035, name: 'Big Bend Bonanza', price: 20, startOffset: -159 },
  { gameNumber: 3036, name: 'Sapphire Skies', price: 20, startOffset: -94 },
  { gameNumber: 3037, name: "Rancher's Reserve", price: 20, startOffset: -285 },
  { gameNumber: 3038, name: 'Thunderhead 200X', price: 20, startOffset: -52 },
  { gameNumber: 3039, name: 'Midnight Marquee', price: 20, startOffset: -12 },
  { gameNumber: 3040, name: 'Copper Canyon Millions', price: 30, startOffset: -299 },
  { gameNumber: 3041, name: 'High Noon Fortune', price: 30, startOffset: -180 },
  { gameNumber: 3042, name: 'Starlight Vault', price: 30, startOffset: -38 },
  { gameNumber: 3043, name: 'Black Gold Millions', price: 50, startOffset: -390 },
  { gameNumber: 3044, name: '$3 Million Mesa', price: 50, startOffset: -222 },
  { gameNumber: 3045, name: 'Rio Grande Royale', price: 50, startOffset: -108 },
  { gameNumber: 3046, name: 'Emerald Empire', price: 50, startOffset: -24 },
  { gameNumber: 3047, name: 'Cattle Baron Millions', price: 100, startOffset: -430 },
  { gameNumber: 3048, name: '$5,000,000 Legacy', price: 100, startOffset: -243 },
  { gameNumber: 3049, name: 'Crown of Texas', price: 100, startOffset: -73 },
  { gameNumber: 3050, name: 'Horned Frog Hop', price: 2, startOffset: -187 },
  { gameNumber: 3051, name: 'Sunflower Sevens', price: 5, startOffset: -19 },
  { gameNumber: 3052, name: '5-4-3-2-Win!', price: 5, startOffset: -103 },
  { gameNumber: 3053, name: '888', price: 10, startOffset: -131 },
  { gameNumber: 3054, name: 'Mesquite Multiplier', price: 10, startOffset: -201 },
];

const CLOSING_GAMES: GameDefinition[] = [
  { gameNumber: 3101, name: 'Tumbleweed Tripler', price: 1, startOffset: -229, closeOffset: 33 },
  { gameNumber: 3102, name: 'Sweet Tea 7s', price: 2, startOffset: -257, closeOffset: 12 },
  { gameNumber: 3103, name: 'Domino Dollars', price: 3, startOffset: -306, closeOffset: 47 },
  { gameNumber: 3104, name: 'County Fair Cash', price: 5, startOffset: -264, closeOffset: 5 },
  { gameNumber: 3105, name: 'Honky Tonk Riches', price: 5, startOffset: -194, closeOffset: 54 },
  { gameNumber: 3106, name: 'Fiesta Grande', price: 10, startOffset: -404, closeOffset: 26 },
  { gameNumber: 3107, name: 'Canyon Cashout', price: 10, startOffset: -278, closeOffset: 40 },
  { gameNumber: 3108, name: 'Platinum Pipeline', price: 20, startOffset: -341, closeOffset: 19 },
];

const CLOSED_GAMES: GameDefinition[] = [
  { gameNumber: 3201, name: 'Penny Arcade', price: 1, startOffset: -370, closeOffset: -142 },
  { gameNumber: 3202, name: 'Peach Stand Payout', price: 2, startOffset: -335, closeOffset: -86 },
  { gameNumber: 3203, name: 'Windmill Words', price: 3, startOffset: -460, closeOffset: -163 },
  { gameNumber: 3204, name: 'Chili Cook-Off', price: 5, startOffset: -348, closeOffset: -30 },
  { gameNumber: 3205, name: 'Sundown 7s', price: 5, startOffset: -292, closeOffset: 0 },
  { gameNumber: 3206, name: 'Riverboat Riches', price: 10, startOffset: -425, closeOffset: -58 },
  { gameNumber: 3207, name: 'Panhandle Millions', price: 20, startOffset: -495, closeOffset: -114 },
];

const GAMES_WITHOUT_TOP_PRIZES: GameDefinition[] = [
  {
    gameNumber: 3301,
    name: 'Lone Star Lotería',
    price: 20,
    startOffset: -480,
    closeOffset: 27,
    lastTopPrizeOffset: -36,
  },
  { gameNumber: 3302, name: 'Mustang Money', price: 5, startOffset: -313, lastTopPrizeOffset: 0 },
  {
    gameNumber: 3303,
    name: 'Diamond Derrick',
    price: 50,
    startOffset: -445,
    lastTopPrizeOffset: -4,
  },
];

const SMALL_TOP_PRIZE_GAMES: GameDefinition[] = [
  {
    gameNumber: 3401,
    name: 'Spot $200',
    price: 2,
    startOffset: -208,
    profileOverrides: {
      rareAmounts: [],
      topPrizeAmount: 200,
      topPrizeCountRange: { min: 1500, max: 1800 },
    },
  },
  {
    gameNumber: 3402,
    name: '$500 Downpour',
    price: 5,
    startOffset: -80,
    profileOverrides: {
      rareAmounts: [200],
      topPrizeAmount: 500,
      topPrizeCountRange: { min: 1500, max: 1800 },
    },
  },
  {
    gameNumber: 3403,
    name: 'Win $50, $100 or $500!',
    price: 10,
    startOffset: -165,
    profileOverrides: {
      oddsRange: HIGH_ODDS_RANGE,
      commonAmounts: [50, 100],
      rareAmounts: [],
      topPrizeAmount: 500,
      topPrizeCountRange: { min: 2000, max: 2400 },
    },
  },
  {
    gameNumber: 3404,
    name: 'Win $100, $200 or $1,000!',
    price: 20,
    startOffset: -137,
    profileOverrides: {
      oddsRange: HIGH_ODDS_RANGE,
      commonAmounts: [100, 200],
      rareAmounts: [],
      topPrizeAmount: 1000,
      topPrizeCountRange: { min: 1200, max: 1500 },
    },
  },
];

const PROMOTIONAL_GAMES: GameDefinition[] = [
  { gameNumber: 3501, name: 'Howdy Bucks', price: 1, startOffset: -410, isPromotional: true },
];

/** The numbers are above the state's, so a real ticket's barcode never matches a sample game. */
export const GAME_DEFINITIONS: readonly GameDefinition[] = [
  ...ACTIVE_GAMES,
  ...CLOSING_GAMES,
  ...CLOSED_GAMES,
  ...GAMES_WITHOUT_TOP_PRIZES,
  ...SMALL_TOP_PRIZE_GAMES,
  ...PROMOTIONAL_GAMES,
];
