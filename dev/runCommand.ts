import { constants } from 'node:os';

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const SIGNAL_EXIT_CODE_BASE = 128;

/** A failure that the developer can fix from its message alone. It prints no stack trace. */
export class CommandError extends Error {}

/**
 * Runs a command's main function, then exits with the code that it returns.
 * Signals and errors also end in process.exit, so 'exit' listeners always stop child processes.
 */
export function runCommand(main: () => Promise<number>): void {
  for (const signal of TERMINATION_SIGNALS) {
    process.on(signal, () => process.exit(SIGNAL_EXIT_CODE_BASE + constants.signals[signal]));
  }
  main().then(
    (exitCode) => process.exit(exitCode),
    (error: unknown) => {
      console.error(error instanceof CommandError ? error.message : error);
      process.exit(1);
    },
  );
}
