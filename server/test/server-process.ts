import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

import type { Environment } from '../src/config/parse-environment.ts';

export const runCommand = promisify(execFile);

export interface ServerProcess {
  url: string;
  pid?: number;
  getOutput: () => string;
  /** Sends `signal` and waits for the process to exit. */
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

export async function buildServer(): Promise<void> {
  await runCommand('npm', ['run', 'build']);
}

/** Starts the built production entry on a loopback port, with no variable of this process. */
export async function startServerProcess(environment: Environment): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['dist/server/src/main.js'], {
    env: {
      HOST: '127.0.0.1',
      PORT: '0',
      MAIL_FROM: 'sign-in@example.com',
      SIGN_IN_CODE_SECRET: 'a-secret-for-tests-and-benchmarks',
      COOL_FREE_UNTIL: '2999-01-01',
      ...environment,
    },
  });
  const exit = once(child, 'exit');
  let output = '';

  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk: Buffer) => {
        output += chunk.toString();
        const match = /Listening on ([^"]+)"/.exec(output);
        if (match) resolve(match[1]);
      });
    }
    void exit.then(() => reject(new Error(`The server exited before listening:\n${output}`)));
  });

  return {
    url,
    pid: child.pid,
    getOutput: () => output,
    stop: async (signal) => {
      child.kill(signal);
      await exit;
    },
  };
}
