import { expect, onTestFinished } from 'vitest';
import { postQuestion } from '../support/content.js';
import { createStandardFixture } from '../support/organizations.js';
import { test } from '../support/standard-test.js';
import { startTestServer } from '../support/test-server.js';

const VALID_QUESTION = { title: 'A valid title', anonymous: false, audience: 'org' };

test.for([
  ['malformed JSON', 'application/json', '{"title":', 400, 'invalid'],
  ['an unknown content type', 'application/xml', '<question/>', 400, 'invalid'],
  [
    '20,000 brackets',
    'application/json',
    JSON.stringify({ ...VALID_QUESTION, extra: Array(20_000).fill([]) }),
    400,
    'invalid',
  ],
  ['over 1 MiB', 'application/json', JSON.stringify('x'.repeat(2 ** 20)), 413, 'too_large'],
])(
  'a body of %s is refused in the error format',
  async ([, contentType, body, status, code], { server, alice }) => {
    const response = await server.app.inject({
      method: 'POST',
      url: '/questions',
      headers: { authorization: `Bearer ${alice.token}`, 'content-type': contentType },
      body,
    });

    expect([response.statusCode, response.json().code]).toEqual([status, code]);
  },
);

test.for([
  ['/questions/not-a-uuid', 'id'],
  ['/questions?limit=101', 'limit'],
  ['/questions?tab=all', 'tab'],
  ['/questions?cursor=garbage', 'cursor'],
  ['/questions?q=%00', 'q'],
  ['/questions/%E0%A4%A', 'url'],
])('GET %s names the field %s', async ([path, field], { alice }) => {
  const response = await alice.get(path);

  expect([response.status, Object.keys(response.body.fields)]).toEqual([400, [field]]);
});

test('a JSON content type without a body is accepted', async ({ alice }) => {
  const question = await postQuestion(alice);

  const response = await alice.sendRequest('POST', `/questions/${question.id}/close`, undefined, {
    'content-type': 'application/json',
  });

  expect(response.body.status).toBe('closed');
});

test('an unknown route answers not_found', async ({ alice }) => {
  expect(await alice.get('/unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

test('the request limit applies to each member separately', async () => {
  const server = await startTestServer({ environment: { REQUESTS_PER_MINUTE: '1' } });
  onTestFinished(server.stop);
  const { alice, bob } = await createStandardFixture(server);
  await alice.get('/questions');

  const refused = await alice.get('/questions');

  expect(refused).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await bob.get('/questions')).status).toBe(200);
});

test('each token in a batch of concurrent requests resolves to its own member', async ({
  server,
  alice,
  outsider,
}) => {
  const responses = await Promise.all(
    ['unknown', alice.token, outsider.token, '"},{', alice.token].map(token =>
      server.app.inject({ url: '/me', headers: { authorization: `Bearer ${token}` } }),
    ),
  );

  expect(responses.map(response => response.json().id ?? response.statusCode)).toEqual([
    401,
    alice.id,
    outsider.id,
    401,
    alice.id,
  ]);
});
