import type { FastifyAdapter } from '@nestjs/platform-fastify';
import { ApiError } from '@upwell/contract';

// More than the longest text fields of one request can hold together.
const MAX_BRACKET_COUNT = 20_000;

/** A megabyte of nested arrays would block the event loop in `JSON.parse` for a fifth of a second. */
export function registerJsonParser(adapter: FastifyAdapter): void {
  const parseJson = adapter.getInstance().getDefaultJsonParser('error', 'error');
  adapter.useBodyParser('application/json', false, {}, (request, body, done) => {
    const json = body.toString();
    if (json.split(/[[{]/, MAX_BRACKET_COUNT).length < MAX_BRACKET_COUNT) {
      parseJson(request, json, done);
    } else {
      done(ApiError.forFields({ body: { code: 'invalid' } }));
    }
  });
}
