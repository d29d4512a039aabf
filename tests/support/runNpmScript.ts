import { execFile } from 'node:child_process';

interface ScriptResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

/** Runs a root script as a user does. `environment` adds to this process's variables. */
export function runNpmScript(
  name: string,
  scriptArguments: string[],
  environment: NodeJS.ProcessEnv = {},
): Promise<ScriptResult> {
  const npmArguments = ['run', '--silent', name, '--', ...scriptArguments];
  const env = { ...process.env, npm_config_update_notifier: 'false', ...environment };
  return new Promise((resolve) => {
    const child = execFile('npm', npmArguments, { env }, (_, stdout, stderr) =>
      resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}
