import { copyFile, mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { generateSampleSite } from '../../../dev/sample-site/generateSampleSite';
import { getLotteryDataPath } from '../../support/lotteryData';

/** Game 2659 loses its last top prize in this report, and a backfill of it would fire no alert. */
const OMITTED_REPORT = 'history/scratchoff-2026-12-31.csv';

async function copyRealSite(outputDirectory) {
  await mkdir(path.join(outputDirectory, 'history'));
  for (const entry of await readdir(getLotteryDataPath('site'), { recursive: true })) {
    if (entry === 'history' || entry === OMITTED_REPORT) continue;
    await copyFile(getLotteryDataPath('site', entry), path.join(outputDirectory, entry));
  }
}

// Each expected figure was calculated from the source's files without the product's code.

export const SAMPLE_SOURCE = {
  asOfDate: '2026-06-01',
  writeSite: (outputDirectory) => generateSampleSite({ outputDirectory, asOfDate: '2026-06-01' }),
  /** These $20 games share `name`, and only the first has top prizes left. */
  namesakes: {
    name: 'Lone Star Lotería',
    gameIds: ['3033', '3301'],
    topPrizeCount: '3 of 5',
    odds: /1 in 3\.35.*1 in 4\.79.*75¢ back/,
    topPrizeOdds: '1 in 2,365,378',
  },
  /** Loses its last top prize in the newest import. */
  favorite: { id: '3302', name: 'Mustang Money', topPrize: '$100,000' },
  /** A $5 game. */
  ticket: {
    gameId: '3013',
    name: 'Bluebonnet Bucks',
    topPrizeCount: '4 of 7',
  },
  bestScore: { gameId: '3022', figures: /93\$34\.1M$/ },
  bestValue: { gameId: '3049', figures: /81\$749M$/ },
  snapshot: /16 top prizes claimed.*#3024 · 3 left1 × \$250K.*#3302 · .*1 × \$100K/,
  claimCounts: { all: '3,627', atLeast10000: '228' },
  store: { name: 'Caprock Corner Store', city: 'Texarkana', claimCount: '7', total: '$102,600' },
};

export const REAL_SOURCE: typeof SAMPLE_SOURCE = {
  asOfDate: '2027-01-01',
  writeSite: copyRealSite,
  namesakes: {
    name: 'Million Dollar Loteria',
    gameIds: ['2764', '2653', '2586'],
    topPrizeCount: '8 of 10',
    odds: /1 in 3\.29.*1 in 5\.44.*75¢ back/,
    topPrizeOdds: '1 in 2,384,311',
  },
  favorite: { id: '2659', name: '500X Loteria Spectacular', topPrize: '$3,000,000' },
  ticket: { gameId: '2743', name: 'Super Loteria', topPrizeCount: '24 of 30' },
  bestScore: { gameId: '2718', figures: /93\$49\.8M$/ },
  bestValue: { gameId: '2512', figures: /89\$648M$/ },
  snapshot: /165 top prizes claimed.*#2659 · .*1 × \$3M.*#2430 · 4 left1 × \$100K/,
  claimCounts: { all: '17,590', atLeast10000: '285' },
  store: {
    name: "Pittman's Quick Mart",
    city: 'Corpus Christi',
    claimCount: '22',
    total: '$12,900',
  },
};
