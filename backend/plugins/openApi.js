import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { OPEN, refusal } from '../routes/schemas.js';
import { VERSION } from '../version.js';

const withRefusals = ({ schema, ...route }) =>
  jsonSchemaTransform({
    ...route,
    schema: { ...schema, response: { ...schema.response, '4xx': refusal } },
  });

/** Publishes a description of the routes that are added after it, made from their schemas. */
export async function publishOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Baby Log', version: VERSION },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform: withRefusals,
  });
  app.get('/openapi.json', { schema: { hide: true, security: OPEN } }, () => app.swagger());
}
