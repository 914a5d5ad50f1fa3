/** Prints warnings and errors only, so that the launcher's summary stays on screen. */
export const consoleLogger = {
  info: () => undefined,
  warn: (fields: object, message: string) => console.warn(message, fields),
  error: (fields: object, message: string) => console.error(message, fields),
};
