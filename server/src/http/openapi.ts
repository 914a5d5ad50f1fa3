import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { errorBodySchema } from '@upwell/contract';
import { toJSONSchema, type ZodMiniType } from 'zod/mini';

function convertSchema(schema: ZodMiniType, io: 'input' | 'output'): object {
  return toJSONSchema(schema, { target: 'openapi-3.0', io });
}

export function serveOpenApi(app: INestApplication): void {
  const config = new DocumentBuilder()
    .setTitle('Upwell API')
    .setVersion('1.0.0')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addSecurityRequirements('bearer')
    .addGlobalResponse({
      status: 'default',
      description: 'Error',
      schema: convertSchema(errorBodySchema, 'output'),
    })
    .build();
  const createDocument = () =>
    SwaggerModule.createDocument(app, config, {
      standardSchemaConverter: (schema, { schemaType }) => ({
        schema: convertSchema(schema as ZodMiniType, schemaType),
      }),
    });
  SwaggerModule.setup('openapi', app, createDocument, {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
