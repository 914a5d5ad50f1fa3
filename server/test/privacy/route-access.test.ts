import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { postAnswer, postComment, postQuestionTo } from '../support/content.js';
import { createHttpClient } from '../support/http-client.js';
import { test as standardTest } from '../support/standard-test.js';

const SECRET_TEXT = 'confidential merger plans';
const PUBLIC_PATH = /^\/(auth\/|health$)/;
const CONTENT_PATH = /^\/(questions\/\{id\}|answers|comments)/;

const test = standardTest
  // Nest builds the OpenAPI document from its router, so a new route is covered at once.
  .extend('routes', async ({ server }) => {
    const { body } = await createHttpClient(server.url).get('/openapi.json');
    const routes = Object.entries(body.paths).flatMap(([path, operations]) =>
      Object.keys(operations).map(method => ({ method: method.toUpperCase(), path })),
    );
    expect(routes).toContainEqual({ method: 'PUT', path: '/answers/{id}/vote' });
    return routes;
  })
  .extend('contentIds', async ({ server, alice, bob }) => {
    const question = await postQuestionTo(alice, [bob], { title: SECRET_TEXT });
    const answer = await postAnswer(bob, question, SECRET_TEXT);
    const comment = await postComment(bob, answer, SECRET_TEXT);
    await server.waitForJobs();
    return { questions: question.id, answers: answer.id, comments: comment.id };
  });

/** Sends input that passes every route's validation, so that only access can refuse it. */
function callRoute(client, { method, path }, ids) {
  const url = path.replace('{id}', ids[path.split('/')[1]] ?? randomUUID());
  if (method === 'GET') return client.get(url, { q: SECRET_TEXT });
  return client.sendRequest(method, url, {
    questionId: ids.questions,
    title: 'Merger plans',
    text: 'Merger plans',
    value: 1,
  });
}

async function expectNoAccess(client, routes, ids) {
  for (const route of routes.filter(({ path }) => !PUBLIC_PATH.test(path))) {
    const response = await callRoute(client, route, ids);
    const label = `${route.method} ${route.path}`;
    expect(response.text, label).not.toContain(SECRET_TEXT);
    if (!CONTENT_PATH.test(route.path)) continue;
    expect([response.status, response.body], label).toEqual([
      403,
      { code: 'no_access', message: 'You no longer have access to this question' },
    ]);
  }
}

test('a request without a token gets 401 on every route but sign-in and health', async ({
  server,
  routes,
  contentIds,
}) => {
  for (const route of routes.filter(({ path }) => !PUBLIC_PATH.test(path))) {
    const { status } = await callRoute(createHttpClient(server.url), route, contentIds);
    expect(status, `${route.method} ${route.path}`).toBe(401);
  }
});

test('an uninvited colleague has no access on any route', ({ carol, routes, contentIds }) =>
  expectNoAccess(carol, routes, contentIds));

test('an uninvited admin has no access on any route', ({ admin, routes, contentIds }) =>
  expectNoAccess(admin, routes, contentIds));

test('a member of another organization has no access on any route', ({
  outsider,
  routes,
  contentIds,
}) => expectNoAccess(outsider, routes, contentIds));

test('an invitee has no access on any route once the question is deleted', async ({
  alice,
  bob,
  routes,
  contentIds,
}) => {
  await alice.delete(`/questions/${contentIds.questions}`);

  await expectNoAccess(bob, routes, contentIds);
});

test('unknown ids get the same reply as forbidden ones', ({ bob, routes }) =>
  expectNoAccess(bob, routes, { questions: randomUUID() }));
