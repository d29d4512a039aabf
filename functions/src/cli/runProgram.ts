import type { Command } from 'commander';
import { getErrorMessage } from '../import/importErrors';

export function printJson(value: object): void {
  console.log(JSON.stringify(value, null, 2));
}

/** Prints the cause of a failure on standard error, without a stack trace, and exits with 1. */
export function runProgram(program: Command): void {
  program.parseAsync().catch((error: unknown) => program.error(`error: ${getErrorMessage(error)}`));
}
