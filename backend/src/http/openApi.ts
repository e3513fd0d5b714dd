import { apiErrorSchema } from '@chagok/contract';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';
import type { Api } from './Api';

/** Describes every route registered after it, from the same zod schemas that check requests. */
export async function openApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Chagok', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, ...route }) => {
      const response = { ...(schema?.response as object), default: apiErrorSchema };
      return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
    },
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
}
