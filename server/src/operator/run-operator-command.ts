import { NestFactory } from '@nestjs/core';
import { Command, CommanderError } from 'commander';
import { inspect } from 'node:util';
import { QueryFailedError } from 'typeorm';
import type { CoreDependencies } from '../core/core.module.js';
import { describeError } from '../core/logger.js';
import { describeStartupError } from '../core/startup-error.js';
import { openDatabase } from '../database/open-database.js';
import { ImportError } from '../member-import/import-error.js';
import { InputError } from '../organizations/input-error.js';
import { SsoError } from '../sso/sso-error.js';
import type { CommandContext } from './command-context.js';
import { addContentCommands } from './content-commands.js';
import { addMemberCommands } from './member-commands.js';
import { OperatorModule } from './operator.module.js';
import { addOrganizationCommands } from './organization-commands.js';
import { addSsoCommands } from './sso-commands.js';

interface OutputStream {
  write(text: string): unknown;
}

interface OperatorEnvironment {
  stdout: OutputStream;
  stderr: OutputStream;
  /** Called only when a command runs, so that `--help` needs no settings. */
  loadDependencies(): Omit<CoreDependencies, 'dataSource'>;
}

function createContext({ stdout, stderr, loadDependencies }: OperatorEnvironment): CommandContext {
  return {
    printProgress: text => stderr.write(`${text}\n`),
    async runAction(action) {
      const dependencies = loadDependencies();
      const dataSource = await openDatabase(dependencies.settings.databaseUrl);
      const app = await NestFactory.createApplicationContext(
        OperatorModule.register({ ...dependencies, dataSource }),
        { logger: false, abortOnError: false },
      );
      try {
        stdout.write(`${await action(app)}\n`);
      } finally {
        await app.close();
        await dataSource.destroy();
      }
    },
  };
}

function describeCommandError(error: unknown): string {
  if (error instanceof ImportError) return `Nothing was imported.\n${error.message}`;
  if (error instanceof InputError || error instanceof SsoError) return error.message;
  // A query's parameters can identify the author of anonymous content.
  if (error instanceof QueryFailedError) return inspect(describeError(error));
  return describeStartupError(error);
}

/** Runs one `npm run admin` command line, and resolves to its exit code. */
export async function runOperatorCommand(
  args: string[],
  environment: OperatorEnvironment,
): Promise<number> {
  const { stdout, stderr } = environment;
  const program = new Command('npm run admin --')
    .description("Upwell's operator commands. They use the same settings as the server.")
    .configureOutput({ writeOut: text => stdout.write(text), writeErr: text => stderr.write(text) })
    .showHelpAfterError()
    .exitOverride();
  const context = createContext(environment);
  addOrganizationCommands(program, context);
  addMemberCommands(program, context);
  addSsoCommands(program, context);
  addContentCommands(program, context);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    // Commander has already printed the help or the usage error.
    if (error instanceof CommanderError) return error.exitCode;
    stderr.write(`error: ${describeCommandError(error)}\n`);
    return 1;
  }
}
