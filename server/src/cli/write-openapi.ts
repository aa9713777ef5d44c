import { writeFile } from 'node:fs/promises';

import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, getSchemaPath, SwaggerModule } from '@nestjs/swagger';

import { AppModule } from '../app.module.ts';
import { ErrorDto } from '../common/dto/error.dto.ts';
import { parseEnvironment } from '../config/parse-environment.ts';
import { serverConfigSchema } from '../config/server-config.ts';

// Preview mode instantiates no provider, so it needs neither configuration nor a database.
const rootModule = AppModule.register(() => parseEnvironment(serverConfigSchema, process.env));
const app = await NestFactory.create(rootModule, { preview: true, logger: ['error'] });
const description = new DocumentBuilder()
  .setTitle('Calmlane API')
  .setVersion('1')
  .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
  .addGlobalResponse({
    status: 'default',
    description: 'Refusal or failure',
    schema: { $ref: getSchemaPath(ErrorDto) },
  })
  .build();
const document = SwaggerModule.createDocument(app, description, { extraModels: [ErrorDto] });

await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
