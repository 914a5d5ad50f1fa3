import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const PRODUCTION_ENTRY_PATH = join(import.meta.dirname, '../../dist/main.js');

export interface ServerProcess {
  url: string;
  pid: number;
  /** Pass it to `startServerProcess` to start the same server again. */
  environment: Record<string, string>;
  logLines: string[];
  /** Resolves to the exit code, or to null if `signal` killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production build, or `nodeArguments`, and waits until it logs that it is listening. */
export async function startServerProcess(
  overrides: Record<string, string>,
  nodeArguments = [PRODUCTION_ENTRY_PATH],
): Promise<ServerProcess> {
  const port = overrides.PORT ?? String(await getPort());
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    HOST: '127.0.0.1',
    PORT: port,
    PUBLIC_URL: url,
    MAIL_FROM: 'Upwell <upwell@example.com>',
    SECRET_KEY: 'a-secret-key-that-only-the-tests-use',
    REQUESTS_PER_MINUTE: '1000000',
    ...overrides,
  };
  const child = spawn(process.execPath, nodeArguments, {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exit = once(child, 'exit').finally(() => process.off('exit', killChild));

  const logLines: string[] = [];
  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      if (line.includes('is listening')) resolve();
    });
    exit.then(() => reject(new Error(`The server exited with code ${child.exitCode}`)), reject);
  });

  return {
    url,
    pid: Number(child.pid),
    environment,
    logLines,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
