import {
  closeQuestion,
  postAnswer,
  postComment,
  postQuestion,
  postQuestionTo,
} from '@upwell/server/test-support/content';
import { createHttpClient } from '@upwell/server/test-support/http-client';
import { createStandardFixture } from '@upwell/server/test-support/organizations';
import { connectSocket } from '@upwell/server/test-support/socket-client';
import { test as standardTest } from '@upwell/server/test-support/standard-test';
import fc from 'fast-check';
import { expect } from 'vitest';
import { createArbitrary, hostileValue } from './support/arbitraries.js';

const SEED = 20270108;
const RUNS_PER_ROUTE = 60;
const NESTING_DEPTH = 100_000;

const RAW_BODIES = {
  'over 1 MiB': JSON.stringify({ text: 'x'.repeat(2 ** 20) }),
  'nested arrays': `{"inviteeIds":${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}}`,
  'nested objects': `${'{"text":'.repeat(NESTING_DEPTH)}0${'}'.repeat(NESTING_DEPTH)}`,
  'a long array of wrong types': JSON.stringify({ inviteeIds: Array(200_000).fill(0) }),
  'a prototype key': '{"__proto__":{"isMine":true}}',
  'truncated JSON': '{"text":',
  'invalid UTF-8': Buffer.from([0x22, 0xff, 0x00, 0x22]),
};

// Nest builds the OpenAPI document from its router, so a new route is covered at once.
const test = standardTest.extend('routes', { scope: 'file' }, async ({ server }) => {
  const { body } = await createHttpClient(server.url).get('/openapi.json');
  return Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path,
    })),
  );
});

/** Open, closed and foreign threads. Resolves to a member, and to the stored values by field name. */
async function createContent(server, path) {
  const { organization, admin, bob, outsider } = await createStandardFixture(server);
  const group = await organization.addGroup('Design', [admin, bob]);
  const ids = { questions: [], answers: [], comments: [], directory: [group.id] };
  for (const [question, author] of [
    [await postQuestion(admin), bob],
    [await postQuestion(admin, { anonymous: true }), bob],
    [await postQuestionTo(admin, [bob]), admin],
    [await postQuestion(outsider), outsider],
  ]) {
    const answer = await postAnswer(author, question);
    ids.questions.push(question.id);
    ids.answers.push(answer.id);
    ids.comments.push((await postComment(author, answer)).id);
  }
  const closedQuestion = { id: ids.questions[0] };
  await postAnswer(admin, closedQuestion);
  await closeQuestion(admin, closedQuestion);
  const listPaths = [
    '/questions?tab=mine&',
    `/questions/${closedQuestion.id}/answers?`,
    '/members?',
  ];
  const pages = await Promise.all(listPaths.map(listPath => admin.get(`${listPath}limit=1`)));

  const knownValues = {
    pathId: ids[path.split('/')[1]],
    questionId: ids.questions,
    inviteeIds: [[], [admin.id], [bob.id, bob.id], [outsider.id]],
    groupIds: [[], [group.id]],
    email: [bob.email, `unknown@${organization.domain}`],
    code: ['00000000'],
    cursor: pages.map(page => page.body.nextCursor),
  };
  return { member: admin, knownValues };
}

function createRequestArbitrary({ method, path, parameters, requestBody }, knownValues) {
  const queryFields = parameters
    .filter(parameter => parameter.in === 'query')
    .map(({ name, schema }) => [name, schema]);
  const querySchema = { type: 'object', properties: Object.fromEntries(queryFields) };
  const bodySchema = requestBody?.content['application/json'].schema ?? {};
  const encodeValue = value =>
    encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

  return fc
    .tuple(
      createArbitrary({ format: 'uuid' }, knownValues, 'pathId'),
      createArbitrary(querySchema, knownValues),
      createArbitrary(bodySchema, knownValues),
    )
    .map(([id, query, body]) => {
      // An array becomes a repeated parameter.
      const pairs = Object.entries(query ?? {}).flatMap(([name, value]) =>
        [value].flat().map(item => `${encodeValue(name)}=${encodeValue(item)}`),
      );
      const url = `${path.replace('{id}', encodeValue(id))}?${pairs.slice(0, 10).join('&')}`;
      return [method, url, method === 'GET' ? undefined : body];
    });
}

test('no route answers generated input with a 5xx status', async ({ server, routes }) => {
  for (const route of routes) {
    const { member, knownValues } = await createContent(server, route.path);
    const requests = fc.sample(createRequestArbitrary(route, knownValues), {
      seed: SEED,
      numRuns: RUNS_PER_ROUTE,
    });

    const responses = await Promise.all(requests.map(request => member.sendRequest(...request)));

    const label = `${route.method} ${route.path}`;
    const failedRequests = requests.filter((_, index) => responses[index].status >= 500);
    expect.soft(failedRequests, label).toEqual([]);
    // Only the mailed code gets past this route.
    if (route.path === '/auth/password') continue;
    expect.soft(responses.filter(({ status }) => status !== 400).length, label).toBeGreaterThan(2);
  }
}, 180_000);

test.for(Object.keys(RAW_BODIES))(
  'no route answers a body of %s with a 5xx status',
  async (bodyName, { server, routes, alice }) => {
    const question = await postQuestion(alice);

    for (const { method, path } of routes.filter(route => route.requestBody)) {
      const { statusCode } = await server.app.inject({
        method,
        url: path.replace('{id}', question.id),
        headers: { authorization: `Bearer ${alice.token}`, 'content-type': 'application/json' },
        body: RAW_BODIES[bodyName],
      });

      expect.soft(statusCode, `${method} ${path}`).toBeLessThan(500);
    }
  },
);

test('generated socket events are refused as invalid, and the socket stays usable', async ({
  server,
  alice,
}) => {
  const { socket, joinQuestion } = await connectSocket(server, alice);
  const payload = fc.oneof(hostileValue, fc.record({ questionId: hostileValue }), fc.uint8Array());
  const eventName = fc.constantFrom('question:join', 'question:leave');

  await fc.assert(
    fc.asyncProperty(eventName, payload, async (name, value) => {
      socket.emit(name, value).emit('error', value).emit('unknown', value);
      expect(await socket.emitWithAck(name, value)).toEqual({ ok: false, code: 'invalid' });
    }),
    { seed: SEED, numRuns: 200 },
  );

  expect(await joinQuestion(await postQuestion(alice))).toEqual({ ok: true });
});

test('a generated handshake token is refused as unauthenticated', async ({ server }) => {
  await fc.assert(
    fc.asyncProperty(hostileValue, async token => {
      await expect(connectSocket(server, { token })).rejects.toThrow('unauthenticated');
    }),
    { seed: SEED, numRuns: 50 },
  );
});

test('a socket message above the size limit closes that socket', async ({ server, alice }) => {
  const { socket } = await connectSocket(server, alice);

  socket.emit('question:join', { questionId: 'x'.repeat(10_000) });

  await expect.poll(() => socket.connected).toBe(false);
});
