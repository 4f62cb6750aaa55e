import type { FastifyInstance } from 'fastify';

import { codeOf } from '../error-code';
import { StartupError } from '../startup-error';

export function portTaken(port: number): StartupError {
  return new StartupError(`Port ${port} is already in use; stop the program that holds it.`);
}

export async function listen(app: FastifyInstance, host: string, port: number): Promise<string> {
  try {
    return await app.listen({ host, port });
  } catch (error) {
    throw codeOf(error) === 'EADDRINUSE' ? portTaken(port) : error;
  }
}
