import { destination, pino } from 'pino';
import { systemClock } from './core/clock.js';
import { loadSettings } from './core/load-settings.js';
import { createSmtpMailer } from './mail/smtp-mailer.js';
import { runOperatorCommand } from './operator/run-operator-command.js';

process.exitCode = await runOperatorCommand(process.argv.slice(2), {
  stdout: process.stdout,
  stderr: process.stderr,
  loadDependencies() {
    const settings = loadSettings();
    return {
      settings,
      logger: pino(destination(process.stderr.fd)),
      mailer: createSmtpMailer(settings),
      clock: systemClock,
    };
  },
});
