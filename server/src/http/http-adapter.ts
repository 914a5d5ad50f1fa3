import { FastifyAdapter } from '@nestjs/platform-fastify';
import { ApiError } from '@upwell/contract';
import type { FastifyReply } from 'fastify';
import * as z from 'zod/mini';
import type { Settings } from '../core/settings.js';
import { sendApiError } from './api-error.filter.js';
import { registerJsonParser } from './json-parser.js';

const MAX_BODY_BYTES = 1024 * 1024;
const CORS_MAX_AGE_SECONDS = 7200;

export function createHttpAdapter(settings: Settings): FastifyAdapter {
  const adapter = new FastifyAdapter({
    trustProxy: settings.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    // No module uses Nest middleware.
    skipMiddie: true,
    // Requests that arrive during shutdown are served, not refused in Fastify's own error format.
    return503OnClosing: false,
    frameworkErrors: (_error: unknown, _request: unknown, reply: FastifyReply) =>
      sendApiError(reply, ApiError.forFields({ url: { code: 'invalid' } })),
  });

  registerJsonParser(adapter);

  // Compiles the schemas of `@RespondsWith`. Nest's serializing interceptor costs more CPU.
  adapter.getInstance().setSerializerCompiler<z.ZodMiniType>(({ schema }) => {
    const compiledSchema = z.compile(schema);
    return body => JSON.stringify(compiledSchema.parse(body));
  });

  adapter.getInstance().addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    // Many clients send a JSON content type with no body, which Fastify's parser refuses.
    const { headers } = request.raw;
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
    done();
  });

  const webAppOrigin = new URL(settings.webAppUrl).origin;
  if (webAppOrigin !== settings.publicUrl) {
    adapter.enableCors({
      origin: webAppOrigin,
      credentials: true,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['retry-after'],
      maxAge: CORS_MAX_AGE_SECONDS,
    });
  }
  return adapter;
}
