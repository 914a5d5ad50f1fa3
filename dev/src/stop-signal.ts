/** The listeners stay, because Ctrl-C arrives both from the terminal and from the parent process. */
export function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
