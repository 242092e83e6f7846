import { setTimeout } from 'node:timers/promises';
import testAccounts from '../test-accounts.json';
import { PORTS } from './addresses';

const POLL_INTERVAL_MS = 500;

const READINESS_URLS = [
  `http://127.0.0.1:${PORTS.server}/health`,
  `http://localhost:${PORTS.phone}/status`,
  `http://localhost:${PORTS.preview}/status`,
];

async function areServersReady(): Promise<boolean> {
  const results = await Promise.allSettled(READINESS_URLS.map((url) => fetch(url)));
  return results.every((result) => result.status === 'fulfilled' && result.value.ok);
}

function formatSummary(lanAddress: string): string {
  const { users, password } = testAccounts;
  return `
  Floortag is running. Ctrl+C stops everything.

    Browser preview   http://localhost:${PORTS.preview}
    Phone (Expo Go)   exp://${lanAddress}:${PORTS.phone}, or scan the QR code
    Email inbox       http://localhost:${PORTS.inbox}
    API               http://${lanAddress}:${PORTS.server}

    Operators         ${users.operator.email}, ${users.secondOperator.email}
    Reviewer          ${users.reviewer.email}
    Admin             ${users.admin.email}
    Empty company     ${users.emptyCompanyAdmin.email} (admin), ${users.emptyCompanyOperator.email} (operator)
    Password          ${password}
`;
}

/** Waits for the servers, so that their startup output does not scroll the summary away. */
export async function printSummaryWhenReady(lanAddress: string): Promise<void> {
  let isReady = false;
  while (!isReady) {
    isReady = await areServersReady();
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
  console.log(formatSummary(lanAddress));
}
