/** A fault that whoever runs the server can put right, so it is shown without a stack trace. */
export class OperatorError extends Error {}

export function exitWithError(error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
