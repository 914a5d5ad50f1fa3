import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const SERVER_ENTRY_PATH = join(import.meta.dirname, '../../server/dist/main.js');

/** Resolves, once the server listens, to the function that stops it. */
async function spawnServerProcess(environment) {
  // The working directory has no `.env`, so a developer's own settings stay out.
  const child = spawn(process.execPath, [SERVER_ENTRY_PATH], {
    cwd: tmpdir(),
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  await new Promise((resolve, reject) => {
    child.stdout.on('data', chunk => chunk.includes('Upwell is listening') && resolve());
    exit.then(([code]) => reject(new Error(`The server exited with code ${code}`)));
  });
  return async () => {
    child.kill();
    await exit;
  };
}

/** Runs what `npm start` runs, in a process of its own. */
export async function startProductionServer({ databaseUrl, smtpUrl }) {
  const port = await getPort();
  const environment = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    PORT: String(port),
    MAIL_FROM: 'Upwell <upwell@example.com>',
    SECRET_KEY: 'a-secret-key-that-only-the-tests-use',
  };
  let stopProcess = await spawnServerProcess(environment);
  return {
    url: environment.PUBLIC_URL,
    environment,
    stop: () => stopProcess(),
    async restart() {
      await stopProcess();
      stopProcess = await spawnServerProcess(environment);
    },
  };
}
