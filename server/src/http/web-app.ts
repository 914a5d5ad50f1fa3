import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { extname } from 'node:path';

// Expo puts a content hash in the name of every file under these directories.
const HASHED_FILE_PATH = /^(_expo|assets)\//;

interface WebAppOptions {
  directory: string;
  publicUrl: string;
}

/** A Fastify plugin that serves the exported web app under `/app/`. */
export async function serveWebApp(
  fastify: FastifyInstance,
  { directory, publicUrl }: WebAppOptions,
): Promise<void> {
  await fastify.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", publicUrl.replace(/^http/, 'ws')],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
    // Any opener policy cuts the SSO popup off from the window that opened it.
    crossOriginOpenerPolicy: false,
  });
  await fastify.register(fastifyStatic, { root: directory, serve: false, preCompressed: true });

  fastify.get('/', (_request, reply) => reply.redirect('/app/'));
  fastify.get('/app', (_request, reply) => reply.redirect('/app/'));
  fastify.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
    const path = request.params['*'];
    if (HASHED_FILE_PATH.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    // A path without an extension is one of the app's own routes.
    return reply.sendFile(extname(path) ? path : 'index.html');
  });
}
