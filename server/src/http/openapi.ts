import swagger from '@fastify/swagger';
import { ErrorReply } from '@fernleaf/contract/schemas';
import type { FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { callerOf } from './access';
import type { App } from './app';

/** The reply schema of a route that answers 204. */
export const NO_CONTENT = { 204: z.undefined().describe('Done') };

/** Marks a route that streams the multipart field `file`, and so has no body to validate. */
export const FILE_UPLOAD = ['multipart/form-data'];

function withCommonParts(schema: FastifySchema, url: string): FastifySchema {
  const caller = callerOf(url);
  return {
    ...schema,
    ...(schema.consumes === FILE_UPLOAD && { body: z.object({ file: z.file() }) }),
    tags: [caller],
    security: caller === 'anyone' ? [] : [{ [caller]: [] }],
    response: Object.assign({ default: ErrorReply }, schema.response),
  };
}

export async function describeRoutes(app: App): Promise<void> {
  const bearer = { type: 'http', scheme: 'bearer' } as const;
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fernleaf', version: '1' },
      components: {
        securitySchemes: {
          student: { ...bearer, description: "A student's access token" },
          backOffice: { ...bearer, description: 'BACK_OFFICE_KEY' },
          webCampus: { ...bearer, description: 'WEB_CAMPUS_KEY' },
        },
      },
    },
    transform: route =>
      jsonSchemaTransform({ ...route, schema: withCommonParts(route.schema ?? {}, route.url) }),
  });
  app.get('/openapi.json', { schema: { summary: 'This document' } }, () => app.swagger());
}
