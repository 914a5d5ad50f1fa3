// Runs first in `npm test`, so that a wrong DATABASE_URL fails before the build.
import { checkConnection } from './postgres.js';
import { exitWithError } from './setup-error.js';

await checkConnection().catch(exitWithError);
