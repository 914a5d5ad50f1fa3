import type { TabCoordination } from './storage';

/** A phone runs one instance of the app, so nothing else writes to its storage. */
export const tabCoordination: TabCoordination = {
  subscribeToChanges: () => () => {},
  runExclusive: (_lockName, task) => task(),
};
