import { Command } from 'commander';
import { checkSource } from '../import/checkSource';
import { printJson, runProgram } from './runProgram';

runProgram(
  new Command('import:check')
    .description('Prints what an import would publish, as JSON. Uses no database.')
    .argument('<source>', "a directory of the state's files, or one prize report")
    .action(async (sourcePath: string) => printJson(await checkSource(sourcePath, Date.now()))),
);
