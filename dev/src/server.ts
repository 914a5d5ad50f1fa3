// The server's development entry point. The launcher runs it under `node --watch`.
import { createServer, createSmtpMailer, parseSettings, systemClock } from '@upwell/server';
import { consoleLogger } from './console-logger.js';
import { connectSampleSso } from './sample-data/sample-sso.js';
import { waitForStopSignal } from './stop-signal.js';

const settings = parseSettings(process.env);
const server = await createServer({
  settings,
  logger: consoleLogger,
  mailer: createSmtpMailer(settings),
  clock: systemClock,
});
await server.listen();
if (process.env.SAMPLE_ISSUER) await connectSampleSso(server.app, process.env.SAMPLE_ISSUER);
await waitForStopSignal();
await server.close();
process.exit();
