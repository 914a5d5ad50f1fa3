import { join } from 'node:path';
import { pino } from 'pino';
import { systemClock } from './core/clock.js';
import { loadSettings } from './core/load-settings.js';
import { describeStartupError } from './core/startup-error.js';
import { createServer } from './create-server.js';
import { createSmtpMailer } from './mail/smtp-mailer.js';

try {
  const settings = loadSettings();
  const logger = pino();
  const server = await createServer({
    settings,
    logger,
    mailer: createSmtpMailer(settings),
    clock: systemClock,
    webAppDirectory: join(import.meta.dirname, '../../app/dist'),
  });
  const stopSignal = new Promise(resolve =>
    process.once('SIGTERM', resolve).once('SIGINT', resolve),
  );
  logger.info({ url: await server.listen() }, 'Upwell is listening');
  logger.info({ signal: await stopSignal }, 'Upwell is shutting down');
  await server.close();
} catch (error) {
  console.error(describeStartupError(error));
  process.exit(1);
}
