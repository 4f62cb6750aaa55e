import type { ErrorReply } from '@fernleaf/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

import { codeOf } from '../error-code';

import {
  conflict,
  invalid,
  Refusal,
  tooLarge,
  unauthorized,
  unavailable,
  wrongType,
} from './refusals';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

/** Connection, deadlock, resources, shutdown and system errors: all worth another try. */
const PASSING_DATABASE_FAULT = /^(08|40|53|57|58)/;

/** pg reports a lost connection as a plain Error, with at most a socket's code. */
const LOST_CONNECTION =
  /ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|Connection terminated|trying to connect|not queryable/;

function explainDatabaseError(error: pg.DatabaseError): Refusal | null {
  // PostgreSQL names a constraint table_column_kind, and our columns are named as the API's fields.
  const field = error.constraint?.match(/_(.+)_/)?.[1] ?? 'id';
  if (field === 'signInId') return unauthorized('This sign-in has just ended.');
  if (error.code === FOREIGN_KEY_VIOLATION) return invalid(field, 'is unknown');
  if (error.code === UNIQUE_VIOLATION) return conflict(field, 'is already in use');
  const passing = error.severity === 'FATAL' || PASSING_DATABASE_FAULT.test(error.code ?? '');
  return passing ? unavailable('database', error) : null;
}

function explain(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error instanceof pg.DatabaseError) return explainDatabaseError(error);

  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.');
    return invalid(field || 'body', issue.message ?? 'is not valid');
  }
  if (error.statusCode === 413) return tooLarge('body', 'must not exceed 1 MB');
  if (error.statusCode === 415) return wrongType('content-type', 'must be application/json');
  if (error.statusCode && error.statusCode < 500) return invalid('request', error.message);
  if (error.code === 'ENOSPC') return unavailable("server's disk", error);
  if (LOST_CONNECTION.test(`${error.code} ${error.message}`)) return unavailable('database', error);
  return null;
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, cause } =
    explain(error) ?? new Refusal(500, 'internal', 'The server failed.', { cause: error });
  if (statusCode >= 500) {
    request.log.error(
      { err: cause, route: `${request.method} ${request.routeOptions.url}` },
      message
    );
  }
  reply.code(statusCode).send({ code, message } satisfies ErrorReply);
}

/** Leaves out an error's other fields: PostgreSQL's hold whole rows, the OIDC client's tokens. */
export function describeForLog({ name, message, code, cause, stack = '' }: FastifyError): {
  type: string;
  message: string;
  code: string;
  stack: string;
} {
  return { type: name, message, code: codeOf(cause) ?? code, stack };
}
