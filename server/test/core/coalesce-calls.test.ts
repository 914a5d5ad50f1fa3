import { expect, test } from 'vitest';
import { coalesceCalls } from '../../src/core/coalesce-calls.js';

function createControlledLoader() {
  const runs = [];
  const load = coalesceCalls(
    key => new Promise((resolve, reject) => runs.push({ key, resolve, reject })),
  );
  const waitForRunCount = count => expect.poll(() => runs.length).toBe(count);
  return { load, runs, waitForRunCount };
}

test('calls during a run share the next run', async () => {
  const { load, runs, waitForRunCount } = createControlledLoader();
  const firstCall = load('a');
  await waitForRunCount(1);

  const laterCalls = [load('a'), load('a')];
  runs[0].resolve('old');
  await waitForRunCount(2);
  runs[1].resolve('new');

  expect(await Promise.all([firstCall, ...laterCalls])).toEqual(['old', 'new', 'new']);
});

test('a failed run does not fail the calls that wait for it', async () => {
  const { load, runs, waitForRunCount } = createControlledLoader();
  load('a').catch(() => undefined);
  await waitForRunCount(1);

  const laterCall = load('a');
  runs[0].reject(new Error('failed'));
  await waitForRunCount(2);
  runs[1].resolve('new');

  expect(await laterCall).toBe('new');
});

test('different keys share no run', async () => {
  const { load, runs } = createControlledLoader();

  load('a');
  load('b');

  await expect.poll(() => runs.map(run => run.key)).toEqual(['a', 'b']);
});
