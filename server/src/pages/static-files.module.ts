import fastifyStatic from '@fastify/static';
import { Module, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance } from 'fastify';
import { join } from 'node:path';

/** Serves the styles, font and images of the admin portal and Help under `/static/`. */
@Module({})
export class StaticFilesModule implements OnModuleInit {
  constructor(private readonly adapterHost: HttpAdapterHost) {}

  onModuleInit(): void {
    this.adapterHost.httpAdapter.getInstance<FastifyInstance>().register(fastifyStatic, {
      root: join(import.meta.dirname, '../../static'),
      prefix: '/static/',
      wildcard: false,
      decorateReply: false,
    });
  }
}
