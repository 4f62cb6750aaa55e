/** An answer other than success, sent as `{code, message}`. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
  }
}

export function invalid(field: string, problem: string): Refusal {
  return new Refusal(400, 'invalid', `${field}: ${problem}`);
}

export function unauthorized(message: string): Refusal {
  return new Refusal(401, 'unauthorized', message);
}

export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not-found', `There is no such ${thing}.`);
}

export function conflict(field: string, problem: string): Refusal {
  return new Refusal(409, 'conflict', `${field}: ${problem}`);
}

export function tooLarge(field: string, problem: string): Refusal {
  return new Refusal(413, 'too-large', `${field}: ${problem}`);
}

export function wrongType(field: string, problem: string): Refusal {
  return new Refusal(415, 'wrong-type', `${field}: ${problem}`);
}

export function unavailable(service: string, cause: unknown): Refusal {
  const message = `The ${service} is not available right now. Try again shortly.`;
  return new Refusal(503, 'unavailable', message, { cause });
}
