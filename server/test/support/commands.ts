import { execFile } from 'node:child_process';

/** Runs src/commands/NAME.ts in a new process with only the given environment variables. */
export function executeCommand(name: string, args: string[], env: NodeJS.ProcessEnv) {
  const nodeArgs = ['--import', 'tsx', `src/commands/${name}.ts`, ...args];
  return new Promise<{ exitCode: unknown; stdout: string; stderr: string }>((resolve) => {
    execFile(process.execPath, nodeArgs, { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
