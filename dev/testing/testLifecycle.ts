import { format } from 'node:util';

const cleanupFunctions: (() => unknown)[] = [];
const consoleMessages: string[] = [];
const expectedPatterns: RegExp[] = [];
const allowedPatterns: RegExp[] = [];

/** Runs `cleanup` after the current test. The function registered last runs first. */
export function registerCleanup(cleanup: () => unknown) {
  cleanupFunctions.push(cleanup);
}

export async function runCleanups() {
  for (const cleanup of cleanupFunctions.splice(0).reverse()) {
    await cleanup();
  }
}

/** Lets the current test log warnings and errors that match `pattern`. */
export function allowConsoleMessage(pattern: RegExp) {
  allowedPatterns.push(pattern);
}

/** Fails the current test unless it logs a warning or an error that matches `pattern`. */
export function expectConsoleMessage(pattern: RegExp) {
  allowConsoleMessage(pattern);
  expectedPatterns.push(pattern);
}

function checkConsoleMessages() {
  const messages = consoleMessages.splice(0);
  const allowed = allowedPatterns.splice(0);
  const problems = [
    ...messages
      .filter((message) => !allowed.some((pattern) => pattern.test(message)))
      .map((message) => `Unexpected console message: ${message}`),
    ...expectedPatterns
      .splice(0)
      .filter((pattern) => !messages.some((message) => pattern.test(message)))
      .map((pattern) => `No console message matched ${pattern}`),
  ];
  if (problems.length > 0) {
    throw new Error(problems.join('\n\n'));
  }
}

function recordConsoleMessage(...values: unknown[]) {
  consoleMessages.push(format(...values));
}

export function installTestLifecycle() {
  beforeEach(() => {
    console.warn = recordConsoleMessage;
    console.error = recordConsoleMessage;
  });
  afterEach(async () => {
    await runCleanups();
    checkConsoleMessages();
  });
}
