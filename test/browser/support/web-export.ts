import { join } from 'node:path';

export const WEB_EXPORT_DIRECTORY = join(import.meta.dirname, '../../../app/dist');
