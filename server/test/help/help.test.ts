import { describe, expect } from 'vitest';
import { createHttpClient } from '../support/http-client.js';
import { test } from '../support/standard-test.js';

const getAnonymously = (server, path) => createHttpClient(server.url).get(path);

describe.for([
  { path: '/help', language: 'en' },
  { path: '/help/es', language: 'es' },
])('$path', ({ path, language }) => {
  test('is served without sign-in, in its language', async ({ server }) => {
    expect((await getAnonymously(server, path)).text).toContain(`<html lang="${language}">`);
  });

  test('refers only to files that this server has', async ({ server }) => {
    const { text } = await getAnonymously(server, path);

    for (const reference of text.match(/(?<=(href|src)=")[^#"]+/g)) {
      expect(reference).toMatch(/^\/\w/);
      expect((await getAnonymously(server, reference)).status, reference).toBe(200);
    }
  });

  test('links to each of its sections', async ({ server }) => {
    const { text } = await getAnonymously(server, path);
    const sectionIds = text.match(/(?<=<section id=")\w+/g);

    expect(sectionIds).toEqual(expect.arrayContaining(['asking', 'voting', 'results', 'offline']));
    expect(text.match(/(?<=href="#)\w+/g)).toEqual(sectionIds);
  });
});

test('both languages have the same structure', async ({ server }) => {
  const listTags = async path => (await getAnonymously(server, path)).text.match(/<\w+/g);

  expect(await listTags('/help/es')).toEqual(await listTags('/help'));
});

test('states the limits of anonymity', async ({ server }) => {
  const { text } = await getAnonymously(server, '/help');

  expect(text).toMatch(/does not cover.*the database.*email or single sign-on.*small groups/s);
});
