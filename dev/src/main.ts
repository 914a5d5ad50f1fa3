// `npm run dev`. Stand-ins run in this process, so that they outlive a reload of the server.
import { once } from 'node:events';
import { assertPortsAreFree, parseOptions } from './launcher/options.js';
import { prepareDatabase } from './launcher/prepare-database.js';
import { spawnBundler, spawnServer, stopProcess } from './launcher/processes.js';
import { waitUntilReady } from './launcher/readiness.js';
import { startSampleProvider } from './launcher/sample-provider.js';
import { formatSummary } from './launcher/summary.js';
import { startMailbox } from './mailbox/mailbox.js';
import { exitWithError } from './setup-error.js';
import { waitForStopSignal } from './stop-signal.js';

try {
  const options = parseOptions();
  await assertPortsAreFree(options.ports);
  await prepareDatabase(options);
  const mailbox = await startMailbox({ host: options.listenHost, port: options.ports.mailbox });
  const provider = await startSampleProvider(options);

  console.log('Starting the server and bundling the app. The first bundle takes about a minute...');
  const children = [spawnServer(options, mailbox.smtpUrl, provider.issuer), spawnBundler(options)];
  void waitUntilReady(options).then(() => console.log(formatSummary(options)));

  const exitCode = await Promise.race([
    waitForStopSignal().then(() => 0),
    ...children.map(child => once(child, 'exit').then(() => 1)),
  ]);
  await Promise.all(children.map(stopProcess));
  process.exit(exitCode);
} catch (error) {
  exitWithError(error);
}
