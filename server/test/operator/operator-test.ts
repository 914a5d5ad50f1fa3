import { Logger } from '../../src/core/logger.js';
import { runOperatorCommand } from '../../src/operator/run-operator-command.js';
import { test as standardTest } from '../support/standard-test.js';

/** Adds `runCommand(...args)`, which runs a command beside the test server, on its database. */
export const test = standardTest.extend('runCommand', ({ server }) => async (...args) => {
  const output = { stdout: '', stderr: '' };
  const exitCode = await runOperatorCommand(args, {
    stdout: { write: text => (output.stdout += text) },
    stderr: { write: text => (output.stderr += text) },
    loadDependencies: () => ({
      settings: server.settings,
      clock: server.clock,
      logger: server.app.get(Logger),
      mailer: { sendMail: () => Promise.reject(new Error('Commands must not send mail')) },
    }),
  });
  return { exitCode, ...output };
});
