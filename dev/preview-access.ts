import cors from '@fastify/cors';
import { APP_REDIRECT_URI } from '@fernleaf/contract';
import type { FastifyInstance } from 'fastify';

function originsOf(previewPort: number | undefined): string[] {
  return previewPort ? [`http://localhost:${previewPort}`, `http://127.0.0.1:${previewPort}`] : [];
}

export function redirectUris(previewPort: number | undefined): string[] {
  return [APP_REDIRECT_URI, ...originsOf(previewPort).map(origin => `${origin}/signed-in`)];
}

/** A phone needs no CORS, so the production server has none. The browser preview does. */
export async function openToPreview(
  app: FastifyInstance,
  previewPort: number | undefined
): Promise<void> {
  if (!previewPort) return;
  await app.register(cors, {
    origin: originsOf(previewPort),
    methods: '*',
    exposedHeaders: 'etag',
    maxAge: 600,
  });
}
