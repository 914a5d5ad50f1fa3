import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { getDatabaseUrl } from '../postgres.js';
import { SHARED_SERVER_ENVIRONMENT } from '../server-environment.js';
import { type DevOptions, getLocalUrl, getPublicUrl } from './options.js';

const DEV_DIRECTORY = join(import.meta.dirname, '../..');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

function spawnNode(args: string[], cwd: string, environment: NodeJS.ProcessEnv): ChildProcess {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // With a terminal as its stdout, Expo would draw its interactive menu over the summary.
  child.stdout.pipe(process.stdout);
  return child;
}

/** Runs the API server, and restarts it when one of its source files changes. */
export function spawnServer(options: DevOptions, smtpUrl: string, issuer: string): ChildProcess {
  const args = [...process.execArgv, '--watch', '--watch-preserve-output', 'src/server.ts'];
  return spawnNode(args, DEV_DIRECTORY, {
    ...SHARED_SERVER_ENVIRONMENT,
    DATABASE_URL: getDatabaseUrl(),
    SMTP_URL: smtpUrl,
    SAMPLE_ISSUER: issuer,
    HOST: options.listenHost,
    PORT: String(options.ports.api),
    PUBLIC_URL: getPublicUrl(options, 'api'),
    WEB_APP_URL: `${getLocalUrl(options, 'app')}/`,
  });
}

/** Runs Expo's bundler on the project in `dev/app`. */
export function spawnBundler(options: DevOptions): ChildProcess {
  const hostFlag = options.lanAddress ? '--lan' : '--localhost';
  const args = [EXPO_CLI_PATH, 'start', hostFlag, '--port', String(options.ports.app)];
  return spawnNode(args, join(DEV_DIRECTORY, 'app'), {
    EXPO_PUBLIC_API_URL: getPublicUrl(options, 'api'),
    EXPO_PUBLIC_BROWSER_API_URL: getLocalUrl(options, 'api'),
    REACT_NATIVE_PACKAGER_HOSTNAME: options.lanAddress,
    // Without these three, Expo calls its own services and announces itself on the network.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  });
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.kill()) await once(child, 'exit');
}
