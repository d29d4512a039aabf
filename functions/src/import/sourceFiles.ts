export const STATE_BASE_URL =
  'https://www.texaslottery.com/export/sites/lottery/Games/Scratch_Offs/';

/** The largest real file, a claims file, has about 600 KB. */
export const MAX_FILE_BYTES = 10_000_000;

export const PRIZE_REPORT_FILE_NAME = 'scratchoff.csv';
export const GAME_LIST_FILE_NAME = 'all.html';
export const DETAIL_FILE_NAME_PATTERN = /^details\.html_.+\.html$/i;
/** The first group is the game's id. */
export const CLAIMS_FILE_NAME_PATTERN = /^retailerswhosoldtopprizes(\d+)\.csv$/i;

export function getClaimsFileName(gameId: string): string {
  return `retailerswhosoldtopprizes${gameId}.csv`;
}

export interface SourceFile {
  /** Identifies the file in warnings and errors. */
  name: string;
  text: string;
}
