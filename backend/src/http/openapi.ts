import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { VERSION } from '../paths.ts';

export function serveOpenApi(app: NestFastifyApplication): void {
  const about = new DocumentBuilder()
    .setTitle('Flatmate')
    .setDescription(
      'Amounts are whole minor units. Any write by a signed-in user may carry `Idempotency-Key: <uuid>`.',
    )
    .setVersion(VERSION)
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup(
    'docs',
    app,
    () => SwaggerModule.createDocument(app, about),
    {
      jsonDocumentUrl: 'openapi.json',
      raw: ['json'],
      swaggerOptions: { validatorUrl: null },
    },
  );
}
