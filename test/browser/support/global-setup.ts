import { existsSync } from 'node:fs';
import { WEB_EXPORT_DIRECTORY } from './web-export.js';

export default async function setUpBrowserTests() {
  if (!existsSync(WEB_EXPORT_DIRECTORY)) {
    throw new Error(`${WEB_EXPORT_DIRECTORY} does not exist. Run \`npm run build\` first.`);
  }
  // Imported after the check, because it loads the built server.
  const { createTemplateDatabase } = await import('@upwell/server/test-support/test-database');
  return createTemplateDatabase();
}
