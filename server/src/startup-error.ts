/** Something that the operator has to put right. Its message says all; no stack is shown. */
export class StartupError extends Error {}

export function exitWith(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
