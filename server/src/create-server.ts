import cookie from '@fastify/cookie';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module.js';
import type { CoreDependencies } from './core/core.module.js';
import { openDatabase } from './database/open-database.js';
import { createHttpAdapter } from './http/http-adapter.js';
import { serveOpenApi } from './http/openapi.js';
import { serveWebApp } from './http/web-app.js';
import { JobRunner } from './jobs/job-runner.js';
import { SocketServer } from './sockets/socket-server.js';

export interface ServerOptions extends Omit<CoreDependencies, 'dataSource'> {
  /** The exported web app. Without it, nothing is served under `/app/`. */
  webAppDirectory?: string;
}

export interface UpwellServer {
  app: NestFastifyApplication;
  /** Starts the job workers and the HTTP listener. Resolves to the listener's URL. */
  listen(): Promise<string>;
  /** Lets running requests and jobs finish, then releases every connection. */
  close(): Promise<void>;
}

/** Migrates the database and assembles the server around the connections in `options`. */
export async function createServer({
  webAppDirectory,
  ...dependencies
}: ServerOptions): Promise<UpwellServer> {
  const { settings } = dependencies;
  const dataSource = await openDatabase(settings.databaseUrl);
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register({ ...dependencies, dataSource }),
    createHttpAdapter(settings),
    { logger: false, abortOnError: false },
  );
  await app.register(cookie);
  serveOpenApi(app);
  if (webAppDirectory) {
    await app.register(serveWebApp, { directory: webAppDirectory, publicUrl: settings.publicUrl });
  }
  app.get(SocketServer).attach(app.getHttpServer());

  return {
    app,
    async listen() {
      await app.listen(settings.port, settings.host);
      app.get(JobRunner).start();
      return app.getUrl();
    },
    async close() {
      await app.close();
      await dataSource.destroy();
    },
  };
}
