export const MAX_IMPORT_ROWS = 100_000;
const MAX_IMPORT_MEGABYTES = 25;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

export const IMPORT_LIMIT_MESSAGE = `A file can have up to ${MAX_IMPORT_ROWS.toLocaleString('en')} rows and ${MAX_IMPORT_MEGABYTES} MB. Split a larger one into several files.`;
