import testAccounts from '../test-accounts.json';
import { FakeServer } from './FakeServer';

const DEFAULT_PORT = 3000;

async function main(): Promise<void> {
  const server = new FakeServer();
  await server.start(Number(process.env.PORT ?? DEFAULT_PORT));
  const logins = Object.values(server.seed.users).map(({ email, role }) => `  ${email} (${role})`);
  console.log(`Fake server: ${server.url}

Logins, with the password ${testAccounts.password}:
${logins.join('\n')}

Switches:
  curl -X PUT ${server.url}/dev/switches --json '{"fault": "offline", "latencyMs": 500}'
  fault      offline, lost_response, captive_portal, foreign_json, or an error code such as
             report_changed (409) or internal_error (500)
  count      the number of requests that the fault affects; all by default
  latencyMs  the delay of every request
  An empty object turns them off.`);
}

void main();
