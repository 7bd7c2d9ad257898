/** A failure whose message alone tells the person running the server what to do. */
export class OperatorError extends Error {}

/** Runs a command-line program, which ends with a plain message where there is one to give. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  });
}
