import path from 'node:path';

const dataDirectory = process.env.LOTTERY_DATA_DIRECTORY;

/** Skips its tests when LOTTERY_DATA_DIRECTORY is unset. */
export const describeWithLotteryData = dataDirectory ? describe : describe.skip;

export function getLotteryDataPath(...segments: string[]): string {
  return path.resolve(dataDirectory ?? '', ...segments);
}
