import { parseConfig } from '../config.js';
import { createDependencies, type Dependencies } from '../dependencies.js';

function describeError(error: unknown): string {
  // A connection to a host with several addresses fails with an AggregateError without a message.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

/** Runs an entry point. On failure, prints one message without a stack trace and exits with 1. */
export async function runCommand(
  command: (dependencies: Dependencies) => Promise<void>,
): Promise<void> {
  try {
    await command(createDependencies(parseConfig(process.env)));
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}
