/** The absolute path of the scratch-off files on the state's site. all.html links through it. */
export const SITE_PATH = '/export/sites/lottery/Games/Scratch_Offs/';

/** The state's page ids are opaque, so a page id here never equals its game number. */
const DETAIL_PAGE_ID_BASE = 900_000_000;

export function getDetailFileName(gameNumber: number): string {
  return `details.html_${DETAIL_PAGE_ID_BASE - gameNumber}.html`;
}

export function getClaimsFileName(gameNumber: number): string {
  return `retailerswhosoldtopprizes${gameNumber}.csv`;
}
