import { afterEach } from '@jest/globals';
import { setImmediate } from 'node:timers/promises';
import { createAppStore, startAppStore } from '../../src/store/createAppStore';

const stopFunctions = [];
afterEach(() => stopFunctions.splice(0).forEach(stopStore => stopStore()));

/** The stand-ins use no timers, so one turn of the event loop completes all work in progress. */
export const flushPromises = () => setImmediate();

/** Starts the store and its background tasks on a fake device, without any screen. */
export async function startStore(device) {
  const store = createAppStore(device.services);
  const stop = startAppStore(store, device.services);
  stopFunctions.push(stop);
  await flushPromises();
  return { ...store, stop, select: (selector, ...args) => selector(store.getState(), ...args) };
}
