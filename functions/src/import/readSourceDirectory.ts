import { existsSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Game } from '@prizetally/domain/game';
import { indexById } from '@prizetally/domain/indexById';
import type { ClaimsReport } from './claims/applyClaimsReports';
import type { ReportInput } from './games/applyPrizeReport';
import { getErrorMessage, ImportError, readOptionalFile } from './importErrors';
import { parseClaimsReport } from './parse/parseClaimsReport';
import { parseDetailPage } from './parse/parseDetailPage';
import { parseGameList } from './parse/parseGameList';
import {
  CLAIMS_FILE_NAME_PATTERN,
  DETAIL_FILE_NAME_PATTERN,
  GAME_LIST_FILE_NAME,
  MAX_FILE_BYTES,
  type SourceFile,
} from './sourceFiles';

const HISTORY_DIRECTORY_NAME = 'history';
const HISTORY_FILE_NAME_PATTERN = /^scratchoff-\d{4}-\d{2}-\d{2}\.csv$/i;

export async function readSourceFile(filePath: string): Promise<SourceFile> {
  const name = path.basename(filePath);
  try {
    const { size } = await stat(filePath);
    if (size > MAX_FILE_BYTES) throw new Error(`it exceeds the limit of ${MAX_FILE_BYTES} bytes`);
    return { name, text: await readFile(filePath, 'utf8') };
  } catch (error) {
    throw new ImportError(`${name} cannot be read: ${getErrorMessage(error)}`);
  }
}

async function listFilePaths(directory: string, fileNamePattern: RegExp): Promise<string[]> {
  const fileNames = existsSync(directory) ? await readdir(directory) : [];
  return fileNames
    .filter((fileName) => fileNamePattern.test(fileName))
    .sort()
    .map((fileName) => path.join(directory, fileName));
}

function parseOptionalFile<Content>(
  filePath: string,
  parseFile: (file: SourceFile, warnings: string[]) => Content,
  warnings: string[],
): Promise<Content | null> {
  return readOptionalFile(
    async () => parseFile(await readSourceFile(filePath), warnings),
    warnings,
  );
}

/** Returns the paths of the earlier reports, oldest first. */
export function listHistoryPaths(directory: string): Promise<string[]> {
  return listFilePaths(path.join(directory, HISTORY_DIRECTORY_NAME), HISTORY_FILE_NAME_PATTERN);
}

/** Reads the game list and every detail page, linked or not. */
export async function readGamePages(
  directory: string,
  warnings: string[],
): Promise<Pick<ReportInput, 'gameList' | 'gameDetails'>> {
  const listPath = path.join(directory, GAME_LIST_FILE_NAME);
  const gameList = await parseOptionalFile(listPath, parseGameList, warnings);
  const gameDetails = [];
  for (const filePath of await listFilePaths(directory, DETAIL_FILE_NAME_PATTERN)) {
    const details = await parseOptionalFile(filePath, parseDetailPage, warnings);
    if (details) gameDetails.push(details);
  }
  return { gameList, gameDetails };
}

/** Skips the file of a game that is not in `games`, because its prize amount is unknown. */
export async function readClaimsReports(
  directory: string,
  games: readonly Game[],
  warnings: string[],
): Promise<ClaimsReport[]> {
  const gamesById = indexById(games);
  const reports = [];
  for (const filePath of await listFilePaths(directory, CLAIMS_FILE_NAME_PATTERN)) {
    const fileName = path.basename(filePath);
    const game = gamesById.get(fileName.replace(CLAIMS_FILE_NAME_PATTERN, '$1'));
    if (!game) {
      warnings.push(`${fileName} was skipped: its game is in none of the applied reports`);
      continue;
    }
    const claims = await parseOptionalFile(filePath, parseClaimsReport, warnings);
    if (claims) reports.push({ game, claims });
  }
  return reports;
}
